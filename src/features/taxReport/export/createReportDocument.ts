import type { Language } from '../../../domain/language';
import { formatTaxId } from '../../../domain/taxId';
import type { PayerGroup, TaxReport } from '../../../domain/taxReport';
import type { CalendarDate } from '../../../domain/types';
import type { Figures, YearFigures } from '../../../domain/yearFigures';
import { i18n } from '../../../i18n';
import { createFormatters, type Formatters } from '../../../i18n/formatters';
import { describeDeadline } from '../../sources/describeDeadline';
import { DECLARATION_FIELDS, formatCategory, SERVICE_FIELDS } from '../reportLabels';
import type { Column, ReportDocument, Table, TableRow } from './types';

const t = i18n.getFixedT(null, 'taxReport');

export interface Taxpayer {
  displayName: string | null;
  cpf: string | null;
}

function createTextColumn(heading: string, weight: number): Column {
  return { heading, weight, isAmount: false };
}

function createAmountColumn(heading: string): Column {
  return { heading, weight: 1, isAmount: true };
}

function createRow(
  kind: TableRow['kind'],
  labels: string[],
  figures: Figures,
  fields: readonly (keyof Figures)[],
): TableRow {
  return { kind, cells: [...labels, ...fields.map(field => figures[field])] };
}

/** Returns a row per month that has an amount in `fields`, then the total. */
function createMonthRows(
  label: string,
  { months, total }: YearFigures,
  fields: readonly (keyof Figures)[],
  { formatMonth }: Formatters,
): TableRow[] {
  return [
    ...months
      .filter(({ figures }) => fields.some(field => figures[field] !== 0))
      .map(({ month, figures }) =>
        createRow('data', [label, formatMonth(month, 'name')], figures, fields),
      ),
    createRow('total', [label, t('total')], total, fields),
  ];
}

function createPayerTotalRow(label: string, total: Figures): TableRow {
  return createRow('total', [label, '', '', ''], total, DECLARATION_FIELDS);
}

function createPayerRows({ category, payers, total }: PayerGroup): TableRow[] {
  return [
    { kind: 'heading', cells: [formatCategory(category)] },
    ...payers.map(payer => {
      const { name, taxId, defaultMethod } = payer.source;
      const labels = [
        name,
        taxId ? formatTaxId(taxId) : t('notProvided'),
        i18n.t(`paymentMethods.${defaultMethod}`),
        describeDeadline(payer.source, i18n.getFixedT(null, 'sources')),
      ];
      return createRow('data', labels, payer.total, DECLARATION_FIELDS);
    }),
    createPayerTotalRow(t('totalOf', { name: formatCategory(category) }), total),
  ];
}

function createDeclarationTables(report: TaxReport, formatters: Formatters): Table[] {
  const amountColumns = DECLARATION_FIELDS.map(field => createAmountColumn(t(`figures.${field}`)));
  const byPayer = {
    title: t('declaration.title'),
    note: t('declaration.note'),
    columns: [
      createTextColumn(t('columns.payer'), 2.2),
      createTextColumn(t('columns.taxId'), 1.35),
      createTextColumn(t('columns.method'), 0.95),
      createTextColumn(t('columns.deadline'), 1.45),
      ...amountColumns,
    ],
    // The company has one group, whose total is already the company's.
    rows: report.declarations.flatMap(({ taxpayer, groups, total }) => [
      ...groups.flatMap(createPayerRows),
      ...(taxpayer === 'personal' ? [createPayerTotalRow(t('totals.personal'), total)] : []),
    ]),
  };
  const byMonth = {
    title: t('declaration.monthlyTitle'),
    note: t('declaration.monthlyNote'),
    columns: [
      createTextColumn(t('columns.category'), 2),
      createTextColumn(t('columns.month'), 1),
      ...amountColumns,
    ],
    rows: report.declarations
      .flatMap(declaration => declaration.groups)
      .flatMap(group =>
        createMonthRows(formatCategory(group.category), group, DECLARATION_FIELDS, formatters),
      ),
  };
  return [byPayer, byMonth];
}

function createSourceTable({ sources, allSources }: TaxReport, formatters: Formatters): Table {
  const fields = [...SERVICE_FIELDS, 'ownReceivedCents'] as const;
  return {
    title: t('sources.title'),
    note: t('sources.note'),
    columns: [
      createTextColumn(t('columns.source'), 2.6),
      createTextColumn(t('columns.month'), 0.6),
      ...SERVICE_FIELDS.map(field =>
        createAmountColumn(`${t(`figures.${field}`)} (${t('bases.service')})`),
      ),
      createAmountColumn(`${t('figures.ownReceivedCents')} (${t('bases.receipt')})`),
    ],
    rows: [
      ...sources.flatMap(figures =>
        createMonthRows(figures.source.name, figures, fields, formatters),
      ),
      ...(sources.length > 1
        ? createMonthRows(t('sources.all'), allSources, fields, formatters)
        : []),
    ],
  };
}

function createColleagueTable(report: TaxReport, { formatDate }: Formatters): Table {
  const rows = report.colleagues.flatMap(({ colleagueName, payments, totalCents }): TableRow[] => [
    ...payments.map(({ paidAt, cents }): TableRow => ({
      kind: 'data',
      cells: [colleagueName, formatDate(paidAt, 'numeric'), cents],
    })),
    { kind: 'total', cells: [colleagueName, t('total'), totalCents] },
  ]);
  if (report.colleagues.length > 1) {
    rows.push({ kind: 'total', cells: [t('colleagues.all'), t('total'), report.paidPayoutCents] });
  }
  return {
    title: t('colleagues.title'),
    note: t('colleagues.note'),
    columns: [
      createTextColumn(t('columns.colleague'), 4),
      createTextColumn(t('columns.paidAt'), 1.5),
      createAmountColumn(t('columns.amount')),
    ],
    rows,
  };
}

/** Lays `report` out as tables in the app's language. Amounts are never masked. */
export function createReportDocument(
  report: TaxReport,
  taxpayer: Taxpayer,
  today: CalendarDate,
): ReportDocument {
  const formatters = createFormatters(i18n.language as Language);
  return {
    language: formatters.language,
    title: t('documentTitle', { year: report.year }),
    details: [
      [t('name'), taxpayer.displayName ?? t('notProvided')],
      [t('cpf'), taxpayer.cpf ? formatTaxId(taxpayer.cpf) : t('notProvided')],
      [t('generatedOn'), formatters.formatDate(today, 'numeric')],
      [t('currency'), 'BRL (R$)'],
    ],
    tables: [
      ...createDeclarationTables(report, formatters),
      createSourceTable(report, formatters),
      createColleagueTable(report, formatters),
    ],
  };
}
