import { useMemo } from "react";

import { useGetSaleQuery, type SaleDetail } from "../../api/generated";
import { useAppSelector } from "../../store/hooks";
import { selectConfirmedRecords } from "../../store/outboxStatusSlice";
import type { RootState } from "../../store/rootReducer";
import { selectUnsyncedSales } from "../../sync/mergedSelectors";
import type { SaleRecord } from "../../sync/records";
import { toSaleRecord } from "../../sync/saleRecords";
import type { Resource } from "../../types/resource";
import { useResource } from "./useResource";

function selectConfirmedSale(state: RootState, saleId: string): SaleDetail | undefined {
  const confirmed = selectConfirmedRecords(state).find(({ record }) => record.id === saleId);
  return confirmed?.kind === "sale" ? confirmed.record : undefined;
}

export function useSaleDetail(saleId: string): Resource<SaleRecord> {
  const unsyncedSales = useAppSelector(selectUnsyncedSales);
  const confirmedSale = useAppSelector((state) => selectConfirmedSale(state, saleId));
  const unsyncedSale = unsyncedSales.find(({ id }) => id === saleId);
  const resource = useResource(useGetSaleQuery({ saleId }, { skip: unsyncedSale !== undefined }));
  const serverSale = resource.data ?? confirmedSale;
  const hasReplacement = unsyncedSales.some(({ leadId }) => leadId === serverSale?.leadId);

  const syncedSale = useMemo(() => {
    if (!serverSale) return undefined;
    const allowedActions = serverSale.allowedActions.filter(
      (action) => action !== "resubmit" || !hasReplacement,
    );
    return toSaleRecord({ ...serverSale, allowedActions });
  }, [serverSale, hasReplacement]);

  return { ...resource, data: unsyncedSale ?? syncedSale };
}
