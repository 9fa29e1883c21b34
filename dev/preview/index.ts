import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";

import { startApp } from "../../src/startApp";
import { createPreviewServices } from "./services/createPreviewServices";
import { mountDesktopShell, mountSystemOverlay } from "./shell/mount";
import { signInFromUrl } from "./signInFromUrl";

const DESKTOP_MIN_WIDTH_PX = 760;

async function startPreview(): Promise<void> {
  // A browser cannot run the toasts' custom animation, and Reanimated warns for each toast.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
  mountSystemOverlay();
  const services = await createPreviewServices();
  await signInFromUrl(services).catch(console.error);
  startApp(services);
}

// A wide window shows the dev panel beside a phone-sized frame, which loads this page again.
if (window.innerWidth >= DESKTOP_MIN_WIDTH_PX) {
  mountDesktopShell();
} else {
  void startPreview();
}
