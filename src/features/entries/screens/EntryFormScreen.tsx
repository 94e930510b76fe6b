import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../navigation/routes';
import { useLedgerStore } from '../../../store/ledgerStore';
import { EntryForm } from '../form/EntryForm';

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>) {
  const { t } = useTranslation('entries');
  const isLedgerReady = useLedgerStore(state => state.status === 'ready');
  // The form reads its initial values from the ledger once, when it mounts.
  return isLedgerReady ? (
    <EntryForm params={route.params ?? {}} />
  ) : (
    <Screen header={<Header leading="close" title={t('form.newTitle')} />}>
      <LedgerGate skeletonHeights={[44, 72, 68, 68, 68]} />
    </Screen>
  );
}
