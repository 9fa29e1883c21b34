import { type PermissionResponse, PermissionStatus as ExpoPermissionStatus } from "expo";

import type { Permission, PermissionStatus } from "../permission";

// `granted` is not used: on Android it stays true while notifications are switched off.
function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === ExpoPermissionStatus.GRANTED) return "granted";
  if (status === ExpoPermissionStatus.UNDETERMINED) return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}

export function createPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => toPermissionStatus(await getPermission()),
    requestAccess: async () => toPermissionStatus(await requestPermission()),
  };
}
