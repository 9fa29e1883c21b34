import {
  createSelector,
  createSlice,
  original,
  weakMapMemoize,
  type PayloadAction,
} from "@reduxjs/toolkit";

import type { LeadDetail } from "../api/generated";
import { applyConfirmedRecord } from "../sync/leadChanges";
import { isLeadClosed } from "../sync/leadFilters";
import { compareNewestFirst } from "../sync/listMerging";
import { entryConfirmed } from "./actions";

const MAX_LEAD_COUNT = 500;
/** Within the limit of one storage value, and under a third of Android's 6 MB for all of them. */
const MAX_STORED_BYTES = 1_850_000;

interface LeadCacheState {
  /** The user's open leads, newest first. */
  leads: LeadDetail[];
  /** Whether a full refresh has finished, so that an empty `leads` means no open leads. */
  isFilled: boolean;
}

const initialState: LeadCacheState = { leads: [], isFilled: false };

function updateLeads(state: LeadCacheState, leads: LeadDetail[], removedIds: string[] = []): void {
  const outdatedIds = new Set([...removedIds, ...leads.map(({ id }) => id)]);
  if (outdatedIds.size === 0) return;
  state.leads = original(state.leads)
    .filter(({ id }) => !outdatedIds.has(id))
    .concat(leads.filter((lead) => !isLeadClosed(lead.status)))
    .sort(compareNewestFirst)
    .slice(0, MAX_LEAD_COUNT);
}

export const leadCacheSlice = createSlice({
  name: "leadCache",
  initialState,
  reducers: {
    leadsReceived(
      state,
      { payload }: PayloadAction<{ leads: LeadDetail[]; removedIds?: string[] }>,
    ) {
      updateLeads(state, payload.leads, payload.removedIds);
    },
    leadCacheFilled(state) {
      state.isFilled = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(entryConfirmed, (state, { payload, meta }) => {
      const lead = applyConfirmedRecord(meta.cachedLead, payload);
      if (lead) updateLeads(state, [lead]);
    });
  },
  selectors: {
    selectCachedLeads: (state) => state.leads,
    selectCachedLeadsById: createSelector(
      [(state: LeadCacheState) => state.leads],
      (leads) => new Map(leads.map((lead) => [lead.id, lead])),
    ),
    selectIsLeadCacheFilled: (state) => state.isFilled,
  },
});

export const { leadsReceived, leadCacheFilled } = leadCacheSlice.actions;
export const { selectCachedLeads, selectCachedLeadsById, selectIsLeadCacheFilled } =
  leadCacheSlice.selectors;

/** redux-persist stores each field of a slice as JSON within JSON. */
const getStoredByteCount = weakMapMemoize(
  (lead: LeadDetail) => new TextEncoder().encode(JSON.stringify(JSON.stringify(lead))).length,
);

/** Returns the newest of `leads` that fit in `MAX_STORED_BYTES`. */
export function limitStoredLeads(leads: LeadDetail[]): LeadDetail[] {
  let byteCount = 0;
  return leads.filter((lead) => {
    byteCount += getStoredByteCount(lead);
    return byteCount <= MAX_STORED_BYTES;
  });
}
