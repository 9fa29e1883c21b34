/**
 * Each save function resolves to the record's ID once the entry is in storage, and rejects with
 * an `ApiError` otherwise. `entryId` names a failed outbox entry to replace.
 */
import { useRef } from "react";

import { useAppDispatch } from "../../store/hooks";
import { saveEntry } from "../../store/outboxThunks";
import type {
  EntryContent,
  FollowUpInput,
  LeadInput,
  LeadReference,
  SaleInput,
} from "../../sync/outboxEntry";

/** A repeated call with the same input, as from a double tap, returns the first call's result. */
function useSaveEntry(entryId?: string): (content: EntryContent) => Promise<string> {
  const dispatch = useAppDispatch();
  const lastSave = useRef<{ key: string; result: Promise<string> } | null>(null);

  return async (content) => {
    const key = JSON.stringify(["lead" in content && content.lead.id, content.input]);
    if (lastSave.current?.key !== key) {
      lastSave.current = { key, result: dispatch(saveEntry(content, entryId)) };
    }
    try {
      return await lastSave.current.result;
    } catch (error) {
      lastSave.current = null;
      throw error;
    }
  };
}

type SaveOnLead<Input> = (lead: LeadReference, input: Input) => Promise<string>;

export function useSaveLead(entryId?: string): (input: LeadInput) => Promise<string> {
  const saveContent = useSaveEntry(entryId);
  return (input) => saveContent({ kind: "lead", input });
}

export function useSaveFollowUp(entryId?: string): SaveOnLead<FollowUpInput> {
  const saveContent = useSaveEntry(entryId);
  return (lead, input) => saveContent({ kind: "followUp", lead, input });
}

export function useSaveSale(entryId?: string): SaveOnLead<SaleInput> {
  const saveContent = useSaveEntry(entryId);
  return (lead, input) => saveContent({ kind: "sale", lead, input });
}
