import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from "@reduxjs/toolkit";

import { baseApi, type ApiContext } from "../api/baseApi";
import { createApiClient } from "../api/client";
import type { Services } from "../services/services";
import { PERSISTED_SLICES } from "./persistedSlices";
import { createPersistence, type Persistence } from "./persistence";
import { rootReducer, type RootState } from "./rootReducer";
import { selectIsRestored, selectToken } from "./sessionSlice";
import { endSession } from "./sessionThunks";

interface ThunkContext extends ApiContext {
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface StoreContext extends ThunkContext {
  store: AppStore;
  startListening: TypedStartListening<RootState, AppDispatch>;
  clearListeners: () => void;
}

export function createStoreContext(services: Services): StoreContext {
  const persistence = createPersistence(PERSISTED_SLICES, services);
  const client = createApiClient({
    apiUrl: services.apiUrl,
    httpAdapter: services.httpAdapter,
    getToken: () => selectToken(store.getState()),
    onUnauthorized(error) {
      // Verifying the code of an inactive account fails before there is a token.
      const endsSession = selectToken(store.getState()) !== null || error.code === "inactive";
      if (endsSession) void store.dispatch(endSession(error));
    },
  });
  const thunkContext: ThunkContext = { services, client, persistence };
  const { middleware, startListening, clearListeners } = createListenerMiddleware<
    RootState,
    AppDispatch
  >({ onError: (error) => services.crashReporter.recordError(error) });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkContext },
        // These development checks traverse the whole lead cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(baseApi.middleware),
  });

  store.subscribe(() => {
    if (selectIsRestored(store.getState())) persistence.scheduleWrite(store.getState());
  });

  return { ...thunkContext, store, startListening, clearListeners };
}
