/** The filters of `GET /leads`, for leads that are on the phone. */
import { weakMapMemoize } from "@reduxjs/toolkit";

import type { LeadStatus, LeadSummary } from "../api/generated";
import type { LeadFilters } from "../api/pagedApi";
import { getIndiaDate, getToday } from "../utils/dates";
import { parsePhone } from "../utils/inputParsers";
import { compactText } from "../utils/text";

export function isLeadClosed(status: LeadStatus | null | undefined): boolean {
  return status === "won" || status === "lost";
}

function normalizeSearchText(text: string): string {
  return compactText(text).toLowerCase();
}

/** A normalised query has no space, so it never matches across two fields. */
const getSearchText = weakMapMemoize(({ customerName, customerPhone, regNumber }: LeadSummary) =>
  [customerName, customerPhone, regNumber].map(normalizeSearchText).join(" "),
);

export function createLeadPredicate(filters: LeadFilters): (lead: LeadSummary) => boolean {
  const { search, status, isClosed, category, from, to, expertId, needsDealer, followUp } = filters;
  const query = search && (parsePhone(search) ?? normalizeSearchText(search));
  const today = getToday();
  return (lead) =>
    (!status || lead.status === status) &&
    (typeof isClosed !== "boolean" || isLeadClosed(lead.status) === isClosed) &&
    (!category || lead.category === category) &&
    (!from || getIndiaDate(lead.createdAt) >= from) &&
    (!to || getIndiaDate(lead.createdAt) <= to) &&
    (!expertId || lead.expertId === expertId) &&
    (!needsDealer || (lead.dealerId === null && !isLeadClosed(lead.status))) &&
    (followUp !== "due" || lead.nextFollowUpDate === today) &&
    (followUp !== "overdue" || (lead.nextFollowUpDate ?? today) < today) &&
    (!query || getSearchText(lead).includes(query));
}
