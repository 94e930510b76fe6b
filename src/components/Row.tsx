import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';

interface RowProps {
  /** Children that would be narrower than this, at the current font scale, wrap to a new line. */
  minColumnWidth?: number;
}

/** Lays children out as equal columns, such as two fields or two buttons. */
export function Row({ minColumnWidth = 100, children }: PropsWithChildren<RowProps>) {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.column, { flexBasis }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
