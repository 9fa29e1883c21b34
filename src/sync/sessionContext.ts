import type { UnknownAction } from "@reduxjs/toolkit";

import type { Account } from "../api/generated";
import type { RootState } from "../store/rootReducer";
import type { StoreContext } from "../store/store";

type ActionPredicate = (
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
) => boolean;

/** The scope of one account's background work. It ends when the user, role or status changes. */
export interface SessionContext extends Pick<
  StoreContext,
  "store" | "client" | "services" | "persistence"
> {
  account: Account;
  /** Aborted when the scope ends. Pass it to every request. */
  signal: AbortSignal;
  addCleanup(cleanUp: () => void): void;
  /** Runs `effect` after each matching action, until the scope ends. */
  addListener<Action extends UnknownAction>(
    predicate: ((action: UnknownAction) => action is Action) | ActionPredicate,
    effect: (action: Action) => unknown,
  ): void;
}

export function createSessionContext(
  { startListening, ...storeContext }: StoreContext,
  account: Account,
  signal: AbortSignal,
): SessionContext {
  const cleanups: (() => void)[] = [];
  signal.addEventListener("abort", () => cleanups.forEach((cleanUp) => cleanUp()));

  return {
    ...storeContext,
    account,
    signal,
    addCleanup: (cleanUp) => void cleanups.push(cleanUp),
    addListener(predicate, effect) {
      cleanups.push(
        startListening({
          predicate: predicate as ActionPredicate,
          effect: async (action) => void (await effect(action as Parameters<typeof effect>[0])),
        }),
      );
    },
  };
}

/** Matches the return of the network, and the return to the foreground while online. */
export const isResumption: ActionPredicate = (_action, state, previousState) => {
  const { isOnline, isForeground } = state.connectivity;
  const previous = previousState.connectivity;
  return isOnline && (!previous.isOnline || (isForeground && !previous.isForeground));
};
