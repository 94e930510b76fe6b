import fc from 'fast-check';

import { buildEntry, buildSource, SOURCE_ID } from '../../test/builders';
import { buildImportRow } from '../../test/importBuilders';
import { createImportedEntry, planImport } from './importPlan';
import { findExistingRows, inferImportedSourceIds } from './importRows';
import { createLedger } from './ledger';

const source = buildSource();

function listExistingRows(rows, entries) {
  return [...findExistingRows(rows, createLedger([source], entries), () => SOURCE_ID)];
}

describe('findExistingRows', () => {
  it('matches one of two identical rows to a single entry', () => {
    expect(listExistingRows([buildImportRow(), buildImportRow()], [buildEntry()])).toHaveLength(1);
  });

  it.each([{ date: '2027-01-06' }, { grossCents: 120001 }, { start: '19:00' }])(
    'does not match a row that differs by %o',
    difference => {
      expect(listExistingRows([buildImportRow(difference)], [buildEntry()])).toEqual([]);
    },
  );

  it('does not match an entry of another source', () => {
    expect(listExistingRows([buildImportRow()], [buildEntry({ sourceId: 'other' })])).toEqual([]);
  });

  it('matches a row without times to a shift that was typed with them', () => {
    const row = buildImportRow({ start: null, end: null });

    expect(listExistingRows([row], [buildEntry()])).toEqual([row]);
  });

  it('prefers the row with the same start time', () => {
    const rows = [buildImportRow({ start: null, end: null }), buildImportRow()];

    expect(listExistingRows(rows, [buildEntry()])).toEqual([rows[1]]);
  });

  it('finds exactly as many rows as were imported before', () => {
    const row = fc
      .record({
        date: fc.constantFrom('2026-01-05', '2026-01-06'),
        grossCents: fc.constantFrom(90000, 120000),
        start: fc.constantFrom(null, '07:00', '13:00'),
      })
      .map(buildImportRow);
    const context = {
      today: '2027-01-11',
      answers: {},
      defaultColleagueName: 'Colleague',
      getSource: () => source,
    };
    fc.assert(
      fc.property(fc.array(row), fc.array(row), (importedRows, addedRows) => {
        const entries = planImport(importedRows, context).entries.map(createImportedEntry);

        expect(listExistingRows([...addedRows, ...importedRows], entries)).toHaveLength(
          importedRows.length,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('inferImportedSourceIds', () => {
  const rows = ['2027-01-05', '2027-01-12'].map(date => buildImportRow({ date, source: 'Dr. Z' }));

  function inferIds(entryOverrides) {
    return inferImportedSourceIds(rows, createLedger([source], entryOverrides.map(buildEntry)));
  }

  it('finds the source that an earlier import gave to the rows of a name', () => {
    const ids = inferIds(rows.map(row => ({ serviceDate: row.date, origin: 'import' })));

    expect(ids.get('Dr. Z')).toBe(SOURCE_ID);
  });

  it('needs most of the rows to match', () => {
    expect(inferIds([{ origin: 'import' }]).size).toBe(0);
  });

  it('ignores entries that were typed', () => {
    expect(inferIds(rows.map(row => ({ serviceDate: row.date }))).size).toBe(0);
  });
});
