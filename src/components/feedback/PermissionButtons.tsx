import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PermissionState } from "../../hooks/usePermission";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { WrapRow } from "../common/WrapRow";

interface Props {
  permission: PermissionState;
  /** A secondary button. */
  children?: ReactNode;
}

/** Shows the system prompt, or opens Settings when the system no longer shows it. */
export function PermissionButtons({ permission, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <WrapRow>
      {children}
      {permission.status === "blocked" ? (
        <Button label={t("permissions.openSettings")} onPress={device.openSettings} />
      ) : (
        <Button label={t("permissions.allow")} onPress={permission.requestAccess} />
      )}
    </WrapRow>
  );
}
