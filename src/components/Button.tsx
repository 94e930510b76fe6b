import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  text: 'primary',
  danger: 'onSolid',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** While a returned promise is pending, the button is busy and ignores further presses. */
  onPress(): unknown;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  // The ref blocks a second press that arrives before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const isSpinnerVisible = isBusy || isPending;
  const labelColor = LABEL_COLORS[variant];

  async function handlePress() {
    if (isBusy || isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isSpinnerVisible}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      <View style={[styles.content, isSpinnerVisible && styles.hidden]}>
        {icon && <Icon name={icon} color={labelColor} size={isCompact ? 18 : 20} />}
        <Text
          variant={isCompact ? 'strong' : 'heading'}
          weight="semibold"
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isSpinnerVisible && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1.5, borderColor: colors.primaryBorder },
  text: { paddingHorizontal: spacing.xs },
  danger: { backgroundColor: colors.dangerSolid },
  dangerText: { paddingHorizontal: spacing.xs },
}));
