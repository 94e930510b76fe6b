import { toCalendarDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { useFormatters } from '../../../hooks/useFormatters';

interface BillingFormatters {
  /** A price is not income, so "hide amounts" does not mask it. */
  formatPrice(cents: number): string;
  formatLocalDate(isoTime: string): string;
}

export function useBillingFormatters(): BillingFormatters {
  const { language, formatDate } = useFormatters();
  return {
    formatPrice: cents => formatMoney(cents, language),
    formatLocalDate: isoTime => formatDate(toCalendarDate(new Date(isoTime))),
  };
}
