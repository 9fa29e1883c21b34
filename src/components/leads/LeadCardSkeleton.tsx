import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "../../constants/theme";
import { Card } from "../common/Card";
import { Skeleton } from "../feedback/Skeleton";
import { photoCardStyles } from "./PhotoCard";

export function LeadCardSkeleton(): ReactElement {
  return (
    <Card style={photoCardStyles.row}>
      <Skeleton width={photoCardStyles.photo.width} height={photoCardStyles.photo.minHeight} />
      <View style={styles.lines}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="55%" height={20} />
        <Skeleton width="65%" height={12} />
        <Skeleton width="35%" height={20} borderRadius={radii.round} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, justifyContent: "space-around" },
});
