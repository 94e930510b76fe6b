import { usePreventRemove } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

interface StepScreenProps {
  title: string;
  errorMessage?: string;
  footer: ReactNode;
  /** Replaces leaving the route, for the header's button and the system's back gesture alike. */
  onBack(): void;
}

export function StepScreen({
  title,
  errorMessage,
  footer,
  onBack,
  children,
}: PropsWithChildren<StepScreenProps>) {
  usePreventRemove(true, onBack);
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          {errorMessage ? (
            <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
          ) : null}
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}
