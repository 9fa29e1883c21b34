import { type ReactElement, type ReactNode, useCallback, useState } from "react";

import type { LeadListItem } from "../../../sync/records";
import type { PagedList } from "../../../types/resource";
import { PagedListView } from "../../feedback/PagedListView";
import { AllotSheet } from "../AllotSheet";
import { LeadCard } from "../LeadCard";
import { LeadCardSkeleton } from "../LeadCardSkeleton";

interface Props {
  list: PagedList<LeadListItem>;
  header: ReactNode;
  emptyState: ReactElement;
}

/** Lead cards in every list state, from which a team leader can also allot. */
export function LeadList(props: Props): ReactElement {
  const [leadToAllot, setLeadToAllot] = useState<LeadListItem | null>(null);
  const renderLead = useCallback(
    ({ item }: { item: LeadListItem }) => <LeadCard lead={item} onAllot={setLeadToAllot} />,
    [],
  );
  return (
    <>
      <PagedListView {...props} renderItem={renderLead} skeleton={<LeadCardSkeleton />} />
      {leadToAllot && <AllotSheet lead={leadToAllot} onClose={() => setLeadToAllot(null)} />}
    </>
  );
}
