import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEADER_HEIGHT = 28;

interface SectionHeaderProps {
  title: string;
  /** A total or count at the end of the header. */
  summary?: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
}

export function SectionHeader({ title, summary, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {summary ? (
        <Text variant="label" color="primary" isTabular>
          {summary}
        </Text>
      ) : null}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: (HEADER_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
});
