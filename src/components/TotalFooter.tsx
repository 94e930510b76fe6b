import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { FitText } from './FitText';
import { Text } from './Text';

interface TotalFooterProps {
  label: string;
  amount: string;
  color?: ColorName;
}

/** A `Screen` footer with a running total beside the main button, which is its child. */
export function TotalFooter({
  label,
  amount,
  color,
  children,
}: PropsWithChildren<TotalFooterProps>) {
  return (
    <View style={styles.row}>
      <View accessible testID="footer-total" style={styles.column}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <FitText variant="title" color={color}>
          {amount}
        </FitText>
      </View>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
});
