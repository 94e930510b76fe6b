import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../../components/AmountCard';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { HideAmountsButton } from '../../../components/HideAmountsButton';
import { MonthCard } from '../../../components/MonthCard';
import { Screen } from '../../../components/Screen';
import { groupBy, sumBy } from '../../../domain/collections';
import { type DueItem, listDueItems } from '../../../domain/dueItems';
import { isInstallmentOpen } from '../../../domain/receipts';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { DueItemRow } from '../components/DueItemRow';
import { useShortDate } from '../hooks/useShortDate';
import { type SwipeItem, SwipeList } from '../list/SwipeList';

function toSwipeItem(item: DueItem): DueItem & SwipeItem {
  const { installment } = item;
  const openInstallment = isInstallmentOpen(installment) ? installment : undefined;
  return { ...item, key: installment.id, openInstallment };
}

/** The installments behind a dashboard figure. Their total equals that figure. */
export function DueItemsScreen({ route }: ScreenProps<'DueItems'>) {
  const { status } = route.params;
  const { t } = useTranslation(['entries', 'common']);
  const { formatMoney, formatMonth } = useFormatters();
  const formatShortDate = useShortDate();
  const ledger = useLedger();
  const today = useToday();
  const [month, setMonth] = useState(route.params.month);
  const { sections, totalCents } = useMemo(() => {
    const items = listDueItems(ledger, month, status, today).map(toSwipeItem);
    const days = groupBy(items, item => item.installment.dueDate);
    return {
      sections: [...days].map(([key, data]) => ({ key, data })),
      totalCents: sumBy(items, item => item.cents),
    };
  }, [ledger, month, status, today]);
  const isEarlier = status === 'earlierOverdue';

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={isEarlier ? t('dueItems.earlierOverdue') : t(`common:statuses.${status}`)}
          actions={<HideAmountsButton />}
        />
      }
    >
      <SwipeList
        month={month}
        sections={sections}
        header={
          isEarlier ? (
            <AmountCard
              title={t('dueItems.earlierTitle', { month: formatMonth(month) })}
              cents={totalCents}
              caption={t('dueItems.earlierCaption')}
            />
          ) : (
            <MonthCard
              month={month}
              cents={totalCents}
              caption={t('dueItems.caption')}
              onMonthChange={setMonth}
            />
          )
        }
        emptyState={
          <EmptyState
            isCompact
            icon="calendar-check-outline"
            title={t('dueItems.emptyTitle')}
            message={t(`dueItems.empty.${status}`)}
          />
        }
        describeSection={({ key, data }) => ({
          title: t('dueItems.section', { date: formatShortDate(key) }),
          summary: formatMoney(sumBy(data, item => item.cents)),
        })}
        renderRow={(item, onPress) => (
          <DueItemRow
            item={item}
            badge={
              status === 'received' && item.openInstallment ? (
                <Badge tone="primary" label={t('status.partlyReceived')} />
              ) : undefined
            }
            onPress={onPress}
          />
        )}
      />
    </Screen>
  );
}
