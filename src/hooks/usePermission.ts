import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { Permission, PermissionStatus } from "../services/permission";
import { selectIsForeground } from "../store/connectivitySlice";
import { useAppSelector } from "../store/hooks";

export interface PermissionState {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestAccess: () => Promise<PermissionStatus>;
}

/** Checks `permission` again whenever the user returns to the screen, such as from Settings. */
export function usePermission(permission: Permission): PermissionState {
  const isForeground = useAppSelector(selectIsForeground);
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground && isFocused) void permission.getStatus().then(setStatus);
  }, [isFocused, isForeground, permission]);

  async function requestAccess(): Promise<PermissionStatus> {
    const newStatus = await permission.requestAccess();
    setStatus(newStatus);
    return newStatus;
  }

  return { status, requestAccess };
}
