import fc from 'fast-check';
import Papa from 'papaparse';
import { buildEntry, buildPayout, buildReceipt, buildSource } from '../../../../test/builders';
import { readPdfTexts } from '../../../../test/pdf';
import { createRange, sumBy } from '../../../domain/collections';
import { addDays } from '../../../domain/dates';
import { createLedger } from '../../../domain/ledger';
import { parseMoney } from '../../../domain/money';
import { getNetCents } from '../../../domain/receipts';
import { createTaxReport } from '../../../domain/taxReport';
import { type Entry, INCOME_CATEGORIES, type Source } from '../../../domain/types';
import { i18n } from '../../../i18n';
import { DECLARATION_FIELDS, SERVICE_FIELDS } from '../reportLabels';
import { createReportDocument } from './createReportDocument';
import { renderCsv } from './renderCsv';
import { renderPdf } from './renderPdf';

const TAXPAYER = { displayName: 'Helena Conceição', cpf: '52998224725' };

function createDocument(sources: Source[], entries: Entry[]) {
  const report = createTaxReport(createLedger(sources, entries), 2027);
  return createReportDocument(report, TAXPAYER, '2028-03-01');
}

function createDocumentForNames(...names: string[]) {
  const sources = names.map((name, index) => buildSource({ id: String(index), name }));
  return createDocument(
    sources,
    sources.map(({ id }) => buildEntry({ sourceId: id, receipts: [buildReceipt()] })),
  );
}

const parseCsv = (csv: string, delimiter = ';') => Papa.parse<string[]>(csv, { delimiter }).data;

beforeEach(() => i18n.changeLanguage('pt-BR'));

describe('CSV', () => {
  it('starts with a byte order mark and the title', () => {
    expect(renderCsv(createDocumentForNames('UPA'))).toMatch(/^\ufeffRelatório para o Imposto/);
  });

  it.each([
    ['pt-BR', 'UPA;Total;1200,00;0,00;1200,00;1200,00'],
    ['en', 'UPA,Total,1200.00,0.00,1200.00,1200.00'],
  ])('uses the separators of %s', async (language, expected) => {
    await i18n.changeLanguage(language);
    expect(renderCsv(createDocumentForNames('UPA')).split('\r\n')).toContain(expected);
  });

  it('keeps a name with a delimiter in one cell', () => {
    const rows = parseCsv(renderCsv(createDocumentForNames('São Luís; UTI')));
    expect(rows.map(row => row[0])).toContain('São Luís; UTI');
  });

  it.each(['=SUM(A1)', '+1+1', '-2+3', '@SUM(A1)', '-1,00+A1', '=1\n+1'])(
    'keeps %j as text',
    name => {
      const cells = parseCsv(renderCsv(createDocumentForNames(name))).flat();
      expect(cells.filter(cell => cell.endsWith(name))).toEqual(Array(4).fill(`'${name}`));
    },
  );

  it('keeps a negative amount as a number', () => {
    const entry = buildEntry({
      payouts: [buildPayout({ amountCents: 120000 })],
      receipts: [buildReceipt({ writtenOffCents: 110000 })],
    });
    expect(parseCsv(renderCsv(createDocument([buildSource()], [entry]))).flat()).toContain(
      '-1100,00',
    );
  });
});

describe('PDF', () => {
  it('names the taxpayer and the year, with accents', async () => {
    const [[title, details]] = await readPdfTexts(await renderPdf(createDocumentForNames('UPA')));
    expect(title).toBe('Relatório para o Imposto de Renda (ano-calendário 2027)');
    expect(details).toContain('Nome: Helena Conceição · CPF: 529.982.247-25');
  });

  it.each([
    ['UPA 🏥 Norte ❤️', 'UPA Norte'],
    ['Sa\u0303o\u202fLui\u0301s \u2212 UTI', 'São Luís - UTI'],
    ['Győr 病院', 'Gyor ??'],
  ])('prints %j as %j', async (name, expected) => {
    const [texts] = await readPdfTexts(await renderPdf(createDocumentForNames(name)));
    expect(texts).toContain(expected);
  });

  it('wraps a long name without losing a character', async () => {
    const name = 'W'.repeat(80);
    const [texts] = await readPdfTexts(await renderPdf(createDocumentForNames(name)));
    expect(texts).not.toContain(name);
    expect(texts.join('')).toContain(name);
  });

  it("repeats a category's heading where its payers continue on the next page", async () => {
    const names = createRange(30).map(index => `Hospital ${index}`);
    const [, secondPage] = await readPdfTexts(await renderPdf(createDocumentForNames(...names)));
    expect(secondPage[secondPage.indexOf('Líquido') + 1]).toBe('Sem categoria');
  });

  it('repeats the table header and numbers every page', async () => {
    const names = createRange(30).map(index => `Hospital ${index}`);
    const pages = await readPdfTexts(await renderPdf(createDocumentForNames(...names)));
    expect(pages.length).toBeGreaterThan(3);
    pages.forEach((texts, index) => {
      expect(texts).toContainEqual(expect.stringMatching(/^(Fonte|Fonte pagadora|Categoria)$/));
      expect(texts).toContain(`Página ${index + 1} de ${pages.length}`);
    });
  });
});

