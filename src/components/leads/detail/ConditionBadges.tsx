import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TyreConditionCounts } from "../../../api/generated";
import { spacing } from "../../../constants/theme";
import { listConditionCounts } from "../../../utils/leads/leadSummary";
import { Badge } from "../../common/Badge";
import { CONDITION_APPEARANCE } from "../leadAppearance";

interface Props {
  counts: TyreConditionCounts;
  isCentered?: boolean;
}

export function ConditionBadges({ counts, isCentered }: Props): ReactElement {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      {listConditionCounts(counts).map(({ condition, label }) => (
        <Badge key={condition} label={label} {...CONDITION_APPEARANCE[condition]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs },
  centered: { justifyContent: "center" },
});
