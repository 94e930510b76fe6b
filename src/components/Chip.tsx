import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  /** Use `radio` or `checkbox` when the chip holds a choice, and `button` when it opens something. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipRow({ children }: PropsWithChildren) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
