import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { spacing } from '../../../theme';

/** Fits the leading mark and the largest amount. */
const MIN_ROW_WIDTH = 190;

interface ButtonRowProps extends Omit<ListRowProps, 'action'> {
  button: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

/** A row with a button at its end, which wraps below it rather than leave an amount too little room. */
export function ButtonRow({ button, ...rowProps }: ButtonRowProps) {
  const flexBasis = MIN_ROW_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.container}>
      <View style={[styles.row, { flexBasis }]}>
        <ListRow {...rowProps} />
      </View>
      <Button isCompact variant="outline" style={styles.button} {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  row: { flexGrow: 1, flexShrink: 1 },
  button: { marginLeft: 'auto', marginRight: spacing.md, marginVertical: spacing.sm },
});
