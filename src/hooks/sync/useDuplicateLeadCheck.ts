import { useCallback } from "react";

import type { DuplicateCheckInput } from "../../api/generated";
import { useAppDispatch } from "../../store/hooks";
import { checkDuplicateLead } from "../../sync/duplicateLeads";

export function useDuplicateLeadCheck(): (input: DuplicateCheckInput) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback((input) => dispatch(checkDuplicateLead(input)), [dispatch]);
}
