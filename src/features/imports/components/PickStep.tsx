import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { FormIntro } from '../../../components/form/FormIntro';
import { Header } from '../../../components/Header';
import { IconCircle } from '../../../components/IconCircle';
import { LedgerGate } from '../../../components/LedgerGate';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { useLedgerStore } from '../../../store/ledgerStore';
import { useSyncStatusStore } from '../../../store/syncStatusStore';
import { type Spreadsheet, useSpreadsheetReader } from '../hooks/useSpreadsheetReader';

const SKELETON_HEIGHTS = [72, 320];
const TIPS = [
  { key: 'columns', icon: 'table-column' },
  { key: 'review', icon: 'eye-check-outline' },
  { key: 'privacy', icon: 'shield-check-outline' },
] as const;

export function PickStep({ onRead }: { onRead(spreadsheet: Spreadsheet): void }) {
  const { t } = useTranslation('imports');
  const { filePicker } = useServices();
  const isOnline = useSyncStatusStore(state => state.isOnline);
  // Rows that already exist can be found only in a complete ledger.
  const isLedgerReady = useLedgerStore(state => state.status === 'ready');
  const { readSpreadsheet, isReading, errorMessage } = useSpreadsheetReader();
  const [hasPickerFailed, setHasPickerFailed] = useState(false);
  const failure = hasPickerFailed ? t('pick.unavailable') : errorMessage;

  async function pickFile() {
    const result = await filePicker.pickDocument('spreadsheet');
    setHasPickerFailed(result.status === 'unavailable' || result.status === 'permissionDenied');
    if (result.status === 'picked') {
      readSpreadsheet({ file: result.file, options: {} }, onRead);
    }
  }

  const footer = (
    <>
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('pick.offline')} />}
      {isOnline && failure ? (
        <Banner tone="danger" icon="alert-circle-outline" message={failure} />
      ) : null}
      <Button
        icon="file-upload-outline"
        label={t('pick.choose')}
        disabled={!isOnline}
        isBusy={isReading}
        onPress={pickFile}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('title')} />} footer={isLedgerReady && footer}>
      <LedgerGate skeletonHeights={SKELETON_HEIGHTS}>
        {isReading ? (
          <>
            <Text variant="strong" color="textSecondary" align="center">
              {t('pick.reading')}
            </Text>
            <Skeleton blockHeights={SKELETON_HEIGHTS} />
          </>
        ) : (
          <>
            <FormIntro
              icon="table-arrow-down"
              title={t('pick.title')}
              message={t('pick.message')}
            />
            <ListCard>
              {TIPS.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  leading={<IconCircle icon={icon} />}
                  title={t(`pick.tips.${key}.title`)}
                  subtitle={t(`pick.tips.${key}.message`)}
                />
              ))}
            </ListCard>
          </>
        )}
      </LedgerGate>
    </Screen>
  );
}
