import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme';

/** Lays out `FieldColumn`s, which wrap when the screen is too narrow for them. */
export function FieldRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

/** Takes at least `width` at the current font scale, and a proportional part of the spare width. */
export function FieldColumn({ width, children }: PropsWithChildren<{ width: number }>) {
  const flexBasis = width * useWindowDimensions().fontScale;
  return <View style={{ flexBasis, flexGrow: width, flexShrink: 1 }}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});
