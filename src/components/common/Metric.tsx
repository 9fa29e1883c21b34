import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

/** A figure above its label, as one column of a row. */
export function Metric({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View style={styles.metric}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="small">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, maxWidth: "100%" },
});
