import type { SourceColor } from '../domain/types';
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
