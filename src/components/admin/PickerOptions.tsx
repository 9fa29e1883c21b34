import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../constants/theme";
import type { PagedList } from "../../types/resource";
import type { NamedRecord } from "../../utils/admin/namedRecord";
import { Button } from "../common/Button";
import type { SheetState } from "../common/Sheet";
import { ErrorState } from "../feedback/ErrorState";
import { RowCardSkeleton } from "../feedback/RowCardSkeleton";
import { SkeletonGroup } from "../feedback/Skeleton";
import { OptionCard } from "../forms/OptionCard";

/** A sheet is as tall as its content; this keeps it from collapsing between search results. */
const MIN_WINDOW_HEIGHT_RATIO = 0.5;

export interface PickerProps<Item> extends SheetState {
  selectedId?: string;
  onSelect: (item: Item) => void;
  /** A first row, such as "All territories", that is selected while `selectedId` is undefined. */
  clearOption?: { label: string; onPress: () => void };
}

interface Props<Item> extends PickerProps<Item> {
  list: PagedList<Item>;
  hasNextPage: boolean;
  emptyState: ReactElement;
  describeItem: (item: Item) => { start: ReactNode; subtitle?: string };
}

/** The rows of a picker sheet, with their loading, empty, error and next-page states. */
export function PickerOptions<Item extends NamedRecord>({
  list,
  hasNextPage,
  emptyState,
  describeItem,
  selectedId,
  clearOption,
  onSelect,
  onClose,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const minHeight = useWindowDimensions().height * MIN_WINDOW_HEIGHT_RATIO;

  function renderFooter(): ReactElement | null {
    if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
    if (!list.data || list.isFetchingNextPage) {
      return (
        <SkeletonGroup>
          <RowCardSkeleton />
          <RowCardSkeleton />
        </SkeletonGroup>
      );
    }
    if (hasNextPage) {
      return <Button label={t("users.showMore")} variant="outlined" onPress={list.fetchNextPage} />;
    }
    return list.data.length === 0 ? emptyState : null;
  }

  return (
    <View style={[styles.options, { minHeight }]}>
      {clearOption && (
        <OptionCard
          title={clearOption.label}
          isSelected={selectedId === undefined}
          onPress={() => {
            onClose();
            clearOption.onPress();
          }}
        />
      )}
      {list.data?.map((item) => (
        <OptionCard
          key={item.id}
          {...describeItem(item)}
          title={item.name}
          isSelected={item.id === selectedId}
          onPress={() => {
            onClose();
            onSelect(item);
          }}
        />
      ))}
      {renderFooter()}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
