import { t } from "i18next";

import type { UserChanges, UserDetail } from "../../api/generated";
import { formatPhone } from "../formatValues";

function isRoleReleased(changes: UserChanges): boolean {
  return Boolean(changes.role) || changes.status === "inactive";
}

export function isSuccessorRequired(user: UserDetail, changes: UserChanges): boolean {
  return user.role === "team_leader" && user.expertCount > 0 && isRoleReleased(changes);
}

function describeRoleRelease(user: UserDetail): string[] {
  const counts = [
    ["mappingsRemoved", user.mappingCount],
    ["defaultsCleared", user.defaultTerritoryCount],
    ["leadsUnallotted", user.role === "dealer" ? user.openLeadCount : 0],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`consequences.${key}`, { count }));
}

/** Returns one sentence per effect of `changes`, which must hold changed fields only. */
export function describeConsequences(user: UserDetail, changes: UserChanges): string[] {
  const { status, role, phone } = changes;
  const sentences: string[] = [];
  if (status === "inactive") sentences.push(t("consequences.deactivated"));
  if (status === "active") sentences.push(t("consequences.reactivated"));
  if (role) sentences.push(t("consequences.roleChanged", { role: t(`roles.${role}`) }));
  if (phone) sentences.push(t("consequences.phoneChanged", { phone: formatPhone(phone) }));
  if (isSuccessorRequired(user, changes)) sentences.push(t("consequences.teamTransferred"));
  else if (isRoleReleased(changes)) sentences.push(...describeRoleRelease(user));
  return sentences;
}
