import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** `trailing` moves below the texts rather than leave them less room than this. */
const MIN_TEXT_WIDTH = 112;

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
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.columns}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="strong" color={titleColor} numberOfLines={2} style={styles.text}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" style={styles.text}>
              {subtitle}
            </Text>
          ) : null}
          {detail}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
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
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 2 },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: spacing.xs },
  text: { maxWidth: '100%' },
  action: { paddingRight: spacing.md },
});
