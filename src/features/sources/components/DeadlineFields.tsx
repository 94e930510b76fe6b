import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { SwitchRow } from '../../../components/SwitchRow';
import { createRange } from '../../../domain/collections';
import { getFirstDueDate } from '../../../domain/dueDates';
import { DEADLINE_VALUES, MAX_DEADLINE_MONTH_OFFSET } from '../../../domain/sources';
import { DEADLINE_RULES, type DeadlineRule } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { describeDeadline } from '../describeDeadline';
import { toDeadline, type SourceFormValues } from '../sourceFormValues';
import { hasValidDeadline } from '../sourceSchema';
import { Disclosure } from './Disclosure';

export function DeadlineFields() {
  const { t } = useTranslation('sources');
  const { control, getValues, setValue } = useFormContext<SourceFormValues>();
  const rule = useWatch({ control, name: 'deadlineRule' });
  const { cutoffDay, deadlineMonthOffset, adjustToBusinessDay } = getValues();

  function selectRule(selectedRule: DeadlineRule) {
    if (selectedRule !== rule) {
      const options = { shouldDirty: true, shouldValidate: true };
      setValue('deadlineRule', selectedRule, options);
      setValue('deadlineValue', String(DEADLINE_VALUES[selectedRule].usual), options);
    }
  }

  return (
    <>
      <Field label={t('form.deadlineRule')}>
        <ChipRow>
          {DEADLINE_RULES.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`rules.${option}`)}
              isSelected={option === rule}
              onPress={() => selectRule(option)}
            />
          ))}
        </ChipRow>
      </Field>
      <TextField
        control={control}
        name="deadlineValue"
        label={t(`form.deadlineValue.${rule}`)}
        inputMode="numeric"
        selectTextOnFocus
      />
      <DeadlineExample />
      <Disclosure
        label={t(rule === 'daysAfter' ? 'form.showBusinessDays' : 'form.showDeadlineOptions')}
        isInitiallyOpen={cutoffDay !== '' || deadlineMonthOffset > 1 || adjustToBusinessDay}
      >
        {rule !== 'daysAfter' && <MonthlyRuleFields />}
        {rule !== 'businessDayOfNextMonth' && (
          <ListCard>
            <Controller
              control={control}
              name="adjustToBusinessDay"
              render={({ field }) => (
                <SwitchRow
                  title={t('form.adjustToBusinessDay')}
                  subtitle={t('form.adjustToBusinessDayHint')}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </ListCard>
        )}
      </Disclosure>
    </>
  );
}

function MonthlyRuleFields() {
  const { t } = useTranslation('sources');
  const { control } = useFormContext<SourceFormValues>();
  const monthOptions = createRange(MAX_DEADLINE_MONTH_OFFSET).map(index => ({
    value: index + 1,
    label: t('form.monthOffset', { count: index + 1 }),
  }));
  return (
    <>
      <Controller
        control={control}
        name="deadlineMonthOffset"
        render={({ field }) => (
          <SelectField
            label={t('form.paymentMonth')}
            options={monthOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        control={control}
        name="cutoffDay"
        label={t('form.cutoffDay')}
        hint={t('form.cutoffDayHint')}
        placeholder={t('optional', { ns: 'common' })}
        inputMode="numeric"
      />
    </>
  );
}

function DeadlineExample() {
  const { t } = useTranslation('sources');
  const { formatDate } = useFormatters();
  const today = useToday();
  const { control } = useFormContext<SourceFormValues>();
  const deadline = useWatch({
    control,
    compute: (values: SourceFormValues) => (hasValidDeadline(values) ? toDeadline(values) : null),
  });
  return (
    deadline && (
      <Banner
        tone="primary"
        icon="calendar-check-outline"
        title={describeDeadline(deadline, t)}
        message={t('form.example', {
          serviceDate: formatDate(today, 'short'),
          dueDate: formatDate(getFirstDueDate(deadline, today)),
        })}
      />
    )
  );
}
