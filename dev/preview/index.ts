import { startApp } from "../../src/startApp";
import { createPreviewServices } from "./services/createPreviewServices";
import { mountDesktopShell, mountSystemOverlay } from "./shell/mount";
import { signInFromUrl } from "./signInFromUrl";

const DESKTOP_MIN_WIDTH_PX = 760;

async function startPreview(): Promise<void> {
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
