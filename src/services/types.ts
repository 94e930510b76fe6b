import type { ComponentType } from 'react';
import type { ApiClient } from '../api/client';
import type { Subscription } from '../domain/subscription';
import type { Timestamp } from '../domain/types';

export interface Clock {
  getTime(): Timestamp;
}

/** The subset of AsyncStorage that the app uses. `setMany` and `removeMany` are atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change, possibly with duplicates. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  locale: string;
  theme: 'light' | 'dark';
  onDateChange(date: Date): void;
}

export interface PickedFile {
  name: string;
  /** Usable as an `<Image>` source when the file is a photo. */
  uri: string;
  sizeBytes: number | null;
  /** The value to append to a `FormData` to upload the file. */
  formDataValue: Blob | { uri: string; name: string; type: string };
}

export type PickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' | 'permissionDenied' | 'unavailable' };

export interface FilePicker {
  /** Requests camera permission. Photos are at most 2000 px on the long side. */
  takePhoto(): Promise<PickResult>;
  pickPhoto(): Promise<PickResult>;
  pickDocument(kind: 'pdf' | 'spreadsheet'): Promise<PickResult>;
  openSystemSettings(): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Dismissing the share sheet resolves normally. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes exported files and picked photos from the device's cache. */
  deleteCachedFiles(): Promise<void>;
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  triggerAt: Timestamp;
}

export interface Notifications {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces every pending notification. `channelName` is shown in Android's settings. */
  replaceScheduled(notifications: ScheduledNotification[], channelName: string): Promise<void>;
  cancelAll(): Promise<void>;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'success' | 'error'): void;
}

export interface DeviceInfo {
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: Error): void;
}

/** Each method resolves to the subscription afterwards. A rejection leaves it unchanged. */
export interface BillingService {
  getStatus(): Promise<Subscription>;
  /** The status is not yet `active` if payment continues outside the app. */
  subscribe(): Promise<Subscription>;
  restore(): Promise<Subscription>;
  requestRefund(): Promise<Subscription>;
}

/** Everything that depends on the platform. An entry point passes it to `<App>`. */
export interface Services {
  apiUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  DatePicker: ComponentType<DatePickerProps>;
  filePicker: FilePicker;
  sharing: Sharing;
  notifications: Notifications;
  haptics: Haptics;
  deviceInfo: DeviceInfo;
  crashReporter: CrashReporter;
  createBillingService(api: ApiClient): BillingService;
}
