import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { padTwoDigits, toLocalDate } from '../domain/dates';
import type { Language } from '../domain/language';
import { formatAmount, formatMoney } from '../domain/money';
import type { CalendarDate, Month } from '../domain/types';

const HIDDEN_AMOUNT = 'R$\u00a0••••';
const PORTUGUESE_WEEKDAYS = ['domingo', 'segunda', 'terça', 'quarta', 'quinta', 'sexta', 'sábado'];

/** Replaces date-fns' Portuguese weekdays, whose short form of "sábado" lacks the accent. */
const portugueseLocale: Locale = {
  ...ptBR,
  localize: {
    ...ptBR.localize,
    day(day, options) {
      const name = PORTUGUESE_WEEKDAYS[day];
      if (options?.width === 'narrow') {
        return name[0].toUpperCase();
      }
      return options?.width === 'wide' ? name : name.slice(0, 3);
    },
  },
};

const LOCALES = { 'pt-BR': portugueseLocale, en: enUS };

const DATE_PATTERNS = {
  /** 13 fev */
  short: { 'pt-BR': 'd MMM', en: 'MMM d' },
  /** 13 fev 2027 */
  medium: { 'pt-BR': 'd MMM yyyy', en: 'MMM d, yyyy' },
  /** 13/02/2027 */
  numeric: { 'pt-BR': 'dd/MM/yyyy', en: 'yyyy-MM-dd' },
  /** sáb */
  weekday: { 'pt-BR': 'EEE', en: 'EEE' },
  /** S */
  weekdayInitial: { 'pt-BR': 'EEEEE', en: 'EEEEE' },
  /** sábado */
  weekdayName: { 'pt-BR': 'EEEE', en: 'EEEE' },
  /** sáb, 13 fev */
  shortWithWeekday: { 'pt-BR': 'EEE, d MMM', en: 'EEE, MMM d' },
  /** Sábado, 13 fev */
  heading: { 'pt-BR': 'EEEE, d MMM', en: 'EEEE, MMM d' },
  /** Sábado, 13 de fevereiro */
  longHeading: { 'pt-BR': "EEEE, d 'de' MMMM", en: 'EEEE, MMMM d' },
};

const MONTH_PATTERNS = {
  /** Fevereiro de 2027 */
  long: { 'pt-BR': "MMMM 'de' yyyy", en: 'MMMM yyyy' },
  /** Fevereiro */
  name: { 'pt-BR': 'MMMM', en: 'MMMM' },
  /** Fev */
  abbreviation: { 'pt-BR': 'MMM', en: 'MMM' },
  /** F */
  initial: { 'pt-BR': 'MMMMM', en: 'MMMMM' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;
export type MonthStyle = keyof typeof MONTH_PATTERNS;

export interface Formatters {
  language: Language;
  formatMoney(cents: number): string;
  /** Without the currency symbol and never masked, for the text of an input. */
  formatAmount(cents: number): string;
  formatDate(date: CalendarDate, style?: DateStyle): string;
  formatMonth(month: Month, style?: MonthStyle): string;
  /** "12 h" or "6 h 30". */
  formatDuration(minutes: number): string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatDuration(minutes: number): string {
  const hours = `${Math.floor(minutes / 60)}\u00a0h`;
  return minutes % 60 === 0 ? hours : `${hours}\u00a0${padTwoDigits(minutes % 60)}`;
}

/** Screens call `useFormatters`. Files and messages call this, so that amounts are never masked. */
export function createFormatters(language: Language, areAmountsHidden = false): Formatters {
  const formatPattern = (date: CalendarDate, patterns: Record<Language, string>) =>
    format(toLocalDate(date), patterns[language], { locale: LOCALES[language] });
  return {
    language,
    formatMoney: cents => (areAmountsHidden ? HIDDEN_AMOUNT : formatMoney(cents, language)),
    formatAmount: cents => formatAmount(cents, language),
    formatDate(date, style = 'medium') {
      const text = formatPattern(date, DATE_PATTERNS[style]);
      return style === 'heading' || style === 'longHeading' ? capitalizeText(text) : text;
    },
    formatMonth: (month, style = 'long') =>
      capitalizeText(formatPattern(`${month}-01`, MONTH_PATTERNS[style])),
    formatDuration,
  };
}
