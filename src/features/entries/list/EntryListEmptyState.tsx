import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { EntryList } from './useEntryList';

export function EntryListEmptyState({ list, onAdd }: { list: EntryList; onAdd(): void }) {
  const { t } = useTranslation(['entries', 'common']);
  if (!list.isFiltered) {
    return (
      <EmptyState
        isCompact
        icon="receipt-text-plus-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      >
        <Button icon="plus" label={t('common:addEntry')} onPress={onAdd} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      isCompact
      icon="magnify"
      tone="neutral"
      title={t('list.noResultsTitle')}
      message={t('list.noResultsMessage')}
    >
      {!list.spansAllMonths && (
        <Button label={t('list.searchAllMonths')} onPress={() => list.setSpansAllMonths(true)} />
      )}
      <Button variant="outline" label={t('list.clearFilters')} onPress={list.clearFilters} />
    </EmptyState>
  );
}
