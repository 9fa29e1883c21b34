import type { MigrationManifest, Transform } from "redux-persist";

export type PersistedSliceName = "session" | "preferences";

export interface PersistedSlice {
  /** Raise it, and add the migration of the same number, when the slice's shape changes. */
  version: number;
  migrations?: MigrationManifest;
  /** A copy of server data. It is discarded when it is unreadable or has another version. */
  isCache?: boolean;
  blacklist?: string[];
  transforms?: Transform<unknown, unknown>[];
}

/** Each slice has its own storage key, so a failure of one leaves the others intact. */
export const PERSISTED_SLICES: Record<PersistedSliceName, PersistedSlice> = {
  session: { version: 1, blacklist: ["token"] },
  preferences: { version: 1 },
};
