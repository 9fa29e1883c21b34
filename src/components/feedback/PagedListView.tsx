import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Fragment, type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsOnline } from "../../hooks/sync/useIsOnline";
import { useContentBottomPadding } from "../../hooks/useContentBottomPadding";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import type { PagedList } from "../../types/resource";
import { getErrorMessage } from "../../utils/errorMessages";
import { ErrorState } from "./ErrorState";
import { ListCell } from "./ListCell";
import { ListTopAnchor } from "./ListTopAnchor";
import { Notice } from "./Notice";
import { SkeletonGroup } from "./Skeleton";

const SKELETON_ROW_COUNT = 4;

interface Props<Item> extends Pick<FlashListProps<Item>, "renderItem" | "getItemType"> {
  list: PagedList<Item>;
  /** One row's skeleton. */
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the rows and stays mounted in every state. */
  header?: ReactNode;
  /** False for rows that join into one card. */
  hasRowGap?: boolean;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

/** A virtualised list with its loading, empty, error, refresh and next-page states. */
export function PagedListView<Item extends { id: string }>({
  list,
  skeleton,
  emptyState,
  header,
  hasRowGap = true,
  ...listProps
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const isOnline = useIsOnline();
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(list.refetch);

  function renderPlaceholder(): ReactElement {
    if (list.data) return emptyState;
    if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
    return (
      <SkeletonGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Fragment key={index}>{skeleton}</Fragment>
        ))}
      </SkeletonGroup>
    );
  }

  function renderFooter(): ReactElement | null {
    if (list.isFetchingNextPage) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
    // Offline, the screen's banner already says that the rows are saved data.
    if (!list.data || !list.error || !isOnline) return null;
    return (
      <Notice
        tone="warning"
        icon="alert-circle"
        message={getErrorMessage(list.error)}
        action={{ label: t("common.retry"), onPress: list.refetch }}
      />
    );
  }

  return (
    <>
      <ListTopAnchor listRef={listRef} data={list.data} />
      <FlashList
        {...listProps}
        ref={listRef}
        data={list.data ?? []}
        keyExtractor={getItemId}
        contentContainerStyle={{ ...styles.content, paddingBottom }}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={hasRowGap ? RowGap : null}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={styles.footer}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={list.fetchNextPage}
        onEndReachedThreshold={1}
        refreshControl={<RefreshControl {...refreshControl} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  rowGap: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
