import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TotalFooter } from '../../../components/TotalFooter';
import { sumBy } from '../../../domain/collections';
import { getSettlementShareCents, type Settlement } from '../../../domain/payment';
import { useFormatters } from '../../../hooks/useFormatters';

interface PaymentFooterProps {
  settlements: Settlement[];
  /** Recorded as an occasional entry, so all of it is the user's. */
  surplusCents?: number;
  saveLabel: string;
  onSave(): Promise<void>;
}

/** The own share that the payment adds to Received, beside the save button. */
export function PaymentFooter({
  settlements,
  surplusCents = 0,
  saveLabel,
  onSave,
}: PaymentFooterProps) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const ownCents = sumBy(settlements, getSettlementShareCents) + surplusCents;
  return (
    <TotalFooter
      label={t('form.ownShare')}
      amount={formatMoney(ownCents)}
      color={ownCents < 0 ? 'danger' : 'primary'}
    >
      <Button label={saveLabel} onPress={onSave} />
    </TotalFooter>
  );
}
