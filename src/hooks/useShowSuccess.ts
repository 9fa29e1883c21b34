import { useCallback } from "react";

import { showToast } from "../utils/toasts";
import { useServices } from "./useServices";

/** Returns a function that confirms a finished action with a toast and a light haptic. */
export function useShowSuccess(): (message: string) => void {
  const { device } = useServices();
  return useCallback(
    (message) => {
      device.playSuccessHaptic();
      showToast("success", message);
    },
    [device],
  );
}
