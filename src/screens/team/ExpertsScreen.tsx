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
import { useSearch } from "../../hooks/useSearch";
import { getMonth, getToday } from "../../utils/dates";

export function ExpertsScreen(): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => getMonth(getToday()));
  const [sort, setSort] = useState<TeamExpertSort>("points");
  const search = useSearch();
  const experts = usePagedList(
    useTeamExpertPagesInfiniteQuery({ month, sort, search: search.query }),
  );
  return (
    <Screen title={t("tabs.experts")}>
      <PagedListView
        list={experts}
        header={
          <>
            <SearchBar {...search.inputProps} placeholder={t("team.searchPlaceholder")} />
            <ChipRow>
              <MonthChip month={month} onChange={setMonth} />
              <ExpertSortChip sort={sort} onChange={setSort} />
            </ChipRow>
          </>
        }
        renderItem={({ item }) => <ExpertCard expert={item} month={month} />}
        skeleton={<ExpertCardSkeleton />}
        emptyState={
          search.query ? (
            <NoMatchesState onClear={search.clearText} />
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
