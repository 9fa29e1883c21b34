import { useCallback } from "react";
import { toast } from "sonner-native";

import { useServices } from "./useServices";

const DURATION_MS = 2000;

/** Returns a function that confirms a finished action with a toast and a light haptic. */
export function useShowSuccess(): (message: string) => void {
  const { device } = useServices();
  return useCallback(
    (message) => {
      device.playSuccessHaptic();
      toast.success(message, { duration: DURATION_MS });
    },
    [device],
  );
}
