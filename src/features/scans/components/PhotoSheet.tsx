import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
// On Android, the sheet's pan gesture takes the touches of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';
import { Chip, ChipRow } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import type { PickedFile } from '../../../services/types';
import { spacing } from '../../../theme';
import { SchedulePhoto } from './SchedulePhoto';

const ZOOM_LEVELS = [1, 2, 4];

export function PhotoSheet({ file, onClose }: { file: PickedFile; onClose(): void }) {
  const { t } = useTranslation('scans');
  const viewportSize = useWindowDimensions().width - 2 * spacing.lg;
  const [zoom, setZoom] = useState(1);
  return (
    <Sheet title={t('photo.title')} onClose={onClose}>
      <ScrollView nestedScrollEnabled style={{ height: viewportSize }}>
        <ScrollView horizontal nestedScrollEnabled>
          <SchedulePhoto file={file} size={viewportSize * zoom} />
        </ScrollView>
      </ScrollView>
      <ChipRow>
        {ZOOM_LEVELS.map(level => (
          <Chip
            key={level}
            role="radio"
            label={t('photo.zoom', { level })}
            isSelected={level === zoom}
            onPress={() => setZoom(level)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
