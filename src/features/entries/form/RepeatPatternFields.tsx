import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { StepperField } from '../../../components/form/StepperField';
import { Text } from '../../../components/Text';
import { getDayOfMonth } from '../../../domain/dates';
import { LAST_ORDINAL } from '../../../domain/recurrence';
import type { CalendarDate } from '../../../domain/types';
import { DatesPicker, WeekdaysPicker } from './DayPickers';
import { type RepeatSettings, toggleItem } from './repeatSettings';

const MAX_INTERVAL_WEEKS = 12;
const MAX_INTERVAL_DAYS = 60;
const SHORTEST_MONTH_DAYS = 28;
const ORDINALS = [
  ['first', 1],
  ['second', 2],
  ['third', 3],
  ['fourth', 4],
  ['last', LAST_ORDINAL],
] as const;

interface RepeatPatternFieldsProps {
  settings: RepeatSettings;
  startDate: CalendarDate;
  onChange(changes: Partial<RepeatSettings>): void;
}

/** The fields that belong to the chosen frequency. */
export function RepeatPatternFields({ settings, startDate, onChange }: RepeatPatternFieldsProps) {
  const { t } = useTranslation('entries');
  const day = getDayOfMonth(startDate);
  const weekdaysField = (
    <Field label={t('repeat.weekdays')}>
      <WeekdaysPicker weekdays={settings.weekdays} onChange={weekdays => onChange({ weekdays })} />
    </Field>
  );
  switch (settings.frequency) {
    case 'weekly':
      return (
        <>
          {weekdaysField}
          <StepperField
            label={t('repeat.intervalWeeks')}
            value={settings.intervalWeeks}
            min={1}
            max={MAX_INTERVAL_WEEKS}
            onChange={intervalWeeks => onChange({ intervalWeeks })}
          />
        </>
      );
    case 'nthWeekdays':
      return (
        <>
          {weekdaysField}
          <Field label={t('repeat.ordinals')}>
            <ChipRow>
              {ORDINALS.map(([name, ordinal]) => (
                <Chip
                  key={name}
                  role="checkbox"
                  label={t(`repeat.ordinalNames.${name}`)}
                  isSelected={settings.ordinals.includes(ordinal)}
                  onPress={() => onChange({ ordinals: toggleItem(settings.ordinals, ordinal) })}
                />
              ))}
            </ChipRow>
          </Field>
        </>
      );
    case 'everyNDays':
      return (
        <StepperField
          label={t('repeat.intervalDays')}
          hint={t('repeat.intervalDaysHint')}
          value={settings.intervalDays}
          min={1}
          max={MAX_INTERVAL_DAYS}
          onChange={intervalDays => onChange({ intervalDays })}
        />
      );
    case 'monthly':
      return (
        <Text color="textSecondary">
          {t(day > SHORTEST_MONTH_DAYS ? 'repeat.monthEndHint' : 'repeat.monthlyHint', { day })}
        </Text>
      );
    case 'pickedDates':
      return (
        <DatesPicker
          dates={settings.dates}
          startDate={startDate}
          onChange={dates => onChange({ dates })}
        />
      );
  }
}
