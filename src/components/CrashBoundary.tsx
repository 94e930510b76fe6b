import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/** Reports a rendering error and offers to start again from the first screen. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => crashReporter.reportError(error as Error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('errors');
  return (
    <Screen>
      <ErrorState message={t('crash')} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
