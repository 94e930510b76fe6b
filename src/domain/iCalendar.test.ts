import fc from 'fast-check';
import ICAL from 'ical.js';

import { buildEntry, buildPayout, buildSource } from '../../test/builders';
import { createICalendar } from './iCalendar';
import { createLedger } from './ledger';
import type { Entry } from './types';

function exportShifts(shifts: Entry[], name = 'Hospital Santa Clara') {
  return createICalendar(createLedger([buildSource({ name })], shifts), shifts, {
    exportedAt: Date.UTC(2027, 0, 11, 12, 30),
    formatTitle: sourceName => `Plantão · ${sourceName}`,
  });
}

function parseEvents(text: string) {
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}

test.each([
  ['07:00', '19:00', 0, '2026-12-31T19:00:00'],
  ['19:00', '07:00', 1, '2027-01-01T07:00:00'],
  ['07:00', '07:00', 1, '2027-01-01T07:00:00'],
  ['19:00', '07:00', 2, '2027-01-02T07:00:00'],
])('a Dec 31 shift of %s–%s (+%i) ends at %s', (startTime, endTime, endDayOffset, expectedEnd) => {
  const shift = buildEntry({ serviceDate: '2026-12-31', startTime, endTime, endDayOffset });
  const [event] = parseEvents(exportShifts([shift]));
  expect(event.startDate.toString()).toBe(`2026-12-31T${startTime}:00`);
  expect(event.endDate.toString()).toBe(expectedEnd);
});

test('a shift without times is an all-day event', () => {
  const shift = buildEntry({ serviceDate: '2027-02-28', startTime: null, endTime: null });
  const [event] = parseEvents(exportShifts([shift]));
  expect([event.startDate, event.endDate].map(String)).toEqual(['2027-02-28', '2027-03-01']);
});

test('each event has its entry id and the export time', () => {
  const shifts = [buildEntry(), buildEntry()];
  const events = parseEvents(exportShifts(shifts));
  expect(events.map(event => event.uid)).toEqual(shifts.map(shift => shift.id));
  expect(String(events[0].component.getFirstPropertyValue('dtstamp'))).toBe('2027-01-11T12:30:00Z');
});

test('separators and line breaks in a name stay text', () => {
  const name = 'São Luís; UTI, ala \\n 2\nEND:VEVENT';
  const events = parseEvents(exportShifts([buildEntry()], name));
  expect(events.map(event => event.summary)).toEqual([`Plantão · ${name}`]);
});

test('any name survives folding into lines of at most 75 octets', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), name => {
      const text = exportShifts([buildEntry()], name);
      const lines = text.split('\r\n').map(line => Buffer.from(line));
      expect(Math.max(...lines.map(line => line.length))).toBeLessThanOrEqual(75);
      expect(parseEvents(lines.join('\r\n'))[0].summary).toBe(`Plantão · ${name}`);
    }),
    { seed: 5545 },
  );
});

test('the file holds no amount, note or colleague', () => {
  const payouts = [buildPayout({ colleagueName: 'Caio' })];
  const shift = buildEntry({ grossCents: 987654, note: 'Leito 12', payouts });
  expect(exportShifts([shift])).not.toMatch(/9.?876|Leito|Caio/);
});
