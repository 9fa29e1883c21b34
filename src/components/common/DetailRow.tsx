import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "./AppText";

interface Props {
  label: string;
  value: ReactNode;
}

/** A label and its value, which moves below the label when both do not fit. */
export function DetailRow({ label, value }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="caption">{label}</AppText>
      {typeof value === "string" ? <AppText variant="label">{value}</AppText> : value}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    columnGap: spacing.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingVertical: spacing.md,
  },
});
