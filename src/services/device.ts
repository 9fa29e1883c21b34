export interface Device {
  appVersion: string;
  /** The user's preferred ISO 639 language codes, most preferred first. */
  getLanguageCodes(): string[];
  /** Returns a random UUID. */
  generateId(): string;
  playSuccessHaptic(): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** `phone` is in E.164 format. Rejects on a device that cannot place calls. */
  openDialer(phone: string): Promise<void>;
  /** `phone` is in E.164 format. Rejects on a device that cannot send SMS. */
  openSmsComposer(phone: string): Promise<void>;
}
