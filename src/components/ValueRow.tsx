import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

/** A label and its value on one line of a `Card`. The value moves below a label that is too long. */
export function ValueRow({ label, value, color, isTotal }: ValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text weight={isTotal ? 'semibold' : 'regular'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </Text>
      <Text
        weight={isTotal ? 'bold' : 'medium'}
        color={color}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  value: { flexGrow: 1 },
});
