import type { CrashReporter } from "../src/services/crashReporter";

export const consoleCrashReporter: CrashReporter = {
  setUser: () => undefined,
  recordError: (error) => console.warn("Non-fatal error:", error),
};
