import { type RouteProp, useRoute } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { LeadFilters } from "../../api/pagedApi";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { SearchBar } from "../../components/common/SearchBar";
import { NoMatchesState } from "../../components/feedback/NoMatchesState";
import { LeadFilterChips } from "../../components/leads/list/LeadFilterChips";
import { LeadFilterSheet } from "../../components/leads/list/LeadFilterSheet";
import { LeadList } from "../../components/leads/list/LeadList";
import { NoLeadsState } from "../../components/leads/list/NoLeadsState";
import { colors } from "../../constants/theme";
import { useAccount } from "../../hooks/sync/useAccount";
import { useDashboard } from "../../hooks/sync/useDashboard";
import { useLeadList } from "../../hooks/sync/useLeadList";
import { useSearch } from "../../hooks/useSearch";
import { useSheet } from "../../hooks/useSheet";
import type { LeadParamList } from "../../navigation/routes/leadRoutes";
import { clearFilters, hasNarrowingFilter } from "../../utils/leads/leadFilters";

const DEFAULT_FILTERS: LeadFilters = { isClosed: false };

/** A tab without route params, and a stack screen that a dashboard tile opens with its filters. */
export function LeadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<Partial<LeadParamList>, "Leads">>();
  const { role } = useAccount();
  const [chosenFilters, setFilters] = useState(params?.filters);
  const [filterSheet, openFilterSheet] = useSheet();
  const search = useSearch();
  // A returning customer's lead may be closed, so a search lifts the default filter.
  const filters = chosenFilters ?? (search.query ? {} : DEFAULT_FILTERS);
  const list = useLeadList({ ...filters, search: search.query });
  const hasClosedLeads = Boolean(useDashboard().data?.leads.closed);
  const isNarrowed = search.query !== undefined || hasNarrowingFilter(filters);

  function clearFiltersOrSearch(): void {
    const hasFilter = filters.isClosed !== undefined || hasNarrowingFilter(filters);
    if (hasFilter) setFilters(clearFilters(filters));
    else search.clearText();
  }

  const header = (
    <>
      <SearchBar
        {...search.inputProps}
        placeholder={t("leadList.search")}
        end={
          <IconButton
            icon="options-outline"
            color={colors.primary}
            label={t("common.filters")}
            onPress={openFilterSheet}
          />
        }
      />
      <LeadFilterChips filters={filters} onChange={setFilters} />
    </>
  );
  return (
    <Screen title={t(role === "dealer" ? "tabs.allottedLeads" : "tabs.leads")}>
      <LeadList
        list={list}
        header={header}
        emptyState={
          isNarrowed ? (
            <NoMatchesState onClear={clearFiltersOrSearch} />
          ) : (
            <NoLeadsState hasClosedLeads={hasClosedLeads} />
          )
        }
      />
      {filterSheet.isOpen && (
        <LeadFilterSheet filters={filters} onChange={setFilters} onClose={filterSheet.onClose} />
      )}
    </Screen>
  );
}
