import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, createStyles, radius, spacing } from '../../theme';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while present. */
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Text role="alert" variant="caption" color="danger" style={useFieldStyles().text}>
      {message}
    </Text>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  text: { paddingHorizontal: 2 },
  control: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
