import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface Props {
  value: string;
  label: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

export function StatTile({ value, label, icon, tone, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={styles.valueRow}>
        <AppText variant="headline">{value}</AppText>
        <Icon name={icon} size={20} tone={tone} />
      </View>
      <AppText variant="caption">{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  valueRow: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xs,
    justifyContent: "space-between",
  },
});
