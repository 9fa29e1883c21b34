import type { BackgroundTask } from "../../src/services/backgroundTask";

export class FakeBackgroundTask implements BackgroundTask {
  isEnabled = false;
  /** The defined task. Call it to simulate a run by the operating system. */
  runTask: (() => Promise<void>) | null = null;

  defineTask(runTask: () => Promise<void>): void {
    this.runTask = runTask;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
