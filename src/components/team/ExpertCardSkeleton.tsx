import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { Card } from "../common/Card";
import { WrapRow } from "../common/WrapRow";
import { Skeleton } from "../feedback/Skeleton";

export function ExpertCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Skeleton width={40} height={40} borderRadius={radii.round} />
        <Skeleton width="55%" height={18} />
      </View>
      <WrapRow columnCount={3}>
        <Skeleton width="65%" height={34} />
        <Skeleton width="65%" height={34} />
        <Skeleton width="65%" height={34} />
      </WrapRow>
      <Skeleton height={6} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { alignItems: "center", flexDirection: "row", gap: spacing.md },
});
