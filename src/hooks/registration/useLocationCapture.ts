import { useEffect, useEffectEvent, useState } from "react";

import type { LocationFix } from "../../services/location";
import { isAccuracyAcceptable } from "../../utils/registration/shopLocation";
import { usePermission } from "../usePermission";
import { useServices } from "../useServices";

/** "disabled": the device's location services are switched off. */
type CaptureStatus = "idle" | "locating" | "denied" | "disabled" | "failed";

export interface LocationCapture {
  status: CaptureStatus;
  /** The latest fix of the current attempt, of any accuracy. */
  fix: LocationFix | null;
  startCapture: () => Promise<void>;
  stopCapture: () => void;
}

/** Watches the position from `startCapture` until a fix is accurate enough for `onAccurateFix`. */
export function useLocationCapture(onAccurateFix: (fix: LocationFix) => void): LocationCapture {
  const { location } = useServices();
  const permission = usePermission(location.permission);
  const [status, setStatus] = useState<CaptureStatus>("idle");
  const [fix, setFix] = useState<LocationFix | null>(null);
  const isDenied = permission.status === "denied" || permission.status === "blocked";

  const handleFix = useEffectEvent((newFix: LocationFix) => {
    setFix(newFix);
    if (!isAccuracyAcceptable(newFix.accuracyM)) return;
    setStatus("idle");
    onAccurateFix(newFix);
  });

  useEffect(() => {
    if (status !== "locating") return;
    const handleError = (): void => setStatus("failed");
    const subscription = location
      .watchPosition((newFix) => handleFix(newFix), handleError)
      .catch(handleError);
    return () => void subscription.then((stopUpdates) => stopUpdates?.());
  }, [location, status]);

  async function startCapture(): Promise<void> {
    setFix(null);
    try {
      if ((await permission.requestAccess()) !== "granted") return;
      setStatus((await location.enableServices()) ? "locating" : "disabled");
    } catch {
      setStatus("failed");
    }
  }

  return {
    status: isDenied ? "denied" : status,
    fix,
    startCapture,
    stopCapture: () => setStatus("idle"),
  };
}
