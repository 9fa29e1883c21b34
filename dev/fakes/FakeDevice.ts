import type { Device } from "../../src/services/device";

export class FakeDevice implements Device {
  readonly appVersion = "1.0.0";
  languageCodes = ["en"];
  hapticCount = 0;
  /** "app-settings:", "tel:<phone>" and "sms:<phone>", in call order. */
  readonly openedUrls: string[] = [];
  private generatedIdCount = 0;

  getLanguageCodes = (): string[] => this.languageCodes;

  generateId = (): string => {
    this.generatedIdCount += 1;
    return `00000000-0000-4000-8000-${String(this.generatedIdCount).padStart(12, "0")}`;
  };

  playSuccessHaptic = (): void => {
    this.hapticCount += 1;
  };

  openSettings = async (): Promise<void> => void this.openedUrls.push("app-settings:");

  openDialer = async (phone: string): Promise<void> => void this.openedUrls.push(`tel:${phone}`);

  openSmsComposer = async (phone: string): Promise<void> =>
    void this.openedUrls.push(`sms:${phone}`);
}
