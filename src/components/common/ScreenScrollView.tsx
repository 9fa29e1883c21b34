import type { ReactElement, ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useContentBottomPadding } from "../../hooks/useContentBottomPadding";
import { useRefreshControl } from "../../hooks/useRefreshControl";

interface Props {
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** A screen's scrolling body, with the standard padding and gap between children. */
export function ScreenScrollView({ onRefresh, children }: Props): ReactElement {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(() => onRefresh?.());
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshControl} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
