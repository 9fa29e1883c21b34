import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { typography } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={16} tone="primary" />
      </View>
      <AppText variant="caption" tone="primary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: 6 },
  icon: { height: typography.caption.lineHeight, justifyContent: "center" },
});
