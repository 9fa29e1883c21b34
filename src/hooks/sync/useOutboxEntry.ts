import { useAppSelector } from "../../store/hooks";
import { selectOutboxEntry } from "../../store/outboxSlice";
import type { OutboxEntry } from "../../sync/outboxEntry";

export function useOutboxEntry(entryId: string | undefined): OutboxEntry | undefined {
  return useAppSelector((state) => selectOutboxEntry(state, entryId));
}
