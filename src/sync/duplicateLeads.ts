import type { DuplicateCheckInput, DuplicateCheckResult } from "../api/generated";
import { selectIsOnline } from "../store/connectivitySlice";
import { selectCachedLeads } from "../store/leadCacheSlice";
import type { AppThunk } from "../store/store";
import { DAY_MS } from "../utils/dates";
import { selectModifiedLeads } from "./mergedSelectors";

const DUPLICATE_WINDOW_MS = 30 * DAY_MS;

/** Checks the user's own leads on the phone, then all leads on the server. Never rejects. */
export function checkDuplicateLead({
  customerPhone,
  regNumber,
}: DuplicateCheckInput): AppThunk<boolean> {
  return async (_dispatch, getState, { client }) => {
    const state = getState();
    const hasOwnDuplicate = [...selectModifiedLeads(state), ...selectCachedLeads(state)].some(
      (lead) =>
        lead.customerPhone === customerPhone &&
        lead.regNumber === regNumber &&
        Date.now() - Date.parse(lead.createdAt) <= DUPLICATE_WINDOW_MS,
    );
    if (hasOwnDuplicate || !selectIsOnline(state)) return hasOwnDuplicate;

    const body = { customerPhone, regNumber };
    return client
      .post<DuplicateCheckResult>("/leads/duplicate-check", body)
      .then(({ data }) => data.isDuplicate)
      .catch(() => false);
  };
}
