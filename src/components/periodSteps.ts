import { useTranslation } from 'react-i18next';
import { addMonthsToMonth, isValidMonth, isValidYear } from '../domain/dates';
import type { Month } from '../domain/types';

/** The props of an arrow button. It is disabled at the limits of a date. */
export interface PeriodStep {
  label: string;
  disabled: boolean;
  onPress(): void;
}

export interface PeriodSteps {
  previous: PeriodStep;
  next: PeriodStep;
}

export function useMonthSteps(month: Month, onChange: (month: Month) => void): PeriodSteps {
  const { t } = useTranslation();
  const createStep = (label: string, target: Month) => ({
    label,
    disabled: !isValidMonth(target),
    onPress: () => onChange(target),
  });
  return {
    previous: createStep(t('previousMonth'), addMonthsToMonth(month, -1)),
    next: createStep(t('nextMonth'), addMonthsToMonth(month, 1)),
  };
}

export function useYearSteps(year: number, onChange: (year: number) => void): PeriodSteps {
  const { t } = useTranslation();
  const createStep = (label: string, target: number) => ({
    label,
    disabled: !isValidYear(target),
    onPress: () => onChange(target),
  });
  return {
    previous: createStep(t('previousYear'), year - 1),
    next: createStep(t('nextYear'), year + 1),
  };
}
