import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

const DISC_SIZE = 64;

interface Props {
  isReady: boolean;
  onPress: () => Promise<void>;
}

export function ShutterButton({ isReady, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [runPress, isCapturing] = useSingleFlight(onPress);
  const isBusy = isCapturing || !isReady;
  return (
    <Touchable
      aria-label={t("camera.shutter")}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={runPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="camera" size={30} tone="primary" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    borderColor: colors.onPrimary,
    borderRadius: radii.round,
    borderWidth: 3,
    padding: spacing.xs,
  },
  disc: {
    alignItems: "center",
    backgroundColor: colors.onPrimary,
    borderRadius: radii.round,
    height: DISC_SIZE,
    justifyContent: "center",
    width: DISC_SIZE,
  },
});
