import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  subtitle?: string | null;
  /** An Icon, IconCircle or Avatar. */
  start?: ReactNode;
  end?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  start,
  end,
  onPress,
  hasChevron = onPress !== undefined,
  children,
}: Props): ReactElement {
  const content = (
    <>
      {start}
      <View style={styles.text}>
        <AppText variant="emphasis">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {children}
      </View>
      {end}
      {hasChevron && <Icon name="chevron-forward" size={20} color={colors.secondaryText} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
