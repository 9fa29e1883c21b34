import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "./AppText";
import { BrandMark } from "./BrandMark";

const APP_NAME = "TyreSetu";

/** The mark with the app's name: beside it in a header, below it when `isLarge`. */
export function Wordmark({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  return (
    <View style={isLarge ? styles.column : styles.row}>
      <BrandMark size={isLarge ? 92 : 28} />
      <AppText role="heading" variant={isLarge ? "display" : "headline"} tone="primary">
        {APP_NAME}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  column: { alignItems: "center", gap: spacing.xs },
});
