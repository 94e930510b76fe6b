import type { SourceColor } from '../domain/types';

/** A meaning shown by colour: `primary` is received, `info` to receive, `danger` overdue, `warning` colleagues. */
export type Tone = 'primary' | 'info' | 'danger' | 'warning' | 'neutral';

const sharedColors = {
  gradientStart: '#065F46',
  gradientEnd: '#04855F',
  onGradient: '#FFFFFF',
  gradientHighlight: '#FFFFFF26',
  gradientShade: '#00000024',
  gradientMuted: '#FFFFFF73',
  gradientWarning: '#FCD34D',
  logoEnd: '#10B981',
  backdrop: '#000000',
  scrim: '#00000080',
  shadow: '#00000033',
  switchThumb: '#FFFFFF',
  /** Behind white text in both schemes, such as the swipe actions. */
  primarySolid: '#047857',
  dangerSolid: '#C81E1E',
  onSolid: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  background: '#F8FAF9',
  card: '#FFFFFF',
  header: '#F0FDF4',
  border: '#E5E7EB',
  primaryBorder: '#A7F3D0',
  track: '#C5CBD4',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  info: '#1D4ED8',
  danger: '#C81E1E',
  warning: '#B45309',
  neutral: '#5B6472',
  toast: '#111827',
  onToast: '#F9FAFB',
  toastAction: '#6EE7B7',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0F172A',
  card: '#1E293B',
  header: '#1E293B',
  border: '#334155',
  primaryBorder: '#475569',
  track: '#475569',
  text: '#F9FAFB',
  textSecondary: '#A8B3C4',
  primary: '#34D399',
  onPrimary: '#052E22',
  info: '#7DB4FB',
  danger: '#F98B8B',
  warning: '#FBBF24',
  neutral: '#A8B3C4',
  toast: '#334155',
  onToast: '#F9FAFB',
  toastAction: '#6EE7B7',
};

/** Opaque backgrounds on which the tone's own colour keeps a contrast of 4.5. */
export const lightTints: Record<Tone, string> = {
  primary: '#E1F2EB',
  info: '#E4EAFB',
  danger: '#FDE9E9',
  warning: '#FFF4E2',
  neutral: '#EEF1F4',
};

export const darkTints: Record<Tone, string> = {
  primary: '#1F4048',
  info: '#2A3C57',
  danger: '#3F3544',
  warning: '#3B3830',
  neutral: '#2B394E',
};

export const lightSourceColors: Record<SourceColor, string> = {
  teal: '#0D9488',
  indigo: '#6366F1',
  pink: '#DB2777',
  sky: '#0284C7',
  amber: '#D97706',
  violet: '#9333EA',
  lime: '#4D7C0F',
  slate: '#64748B',
};

export const darkSourceColors: Record<SourceColor, string> = {
  teal: '#2DD4BF',
  indigo: '#818CF8',
  pink: '#F472B6',
  sky: '#38BDF8',
  amber: '#F59E0B',
  violet: '#C084FC',
  lime: '#A3E635',
  slate: '#94A3B8',
};

/** Returns a six-digit hex `color` at 15% opacity, for the background of an icon. */
export function getTranslucentColor(color: string): string {
  return `${color}26`;
}
