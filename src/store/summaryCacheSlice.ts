import { createSlice } from "@reduxjs/toolkit";

import { generatedApi, type Dashboard, type LedgerPage } from "../api/generated";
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
      .addCase(entryConfirmed, ({ dashboard }, { payload }) => {
        if (!dashboard) return;
        if (payload.kind === "sale") dashboard.sales.pending += 1;
        if (payload.kind === "lead") {
          dashboard.leads.open += 1;
          dashboard.leads[payload.record.category] += 1;
        }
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
  return selectDashboardQuery(state).isError;
}
