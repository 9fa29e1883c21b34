import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone, tones } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { TextButton, type TextButtonProps } from "../common/TextButton";

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string | null;
  action?: TextButtonProps;
}

/** A tinted note or warning within a screen. */
export function Notice({ tone, icon, title, message, action }: Props): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" tone={tone} isBold>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        ) : null}
        {action && <TextButton {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.control,
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
  action: { marginBottom: -spacing.md, marginTop: -spacing.sm },
});
