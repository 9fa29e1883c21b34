import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "../../store/hooks";
import { selectLeadEntries } from "../../store/outboxSlice";
import { OutboxEntryCard } from "./OutboxEntryCard";

export function LeadOutboxCards({ leadId }: { leadId: string }): ReactElement {
  const entries = useAppSelector((state) => selectLeadEntries(state, leadId), shallowEqual);
  return (
    <>
      {entries.map((entry) => (
        <OutboxEntryCard key={entry.id} entry={entry} />
      ))}
    </>
  );
}
