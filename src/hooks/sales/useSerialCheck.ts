import { skipToken } from "@reduxjs/toolkit/query";
import { useCallback } from "react";
import { useStore } from "react-redux";

import type { ApiError } from "../../api/apiError";
import { generatedApi, useCheckSerialQuery } from "../../api/generated";
import type { RootState } from "../../store/rootReducer";
import type { DuplicateSerialPredicate } from "../../utils/sales/saleSchema";
import { useIsOnline } from "../sync/useIsOnline";
import { useDebouncedValue } from "../useDebouncedValue";

/** Asks the server about `serial` once typing pauses. Offline or on failure, both flags are false. */
export function useSerialCheck(serial: string | null): {
  isChecking: boolean;
  isAvailable: boolean;
} {
  const isOnline = useIsOnline();
  const isSettled = useDebouncedValue(serial) === serial;
  const { currentData, isFetching } = useCheckSerialQuery(
    isOnline && isSettled && serial ? { serial } : skipToken,
  );
  return {
    isChecking: isFetching && !currentData,
    isAvailable: currentData?.isDuplicate === false,
  };
}

/** Returns a predicate over `error` and the finished serial checks. It never waits for a request. */
export function useIsDuplicateSerial(error?: ApiError | null): DuplicateSerialPredicate {
  const store = useStore<RootState>();
  return useCallback(
    (serial) => {
      if (error?.code === "duplicate_serial" && error.params.serial === serial) return true;
      const { data } = generatedApi.endpoints.checkSerial.select({ serial })(store.getState());
      return data?.isDuplicate ?? false;
    },
    [error, store],
  );
}
