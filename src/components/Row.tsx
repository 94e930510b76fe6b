import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';

interface RowProps {
  /**
   * Children that would be narrower than this, at the current font scale, wrap to a new line.
   * With one width per child, the columns share the spare width in the same proportion.
   */
  minColumnWidth?: number | number[];
}

/** Lays children out as columns, such as two fields or two buttons. */
export function Row({ minColumnWidth = 100, children }: PropsWithChildren<RowProps>) {
  const { fontScale } = useWindowDimensions();
  function getColumnStyle(index: number) {
    const width = Array.isArray(minColumnWidth) ? minColumnWidth[index] : minColumnWidth;
    return { flexBasis: width * fontScale, flexGrow: width, flexShrink: 1 };
  }
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={getColumnStyle(index)}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});
