import {
  createMigrate,
  createPersistoid,
  getStoredState,
  type PersistedState,
} from "redux-persist";

import type { Services } from "../services/services";
import type { PersistedSlice, PersistedSliceName } from "./persistedSlices";
import type { RootState } from "./rootReducer";

/** Android writes a larger AsyncStorage value without an error, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const CACHE_WRITE_THROTTLE_MS = 500;

type StorageServices = Pick<Services, "keyValueStorage" | "crashReporter">;
type PersistedRootState = Pick<RootState, PersistedSliceName>;

export interface Persistence {
  /** Reads and migrates every slice. Rejects if a slice that is not a cache is unreadable. */
  readState(initialState: RootState): Promise<PersistedRootState>;
  /** Schedules a write of each slice that changed. Call it only with a restored state. */
  scheduleWrite(state: RootState): void;
  /** Runs the scheduled and failed writes of these slices now. Resolves to false if one fails. */
  flushSlices(names?: PersistedSliceName[]): Promise<boolean>;
}

interface SliceStorage {
  readSlice(initialState: object): Promise<object>;
  scheduleWrite(state: object): void;
  flushWrite(): Promise<boolean>;
}

function createSliceStorage(
  key: string,
  { version, migrations = {}, isCache, ...options }: PersistedSlice,
  { keyValueStorage, crashReporter }: StorageServices,
): SliceStorage {
  let lastState: object | null = null;
  let isLastWriteStored = true;

  const config = {
    ...options,
    key,
    throttle: isCache ? CACHE_WRITE_THROTTLE_MS : 0,
    storage: {
      getItem: (storageKey: string) => keyValueStorage.getItem(storageKey),
      removeItem: (storageKey: string) => keyValueStorage.removeItem(storageKey),
      async setItem(storageKey: string, value: string): Promise<void> {
        if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
          throw new RangeError(`The value of ${storageKey} exceeds ${MAX_VALUE_BYTES} bytes.`);
        }
        await keyValueStorage.setItem(storageKey, value);
        isLastWriteStored = true;
      },
    },
    writeFailHandler(error: Error): void {
      isLastWriteStored = false;
      crashReporter.recordError(error);
    },
  };
  const persistoid = createPersistoid(config);

  async function readStoredState(): Promise<PersistedState> {
    const storedState = getStoredState(config) as Promise<PersistedState>;
    if (!isCache) return createMigrate(migrations)(await storedState, version);
    const cachedState = await storedState.catch((error) => void crashReporter.recordError(error));
    return cachedState?._persist?.version === version ? cachedState : undefined;
  }

  function stageLastState(): void {
    persistoid.update({ ...lastState, _persist: { version, rehydrated: true } });
  }

  return {
    async readSlice(initialState) {
      const { _persist, ...storedState } = (await readStoredState()) ?? {};
      lastState = { ...initialState, ...storedState };
      return lastState;
    },
    scheduleWrite(state) {
      if (state === lastState) return;
      lastState = state;
      stageLastState();
    },
    async flushWrite() {
      if (!isLastWriteStored) stageLastState();
      await persistoid.flush();
      return isLastWriteStored;
    },
  };
}

/**
 * Uses redux-persist's reader and writer directly. Its `persistReducer` overwrites storage with the
 * initial state after a slow or failed read, and its `flush` resolves after a failed write.
 */
export function createPersistence(
  slices: Record<PersistedSliceName, PersistedSlice>,
  services: StorageServices,
): Persistence {
  const sliceNames = Object.keys(slices) as PersistedSliceName[];
  const storages = sliceNames.map((name) => ({
    name,
    ...createSliceStorage(name, slices[name], services),
  }));

  return {
    async readState(initialState) {
      const entries = await Promise.all(
        storages.map(async ({ name, readSlice }) => [name, await readSlice(initialState[name])]),
      );
      return Object.fromEntries(entries);
    },
    scheduleWrite(state) {
      storages.forEach(({ name, scheduleWrite }) => scheduleWrite(state[name]));
    },
    async flushSlices(names = sliceNames) {
      const selectedStorages = storages.filter(({ name }) => names.includes(name));
      const results = await Promise.all(selectedStorages.map(({ flushWrite }) => flushWrite()));
      return results.every(Boolean);
    },
  };
}
