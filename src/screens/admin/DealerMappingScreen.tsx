import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUserPagesInfiniteQuery } from "../../api/pagedApi";
import { TeamLeaderCard } from "../../components/admin/TeamLeaderCard";
import { Screen } from "../../components/common/Screen";
import { SearchBar } from "../../components/common/SearchBar";
import { EmptyState } from "../../components/feedback/EmptyState";
import { NoMatchesState } from "../../components/feedback/NoMatchesState";
import { Notice } from "../../components/feedback/Notice";
import { PagedListView } from "../../components/feedback/PagedListView";
import { RowCardSkeleton } from "../../components/feedback/RowCardSkeleton";
import { useOnlineList } from "../../hooks/useOnlineList";
import { useSearch } from "../../hooks/useSearch";
import { usePagedList } from "../../hooks/sync/usePagedList";

export function DealerMappingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const query = useUserPagesInfiniteQuery({
    role: "team_leader",
    status: "active",
    search: search.query,
  });
  const list = useOnlineList(usePagedList(query));
  return (
    <Screen title={t("dealerMapping.title")}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <TeamLeaderCard teamLeader={item} />}
        skeleton={<RowCardSkeleton />}
        header={
          <>
            <SearchBar {...search.inputProps} placeholder={t("dealerMapping.search")} />
            <Notice tone="info" icon="information-circle" message={t("dealerMapping.hint")} />
          </>
        }
        emptyState={
          search.query ? (
            <NoMatchesState onClear={search.clearText} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t("users.emptyTitle")}
              action={{
                label: t("setup.steps.hasTeamLeader"),
                icon: "add",
                onPress: () => navigation.navigate("NewUser", { role: "team_leader" }),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
