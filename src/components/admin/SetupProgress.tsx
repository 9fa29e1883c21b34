import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SetupStatus } from "../../api/generated";
import { spacing } from "../../constants/theme";
import { SETUP_STEPS } from "../../utils/admin/setupSteps";
import { AppText } from "../common/AppText";
import { IconCircle } from "../common/IconCircle";
import { ProgressBar } from "../common/ProgressBar";

export function SetupProgress({ status }: { status: SetupStatus }): ReactElement {
  const { t } = useTranslation();
  const stepCount = SETUP_STEPS.length;
  const doneCount = SETUP_STEPS.filter((step) => status[step]).length;
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <IconCircle icon="rocket" tone="primary" size={44} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {t("setup.title")}
          </AppText>
          <AppText variant="caption">{t("setup.progress", { doneCount, stepCount })}</AppText>
        </View>
      </View>
      <ProgressBar label={t("setup.title")} percent={(100 * doneCount) / stepCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginBottom: spacing.xs },
  header: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  titles: { flex: 1 },
});
