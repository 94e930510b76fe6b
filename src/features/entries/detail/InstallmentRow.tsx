import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirmation } from '../../../components/ConfirmationHost';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { sumBy } from '../../../domain/collections';
import { getNetCents, getOpenCents, getReceivedDate } from '../../../domain/receipts';
import { createReceiptsChange, getInstallmentStatus } from '../../../domain/status';
import type { Entry, Installment } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import { createStyles, radius } from '../../../theme';
import { useMarkReceived } from '../../payments/hooks/useMarkReceived';
import { InstallmentBadge } from '../components/StatusBadge';
import { useShortDate } from '../hooks/useShortDate';
import { ButtonRow } from './ButtonRow';

export function InstallmentRow({ entry, installment }: { entry: Entry; installment: Installment }) {
  const styles = useStyles();
  const { t } = useTranslation(['entries', 'common']);
  const { formatMoney } = useFormatters();
  const formatShortDate = useShortDate();
  const today = useToday();
  const navigation = useAppNavigation();
  const confirm = useConfirmation();
  const saveChanges = useSaveChanges();
  const markReceived = useMarkReceived();
  const { number, amountCents, dueDate, receipts } = installment;
  const receivedDate = getReceivedDate(installment);
  const netCents = sumBy(receipts, getNetCents);
  const lines = receivedDate
    ? [
        t('detail.receivedOn', { date: formatShortDate(receivedDate) }),
        netCents !== amountCents && t('detail.net', { amount: formatMoney(netCents) }),
      ]
    : [
        t('status.dueOn', { date: formatShortDate(dueDate) }),
        receipts.length > 0 &&
          t('detail.stillOwed', { amount: formatMoney(getOpenCents(installment)) }),
      ];

  async function reverseReceipts() {
    const isConfirmed = await confirm({
      icon: 'undo-variant',
      title: t('detail.reverseTitle'),
      message: t('detail.reverseMessage', { amount: formatMoney(amountCents) }),
      confirmLabel: t('detail.reverse'),
    });
    if (isConfirmed) {
      const change = createReceiptsChange(entry, installment, []);
      await saveChanges([change], { message: t('toasts.receiptReversed'), canUndo: true });
    }
  }

  const rowProps = {
    testID: 'installment-row',
    leading: (
      <View style={styles.marker}>
        {receivedDate ? (
          <Icon name="check" size={18} color="primary" />
        ) : (
          <Text variant="strong" color="primary" maxFontSizeMultiplier={1.2}>
            {number}
          </Text>
        )}
      </View>
    ),
    title: formatMoney(amountCents),
    subtitle: lines.filter(Boolean).join('\n'),
    onPress: () =>
      navigation.navigate('InstallmentReceipts', {
        entryId: entry.id,
        installmentId: installment.id,
      }),
  };
  const isOverdue = getInstallmentStatus(installment, today) === 'overdue';
  return receivedDate ? (
    <ListRow
      {...rowProps}
      action={
        <IconButton
          icon="undo-variant"
          size={20}
          color="textSecondary"
          label={t('detail.reverseInstallment', { number })}
          onPress={reverseReceipts}
        />
      }
    />
  ) : (
    <ButtonRow
      {...rowProps}
      detail={isOverdue && <InstallmentBadge installment={installment} />}
      button={{
        label: t('common:markReceived'),
        accessibilityLabel: t('detail.markInstallmentReceived', { number }),
        onPress: () => markReceived(entry, installment),
      }}
    />
  );
}

const useStyles = createStyles(({ tints }) => ({
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tints.primary,
  },
}));
