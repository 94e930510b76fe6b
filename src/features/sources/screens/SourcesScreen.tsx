import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { HideAmountsButton } from '../../../components/HideAmountsButton';
import { IconButton } from '../../../components/IconButton';
import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { YieldRankingList } from '../components/YieldRankingList';

export function SourcesScreen() {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const hasSources = useLedger().sources.size > 0;
  const addSource = () => navigation.navigate('SourceForm');
  const actions = (
    <>
      <HideAmountsButton />
      <IconButton icon="plus" label={t('addSource')} onPress={addSource} />
    </>
  );
  return (
    <Screen header={<Header title={t('title')} actions={hasSources && actions} />}>
      <LedgerGate skeletonHeights={[100, 72, 260]}>
        {hasSources ? (
          <YieldRankingList />
        ) : (
          <EmptyState
            icon="hospital-building"
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <Button icon="plus" label={t('addSource')} onPress={addSource} />
          </EmptyState>
        )}
      </LedgerGate>
    </Screen>
  );
}
