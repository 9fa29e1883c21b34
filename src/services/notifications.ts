import type { Permission } from "./permission";

/** Identifies the record that a tap on a notification opens. */
export type NotificationTarget = {
  /** The server's notification ID; null for a reminder scheduled on the phone. */
  notificationId: string | null;
  leadId: string | null;
  saleId: string | null;
};

export interface LocalNotification {
  /** A notification replaces an earlier one with the same identifier. */
  identifier: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface LocalNotifications {
  permission: Permission;
  /** Creates the Android channel, or renames it to `name`. */
  configureChannel(name: string): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, date: Date): Promise<void>;
  listScheduled(): Promise<LocalNotification[]>;
  cancelScheduled(identifier: string): Promise<void>;
  /** Cancels every scheduled notification and removes the delivered ones from the tray. */
  clearAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
