import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'testID'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown below the subtitle, such as a badge. */
  detail?: ReactNode;
  /** Shown at the end of the row, inside its touch target. */
  trailing?: ReactNode;
  /** A control of its own at the end of the row, outside the row's touch target. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  detail,
  trailing,
  action,
  hasChevron,
  onPress,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {detail}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={styles.content} onPress={onPress} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content} testID={props.testID}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
  action: { paddingRight: spacing.md },
});
