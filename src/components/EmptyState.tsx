import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Use below other content, where the state is not the whole screen. */
  isCompact?: boolean;
}

/** An empty, no-results or error state. `children` are the buttons that resolve it. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  isCompact,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <IconCircle icon={icon} tone={tone} size={isCompact ? 64 : 112} />
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          align="center"
          style={!isCompact && styles.title}
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  texts: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
  actions: { gap: spacing.md },
});
