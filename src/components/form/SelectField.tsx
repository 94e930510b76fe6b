import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { OptionSheet, type Option } from '../OptionSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  placeholder?: string;
  /** A button below the options that adds one. It closes the sheet first. */
  addAction?: { label: string; onPress(): void };
  onChange(value: Value): void;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  placeholder,
  addAction,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={selectedOption?.label ?? null}
        placeholder={placeholder ?? t('choose')}
        leading={selectedOption?.leading}
        trailing={<Icon name="chevron-down" color="textSecondary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value as Value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        >
          {addAction && (
            <Button
              variant="outline"
              icon="plus"
              label={addAction.label}
              onPress={() => {
                setIsOpen(false);
                addAction.onPress();
              }}
            />
          )}
        </OptionSheet>
      )}
    </>
  );
}
