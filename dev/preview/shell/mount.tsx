import type { ReactElement } from "react";
import { createRoot } from "react-dom/client";

import { DesktopShell } from "./DesktopShell";
import { SystemOverlay } from "./SystemOverlay";

/** Renders beside the app's #root element, never inside it. */
function mountOutsideApp(element: ReactElement): void {
  createRoot(document.body.appendChild(document.createElement("div"))).render(element);
}

export function mountDesktopShell(): void {
  mountOutsideApp(<DesktopShell />);
}

export function mountSystemOverlay(): void {
  mountOutsideApp(<SystemOverlay />);
}
