import { buildEntry, buildSource, SOURCE_ID } from '../../test/builders';
import { createLedger } from './ledger';
import { findSourceByName, hasSourceEntries, suggestSourceColor } from './sources';
import { SOURCE_COLORS } from './types';

test('a new source takes the first unused colour', () => {
  const sources = [buildSource({ color: 'teal' }), buildSource({ color: 'pink' })];
  expect(suggestSourceColor(sources)).toBe('indigo');
});

test('once every colour is used, a new source takes a least used one', () => {
  const sources = [...SOURCE_COLORS, 'teal' as const].map(color => buildSource({ color }));
  expect(suggestSourceColor(sources)).toBe('indigo');
});

test('names match regardless of case and accents', () => {
  const ledger = createLedger([buildSource({ name: 'Hospital São Lucas' })], []);
  expect(findSourceByName(ledger, ' hospital sao  LUCAS')?.id).toBe(SOURCE_ID);
  expect(findSourceByName(ledger, 'São Lucas')).toBeUndefined();
});

test('only the source that an entry refers to has entries', () => {
  const ledger = createLedger([buildSource(), buildSource({ id: 'other' })], [buildEntry()]);
  expect(hasSourceEntries(ledger, SOURCE_ID)).toBe(true);
  expect(hasSourceEntries(ledger, 'other')).toBe(false);
});
