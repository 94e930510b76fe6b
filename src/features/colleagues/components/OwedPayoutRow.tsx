import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import type { OwedPayout, PayerStatus } from '../../../domain/colleagueBalances';
import { getSource } from '../../../domain/ledger';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import type { Tone } from '../../../theme';
import { useShortDate } from '../../entries/hooks/useShortDate';

const PAYER_STATUS_TONES: Record<PayerStatus, Tone> = {
  paid: 'primary',
  partlyPaid: 'info',
  unpaid: 'neutral',
};

interface OwedPayoutRowProps {
  owedPayout: OwedPayout;
  onPay(): Promise<unknown>;
}

export function OwedPayoutRow({ owedPayout, onPay }: OwedPayoutRowProps) {
  const { t } = useTranslation(['colleagues', 'common']);
  const { formatMoney } = useFormatters();
  const formatShortDate = useShortDate();
  const navigation = useAppNavigation();
  const { entry, payout, payerStatus } = owedPayout;
  const source = getSource(useLedger(), entry.sourceId);
  const date = formatShortDate(entry.serviceDate);
  return (
    <ListRow
      testID="owed-payout"
      title={formatMoney(payout.amountCents)}
      subtitle={`${date} · ${source.name}`}
      detail={
        <Badge tone={PAYER_STATUS_TONES[payerStatus]} label={t(`payerStatuses.${payerStatus}`)} />
      }
      action={
        <Button
          isCompact
          variant="outline"
          label={t('common:markPaid')}
          accessibilityLabel={`${t('common:markPaid')}: ${payout.colleagueName}, ${date}`}
          onPress={onPay}
        />
      }
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    />
  );
}
