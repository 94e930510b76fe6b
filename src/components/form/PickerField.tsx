import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface PickerFieldProps extends FieldProps {
  /** The current value as text, or null to show `placeholder`. */
  text: string | null;
  placeholder?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
}

/** Looks like an input and opens a picker. Its accessible name is "label: text". */
export function PickerField({
  text,
  placeholder = '',
  leading,
  trailing,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={[fieldStyles.control, !!fieldProps.error && fieldStyles.invalid]}
      >
        {leading}
        <Text
          variant="input"
          color={text === null ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={styles.text}
        >
          {text ?? placeholder}
        </Text>
        {trailing}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: spacing.xs } });
