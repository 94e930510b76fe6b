import { getYear } from '../../../domain/dates';
import type { CalendarDate } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';

/** Returns a date formatter that omits the current year. */
export function useShortDate(): (date: CalendarDate) => string {
  const { formatDate } = useFormatters();
  const today = useToday();
  return date => formatDate(date, getYear(date) === getYear(today) ? 'short' : 'medium');
}
