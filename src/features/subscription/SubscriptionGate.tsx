import { useState, type PropsWithChildren } from 'react';
import { isReadOnly } from '../../domain/subscription';
import { useSubscription } from '../../hooks/useSubscription';
import { SubscriptionScreen } from './screens/SubscriptionScreen';

/**
 * Shows Subscription instead of a write screen until the account can write. A screen that is open at
 * expiry stays, so that its input survives; `useSaveChanges` then refuses the save.
 */
export function SubscriptionGate({ children }: PropsWithChildren) {
  const { subscription, now } = useSubscription();
  const isWritable = !isReadOnly(subscription, now);
  const [isOpen, setIsOpen] = useState(isWritable);
  if (isWritable && !isOpen) {
    setIsOpen(true);
  }
  return isOpen ? children : <SubscriptionScreen />;
}
