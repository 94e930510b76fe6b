import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../store/preferencesStore';
import { themes, type Theme } from './themes';

const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Subscribes to the appearance once, because every text and icon reads the theme. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = usePreferencesStore(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  return <ThemeContext.Provider value={theme}>{children}</ThemeContext.Provider>;
}
