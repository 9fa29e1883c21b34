import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import { useSyncSummary, type SyncSummary } from "../../hooks/sync/useSyncSummary";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { Touchable } from "../common/Touchable";

const ICONS: Record<SyncSummary["kind"], IconName> = {
  failed: "alert-circle-outline",
  disconnected: "cloud-offline-outline",
  waiting: "cloud-upload-outline",
};

export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  if (!summary) return null;

  const style = [styles.banner, summary.kind === "failed" && styles.failed];
  const content = (
    <>
      <Icon name={ICONS[summary.kind]} size={20} color={colors.onPrimary} />
      <View aria-live="polite" collapsable={false} style={styles.text}>
        <AppText variant="label" color={colors.onPrimary}>
          {summary.message}
        </AppText>
        {summary.dataAge && (
          <AppText variant="small" color={colors.divider}>
            {summary.dataAge}
          </AppText>
        )}
      </View>
    </>
  );
  if (!summary.hasEntries) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => navigation.navigate("Outbox")} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    backgroundColor: colors.banner,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  failed: { backgroundColor: colors.primaryDark },
  text: { flex: 1 },
});
