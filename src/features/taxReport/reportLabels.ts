import type { IncomeCategory } from '../../domain/types';
import { i18n } from '../../i18n';

/** The figures of each part of the report, in the order that screen and files show them. */
export const DECLARATION_FIELDS = [
  'grossReceivedCents',
  'irrfCents',
  'inssCents',
  'otherTaxCents',
  'netCents',
] as const;
export const SERVICE_FIELDS = ['grossCents', 'payoutCents', 'ownCents'] as const;

export function formatCategory(category: IncomeCategory | null): string {
  return category ? i18n.t(`incomeCategories.${category}`) : i18n.t('taxReport:noCategory');
}
