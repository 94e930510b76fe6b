import type { KeyValueStorage } from '../../services/types';

/** Resolves to null if `key` is absent. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const { [key]: json } = await storage.getMany([key]);
  return json ? JSON.parse(json) : null;
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setMany({ [key]: JSON.stringify(value) });
}
