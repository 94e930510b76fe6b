import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import type { Subscription } from '../domain/subscription';
import type { Timestamp } from '../domain/types';
import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../store/sessionStore';
import { useUserValue } from '../sync/useUserValue';

export const SUBSCRIPTION_VALUE_NAME = 'subscription';
const CLOCK_INTERVAL_MS = 60_000;

/** For event handlers, which need the current value and no re-render. */
export function getCachedSubscription(): Subscription | undefined {
  return useSessionStore.getState().userValues[SUBSCRIPTION_VALUE_NAME] as Subscription | undefined;
}

/** The subscription as cached on the device, and a time that advances so that it expires offline. */
export function useSubscription(): { subscription: Subscription | undefined; now: Timestamp } {
  const { clock } = useServices();
  const [subscription] = useUserValue<Subscription>(SUBSCRIPTION_VALUE_NAME);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, CLOCK_INTERVAL_MS);
    const listener = AppState.addEventListener('change', () => requestRender());
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, []);
  return { subscription, now: clock.getTime() };
}
