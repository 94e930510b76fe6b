import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateWheelSheet } from '../../../components/form/DateWheelSheet';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { toCalendarDate, toLocalDate } from '../../../domain/dates';
import { MIN_DATE } from '../../../domain/limits';
import { createPayoutStatusChange } from '../../../domain/status';
import type { CalendarDate, Entry, Payout } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useToday } from '../../../hooks/useToday';
import { useShortDate } from '../hooks/useShortDate';
import { ButtonRow } from './ButtonRow';

/** A payout with "Mark paid". Once it is paid, a tap edits the payment date. */
export function PayoutRow({ entry, payout }: { entry: Entry; payout: Payout }) {
  const { t } = useTranslation(['entries', 'common']);
  const { formatMoney } = useFormatters();
  const formatShortDate = useShortDate();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const [isDateOpen, setIsDateOpen] = useState(false);
  const { colleagueName: name, paidAt } = payout;
  const amount = formatMoney(payout.amountCents);
  const savePaidAt = (date: CalendarDate | null, message: string) =>
    saveChanges([createPayoutStatusChange(entry, payout, date)], { message, canUndo: true });

  if (paidAt === null) {
    return (
      <ButtonRow
        testID="payout-row"
        leading={<IconCircle icon="account-outline" tone="warning" />}
        title={name}
        subtitle={t('detail.payoutOwed', { amount })}
        button={{
          label: t('common:markPaid'),
          accessibilityLabel: t('detail.markPayoutPaid', { name }),
          onPress: () => savePaidAt(today, t('toasts.payoutPaid')),
        }}
      />
    );
  }
  return (
    <>
      <ListRow
        testID="payout-row"
        leading={<IconCircle icon="account-check-outline" />}
        title={name}
        subtitle={`${amount} · ${t('paidOn', { date: formatShortDate(paidAt) })}`}
        action={
          <IconButton
            icon="undo-variant"
            size={20}
            color="textSecondary"
            label={t('detail.reversePayout', { name })}
            onPress={() => savePaidAt(null, t('toasts.payoutReversed'))}
          />
        }
        onPress={() => setIsDateOpen(true)}
      />
      {isDateOpen && (
        <DateWheelSheet
          mode="date"
          title={t('detail.paymentDate')}
          initialDate={toLocalDate(paidAt)}
          minimumDate={toLocalDate(MIN_DATE)}
          maximumDate={toLocalDate(today)}
          onDone={date => savePaidAt(toCalendarDate(date), t('toasts.payoutDateChanged'))}
          onClose={() => setIsDateOpen(false)}
        />
      )}
    </>
  );
}
