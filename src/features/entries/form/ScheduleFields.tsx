import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Chip, ChipRow } from '../../../components/Chip';
import { DateField } from '../../../components/form/DateField';
import { FieldError } from '../../../components/form/Field';
import { TimeField } from '../../../components/form/TimeField';
import { Row } from '../../../components/Row';
import { getYear } from '../../../domain/dates';
import {
  changeEndTime,
  createShiftTimesFromDuration,
  DAY_SHIFT_START,
  DEFAULT_SHIFT_MINUTES,
  getShiftMinutes,
  isNightShift,
  MINUTES_PER_HOUR,
  NIGHT_SHIFT_START,
  type ShiftTimes,
} from '../../../domain/shifts';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { EntryFormState } from './useEntryForm';

const DURATION_MINUTES = [6, 12, 24, 36].map(hours => hours * MINUTES_PER_HOUR);
/** The basis of the first change to a shift that was imported without times. */
const DAY_SHIFT = createShiftTimesFromDuration(DAY_SHIFT_START, DEFAULT_SHIFT_MINUTES);

/** The service date and, for a shift, its times. */
export function ScheduleFields({ state }: { state: EntryFormState }) {
  const { values, getError, setValues } = state;
  const { t } = useTranslation('entries');
  const { formatDuration } = useFormatters();
  const today = useToday();
  const dateField = (
    <DateField
      hasIcon
      label={t('form.date')}
      value={values.serviceDate}
      dateStyle={getYear(values.serviceDate) === getYear(today) ? 'shortWithWeekday' : 'medium'}
      error={getError('serviceDate')}
      onChange={serviceDate => setValues({ serviceDate })}
    />
  );
  if (values.type !== 'shift') {
    return dateField;
  }

  const times = values.times ?? DAY_SHIFT;
  const minutes = getShiftMinutes(times);
  const isNight = isNightShift(times);
  const timesError = getError('times');
  const setTimes = (changed: ShiftTimes) => setValues({ times: changed, followsUsualTimes: false });
  const moveStart = (startTime: string) =>
    setTimes(createShiftTimesFromDuration(startTime, minutes));
  return (
    <>
      <Row minColumnWidth={[152, 194]}>
        {dateField}
        <Row minColumnWidth={[72, 112]}>
          <TimeField
            label={t('form.start')}
            value={values.times?.startTime ?? null}
            onChange={moveStart}
          />
          <TimeField
            label={t('form.end')}
            value={values.times?.endTime ?? null}
            trailing={
              times.endDayOffset > 0 && <Badge tone="info" label={`+${times.endDayOffset}`} />
            }
            onChange={endTime => setTimes(changeEndTime(times, endTime))}
          />
        </Row>
      </Row>
      {timesError ? <FieldError message={timesError} /> : null}
      <ChipRow>
        {DURATION_MINUTES.map(duration => (
          <Chip
            key={duration}
            role="radio"
            label={formatDuration(duration)}
            isSelected={values.times !== null && duration === minutes}
            onPress={() => setTimes(createShiftTimesFromDuration(times.startTime, duration))}
          />
        ))}
        <Chip
          role="checkbox"
          icon="weather-night"
          label={t('form.night')}
          isSelected={isNight}
          onPress={() => moveStart(isNight ? DAY_SHIFT_START : NIGHT_SHIFT_START)}
        />
      </ChipRow>
    </>
  );
}
