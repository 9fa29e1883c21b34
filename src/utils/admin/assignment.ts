import { t } from "i18next";
import { z } from "zod";

import { optionalRecordSchema } from "./namedRecord";

/** The territory and team leader that every active expert has. */
export const assignmentSchema = z.object({
  territory: optionalRecordSchema.refine(Boolean, { error: () => t("errors.invalid_territory") }),
  teamLeader: optionalRecordSchema.refine(Boolean, {
    error: () => t("errors.invalid_team_leader"),
  }),
});

export type Assignment = z.input<typeof assignmentSchema>;
