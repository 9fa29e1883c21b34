import type { Permission } from "../../../src/services/permission";
import { getDeviceValue, setDeviceValue } from "../deviceState";

type PermissionKey = "cameraPermission" | "locationPermission" | "notificationPermission";

export function createPermission(key: PermissionKey): Permission {
  return {
    getStatus: async () => getDeviceValue(key),
    async requestAccess() {
      const canPrompt = ["undetermined", "denied"].includes(getDeviceValue(key));
      if (canPrompt) setDeviceValue(key, getDeviceValue("promptResult"));
      return getDeviceValue(key);
    },
  };
}
