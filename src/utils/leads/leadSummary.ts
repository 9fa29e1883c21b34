import { dir, t } from "i18next";

import type {
  FollowUpFilter,
  LeadSummary,
  TyreCondition,
  TyreConditionCounts,
} from "../../api/generated";
import { formatRegistrationNumber } from "../formatValues";

/** Joins the non-empty `parts` into one caption line. */
export function joinCaption(...parts: (string | null | false)[]): string {
  // The right-to-left mark stops a leading number from joining the Latin text before it.
  return parts.filter(Boolean).join(dir() === "rtl" ? " \u200F· " : " · ");
}

/** "Gurpreet Singh · PB 10 CX 7781" */
export function formatLeadTitle(lead: Pick<LeadSummary, "customerName" | "regNumber">): string {
  return joinCaption(lead.customerName, formatRegistrationNumber(lead.regNumber));
}

export function getVehicleName(lead: Pick<LeadSummary, "makeModel" | "vehicleType">): string {
  return lead.makeModel ?? t(`vehicleTypes.${lead.vehicleType}`);
}

interface ConditionCount {
  condition: TyreCondition;
  label: string;
}

/** Returns the conditions that at least one tyre has, most urgent first. */
export function listConditionCounts(counts: TyreConditionCounts): ConditionCount[] {
  const entries: [TyreCondition, number][] = [
    ["replace_now", counts.replaceNow],
    ["damaged", counts.damaged],
    ["worn", counts.worn],
    ["good", counts.good],
  ];
  return entries
    .filter(([, tyreCount]) => tyreCount > 0)
    .map(([condition, number]) => ({ condition, label: t(`tyreCounts.${condition}`, { number }) }));
}

/** "2 to replace" for the most urgent condition, or "all good" */
export function formatWorstCondition(counts: TyreConditionCounts): string {
  const worst = listConditionCounts(counts).find(({ condition }) => condition !== "good");
  return worst?.label ?? t("tyres.allGood");
}

/** Returns null when `dueDate` is null or after `today`. */
export function getFollowUpUrgency(dueDate: string | null, today: string): FollowUpFilter | null {
  if (dueDate === null || dueDate > today) return null;
  return dueDate === today ? "due" : "overdue";
}
