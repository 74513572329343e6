import type { AxiosInstance } from 'axios';
import type { ComponentType, Ref } from 'react';
import type { Position } from '../../domain/geo/position';
import type { Pay } from './Pay';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Keep values under 500 KB: Android fails to read back values near 2 MB. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `blocked` can be changed only in the system settings; `disabled` means location is off. */
export type LocationPermission = 'granted' | 'denied' | 'blocked' | 'disabled';

export interface LocationFix extends Position {
  accuracyMeters: number;
  /** When the fix was taken, in epoch milliseconds. */
  timestamp: number;
}

export type LocationResult =
  { status: 'found'; fix: LocationFix } | { status: 'denied' | 'disabled' | 'timeout' };

export interface LocationAdapter {
  /** Shows the system prompt unless the user has already decided. */
  requestPermission(): Promise<LocationPermission>;
  /** Never prompts and never rejects. */
  getCurrentFix(options: { timeoutMs: number; maxAgeMs: number }): Promise<LocationResult>;
}

export interface ConnectionAdapter {
  /** Calls `listener` with the current state, then on each change. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleAdapter {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** What `FormData.append` takes as a file: a Blob in a browser, a descriptor in React Native. */
type UploadPart = Blob | { uri: string; name: string; type: string };

/** Photos are addressed by file name, because the iOS container path changes on update. */
export interface PhotoAdapter {
  /**
   * Stores up to `maxCount` photos in the app's own directory as upright JPEGs without EXIF, at
   * most `maxEdgePixels` on each side. Resolves to their file names, or `[]` on cancel.
   */
  pick(options: {
    source: 'camera' | 'library';
    maxCount: number;
    maxEdgePixels: number;
  }): Promise<string[]>;
  /** An `<Image>` URI, or null when the file is missing. */
  getUri(fileName: string): Promise<string | null>;
  /** Null when the file is missing. */
  getUploadPart(fileName: string): Promise<UploadPart | null>;
  /** Does nothing when the file is missing. */
  remove(fileName: string): Promise<void>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationAdapter {
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** `fireAt` must be in the future. Android keeps at most 50 scheduled notifications. */
  schedule(notification: LocalNotification, fireAt: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
}

/** Each method rejects when no app can handle the link. */
export interface LinkAdapter {
  openDirections(destination: Position & { name: string }): Promise<void>;
  /** For `tel:`, `mailto:` and `https:` URLs. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** Mounting the picker opens it. It then calls exactly one of `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  timeZone: string;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface MapHostHandle {
  postMessage(message: string): void;
}

/** The host fills its parent and shows the packaged map page. */
export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  accessibilityLabel: string;
  onMessage(message: string): void;
  /** The page's process died or the page failed to load; the caller remounts the host. */
  onCrash(): void;
}

/** Everything that differs between a phone and a browser. The entry point hands it to `App`. */
export interface Device {
  appVersion: string;
  getCurrentTime(): Date;
  /** Its `baseURL` is the API address. */
  http: AxiosInstance;
  /** Small records. */
  storage: KeyValueStorage;
  /** Large caches, one file per key, each replaced atomically. */
  files: KeyValueStorage;
  /** The keychain. */
  secrets: KeyValueStorage;
  connection: ConnectionAdapter;
  lifecycle: LifecycleAdapter;
  location: LocationAdapter;
  photos: PhotoAdapter;
  notifications: NotificationAdapter;
  links: LinkAdapter;
  /** Resolves on cancel too. */
  share(content: { title: string; message: string }): Promise<void>;
  pay: Pay;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapHost: ComponentType<MapHostProps>;
}
