import { z } from "zod";

/** A user or territory chosen in a picker. */
export interface NamedRecord {
  id: string;
  name: string;
}

export const optionalRecordSchema = z.custom<NamedRecord | null>();

export function toNamedRecord(id: string | null, name: string | null): NamedRecord | null {
  return id === null || name === null ? null : { id, name };
}

/** A form holds the record (`territory`) where a request holds its id (`territoryId`). */
export function getRecordFieldName(serverField: string): string {
  return serverField.replace(/Id$/, "");
}
