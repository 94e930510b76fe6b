import type { TFunction } from 'i18next';
import type { PaymentDeadline } from '../../domain/dueDates';

function describeRule(deadline: PaymentDeadline, t: TFunction<'sources'>): string {
  const { deadlineRule, deadlineValue, deadlineMonthOffset } = deadline;
  return deadlineRule === 'daysAfter'
    ? t('deadline.daysAfter', { count: deadlineValue })
    : t(`deadline.${deadlineRule}`, { day: deadlineValue, count: deadlineMonthOffset });
}

/** Returns the rule in words: "Day 10 of the next month, with a cutoff on day 15". */
export function describeDeadline(deadline: PaymentDeadline, t: TFunction<'sources'>): string {
  const { deadlineRule, cutoffDay, adjustToBusinessDay } = deadline;
  const parts = [describeRule(deadline, t)];
  if (adjustToBusinessDay && deadlineRule !== 'businessDayOfNextMonth') {
    parts.push(t('deadline.adjusted'));
  }
  if (cutoffDay !== null && deadlineRule !== 'daysAfter') {
    parts.push(t('deadline.cutoff', { day: cutoffDay }));
  }
  return parts.join(', ');
}
