import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "../../constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** A longer title takes the next smaller type size, so that it wraps between words. */
const MAX_LARGE_TITLE_LENGTH = 14;

interface Props {
  title?: string | ReactElement;
  /** Short status text beside the title, or below it when both do not fit. */
  caption?: string;
  onBack?: () => void;
  children?: ReactNode;
}

export function ScreenHeader({ title, caption, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-back" label={t("common.back")} onPress={onBack} />}
      <View style={styles.title}>
        {typeof title === "string" ? (
          <AppText
            role="heading"
            variant={onBack || title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "headline"}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
        {caption ? (
          <AppText variant="small" style={styles.caption}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: "row",
    minHeight: sizes.header,
    paddingEnd: spacing.xs,
    paddingStart: spacing.lg,
  },
  withBack: { paddingStart: spacing.xs },
  title: {
    alignItems: "center",
    columnGap: spacing.md,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
  },
  caption: { marginEnd: spacing.sm },
});
