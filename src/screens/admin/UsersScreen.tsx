import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useUserPagesInfiniteQuery } from "../../api/pagedApi";
import { UserCard } from "../../components/admin/UserCard";
import { UserFilterChips, type UserFilters } from "../../components/admin/UserFilterChips";
import { Icon } from "../../components/common/Icon";
import { Screen } from "../../components/common/Screen";
import { SearchBar } from "../../components/common/SearchBar";
import { Touchable } from "../../components/common/Touchable";
import { NoMatchesState } from "../../components/feedback/NoMatchesState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { RowCardSkeleton } from "../../components/feedback/RowCardSkeleton";
import { colors, radii, spacing } from "../../constants/theme";
import { useOnlineList } from "../../hooks/useOnlineList";
import { useSearch } from "../../hooks/useSearch";
import { usePagedList } from "../../hooks/sync/usePagedList";

export function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const [filters, setFilters] = useState<UserFilters>({});
  const { role, status, territory } = filters;
  const query = useUserPagesInfiniteQuery({
    search: search.query,
    role,
    status,
    territoryId: territory?.id,
  });
  const list = useOnlineList(usePagedList(query));

  function clearFilters(): void {
    search.clearText();
    setFilters({});
  }

  return (
    <Screen title={t("tabs.users")}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <UserCard user={item} />}
        skeleton={<RowCardSkeleton />}
        // The unfiltered list always holds the admin who is looking at it.
        emptyState={<NoMatchesState onClear={clearFilters} />}
        header={
          <>
            <View style={styles.searchRow}>
              <View style={styles.search}>
                <SearchBar {...search.inputProps} placeholder={t("users.search")} />
              </View>
              <Touchable
                aria-label={t("users.add")}
                onPress={() => navigation.navigate("NewUser", { role })}
                style={styles.addButton}
              >
                <Icon name="person-add" color={colors.onPrimary} />
              </Touchable>
            </View>
            <UserFilterChips filters={filters} onChange={setFilters} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: "row", gap: spacing.sm },
  search: { flex: 1 },
  addButton: {
    alignItems: "center",
    backgroundColor: colors.primary,
    borderRadius: radii.card,
    justifyContent: "center",
  },
});
