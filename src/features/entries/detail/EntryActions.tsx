import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmationHost';
import { Row } from '../../../components/Row';
import { listFollowingEntries } from '../../../domain/series';
import type { Entry } from '../../../domain/types';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { SeriesScopeSheet } from '../components/SeriesScopeSheet';
import { useDeleteEntries } from '../hooks/useDeleteEntries';

export function EntryActions({ entry }: { entry: Entry }) {
  const { t } = useTranslation(['entries', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirmation();
  const deleteEntries = useDeleteEntries();
  const followingEntries = listFollowingEntries(useLedger(), entry);
  const [isScopeOpen, setIsScopeOpen] = useState(false);

  async function deleteAndLeave(entries: Entry[]) {
    navigation.goBack();
    await deleteEntries(entries);
  }

  async function handleDelete() {
    if (followingEntries.length > 0) {
      setIsScopeOpen(true);
      return;
    }
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAndLeave([entry]);
    }
  }

  return (
    <>
      <Row minColumnWidth={130}>
        <Button
          isCompact
          variant="outline"
          icon="content-copy"
          label={t('detail.duplicate')}
          onPress={() => navigation.navigate('EntryForm', { duplicateId: entry.id })}
        />
        <Button
          isCompact
          variant="outline"
          icon="repeat"
          label={t('repeat.title')}
          onPress={() =>
            navigation.navigate('EntryForm', { entryId: entry.id, startsSeries: true })
          }
        />
      </Row>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={t('detail.delete')}
        onPress={handleDelete}
      />
      {isScopeOpen && (
        <SeriesScopeSheet
          title={t('series.deleteTitle')}
          followingCount={followingEntries.length}
          onSelect={scope =>
            deleteAndLeave(scope === 'following' ? [entry, ...followingEntries] : [entry])
          }
          onClose={() => setIsScopeOpen(false)}
        />
      )}
    </>
  );
}
