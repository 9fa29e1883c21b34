import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "./AppText";

/** Short status text for a screen's `headerEnd`. */
export function HeaderCaption({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="small" style={styles.caption}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { marginEnd: spacing.md, maxWidth: "35%" },
});
