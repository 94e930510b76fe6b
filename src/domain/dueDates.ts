import { getBusinessDayOfMonth, getBusinessDayOnOrAfter } from './businessDays';
import { addDays, addMonthsToMonth, getDateInMonth, getDayOfMonth, getMonth } from './dates';
import type { CalendarDate, Month, Source } from './types';

export type PaymentDeadline = Pick<
  Source,
  'deadlineRule' | 'deadlineValue' | 'deadlineMonthOffset' | 'cutoffDay' | 'adjustToBusinessDay'
>;

function getPaymentMonth(deadline: PaymentDeadline, serviceDate: CalendarDate): Month {
  const { cutoffDay, deadlineMonthOffset } = deadline;
  const isAfterCutoff = cutoffDay !== null && getDayOfMonth(serviceDate) > cutoffDay;
  return addMonthsToMonth(getMonth(serviceDate), deadlineMonthOffset + (isAfterCutoff ? 1 : 0));
}

function applyDeadlineRule(deadline: PaymentDeadline, serviceDate: CalendarDate): CalendarDate {
  switch (deadline.deadlineRule) {
    case 'daysAfter':
      return addDays(serviceDate, deadline.deadlineValue);
    case 'dayOfNextMonth':
      return getDateInMonth(getPaymentMonth(deadline, serviceDate), deadline.deadlineValue);
    case 'businessDayOfNextMonth':
      return getBusinessDayOfMonth(getPaymentMonth(deadline, serviceDate), deadline.deadlineValue);
  }
}

/** Returns the date on which a source pays for a service on `serviceDate`. */
export function getFirstDueDate(
  deadline: PaymentDeadline,
  serviceDate: CalendarDate,
): CalendarDate {
  const dueDate = applyDeadlineRule(deadline, serviceDate);
  return deadline.adjustToBusinessDay ? getBusinessDayOnOrAfter(dueDate) : dueDate;
}
