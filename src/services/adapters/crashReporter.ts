import {
  type Crashlytics,
  getCrashlytics,
  recordError,
  setAttribute,
  setUserId,
} from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "../crashReporter";

const STACK_FRAME_PATTERN = /^\s+at .+$/gm;

/** Keeps the class name and stack frames. A message can quote a URL, a token or a customer. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);
  const frames = error.stack?.replace(error.message, "").match(STACK_FRAME_PATTERN) ?? [];
  const redactedError = new Error(error.name);
  redactedError.stack = [`Error: ${error.name}`, ...frames].join("\n");
  return redactedError;
}

async function callCrashlytics(operation: (crashlytics: Crashlytics) => unknown): Promise<void> {
  try {
    await operation(getCrashlytics());
  } catch {
    // The report is dropped: a failure of the reporter must not affect the app.
  }
}

function recordNonFatalError(error: unknown): void {
  void callCrashlytics((crashlytics) => recordError(crashlytics, redactError(error)));
}

export function createCrashReporter(): CrashReporter {
  // getCrashlytics installs a global handler that reports any error with its message, then exits.
  void callCrashlytics((crashlytics) => {
    if (!crashlytics.isCrashlyticsCollectionEnabled) return;
    const reportFatalError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      isFatal ? reportFatalError(redactError(error), isFatal) : recordNonFatalError(error),
    );
  });

  return {
    setUser: (user) =>
      void callCrashlytics((crashlytics) =>
        Promise.all([
          setUserId(crashlytics, user?.id ?? ""),
          setAttribute(crashlytics, "role", user?.role ?? ""),
        ]),
      ),
    recordError: recordNonFatalError,
  };
}
