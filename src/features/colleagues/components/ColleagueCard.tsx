import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import {
  createPayoutsPaidChanges,
  isFunded,
  type ColleagueBalance,
  type OwedPayout,
} from '../../../domain/colleagueBalances';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { OwedPayoutRow } from './OwedPayoutRow';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

export function ColleagueCard({ balance }: { balance: ColleagueBalance }) {
  const { t } = useTranslation('colleagues');
  const saveChanges = useSaveChanges();
  const today = useToday();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { name, owedCents, payouts } = balance;
  const fundedPayouts = payouts.filter(isFunded);
  const payFundedLabel = t('payFunded', { count: fundedPayouts.length });
  const payAllLabel = t('payAll', { count: payouts.length });

  function markPaid(paidPayouts: OwedPayout[]) {
    return saveChanges(createPayoutsPaidChanges(paidPayouts, today), {
      message: t('paid', { count: paidPayouts.length }),
      canUndo: true,
    });
  }

  return (
    <ListCard>
      <ListRow
        testID="colleague-balance"
        leading={<IconCircle icon="account-outline" tone="warning" />}
        title={name}
        detail={<Money variant="heading" color="warning" cents={owedCents} />}
      />
      {payouts.slice(0, rowCount).map(owedPayout => (
        <OwedPayoutRow
          key={owedPayout.payout.id}
          owedPayout={owedPayout}
          onPay={() => markPaid([owedPayout])}
        />
      ))}
      {payouts.length > rowCount && (
        <Button
          isCompact
          variant="text"
          icon="chevron-down"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
      {payouts.length > 1 && (
        <View style={styles.actions}>
          {fundedPayouts.length > 1 && fundedPayouts.length < payouts.length && (
            <Button
              isCompact
              variant="outline"
              label={payFundedLabel}
              accessibilityLabel={`${payFundedLabel}: ${name}`}
              onPress={() => markPaid(fundedPayouts)}
            />
          )}
          <Button
            isCompact
            icon="check-all"
            label={payAllLabel}
            accessibilityLabel={`${payAllLabel}: ${name}`}
            onPress={() => markPaid(payouts)}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, padding: spacing.md } });
