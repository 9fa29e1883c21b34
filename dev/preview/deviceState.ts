import type { Barcode } from "../../src/services/camera";
import type { LocalNotification, NotificationTarget } from "../../src/services/notifications";
import type { PermissionStatus } from "../../src/services/permission";

/**
 * The simulated phone. It is kept in localStorage, so that it survives a reload and is shared by
 * the app's frame, the dev panel and the end-to-end tests.
 */
export interface DeviceState {
  /** Null selects the API that `npm run dev` starts. */
  apiUrl: string | null;
  token: string | null;
  isOnline: boolean;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The user's answer to each system permission prompt. */
  promptResult: PermissionStatus;
  isCameraAvailable: boolean;
  /** The barcode in front of the scanner. Null generates a new serial number for each scan. */
  barcode: Barcode | null;
  isLocationEnabled: boolean;
  locationAccuracyM: number;
  /** Whether an SMS or notification appears as a banner over the app. */
  areBannersEnabled: boolean;
  shownNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { date: string })[];
  /** A notification tap that the app has not handled yet. */
  tappedTarget: NotificationTarget | null;
  /** The "tel:", "sms:" or "app-settings:" URL of the system app that covers TyreSetu. */
  externalUrl: string | null;
}

export const DEVICE_STATE_PREFIX = "device.";

const DEFAULT_STATE: DeviceState = {
  apiUrl: null,
  token: null,
  isOnline: true,
  cameraPermission: "undetermined",
  locationPermission: "undetermined",
  notificationPermission: "undetermined",
  promptResult: "granted",
  isCameraAvailable: true,
  barcode: null,
  isLocationEnabled: true,
  locationAccuracyM: 12,
  areBannersEnabled: true,
  shownNotifications: [],
  scheduledNotifications: [],
  tappedTarget: null,
  externalUrl: null,
};

export function readSerializedValue(key: keyof DeviceState): string {
  return localStorage.getItem(DEVICE_STATE_PREFIX + key) ?? JSON.stringify(DEFAULT_STATE[key]);
}

export function getDeviceValue<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  return JSON.parse(readSerializedValue(key));
}

export function setDeviceValue<Key extends keyof DeviceState>(
  key: Key,
  value: DeviceState[Key],
): void {
  localStorage.setItem(DEVICE_STATE_PREFIX + key, JSON.stringify(value));
  // The browser dispatches this event in other frames only.
  window.dispatchEvent(new StorageEvent("storage"));
}

/** Calls `listener` after each change of `key`. Returns the unsubscribe function. */
export function subscribeToDeviceValue(key: keyof DeviceState, listener: () => void): () => void {
  let previousValue = readSerializedValue(key);

  function handleStorageEvent(): void {
    const value = readSerializedValue(key);
    if (value === previousValue) return;
    previousValue = value;
    listener();
  }

  window.addEventListener("storage", handleStorageEvent);
  return () => window.removeEventListener("storage", handleStorageEvent);
}
