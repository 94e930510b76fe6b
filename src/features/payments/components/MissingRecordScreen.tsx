import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../navigation/routes';

/** Replaces a screen whose installment or receipt was removed while it was open. */
export function MissingRecordScreen() {
  const { t } = useTranslation(['payments', 'common']);
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title={t('receipts.title')} />}>
      <EmptyState
        icon="file-question-outline"
        tone="neutral"
        title={t('receipts.missingTitle')}
        message={t('receipts.missingMessage')}
      >
        <Button label={t('common:gotIt')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
