import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { TeamExpertSort } from "../../api/generated";
import { useTeamExpertPagesInfiniteQuery } from "../../api/pagedApi";
import { ChipRow } from "../../components/common/ChipRow";
import { Screen } from "../../components/common/Screen";
import { SearchBar } from "../../components/common/SearchBar";
import { EmptyState } from "../../components/feedback/EmptyState";
import { NoMatchesState } from "../../components/feedback/NoMatchesState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { ExpertCard } from "../../components/team/ExpertCard";
import { ExpertCardSkeleton } from "../../components/team/ExpertCardSkeleton";
import { ExpertSortChip } from "../../components/team/ExpertSortChip";
import { MonthChip } from "../../components/team/MonthChip";
import { usePagedList } from "../../hooks/sync/usePagedList";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { getMonth, getToday } from "../../utils/dates";

export function ExpertsScreen(): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => getMonth(getToday()));
  const [sort, setSort] = useState<TeamExpertSort>("points");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const experts = usePagedList(useTeamExpertPagesInfiniteQuery({ month, sort, search }));
  return (
    <Screen title={t("tabs.experts")}>
      <PagedListView
        list={experts}
        header={
          <>
            <SearchBar
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t("team.searchPlaceholder")}
            />
            <ChipRow>
              <MonthChip month={month} onChange={setMonth} />
              <ExpertSortChip sort={sort} onChange={setSort} />
            </ChipRow>
          </>
        }
        renderItem={({ item }) => <ExpertCard expert={item} month={month} />}
        skeleton={<ExpertCardSkeleton />}
        emptyState={
          search ? (
            <NoMatchesState onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t("team.emptyTitle")}
              message={t("team.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  );
}
