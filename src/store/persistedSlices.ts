import { createTransform, type MigrationManifest, type PersistConfig } from "redux-persist";

import { limitStoredLeads } from "./leadCacheSlice";

export type PersistedSliceName =
  "session" | "preferences" | "outbox" | "drafts" | "notifications" | "summaryCache" | "leadCache";

export interface PersistedSlice extends Pick<PersistConfig<object>, "blacklist" | "transforms"> {
  /** Raise it, and add the migration of the same number, when the slice's shape changes. */
  version: number;
  migrations?: MigrationManifest;
  /** A copy of server data. It is discarded when it is unreadable or has another version. */
  isCache?: boolean;
}

/** Each slice has its own storage key, so a failure of one leaves the others intact. */
export const PERSISTED_SLICES: Record<PersistedSliceName, PersistedSlice> = {
  session: { version: 1, blacklist: ["token", "disabledUser"] },
  preferences: { version: 1 },
  outbox: { version: 1 },
  drafts: { version: 1 },
  notifications: { version: 1, isCache: true },
  summaryCache: { version: 1, isCache: true },
  leadCache: {
    version: 1,
    isCache: true,
    transforms: [createTransform(limitStoredLeads, null, { whitelist: ["leads"] })],
  },
};
