import { type ReactElement, useState } from "react";

import type { LeadListItem } from "../../sync/records";
import { CallButton } from "../common/CallButton";
import { CallOutcomeSheet } from "./CallOutcomeSheet";

/** Calls the customer, and offers a follow-up on return to a user who may add one. */
export function LeadCallButton({ lead }: { lead: LeadListItem }): ReactElement | null {
  // A copy of the prop, because a list may recycle this row for another lead during the call.
  const [calledLead, setCalledLead] = useState<LeadListItem | null>(null);
  // An erased customer has no phone number.
  if (!lead.customerPhone) return null;
  return (
    <>
      <CallButton
        name={lead.customerName}
        phone={lead.customerPhone}
        onDialerOpen={() => setCalledLead(lead)}
      />
      {calledLead?.allowedActions.includes("add_follow_up") && (
        <CallOutcomeSheet lead={calledLead} onClose={() => setCalledLead(null)} />
      )}
    </>
  );
}
