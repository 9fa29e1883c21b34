import { isAnyOf } from "@reduxjs/toolkit";

import { generatedApi } from "../api/generated";
import type { SessionContext } from "./sessionContext";

const { endpoints, util } = generatedApi;

export const isLeadMutationResult = isAnyOf(
  endpoints.updateLead.matchFulfilled,
  endpoints.allotLead.matchFulfilled,
  endpoints.closeLead.matchFulfilled,
  endpoints.reopenLead.matchFulfilled,
);

const isSaleMutationResult = isAnyOf(
  endpoints.reviewSale.matchFulfilled,
  endpoints.reverseSale.matchFulfilled,
);

/** Shows the record that a mutation returns on its detail screen without waiting for a refetch. */
export function applyMutationResults({ store, addListener }: SessionContext): void {
  addListener(isLeadMutationResult, ({ payload: lead }) =>
    store.dispatch(util.updateQueryData("getLead", { leadId: lead.id }, () => lead)),
  );
  addListener(isSaleMutationResult, ({ payload: sale }) =>
    store.dispatch(util.updateQueryData("getSale", { saleId: sale.id }, () => sale)),
  );
}
