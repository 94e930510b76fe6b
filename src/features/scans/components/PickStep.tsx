import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FormIntro } from '../../../components/form/FormIntro';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import type { PickResult } from '../../../services/types';
import { useSyncStatusStore } from '../../../store/syncStatusStore';
import type { ScheduleFile } from '../hooks/useScan';

export function PickStep({ onPick }: { onPick(file: ScheduleFile): void }) {
  const { t } = useTranslation('scans');
  const navigation = useAppNavigation();
  const { filePicker } = useServices();
  const isOnline = useSyncStatusStore(state => state.isOnline);
  const [status, setStatus] = useState<PickResult['status']>();

  async function handlePick(pendingResult: Promise<PickResult>, kind: 'photo' | 'pdf') {
    const result = await pendingResult;
    setStatus(result.status);
    if (result.status === 'picked') {
      onPick({ ...result.file, isPhoto: kind === 'photo' });
    }
  }

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      >
        <Button label={t('addManually')} onPress={() => navigation.replace('EntryForm')} />
      </EmptyState>
    );
  }
  return (
    <>
      <FormIntro icon="line-scan" title={t('pick.title')} message={t('pick.message')} />
      {status === 'permissionDenied' && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t('pick.deniedTitle')}
          message={t('pick.deniedMessage')}
          onPress={() => filePicker.openSystemSettings()}
        />
      )}
      {status === 'unavailable' && (
        <Banner tone="danger" icon="alert-circle-outline" message={t('pick.unavailable')} />
      )}
      <ListCard>
        <ListRow
          hasChevron
          leading={<IconCircle icon="camera-outline" />}
          title={t('pick.camera')}
          subtitle={t('pick.cameraHint')}
          onPress={() => handlePick(filePicker.takePhoto(), 'photo')}
        />
        <ListRow
          hasChevron
          leading={<IconCircle icon="image-outline" tone="info" />}
          title={t('pick.library')}
          subtitle={t('pick.libraryHint')}
          onPress={() => handlePick(filePicker.pickPhoto(), 'photo')}
        />
        <ListRow
          hasChevron
          leading={<IconCircle icon="file-document-outline" tone="warning" />}
          title={t('pick.pdf')}
          subtitle={t('pick.pdfHint')}
          onPress={() => handlePick(filePicker.pickDocument('pdf'), 'pdf')}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        {t('pick.privacy')}
      </Text>
    </>
  );
}
