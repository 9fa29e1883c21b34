import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useUserPagesInfiniteQuery } from "../../api/pagedApi";
import { UserCard } from "../../components/admin/UserCard";
import { UserFilterChips, type UserFilters } from "../../components/admin/UserFilterChips";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { SearchBar } from "../../components/common/SearchBar";
import { NoMatchesState } from "../../components/feedback/NoMatchesState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { RowCardSkeleton } from "../../components/feedback/RowCardSkeleton";
import { useOnlineList } from "../../hooks/admin/useOnlineList";
import { useSearch } from "../../hooks/admin/useSearch";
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
            <SearchBar {...search.inputProps} placeholder={t("users.search")} />
            <UserFilterChips filters={filters} onChange={setFilters} />
            <Button
              label={t("users.add")}
              icon="person-add-outline"
              variant="outlined"
              onPress={() => navigation.navigate("NewUser", { role })}
            />
          </>
        }
      />
    </Screen>
  );
}
