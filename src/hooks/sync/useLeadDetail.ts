import { useMemo } from "react";
import { shallowEqual } from "react-redux";

import { useGetLeadQuery } from "../../api/generated";
import { useAppSelector } from "../../store/hooks";
import { selectCachedLeadsById } from "../../store/leadCacheSlice";
import { selectLeadEntries } from "../../store/outboxSlice";
import { selectConfirmedRecords } from "../../store/outboxStatusSlice";
import { buildLeadRecord } from "../../sync/leadRecords";
import type { LeadRecord } from "../../sync/records";
import type { Resource } from "../../types/resource";
import { useAccount } from "./useAccount";
import { useResource } from "./useResource";

export function useLeadDetail(leadId: string): Resource<LeadRecord> {
  const account = useAccount();
  const entries = useAppSelector((state) => selectLeadEntries(state, leadId), shallowEqual);
  const cachedLead = useAppSelector((state) => selectCachedLeadsById(state).get(leadId));
  const confirmedRecords = useAppSelector(selectConfirmedRecords);
  const isUnsynced = entries.some(({ kind }) => kind === "lead");
  const resource = useResource(useGetLeadQuery({ leadId }, { skip: isUnsynced }));
  const serverLead = resource.data ?? cachedLead;

  const data = useMemo(
    () => buildLeadRecord({ account, serverLead, entries, confirmedRecords }),
    [account, serverLead, entries, confirmedRecords],
  );
  return { ...resource, data };
}