describe('for any ledger', () => {
  const sources = [...INCOME_CATEGORIES, null].map((incomeCategory, index) =>
    buildSource({ id: String(index), name: `Fonte ${index}`, incomeCategory }),
  );
  const date = fc.nat(500).map(dayCount => addDays('2026-11-01', dayCount));
  const cents = fc.integer({ min: 1, max: 1e8 });
  const entry = fc
    .tuple(fc.constantFrom(...sources), date, date, fc.array(cents, { minLength: 6, maxLength: 6 }))
    .map(([source, serviceDate, receivedAt, amounts]) => {
      const [irrfCents, inssCents, otherTaxCents, writtenOffCents, payoutCents, openCents] =
        amounts;
      const grossCents = sumBy(amounts, amount => amount);
      const deductions = { irrfCents, inssCents, otherTaxCents, writtenOffCents };
      return buildEntry({
        sourceId: source.id,
        serviceDate,
        grossCents,
        payouts: [buildPayout({ amountCents: payoutCents, paidAt: receivedAt })],
        receipts: [
          buildReceipt({ receivedAt, settledCents: grossCents - openCents, ...deductions }),
        ],
      });
    });
  const ledger = fc.array(entry, { maxLength: 25 }).map(entries => createLedger(sources, entries));
  const options = { seed: 1, numRuns: 20 };

  /** Returns the amounts that follow the first occurrence of `labels` in `cells`. */
  function readAmounts(cells: string[], labels: string[], count: number) {
    const start = cells.findIndex((_, index) =>
      labels.every((label, offset) => cells[index + offset] === label),
    );
    return cells
      .slice(start)
      .filter(cell => /^-?[\d.]+,\d\d$/.test(cell))
      .slice(0, count)
      .map(cell => (cell.startsWith('-') ? -parseMoney(cell.slice(1))! : parseMoney(cell)));
  }

  it('the CSV and the PDF hold the totals of the report on screen', async () => {
    const property = fc.asyncProperty(ledger, async value => {
      const report = createTaxReport(value, 2027);
      const reportDocument = createReportDocument(report, TAXPAYER, '2028-03-01');
      const csvCells = parseCsv(renderCsv(reportDocument)).flat();
      const pdfCells = (await readPdfTexts(await renderPdf(reportDocument))).flat();
      for (const cells of [csvCells, pdfCells]) {
        for (const { source, total } of report.sources) {
          expect(readAmounts(cells, [source.name, 'Total'], 4)).toEqual([
            ...SERVICE_FIELDS.map(field => total[field]),
            total.ownReceivedCents,
          ]);
        }
        for (const { taxpayer, total } of report.declarations) {
          const label = taxpayer === 'personal' ? 'Total no seu CPF' : 'Total: Minha PJ';
          expect(readAmounts(cells, [label], 5)).toEqual(
            DECLARATION_FIELDS.map(field => total[field]),
          );
        }
      }
    });
    await fc.assert(property, options);
  }, 60_000);

  it('the twelve months sum to the year', () => {
    const property = fc.property(ledger, value => {
      const report = createTaxReport(value, 2027);
      for (const { months, total } of [
        ...report.sources,
        ...report.declarations,
        report.allSources,
      ]) {
        expect(months).toHaveLength(12);
        for (const field of Object.keys(total) as (keyof typeof total)[]) {
          expect(sumBy(months, ({ figures }) => figures[field])).toBe(total[field]);
        }
      }
    });
    fc.assert(property, options);
  });

  it('the declarations hold all that arrived in the year', () => {
    const property = fc.property(ledger, value => {
      const receipts = [...value.entries.values()]
        .flatMap(({ installments }) => installments[0].receipts)
        .filter(receipt => receipt.receivedAt.startsWith('2027'));
      const { declarations } = createTaxReport(value, 2027);
      expect(sumBy(declarations, ({ total }) => total.netCents)).toBe(sumBy(receipts, getNetCents));
    });
    fc.assert(property, options);
  });
});
