import { useCallback } from 'react';
import { useSessionStore } from '../store/sessionStore';
import { useSession } from './SessionProvider';

/**
 * A small JSON value that is stored on the device and wiped when the session ends. It is undefined
 * until it is first set, and while the ledger's load status is `loading`.
 */
export function useUserValue<Value>(
  name: string,
): [value: Value | undefined, setValue: (value: Value) => Promise<void>] {
  const { setUserValue } = useSession();
  const value = useSessionStore(state => state.userValues[name] as Value | undefined);
  const setValue = useCallback(
    (newValue: Value) => setUserValue(name, newValue),
    [name, setUserValue],
  );
  return [value, setValue];
}
