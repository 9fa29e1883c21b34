import { z } from "zod";

import type { Role, UserInput, UserStatus, UserSummary } from "../../api/generated";
import { MAX_NAME_LENGTH } from "../../constants/limits";
import { createRequiredTextSchema, phoneSchema } from "../fieldSchemas";
import { formatNationalPhone } from "../formatValues";
import { assignmentSchema } from "./assignment";
import { optionalRecordSchema, toNamedRecord } from "./namedRecord";

const userSchema = z.object({
  role: z.custom<Role>(),
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  phone: phoneSchema,
  territory: optionalRecordSchema,
  teamLeader: optionalRecordSchema,
});
const assignedExpertSchema = userSchema.extend(assignmentSchema.shape);

export type UserFormValues = z.input<typeof userSchema>;

/** A pending or rejected expert gets a territory and team leader in the registration review. */
export function isAssignmentRequired(role: Role, status: UserStatus): boolean {
  return role === "expert" && status !== "pending" && status !== "rejected";
}

export function getUserSchema(role: Role, status: UserStatus): typeof userSchema {
  return isAssignmentRequired(role, status) ? assignedExpertSchema : userSchema;
}

export function toUserFormValues(user: UserSummary): UserFormValues {
  return {
    role: user.role,
    name: user.name,
    phone: formatNationalPhone(user.phone),
    territory: toNamedRecord(user.territoryId, user.territoryName),
    teamLeader: toNamedRecord(user.teamLeaderId, user.teamLeaderName),
  };
}

/** Drops the values of the fields that the form hides for the chosen role. */
export function toUserInput({ territory, teamLeader, ...values }: UserFormValues): UserInput {
  return {
    ...values,
    territoryId: values.role !== "admin" && territory ? territory.id : null,
    teamLeaderId: values.role === "expert" && teamLeader ? teamLeader.id : null,
  };
}
