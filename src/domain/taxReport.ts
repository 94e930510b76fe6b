import { groupBy, sumBy } from './collections';
import { getMonthsOfYear, getYear } from './dates';
import { getIndexedEntries, getSource, type Ledger } from './ledger';
import { compareNames, compareStrings, normalizeText } from './text';
import { type CalendarDate, INCOME_CATEGORIES, type IncomeCategory, type Source } from './types';
import { getFiguresBySource, sumYearFigures, type YearFigures } from './yearFigures';

/** The annual declaration is filed until the end of May. */
const LAST_FILING_MONTH = '05';
const PERSONAL_CATEGORIES = [...INCOME_CATEGORIES.filter(name => name !== 'ownCompany'), null];

export interface SourceFigures extends YearFigures {
  source: Source;
}

export interface PayerGroup extends YearFigures {
  /** Null for the payers that have no category yet. */
  category: IncomeCategory | null;
  payers: SourceFigures[];
}

/** The income of one taxpayer. `groups` holds only the payers with a receipt in the year. */
export interface Declaration extends YearFigures {
  taxpayer: 'personal' | 'company';
  groups: PayerGroup[];
}

export interface ColleaguePayments {
  colleagueName: string;
  /** One total per payment date, in date order. */
  payments: { paidAt: CalendarDate; cents: number }[];
  totalCents: number;
}

/** The screen, the CSV and the PDF all render this object. */
export interface TaxReport {
  year: number;
  /** The personal declaration, then the company's, each only if it has a receipt. */
  declarations: Declaration[];
  /** Payers with a receipt in the year that lack a tax id or a category. */
  incompletePayers: Source[];
  /** Every source with a service or a receipt in the year, by name. */
  sources: SourceFigures[];
  allSources: YearFigures;
  colleagues: ColleaguePayments[];
  paidPayoutCents: number;
}

function createDeclaration(
  year: number,
  taxpayer: Declaration['taxpayer'],
  allPayers: SourceFigures[],
): Declaration {
  const categories = taxpayer === 'company' ? (['ownCompany'] as const) : PERSONAL_CATEGORIES;
  const groups = categories.flatMap(category => {
    const payers = allPayers.filter(payer => payer.source.incomeCategory === category);
    return payers.length > 0 ? [{ category, payers, ...sumYearFigures(year, payers) }] : [];
  });
  return { taxpayer, groups, ...sumYearFigures(year, groups) };
}

interface PaidPayout {
  colleagueName: string;
  paidAt: CalendarDate;
  cents: number;
}

function listPaidPayouts(ledger: Ledger, year: number): PaidPayout[] {
  const payouts: PaidPayout[] = [];
  for (const month of getMonthsOfYear(year)) {
    for (const entry of getIndexedEntries(ledger.byPayoutMonth, month)) {
      for (const { colleagueName, paidAt, amountCents } of entry.payouts) {
        if (paidAt?.startsWith(month)) {
          payouts.push({ colleagueName, paidAt, cents: amountCents });
        }
      }
    }
  }
  return payouts;
}

function listColleaguePayments(ledger: Ledger, year: number): ColleaguePayments[] {
  // Grouping by exact spelling first normalizes each name once instead of once per payout.
  const bySpelling = groupBy(listPaidPayouts(ledger, year), payout => payout.colleagueName);
  return [...groupBy([...bySpelling.keys()].sort(), normalizeText).values()]
    .map(spellings => {
      const payouts = spellings.flatMap(spelling => bySpelling.get(spelling) ?? []);
      const payments = [...groupBy(payouts, payout => payout.paidAt)]
        .map(([paidAt, group]) => ({ paidAt, cents: sumBy(group, payout => payout.cents) }))
        .sort((first, second) => compareStrings(first.paidAt, second.paidAt));
      const totalCents = sumBy(payments, payment => payment.cents);
      return { colleagueName: spellings[0], payments, totalCents };
    })
    .sort((first, second) => compareNames(first.colleagueName, second.colleagueName));
}

export function createTaxReport(ledger: Ledger, year: number): TaxReport {
  const sources = [...getFiguresBySource(ledger, year)]
    .map(([sourceId, figures]) => ({ source: getSource(ledger, sourceId), ...figures }))
    .sort((first, second) => compareNames(first.source.name, second.source.name));
  const payers = sources.filter(({ total }) => total.receiptCount > 0);
  const colleagues = listColleaguePayments(ledger, year);
  return {
    year,
    declarations: [
      createDeclaration(year, 'personal', payers),
      createDeclaration(year, 'company', payers),
    ].filter(declaration => declaration.groups.length > 0),
    incompletePayers: payers
      .map(payer => payer.source)
      .filter(source => source.taxId === null || source.incomeCategory === null),
    sources,
    allSources: sumYearFigures(year, sources),
    colleagues,
    paidPayoutCents: sumBy(colleagues, colleague => colleague.totalCents),
  };
}

export function isTaxReportEmpty(report: TaxReport): boolean {
  return report.sources.length === 0 && report.colleagues.length === 0;
}

/** Returns the previous year while its declaration is due, if it has receipts, else the current. */
export function getDefaultTaxYear(ledger: Ledger, today: CalendarDate): number {
  const year = getYear(today);
  const isFilingSeason = today <= `${year}-${LAST_FILING_MONTH}-31`;
  const hasReceipts = getMonthsOfYear(year - 1).some(month => ledger.byReceiptMonth.has(month));
  return isFilingSeason && hasReceipts ? year - 1 : year;
}
