import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { getSettlementShareCents, type Settlement } from '../../../domain/payment';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/routes';
import { getItemTitle } from '../describeItem';

/** Names the first item whose write-off exceeds its own share, and offers to edit its payout. */
export function NegativeShareBanner({ settlements }: { settlements: Settlement[] }) {
  const { t } = useTranslation('payments');
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const settlement = settlements.find(item => getSettlementShareCents(item) < 0);
  if (!settlement) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('form.negativeShare', { amount: formatMoney(getSettlementShareCents(settlement)) })}
      message={t('form.negativeShareMessage', { item: getItemTitle(settlement, formatDate) })}
    >
      <Button
        isCompact
        variant="text"
        icon="pencil-outline"
        label={t('form.editPayout')}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => navigation.navigate('EntryForm', { entryId: settlement.entry.id })}
      />
    </Banner>
  );
}
