import type { DueItem } from '../../domain/dueItems';
import type { Language } from '../../domain/language';
import { type SourceItems, sumOpenCents } from '../../domain/openItems';
import { getOpenCents } from '../../domain/receipts';
import { i18n } from '../../i18n';
import { createFormatters, type Formatters } from '../../i18n/formatters';
import { getItemTitle, listItemDetails } from './describeItem';

function formatLine(item: DueItem, { formatDate, formatMoney }: Formatters): string {
  const { installment } = item;
  const open = formatMoney(getOpenCents(installment));
  const amount = formatMoney(installment.amountCents);
  return i18n.t('payments:message.line', {
    item: [getItemTitle(item, formatDate), ...listItemDetails(item)].join(', '),
    amount: open === amount ? amount : i18n.t('payments:message.partialAmount', { open, amount }),
    dueDate: formatDate(installment.dueDate),
  });
}

/** The payer reads this, so it holds gross amounts only: no payout, own share or note. */
export function createLateMessage({ source, items }: SourceItems, senderName: string): string {
  const formatters = createFormatters(i18n.language as Language);
  return [
    i18n.t('payments:message.opening', { source: source.name }),
    items.map(item => formatLine(item, formatters)).join('\n'),
    i18n.t('payments:message.total', { amount: formatters.formatMoney(sumOpenCents(items)) }),
    i18n.t('payments:message.closing', { name: senderName }),
  ].join('\n\n');
}
