import { createSlice } from "@reduxjs/toolkit";

import { generatedApi, type Dashboard, type LedgerPage } from "../api/generated";
import { applyLocalChanges } from "../sync/dashboardCounts";
import { applyConfirmedRecord } from "../sync/leadChanges";
import { entryConfirmed } from "./actions";
import type { RootState } from "./rootReducer";

interface SummaryCacheState {
  dashboard: Dashboard | null;
  firstLedgerPage: LedgerPage | null;
  /** The device's clock, in milliseconds, when `dashboard` was fetched. */
  refreshedAt: number | null;
}

const initialState: SummaryCacheState = {
  dashboard: null,
  firstLedgerPage: null,
  refreshedAt: null,
};

export const summaryCacheSlice = createSlice({
  name: "summaryCache",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      // Keeps a record counted between its removal from the outbox and the next dashboard.
      .addCase(entryConfirmed, (state, { payload, meta: { cachedLead } }) => {
        const changedLead = applyConfirmedRecord(cachedLead, payload);
        state.dashboard &&= applyLocalChanges(state.dashboard, {
          countedLeads: cachedLead ? [cachedLead] : [],
          changedLeads: changedLead ? [changedLead] : [],
          saleIds: payload.kind === "sale" ? [payload.record.id] : [],
        });
      })
      .addMatcher(generatedApi.endpoints.getDashboard.matchFulfilled, (state, action) => {
        state.dashboard = action.payload;
        state.refreshedAt = action.meta.fulfilledTimeStamp;
      })
      .addMatcher(generatedApi.endpoints.listPoints.matchFulfilled, (state, action) => {
        state.firstLedgerPage = action.payload;
      });
  },
  selectors: {
    selectCachedDashboard: (state) => state.dashboard,
    selectFirstLedgerPage: (state) => state.firstLedgerPage,
    selectCacheRefreshedAt: (state) => state.refreshedAt,
  },
});

export const { selectCachedDashboard, selectFirstLedgerPage, selectCacheRefreshedAt } =
  summaryCacheSlice.selectors;

const selectDashboardQuery = generatedApi.endpoints.getDashboard.select();

/** The dashboard is refetched at every start and resumption, so its error reveals an outage. */
export function selectIsServerUnreachable(state: RootState): boolean {
  // Unlike `isError`, `error` stays set while the next request is pending.
  return selectDashboardQuery(state).error !== undefined;
}
