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
  onBack?: () => void;
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: Props): ReactElement {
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
  title: { flex: 1, paddingEnd: spacing.xs, paddingVertical: spacing.xs },
});
