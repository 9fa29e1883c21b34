import type { Account, FollowUp, LeadDetail, TyreCondition } from "../api/generated";
import { addFollowUp, addSale } from "./leadChanges";
import type { ConfirmedRecord, OutboxEntry } from "./outboxEntry";
import {
  getSyncState,
  markSynced,
  toSyncedItem,
  type LeadRecord,
  type WithSyncState,
} from "./records";
import { buildUnsyncedLeadSale } from "./saleRecords";

function toLeadRecord(lead: LeadDetail): LeadRecord {
  return {
    ...toSyncedItem(lead),
    followUps: lead.followUps.map(markSynced),
    sales: lead.sales.map(markSynced),
  };
}

function buildUnsyncedLead(entry: OutboxEntry<"lead">, account: Account): LeadRecord {
  const { input, createdAt } = entry;
  const countTyres = (condition: TyreCondition): number =>
    input.tyreConditions.filter((tyre) => tyre.condition === condition).length;
  return {
    ...input,
    ...entry.lead,
    syncState: getSyncState(entry),
    expertId: account.id,
    expertName: account.name,
    expertPhone: account.phone,
    dealerId: null,
    dealerName: null,
    dealerPhone: null,
    tyreSize: input.tyreSize ?? null,
    notes: input.notes ?? null,
    tyreConditions: input.tyreConditions.map((tyre) => ({ treadMm: null, ...tyre })),
    tyreConditionCounts: {
      good: countTyres("good"),
      worn: countTyres("worn"),
      damaged: countTyres("damaged"),
      replaceNow: countTyres("replace_now"),
    },
    vehiclePhotoUrl: input.vehiclePhoto.url ?? "",
    status: "open",
    lostReason: null,
    pointsPerTyre: account.territory?.pointsPerTyre ?? 0,
    nextFollowUpDate: null,
    followUpCount: 0,
    createdAt,
    updatedAt: createdAt,
    closedAt: null,
    events: [
      {
        id: 0,
        type: "created",
        status: "open",
        actorName: account.name,
        dealerName: null,
        category: null,
        reason: null,
        createdAt,
      },
    ],
    followUps: [],
    sales: [],
    allowedActions: ["add_follow_up", "record_sale"],
  };
}

function buildUnsyncedFollowUp(
  entry: OutboxEntry<"followUp">,
  account: Account,
): WithSyncState<FollowUp> {
  return {
    nextDate: null,
    ...entry.input,
    id: entry.id,
    leadId: entry.lead.id,
    authorId: account.id,
    authorName: account.name,
    createdAt: entry.createdAt,
    syncState: getSyncState(entry),
  };
}

interface LeadSources {
  account: Account;
  /** The server's copy, if the phone has one. */
  serverLead: LeadDetail | undefined;
  /** The outbox entries of this lead. */
  entries: OutboxEntry[];
  confirmedRecords: ConfirmedRecord[];
}

/** Returns a lead with the user's follow-ups and sales that the server's copy does not have yet. */
export function buildLeadRecord({
  account,
  serverLead,
  entries,
  confirmedRecords,
}: LeadSources): LeadRecord | undefined {
  const leadEntry = entries.find((entry) => entry.kind === "lead");
  let lead = leadEntry
    ? buildUnsyncedLead(leadEntry, account)
    : serverLead && toLeadRecord(serverLead);
  if (!lead) return undefined;

  for (const { kind, record } of confirmedRecords) {
    if (kind === "lead" || record.leadId !== lead.id) continue;
    lead =
      kind === "sale" ? addSale(lead, markSynced(record)) : addFollowUp(lead, markSynced(record));
  }
  for (const entry of entries) {
    if (entry.kind === "sale") lead = addSale(lead, buildUnsyncedLeadSale(entry, account));
    if (entry.kind === "followUp") lead = addFollowUp(lead, buildUnsyncedFollowUp(entry, account));
  }
  return lead;
}
