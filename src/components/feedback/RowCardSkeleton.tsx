import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { Card } from "../common/Card";
import { Skeleton } from "./Skeleton";

/** The shape of a card with a round icon and two lines of text. */
export function RowCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width={40} height={40} borderRadius={radii.round} />
      <View style={styles.lines}>
        <Skeleton width="60%" height={16} />
        <Skeleton width="85%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
