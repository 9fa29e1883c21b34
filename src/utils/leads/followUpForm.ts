import { t } from "i18next";
import { z } from "zod";

import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { addDays, getToday } from "../dates";
import { createRequiredTextSchema } from "../fieldSchemas";
import { FOLLOW_UP_MODES } from "./leadOptions";

export const followUpSchema = z.object({
  mode: z.enum(FOLLOW_UP_MODES),
  note: createRequiredTextSchema(MAX_NOTE_LENGTH, () => t("followUp.outcomeRequired")),
  nextDate: z.string().nullable(),
});

export type FollowUpValues = z.infer<typeof followUpSchema>;

/** Returns tomorrow for an outcome that calls for another attempt, and otherwise null. */
export function suggestNextDate(outcome: string): string | null {
  const retryOutcomes: string[] = [t("followUpOutcomes.callLater"), t("followUpOutcomes.noAnswer")];
  return retryOutcomes.includes(outcome) ? addDays(getToday(), 1) : null;
}

/** A follow-up replaces the lead's due date, so an upcoming `dueDate` is kept by default. */
export function buildFollowUpValues(dueDate: string | null, note = ""): FollowUpValues {
  const isUpcoming = dueDate !== null && dueDate > getToday();
  return { mode: "call", note, nextDate: isUpcoming ? dueDate : suggestNextDate(note) };
}
