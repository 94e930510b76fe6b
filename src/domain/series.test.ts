import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../test/builders';
import { createDraft, toDraft } from './entryDraft';
import { createLedger } from './ledger';
import {
  copyDraft,
  createSeries,
  listFollowingEntries,
  listSeriesDates,
  planSeries,
  planSeriesEdit,
  resolveEntry,
} from './series';

const source = buildSource({ weekendValueCents: 160000 });
const FRIDAY_TO_MONDAY = ['2027-01-29', '2027-01-30', '2027-01-31', '2027-02-01'];

function buildSeries(values = {}, dates = FRIDAY_TO_MONDAY) {
  const draft = createDraft(source, { serviceDate: dates[0], ...values });
  return createSeries(planSeries({ draft }, source, dates));
}

function editFollowing(entries, index, values) {
  const draft = { ...toDraft(entries[index]), ...values };
  return planSeriesEdit(createLedger([source], entries), entries[index], draft).map(resolveEntry);
}

const getGrosses = entries => entries.map(entry => entry.grossCents);
const getDueDates = entries => entries.map(entry => entry.installments[0].dueDate);

describe('a new series', () => {
  test('gives each entry the value and due date of its own date', () => {
    expect(getGrosses(buildSeries())).toEqual([120000, 160000, 160000, 120000]);
    expect(getDueDates(buildSeries())).toEqual([
      '2027-02-10',
      '2027-02-10',
      '2027-02-10',
      '2027-03-10',
    ]);
  });

  test('keeps an amount that the user typed', () => {
    expect(getGrosses(buildSeries({ grossCents: 99900 }))).toEqual([99900, 99900, 99900, 99900]);
  });

  test('keeps payment on the day of service', () => {
    expect(getDueDates(buildSeries({ firstDueDate: '2027-01-29' }))).toEqual(FRIDAY_TO_MONDAY);
  });

  test('keeps an overridden day of the following month', () => {
    expect(getDueDates(buildSeries({ firstDueDate: '2027-02-20' }))).toEqual([
      '2027-02-20',
      '2027-02-20',
      '2027-02-20',
      '2027-03-20',
    ]);
  });

  test('shares the series id and no other id', () => {
    const entries = buildSeries({ payouts: [buildPayout()] });
    const ids = entries.flatMap(entry => [entry.id, entry.installments[0].id, entry.payouts[0].id]);
    expect(new Set(entries.map(entry => entry.seriesId)).size).toBe(1);
    expect(new Set(ids).size).toBe(12);
  });

  test('started from a saved entry keeps that entry and does not repeat its date', () => {
    const entry = buildEntry({ serviceDate: FRIDAY_TO_MONDAY[0], receipts: [buildReceipt()] });
    const entries = createSeries(
      planSeries({ entry, draft: toDraft(entry) }, source, FRIDAY_TO_MONDAY),
    );
    expect(entries.map(({ serviceDate }) => serviceDate)).toEqual(FRIDAY_TO_MONDAY);
    expect(entries[0]).toEqual({ ...entry, seriesId: entries[1].seriesId });
  });
});

test('repeating an entry of a series again adds only the dates that the series lacks', () => {
  const entries = buildSeries();
  const rule = { frequency: 'everyNDays', intervalDays: 1, endDate: '2027-02-02' };
  const dates = listSeriesDates(createLedger([source], entries), rule, '2027-01-29', entries[0]);
  expect(dates).toEqual(['2027-01-29', '2027-02-02']);
});

test('a copy has unpaid payouts', () => {
  const draft = toDraft(buildEntry({ payouts: [buildPayout({ paidAt: '2027-01-06' })] }));
  expect(copyDraft(draft, source, '2027-01-12').payouts).toMatchObject([{ paidAt: null }]);
});

describe('editing this and the following', () => {
  test('leaves earlier entries alone', () => {
    const entries = buildSeries();
    expect(editFollowing(entries, 2, { grossCents: 5000 })).toMatchObject([
      { id: entries[2].id, grossCents: 5000 },
      { id: entries[3].id, grossCents: 5000 },
    ]);
  });

  test('skips entries with a receipt or a paid payout', () => {
    const entries = buildSeries({ payouts: [buildPayout()] });
    entries[1].installments[0].receipts = [buildReceipt({ settledCents: 1 })];
    entries[2].payouts[0].paidAt = '2027-02-01';
    expect(listFollowingEntries(createLedger([source], entries), entries[0])).toEqual([entries[3]]);
  });

  test('does not bring back a deleted occurrence', () => {
    const entries = buildSeries().filter((_, index) => index !== 1);
    expect(editFollowing(entries, 0, { note: 'UTI' }).map(entry => entry.id)).toEqual(
      entries.map(entry => entry.id),
    );
  });

  test('changes only the edited fields', () => {
    const entries = buildSeries();
    entries[1] = resolveEntry({
      entry: entries[1],
      draft: { ...toDraft(entries[1]), grossCents: 777, firstDueDate: '2027-02-02' },
    });
    expect(editFollowing(entries, 0, { note: 'UTI' })).toEqual(
      entries.map(entry => ({ ...entry, note: 'UTI' })),
    );
  });

  test("keeps an entry's typed amount when the edited one only follows the source", () => {
    const entries = buildSeries();
    entries[3] = resolveEntry({
      entry: entries[3],
      draft: { ...toDraft(entries[3]), grossCents: 777 },
    });
    const edited = editFollowing(entries, 0, { serviceDate: '2027-01-30', grossCents: 160000 });
    expect(getGrosses(edited)).toEqual([160000, 160000, 120000, 777]);
  });

  test('keeps a monthly series at one entry a month', () => {
    const entries = buildSeries({}, ['2027-01-05', '2027-02-05', '2027-03-05']);
    const edited = editFollowing(entries, 0, { serviceDate: '2027-01-30' });
    expect(edited.map(entry => entry.serviceDate)).toEqual([
      '2027-01-30',
      '2027-02-28',
      '2027-03-30',
    ]);
  });

  test('moves each entry by the same number of days, with its new value and due date', () => {
    const edited = editFollowing(buildSeries(), 0, {
      serviceDate: '2027-01-30',
      grossCents: 160000,
    });
    expect(edited.map(entry => entry.serviceDate)).toEqual([
      '2027-01-30',
      '2027-01-31',
      '2027-02-01',
      '2027-02-02',
    ]);
    expect(getGrosses(edited)).toEqual([160000, 160000, 120000, 120000]);
    expect(getDueDates(edited)).toEqual(['2027-02-10', '2027-02-10', '2027-03-10', '2027-03-10']);
  });
});
