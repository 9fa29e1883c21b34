import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenScrollView } from "../common/ScreenScrollView";
import { EmptyState } from "./EmptyState";

interface Props {
  message: string;
  onRetry: () => unknown;
}

/** Replaces the whole app after a failure that no screen can show. */
export function RecoveryView({ message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <ScreenScrollView>
        <EmptyState
          icon="construct-outline"
          title={t("states.recoveryTitle")}
          message={message}
          action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
        />
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
