import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../../components/AmountCard';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { HideAmountsButton } from '../../../components/HideAmountsButton';
import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import { sumBy } from '../../../domain/collections';
import { getDaysLate, listOverdueBySource, sumOpenCents } from '../../../domain/openItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useLedger } from '../../../store/ledgerStore';
import { LateSourceCard } from '../components/LateSourceCard';

export function LatePaymentsScreen() {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const ledger = useLedger();
  const today = useToday();
  const groups = useMemo(() => listOverdueBySource(ledger, today), [ledger, today]);
  const items = groups.flatMap(group => group.items);

  return (
    <Screen header={<Header title={t('late.title')} actions={<HideAmountsButton />} />}>
      <LedgerGate skeletonHeights={[160, 240, 240]}>
        {items.length === 0 ? (
          <EmptyState
            icon="check-circle-outline"
            title={t('late.emptyTitle')}
            message={t('late.emptyMessage')}
          />
        ) : (
          <AmountCard
            title={t('late.overdue')}
            cents={sumBy(items, item => item.cents)}
            caption={t('late.ownShare')}
            details={[
              { label: t('late.grossOwed'), value: formatMoney(sumOpenCents(items)) },
              {
                label: t('late.oldest'),
                value: t('late.days', { count: getDaysLate(items[0], today) }),
              },
            ]}
          />
        )}
        {groups.map(group => (
          <LateSourceCard key={group.source.id} group={group} />
        ))}
      </LedgerGate>
    </Screen>
  );
}
