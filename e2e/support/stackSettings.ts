import { getLocalUrl, type StackSettings } from '../../dev/stack/settings';

/** Playwright's workers inherit the environment of the global set-up. */
export function publishStackSettings(settings: StackSettings): void {
  process.env.E2E_STACK_SETTINGS = JSON.stringify(settings);
}

export function getStackSettings(): StackSettings {
  return JSON.parse(process.env.E2E_STACK_SETTINGS!);
}

export function getApiUrl(): string {
  return getLocalUrl(getStackSettings().apiPort);
}

export function getPreviewUrl(): string {
  return getLocalUrl(getStackSettings().previewPort);
}
