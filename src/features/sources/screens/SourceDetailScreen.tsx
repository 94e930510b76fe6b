import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { RefusalBanner } from '../../../components/RefusalBanner';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { hasSourceEntries } from '../../../domain/sources';
import { getDefaultYieldYear } from '../../../domain/sourceYield';
import type { Source } from '../../../domain/types';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { SourceTermsSection } from '../components/SourceTermsSection';
import { SourceYieldSummary } from '../components/SourceYieldSummary';
import { useSourceActions } from '../hooks/useSourceActions';

export function SourceDetailScreen({ route }: ScreenProps<'SourceDetail'>) {
  const { t } = useTranslation(['sources', 'common']);
  const navigation = useAppNavigation();
  const { sourceId, year } = route.params;
  const source = useLedger().sources.get(sourceId);
  if (source) {
    return <SourceDetail source={source} year={year} />;
  }
  return (
    <Screen header={<Header title={t('title')} />}>
      <EmptyState
        icon="hospital-building"
        tone="neutral"
        title={t('notFound.title')}
        message={t('notFound.message')}
      >
        <Button variant="outline" label={t('common:close')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

function SourceDetail({ source, year }: { source: Source; year?: number }) {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const today = useToday();
  const { setArchived, deleteSource } = useSourceActions(source);
  const hasEntries = hasSourceEntries(ledger, source.id);
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('editSource')}
      onPress={() => navigation.navigate('SourceForm', { sourceId: source.id })}
    />
  );
  return (
    <Screen header={<Header title={source.name} actions={editButton} />}>
      <RefusalBanner recordId={source.id} />
      {source.archived && (
        <>
          <Banner
            tone="neutral"
            icon="archive-outline"
            title={t('archived')}
            message={t('detail.archivedMessage')}
          />
          <Button
            isCompact
            variant="outline"
            icon="archive-arrow-up-outline"
            label={t('detail.unarchive')}
            onPress={() => setArchived(false)}
          />
        </>
      )}
      <SourceYieldSummary
        source={source}
        initialYear={year ?? getDefaultYieldYear(ledger, today)}
      />
      <SourceTermsSection source={source} />
      {hasEntries && !source.archived && (
        <>
          <Button
            variant="text"
            icon="archive-outline"
            label={t('detail.archive')}
            onPress={() => setArchived(true)}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('detail.archiveHint')}
          </Text>
        </>
      )}
      {!hasEntries && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('detail.delete')}
          onPress={deleteSource}
        />
      )}
    </Screen>
  );
}
