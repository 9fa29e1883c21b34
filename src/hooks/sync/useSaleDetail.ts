import { useMemo } from "react";

import { useGetSaleQuery } from "../../api/generated";
import { useAppSelector } from "../../store/hooks";
import { selectUnsyncedSales } from "../../sync/mergedSelectors";
import type { SaleRecord } from "../../sync/records";
import { toSaleRecord } from "../../sync/saleRecords";
import type { Resource } from "../../types/resource";
import { useNewlyConfirmedRecords } from "./useNewlyConfirmedRecords";
import { useResource } from "./useResource";

export function useSaleDetail(saleId: string): Resource<SaleRecord> {
  const unsyncedSales = useAppSelector(selectUnsyncedSales);
  const confirmed = useNewlyConfirmedRecords().find(({ record }) => record.id === saleId);
  const confirmedSale = confirmed?.kind === "sale" ? confirmed.record : undefined;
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
