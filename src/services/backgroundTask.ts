export interface BackgroundTask {
  /** Must be called while the bundle is evaluated: a background launch mounts no component. */
  defineTask(runTask: () => Promise<void>): void;
  /** Asks the operating system to run the task periodically, or to stop running it. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
