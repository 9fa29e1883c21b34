import type {
  LocalNotification,
  LocalNotifications,
  NotificationTarget,
} from "../../src/services/notifications";
import { FakePermission } from "./FakePermission";

export class FakeNotifications implements LocalNotifications {
  readonly permission = new FakePermission();
  channelName: string | null = null;
  shown: LocalNotification[] = [];
  readonly scheduled = new Map<string, LocalNotification & { date: Date }>();
  private tapListener: ((target: NotificationTarget) => void) | null = null;
  private launchTarget: NotificationTarget | null = null;

  /** A tap without a subscriber is delivered to the next one, as on a cold start. */
  tapNotification(target: NotificationTarget): void {
    if (this.tapListener) this.tapListener(target);
    else this.launchTarget = target;
  }

  async configureChannel(name: string): Promise<void> {
    this.channelName = name;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shown.push(notification);
  }

  async scheduleNotification(notification: LocalNotification, date: Date): Promise<void> {
    this.scheduled.set(notification.identifier, { ...notification, date });
  }

  async listScheduled(): Promise<LocalNotification[]> {
    return [...this.scheduled.values()];
  }

  async cancelScheduled(identifier: string): Promise<void> {
    this.scheduled.delete(identifier);
  }

  async clearAll(): Promise<void> {
    this.shown = [];
    this.scheduled.clear();
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    this.tapListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    return () => {
      this.tapListener = null;
    };
  }
}
