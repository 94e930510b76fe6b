import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  createStyles,
  fonts,
  textVariants,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, so that amounts line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyles[variant],
        colorStyles[color],
        weight && weightStyles[weight],
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

function mapStyles<Name extends string>(values: Record<Name, string>, property: keyof TextStyle) {
  const styleEntries = Object.entries(values).map(([name, value]) => [name, { [property]: value }]);
  return Object.fromEntries(styleEntries) as Record<Name, TextStyle>;
}

// Every style is created once, because a screen renders hundreds of texts.
const useColorStyles = createStyles(({ colors }) => mapStyles(colors, 'color'));
const weightStyles = StyleSheet.create(mapStyles(fonts, 'fontFamily'));
const variantStyles = StyleSheet.create(textVariants);
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
