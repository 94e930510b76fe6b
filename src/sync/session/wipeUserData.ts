import type { KeyValueStorage } from '../../services/types';
import { ACCOUNT_KEY, getUserKeys } from '../storage/keys';
import type { SessionServices } from './types';

interface WipeOptions {
  /** Keeps the outbox for the user's next sign-in, with the cached records that it builds on. */
  keepReplica: boolean;
}

async function removeUserKeys(
  storage: KeyValueStorage,
  userId: string,
  { keepReplica }: WipeOptions,
): Promise<void> {
  const { prefix, userValues } = getUserKeys(userId);
  const userKeys = (await storage.getAllKeys()).filter(key =>
    keepReplica ? key === userValues : key.startsWith(prefix),
  );
  await storage.removeMany([ACCOUNT_KEY, ...userKeys]);
}

/** Removes the user from the device. A step that fails is reported and does not stop the others. */
export async function wipeUserData(
  services: SessionServices,
  userId: string,
  options: WipeOptions,
): Promise<void> {
  const { storage, tokenStorage, notifications, sharing, crashReporter } = services;
  // Storage and the token go last: after a crash before them, the next 401 wipes again.
  const steps = [
    () => notifications.cancelAll(),
    () => sharing.deleteCachedFiles(),
    () => removeUserKeys(storage, userId, options),
    () => tokenStorage.removeToken(),
  ];
  for (const step of steps) {
    await step().catch(error => crashReporter.reportError(error));
  }
  crashReporter.setUserId(null);
}
