import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../../components/AmountCard';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { HideAmountsButton } from '../../../components/HideAmountsButton';
import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import {
  isFunded,
  listColleagueBalances,
  sumOwedPayouts,
  type ColleagueBalance,
} from '../../../domain/colleagueBalances';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { ColleagueCard } from '../components/ColleagueCard';

export function ColleaguesScreen() {
  const { t } = useTranslation(['colleagues', 'common']);
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const balances = useMemo(() => listColleagueBalances(ledger), [ledger]);
  return (
    <Screen header={<Header title={t('title')} actions={<HideAmountsButton />} />}>
      <LedgerGate skeletonHeights={[170, 240, 160]}>
        {balances.length > 0 ? (
          <TotalOwedCard balances={balances} />
        ) : (
          <EmptyState
            icon="account-check-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <Button
              variant="outline"
              icon="plus"
              label={t('common:addEntry')}
              onPress={() => navigation.navigate('EntryForm')}
            />
          </EmptyState>
        )}
        {balances.map(balance => (
          <ColleagueCard key={balance.name} balance={balance} />
        ))}
      </LedgerGate>
    </Screen>
  );
}

function TotalOwedCard({ balances }: { balances: ColleagueBalance[] }) {
  const { t } = useTranslation('colleagues');
  const { formatMoney } = useFormatters();
  const payouts = balances.flatMap(balance => balance.payouts);
  const totalCents = sumOwedPayouts(payouts);
  const fundedCents = sumOwedPayouts(payouts.filter(isFunded));
  return (
    <AmountCard
      title={t('owed')}
      cents={totalCents}
      caption={t('colleagueCount', { count: balances.length })}
      details={[
        { label: t('payerStatuses.paid'), value: formatMoney(fundedCents) },
        { label: t('awaitingPayer'), value: formatMoney(totalCents - fundedCents) },
      ]}
    />
  );
}
