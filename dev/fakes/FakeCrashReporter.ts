import type { CrashReporter, CrashReportUser } from "../../src/services/crashReporter";

export class FakeCrashReporter implements CrashReporter {
  user: CrashReportUser | null = null;
  readonly errors: unknown[] = [];

  setUser = (user: CrashReportUser | null): void => {
    this.user = user;
  };

  recordError = (error: unknown): void => void this.errors.push(error);
}
