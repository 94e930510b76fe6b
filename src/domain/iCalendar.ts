import { addDays } from './dates';
import { getSource, type Ledger } from './ledger';
import { getShiftTimes } from './shifts';
import type { CalendarDate, ClockTime, Entry, Timestamp } from './types';

const LINE_BREAK = '\r\n';
/** RFC 5545, section 3.1. */
const MAX_LINE_OCTETS = 75;
/** The first code points that take two, three and four octets. */
const UTF8_LENGTH_THRESHOLDS = [0x80, 0x800, 0x10000];

interface ICalendarOptions {
  exportedAt: Timestamp;
  formatTitle(sourceName: string): string;
}

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

function countUtf8Octets(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return 1 + UTF8_LENGTH_THRESHOLDS.filter(threshold => codePoint >= threshold).length;
}

/** Splits between code points, so that no UTF-8 sequence spans two lines. */
function foldLine(line: string): string {
  let folded = '';
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = countUtf8Octets(character);
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      folded += `${LINE_BREAK} `;
      octetCount = 1;
    }
    folded += character;
    octetCount += characterOctets;
  }
  return folded;
}

function formatDate(date: CalendarDate): string {
  return date.replace(/-/g, '');
}

/** A floating time: the ledger has no time zones, so 19:00 is 19:00 in any calendar. */
function formatDateTime(date: CalendarDate, time: ClockTime): string {
  return `${formatDate(date)}T${time.replace(':', '')}00`;
}

function formatTimestamp(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** A shift without times is an all-day event. */
function getPeriodLines(shift: Entry): string[] {
  const { serviceDate } = shift;
  const times = getShiftTimes(shift);
  if (!times) {
    return [
      `DTSTART;VALUE=DATE:${formatDate(serviceDate)}`,
      `DTEND;VALUE=DATE:${formatDate(addDays(serviceDate, 1))}`,
    ];
  }
  return [
    `DTSTART:${formatDateTime(serviceDate, times.startTime)}`,
    `DTEND:${formatDateTime(addDays(serviceDate, times.endDayOffset), times.endTime)}`,
  ];
}

/**
 * Returns an .ics file with one event per shift. Calendars get shared, so it holds no amount, note
 * or colleague. A UID is stable across exports, which lets a calendar recognize a repeated import.
 */
export function createICalendar(
  ledger: Ledger,
  shifts: readonly Entry[],
  { exportedAt, formatTitle }: ICalendarOptions,
): string {
  const eventLines = shifts.flatMap(shift => [
    'BEGIN:VEVENT',
    `UID:${shift.id}`,
    `DTSTAMP:${formatTimestamp(exportedAt)}`,
    ...getPeriodLines(shift),
    foldLine(`SUMMARY:${escapeText(formatTitle(getSource(ledger, shift.sourceId).name))}`),
    'END:VEVENT',
  ]);
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Provento//Shifts//EN',
    ...eventLines,
    'END:VCALENDAR',
    '',
  ].join(LINE_BREAK);
}
