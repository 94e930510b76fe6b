export { getTranslucentColor, type ColorName, type Tone } from './colors';
export { createStyles } from './createStyles';
export { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from './spacing';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { Theme } from './themes';
export { fonts, textVariants, type FontWeight, type TextVariant } from './typography';
