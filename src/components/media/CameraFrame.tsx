import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radii, sizes, spacing } from "../../constants/theme";
import { usePermission } from "../../hooks/usePermission";
import { useServices } from "../../hooks/useServices";
import type { ViewfinderProps } from "../../services/camera";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Screen } from "../common/Screen";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { Touchable } from "../common/Touchable";
import { EmptyState } from "../feedback/EmptyState";
import { CameraPermissionPrompt } from "./CameraPermissionPrompt";
import { DarkScreen } from "./DarkScreen";

const SENSOR_ASPECT_RATIO = 4 / 3;

interface Props {
  title: string;
  hint: string;
  renderViewfinder: (props: ViewfinderProps) => ReactNode;
  shutter?: ReactNode;
}

/** What the camera and the scanner share: the permission states, a failed start and the torch. */
export function CameraFrame({ title, hint, renderViewfinder, shutter }: Props): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const permission = usePermission(useServices().camera.permission);
  // A mounted viewfinder keeps the camera and torch on below a screen that a notification opens.
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const onError = useCallback(() => setHasFailed(true), []);

  if (permission.status !== null && permission.status !== "granted") {
    return (
      <Screen title={title} hasBanner={false}>
        <CameraPermissionPrompt permission={permission} />
      </Screen>
    );
  }

  if (hasFailed) {
    return (
      <Screen title={title} hasBanner={false}>
        <ScreenScrollView>
          <EmptyState
            icon="camera"
            tone="neutral"
            title={t("camera.unavailableTitle")}
            message={t("camera.unavailableMessage")}
            action={{
              label: t("common.retry"),
              icon: "refresh",
              onPress: () => setHasFailed(false),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <DarkScreen title={title}>
      <View style={[styles.viewfinder, { height: width * SENSOR_ASPECT_RATIO }]}>
        {isFocused && permission.status === "granted" && renderViewfinder({ isTorchOn, onError })}
      </View>
      <View style={styles.footer}>
        <AppText variant="label" color={colors.onPrimary} isCentered>
          {hint}
        </AppText>
        <View style={styles.controls}>
          {shutter && <View style={styles.spacer} />}
          {shutter}
          <Touchable
            role="switch"
            aria-label={t("camera.torch")}
            aria-checked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={[styles.torch, isTorchOn && styles.torchOn]}
          >
            <Icon name="flashlight" size={24} color={isTorchOn ? colors.text : colors.onPrimary} />
          </Touchable>
        </View>
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: "center",
    backgroundColor: colors.banner,
    flexShrink: 1,
    justifyContent: "center",
    overflow: "hidden",
  },
  footer: { flexGrow: 1, gap: spacing.md, justifyContent: "space-evenly", padding: spacing.lg },
  controls: { alignItems: "center", flexDirection: "row", justifyContent: "space-evenly" },
  spacer: { width: sizes.control },
  torch: {
    alignItems: "center",
    backgroundColor: colors.banner,
    borderRadius: radii.round,
    height: sizes.control,
    justifyContent: "center",
    width: sizes.control,
  },
  torchOn: { backgroundColor: colors.onPrimary },
});
