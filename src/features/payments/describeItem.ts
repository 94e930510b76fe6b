import type { PaymentItem } from '../../domain/payment';
import { i18n } from '../../i18n';
import { formatShiftTimes } from '../entries/formatShiftTimes';

/** Returns what tells an item from others of its day, such as its times or installment number. */
export function listItemDetails({ entry, installment }: PaymentItem): string[] {
  const total = entry.installments.length;
  return [
    formatShiftTimes(entry),
    total > 1 && i18n.t('entries:installmentPosition', { number: installment.number, total }),
  ].filter(detail => typeof detail === 'string');
}

/** Returns "Shift · Jan 5, 2027". */
export function getItemTitle({ entry }: PaymentItem, formatDate: (date: string) => string): string {
  return `${i18n.t(`entryTypes.${entry.type}`)} · ${formatDate(entry.serviceDate)}`;
}
