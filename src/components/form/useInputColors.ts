import { Platform, type TextInputProps } from 'react-native';
import { getTranslucentColor, useTheme } from '../../theme';

/** Returns the props that give a `TextInput` the theme's colours. */
export function useInputColors(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    keyboardAppearance: scheme,
    placeholderTextColor: colors.textSecondary,
    // iOS derives a translucent highlight. Android paints this colour as it is behind the text.
    selectionColor: Platform.OS === 'ios' ? colors.primary : getTranslucentColor(colors.primary),
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
  };
}
