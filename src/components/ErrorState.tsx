import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry(): unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('somethingWentWrong')}
      message={message}
    >
      <Button icon="refresh" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
