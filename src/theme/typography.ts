import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 40, letterSpacing: -1 },
  amount: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 16 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  strong: { fontFamily: fonts.semibold, fontSize: 14 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
