import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAppNavigation } from '../../../navigation/routes';

interface FailureStepProps {
  title: string;
  message: string;
  /** Reads the same file again. Omitted where that would give the same result. */
  onRetry?(): void;
  onRestart(): void;
}

export function FailureStep({ title, message, onRetry, onRestart }: FailureStepProps) {
  const { t } = useTranslation(['scans', 'common']);
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="image-off-outline" tone="warning" title={title} message={message}>
      {onRetry && <Button icon="refresh" label={t('common:retry')} onPress={onRetry} />}
      <Button
        variant={onRetry ? 'outline' : 'primary'}
        label={t('chooseAnotherFile')}
        onPress={onRestart}
      />
      <Button
        variant="text"
        label={t('addManually')}
        onPress={() => navigation.replace('EntryForm')}
      />
    </EmptyState>
  );
}
