export interface CrashReportUser {
  id: string;
  role: string;
}

/** Neither method throws. */
export interface CrashReporter {
  setUser(user: CrashReportUser | null): void;
  /** Reports the error's class and stack frames. Its message and properties are never sent. */
  recordError(error: unknown): void;
}
