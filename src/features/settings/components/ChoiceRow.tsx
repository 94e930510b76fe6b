import { useState } from 'react';
import { OptionSheet } from '../../../components/OptionSheet';
import { SettingsRow, type SettingsRowProps } from './SettingsGroup';

interface ChoiceRowProps<Value extends string> extends Pick<
  SettingsRowProps,
  'icon' | 'tone' | 'title'
> {
  values: readonly Value[];
  value: Value;
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

export function ChoiceRow<Value extends string>({
  values,
  value,
  getLabel,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow {...rowProps} value={getLabel(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={values.map(option => ({ value: option, label: getLabel(option) }))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
