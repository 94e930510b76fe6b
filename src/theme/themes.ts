import { useColorScheme } from 'react-native';
import type { SourceColor } from '../domain/types';
import { usePreferencesStore } from '../store/preferencesStore';
import {
  darkColors,
  darkSourceColors,
  darkTints,
  lightColors,
  lightSourceColors,
  lightTints,
  type Colors,
  type Tone,
} from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  tints: Record<Tone, string>;
  sourceColors: Record<SourceColor, string>;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    tints: lightTints,
    sourceColors: lightSourceColors,
  },
  dark: { scheme: 'dark', colors: darkColors, tints: darkTints, sourceColors: darkSourceColors },
};

export function useTheme(): Theme {
  const appearance = usePreferencesStore(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[appearance === 'system' ? systemScheme : appearance];
}
