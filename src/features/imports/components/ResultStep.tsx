import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useAppNavigation } from '../../../navigation/routes';
import { useSyncStatusStore } from '../../../store/syncStatusStore';
import type { ImportResult } from '../hooks/useSaveImport';

interface ResultStepProps {
  result: ImportResult;
  onUndone(): void;
}

/** Undo is here rather than in a toast, so that it lasts while the user checks the tax report. */
export function ResultStep({ result: { entryCount, undoChanges }, onUndone }: ResultStepProps) {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  const pendingCount = useSyncStatusStore(state => state.pendingCount);
  const hasRefusals = useSyncStatusStore(state => state.refusedOperations.length > 0);
  const isSending = pendingCount > 0;
  const sentMessage = t(hasRefusals ? 'result.refused' : 'result.sent');

  async function undoImport() {
    if (await saveChanges(undoChanges, { message: t('result.undone') })) {
      onUndone();
    }
  }

  return (
    <Screen header={<Header title={t('title')} leading="close" />}>
      <EmptyState
        icon="check"
        title={t('result.title', { count: entryCount })}
        message={isSending ? t('result.sending') : sentMessage}
      >
        {isSending && (
          <ProgressBar
            fraction={Math.max(0, 1 - pendingCount / undoChanges.length)}
            label={t('result.sending')}
          />
        )}
        <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        <Button
          variant="outline"
          icon="file-document-outline"
          label={t('result.openTaxReport')}
          onPress={() => navigation.navigate('TaxReport')}
        />
        <Button variant="dangerText" icon="undo" label={t('result.undo')} onPress={undoImport} />
      </EmptyState>
    </Screen>
  );
}
