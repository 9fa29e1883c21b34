import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing, type Tone } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { Button, type ButtonProps } from "../common/Button";
import type { IconName } from "../common/Icon";
import { IconCircle } from "../common/IconCircle";

/** In a lower window a smaller icon leaves room for the action. */
const COMPACT_WINDOW_HEIGHT = 700;

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = "primary",
  title,
  message,
  action,
}: Props): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 72 : 112} />
      <AppText role="heading" variant="title" isCentered style={styles.spaced}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="caption" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compact: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  spaced: { marginTop: spacing.sm },
  action: { maxWidth: "100%", paddingHorizontal: spacing.xl },
});
