import { create } from 'zustand';
import type { Language } from '../domain/language';
import type { KeyValueStorage } from '../services/types';

const PREFERENCES_KEY = 'preferences/v1';

/** Settings of this device. They outlive a session and are not synced. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  areAmountsHidden: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  language: 'system',
  areAmountsHidden: false,
};

export const usePreferencesStore = create<Preferences>(() => DEFAULT_PREFERENCES);

export function setPreferences(preferences: Partial<Preferences>): void {
  usePreferencesStore.setState(preferences);
}

export async function loadPreferences(storage: KeyValueStorage): Promise<void> {
  const { [PREFERENCES_KEY]: json } = await storage.getMany([PREFERENCES_KEY]);
  setPreferences({ ...DEFAULT_PREFERENCES, ...JSON.parse(json ?? '{}') });
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setMany({ [PREFERENCES_KEY]: JSON.stringify(preferences) });
}
