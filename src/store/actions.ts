/** Actions that concern several slices. */
import { createAction } from "@reduxjs/toolkit";

import type { LeadDetail } from "../api/generated";
import type { ConfirmedRecord } from "../sync/outboxEntry";
import type { RootState } from "./rootReducer";

/** Replaces the slices in the payload with their state from storage. */
export const stateRestored = createAction<Partial<RootState>>("stateRestored");

/** The payload is the deleted user's ID. */
export const accountDeleted = createAction<string>("accountDeleted");

/** The server has stored an outbox entry's record. `cachedLead` is the phone's copy of its lead. */
export const entryConfirmed = createAction(
  "entryConfirmed",
  (payload: ConfirmedRecord, cachedLead: LeadDetail | undefined) => ({
    payload,
    meta: { cachedLead },
  }),
);
