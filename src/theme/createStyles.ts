import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { themes, type Theme } from './themes';

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
