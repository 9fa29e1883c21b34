import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useGetSetupStatusQuery } from "../../api/generated";
import { useTerritoryPagesInfiniteQuery } from "../../api/pagedApi";
import { AuditLogRow } from "../../components/admin/AuditLogRow";
import { SetupChecklist } from "../../components/admin/SetupChecklist";
import { TerritoryCard } from "../../components/admin/TerritoryCard";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { SearchBar } from "../../components/common/SearchBar";
import { SectionHeader } from "../../components/common/SectionHeader";
import { NoMatchesState } from "../../components/feedback/NoMatchesState";
import { Notice } from "../../components/feedback/Notice";
import { PagedListView } from "../../components/feedback/PagedListView";
import { RowCardSkeleton } from "../../components/feedback/RowCardSkeleton";
import { spacing } from "../../constants/theme";
import { useOnlineList } from "../../hooks/useOnlineList";
import { useSearch } from "../../hooks/useSearch";
import { usePagedList } from "../../hooks/sync/usePagedList";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const setup = useGetSetupStatusQuery();
  const list = useOnlineList(
    usePagedList(useTerritoryPagesInfiniteQuery({ search: search.query })),
  );
  return (
    <Screen title={t("tabs.settings")}>
      <PagedListView
        list={{ ...list, refetch: () => Promise.all([list.refetch(), setup.refetch()]) }}
        renderItem={({ item }) => <TerritoryCard territory={item} />}
        skeleton={<RowCardSkeleton />}
        header={
          <View style={styles.header}>
            {setup.data && <SetupChecklist status={setup.data} />}
            <RowGroup>
              <AuditLogRow />
            </RowGroup>
            <SectionHeader
              title={t("territories.title")}
              action={{
                label: t("territories.add"),
                icon: "add",
                onPress: () => navigation.navigate("TerritoryForm"),
              }}
            />
            {setup.data?.hasTerritory !== false && (
              <SearchBar {...search.inputProps} placeholder={t("territories.search")} />
            )}
          </View>
        }
        emptyState={
          search.query ? (
            <NoMatchesState onClear={search.clearText} />
          ) : (
            <Notice tone="neutral" icon="map-outline" message={t("territories.emptyTitle")} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
