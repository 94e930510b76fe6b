import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { MonthCard } from '../../../components/MonthCard';
import { getDefaultMonth, summarizeMonth } from '../../../domain/monthSummary';
import type { Month } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { QuickActions } from './QuickActions';
import { SourceChart } from './SourceChart';
import { StatusBreakdown } from './StatusBreakdown';
import { StatusCards } from './StatusCards';

export function MonthOverview() {
  const { t } = useTranslation('dashboard');
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const today = useToday();
  const [pickedMonth, setPickedMonth] = useState<Month | null>(null);
  const month = pickedMonth ?? getDefaultMonth(ledger, today);
  const summary = useMemo(() => summarizeMonth(ledger, month, today), [ledger, month, today]);
  return (
    <>
      <MonthCard
        month={month}
        cents={summary.totalCents}
        caption={t('monthCaption')}
        onMonthChange={setPickedMonth}
      >
        <StatusBreakdown summary={summary} />
      </MonthCard>
      <StatusCards
        summary={summary}
        onSelect={status => navigation.navigate('DueItems', { month, status })}
      />
      {summary.earlierOverdueCents > 0 && (
        <Banner
          tone="warning"
          icon="history"
          title={formatMoney(summary.earlierOverdueCents)}
          message={t('earlierOverdue')}
          onPress={() => navigation.navigate('DueItems', { month, status: 'earlierOverdue' })}
        />
      )}
      <QuickActions />
      <SourceChart summary={summary} />
    </>
  );
}
