import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { useSyncStatusStore } from '../../../store/syncStatusStore';
import { RefusedEditCard } from '../components/RefusedEditCard';

export function RefusedEditsScreen() {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useAppNavigation();
  const refusedOperations = useSyncStatusStore(state => state.refusedOperations);
  return (
    <Screen header={<Header title={t('refusedEdits.title')} />}>
      {refusedOperations.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          title={t('refusedEdits.emptyTitle')}
          message={t('refusedEdits.emptyMessage')}
        >
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <Text color="textSecondary">{t('refusedEdits.explanation')}</Text>
      )}
      {refusedOperations.map(({ operation, errors }) => (
        <RefusedEditCard key={operation.id} operation={operation} errors={errors} />
      ))}
    </Screen>
  );
}
