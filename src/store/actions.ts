/** Actions that concern several slices. */
import { createAction } from "@reduxjs/toolkit";

import type { ConfirmedRecord } from "../sync/outboxEntry";
import type { RootState } from "./rootReducer";

/** Replaces the slices in the payload with their state from storage. */
export const stateRestored = createAction<Partial<RootState>>("stateRestored");

/** The payload is the deleted user's ID. */
export const accountDeleted = createAction<string>("accountDeleted");

/** The server has stored the record of an outbox entry. */
export const entryConfirmed = createAction<ConfirmedRecord>("entryConfirmed");
