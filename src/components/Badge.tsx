import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../theme';
import { Text } from './Text';

export const Badge = memo(function BadgeView({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = useTheme().tints[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
