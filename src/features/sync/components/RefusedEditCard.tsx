import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirmation } from '../../../components/ConfirmationHost';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useFormatters } from '../../../hooks/useFormatters';
import { getFieldErrorMessage } from '../../../i18n/errorMessages';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { getRecordIds, type RefusedOperation } from '../../../sync/operations';
import { useSession } from '../../../sync/SessionProvider';

export function RefusedEditCard({
  operation,
  errors,
}: Pick<RefusedOperation, 'operation' | 'errors'>) {
  const { t } = useTranslation(['sync', 'common']);
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const confirm = useConfirmation();
  const { discardOperation } = useSession();
  const ledger = useLedger();

  // In an operation over several entries, the error's path is ['updates', index, ...].
  const updateIndex = errors[0]?.path[0] === 'updates' ? Number(errors[0].path[1] ?? 0) : 0;
  const recordId = getRecordIds(operation)[updateIndex];
  // The ledger omits a refused edit that conflicts with a receipt or whose source is missing.
  const entry = operation.type === 'upsertEntry' ? operation.entry : ledger.entries.get(recordId);
  const source = ledger.sources.get(entry?.sourceId ?? recordId);
  const description = [
    source?.name,
    entry && formatDate(entry.serviceDate),
    entry && formatMoney(entry.grossCents),
  ]
    .filter(Boolean)
    .join(' · ');

  function openRecord() {
    if (entry) {
      const routeName = operation.type === 'upsertEntry' ? 'EntryForm' : 'EntryDetail';
      navigation.navigate(routeName, { entryId: entry.id });
    } else {
      navigation.navigate('SourceForm', { sourceId: recordId });
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('refusedEdits.discardTitle'),
      message: t('refusedEdits.discardMessage'),
      confirmLabel: t('refusedEdits.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardOperation(operation.id).catch(() =>
        showToast({ message: t('common:saveFailed'), isError: true }),
      );
    }
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t(`refusedEdits.operations.${operation.type}`)}
      </Text>
      {description !== '' && <Text color="textSecondary">{description}</Text>}
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={
          errors[0] ? getFieldErrorMessage(errors[0].code) : t('refusedEdits.refusedWithGroup')
        }
      />
      <Row>
        <Button
          isCompact
          variant="outline"
          label={t('refusedEdits.discard')}
          onPress={confirmDiscard}
        />
        {source && <Button isCompact label={t('refusedEdits.fix')} onPress={openRecord} />}
      </Row>
    </Card>
  );
}
