import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PermissionState } from "../../hooks/usePermission";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { EmptyState } from "../feedback/EmptyState";
import { PermissionButtons } from "../feedback/PermissionButtons";

interface Props {
  permission: PermissionState;
}

export function CameraPermissionPrompt({ permission }: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const isFirstRequest = permission.status === "undetermined";
  return (
    <ScreenScrollView>
      <EmptyState
        icon="camera"
        tone={isFirstRequest ? "primary" : "warning"}
        title={isFirstRequest ? t("camera.permissionTitle") : t("camera.deniedTitle")}
        message={t("camera.permissionMessage")}
      />
      <PermissionButtons permission={permission}>
        {permission.status === "denied" && (
          <Button
            label={t("permissions.openSettings")}
            variant="outlined"
            onPress={device.openSettings}
          />
        )}
      </PermissionButtons>
    </ScreenScrollView>
  );
}
