import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface StepperFieldProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function StepperField({ value, min, max, onChange, ...fieldProps }: StepperFieldProps) {
  const fieldStyles = useFieldStyles();
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.control, styles.control, !!error && fieldStyles.invalid]}>
        <IconButton
          icon="minus"
          size={20}
          label={t('decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="input" isTabular aria-live="polite">
          {value}
        </Text>
        <IconButton
          icon="plus"
          size={20}
          label={t('increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'space-between', gap: 0, paddingHorizontal: 0 },
});
