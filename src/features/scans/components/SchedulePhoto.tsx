import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import type { PickedFile } from '../../../services/types';
import { createStyles, radius } from '../../../theme';

export function SchedulePhoto({ file, size }: { file: PickedFile; size: number }) {
  const styles = useStyles();
  const { t } = useTranslation('scans');
  return (
    <Image
      accessibilityLabel={t('photo.title')}
      source={{ uri: file.uri }}
      resizeMode="contain"
      style={[styles.photo, { width: size, height: size }]}
    />
  );
}

const useStyles = createStyles(({ tints }) => ({
  photo: { borderRadius: radius.card, backgroundColor: tints.neutral },
}));
