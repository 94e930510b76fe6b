import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { MoneyField } from '../../../components/form/MoneyField';
import { Sheet } from '../../../components/Sheet';
import { parseMoney } from '../../../domain/money';
import type { Source } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { createValueRule } from '../createValueRule';

interface SourceValueBannerProps {
  source: Source;
  onSave(valueCents: number): void;
}

/** Asks once for the shift value of a source that has none. */
export function SourceValueBanner({ source, onSave }: SourceValueBannerProps) {
  const { t } = useTranslation(['scans', 'entries', 'common']);
  const { formatDuration } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(
      object({ value: createValueRule().required(t('entries:errors.grossRequired')) }),
    ),
    defaultValues: { value: '' },
  });
  const submitValue = handleSubmit(({ value }) => {
    setIsOpen(false);
    onSave(parseMoney(value) ?? 0);
  });
  return (
    <>
      <Banner
        tone="warning"
        icon="cash-edit"
        title={t('value.question', { name: source.name })}
        message={t('value.prompt')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={source.name} onClose={() => setIsOpen(false)}>
          <MoneyField
            control={control}
            name="value"
            label={t('value.label', { duration: formatDuration(source.defaultDurationMinutes) })}
            hint={t('value.hint')}
          />
          <Button label={t('common:done')} onPress={submitValue} />
        </Sheet>
      )}
    </>
  );
}
