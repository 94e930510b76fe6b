import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing, useTheme } from '../../../theme';
import type { ScheduleFile } from '../hooks/useScan';
import { SchedulePhoto } from './SchedulePhoto';

interface ReadingStepProps {
  file: ScheduleFile;
  isUploaded: boolean;
  onCancel(): void;
}

export function ReadingStep({ file, isUploaded, onCancel }: ReadingStepProps) {
  const { t } = useTranslation(['scans', 'common']);
  const { colors } = useTheme();
  const stepLabel = t(isUploaded ? 'reading.reading' : 'reading.uploading');
  return (
    <View style={styles.step}>
      <View style={styles.centered}>
        {file.isPhoto ? (
          <SchedulePhoto file={file} size={220} />
        ) : (
          <IconCircle icon="file-document-outline" size={112} />
        )}
        <View style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text variant="heading" aria-live="polite">
            {stepLabel}
          </Text>
        </View>
        <Text color="textSecondary" align="center">
          {t('reading.hint')}
        </Text>
      </View>
      <ProgressBar fraction={isUploaded ? 2 / 3 : 1 / 3} label={stepLabel} />
      <Button variant="outline" label={t('common:cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  centered: { alignItems: 'center', gap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.lg },
});
