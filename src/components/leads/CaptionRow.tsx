import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "../common/AppText";

/** Joins the non-null `parts` with dots, and wraps between parts before it wraps within one. */
export function CaptionRow({ parts }: { parts: (string | null)[] }): ReactElement {
  const texts = parts.filter(Boolean);
  return (
    <View style={styles.row}>
      {texts.map((text, index) => (
        <AppText key={index} variant="caption">
          {index < texts.length - 1 ? `${text}\u00A0·` : text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.xs, flexDirection: "row", flexWrap: "wrap" },
});
