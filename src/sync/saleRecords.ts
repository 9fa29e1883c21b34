import type { Account, LeadSale, SaleDetail } from "../api/generated";
import { toServerAttachment } from "../utils/attachments";
import type { OutboxEntry } from "./outboxEntry";
import {
  getSyncState,
  toSyncedItem,
  type LeadRecord,
  type SaleRecord,
  type WithSyncState,
} from "./records";

export function toSaleRecord(sale: SaleDetail): SaleRecord {
  return {
    ...toSyncedItem(sale),
    invoiceFile: toServerAttachment(sale.invoiceFileUrl),
    tyres: sale.tyres.map(({ serial, photoUrls }) => ({
      serial,
      photos: photoUrls.map(toServerAttachment),
    })),
  };
}

export function buildUnsyncedLeadSale(
  entry: OutboxEntry<"sale">,
  account: Account,
): WithSyncState<LeadSale> {
  const { isBrandTyre, quantity, amount } = entry.input;
  return {
    id: entry.id,
    recordedById: account.id,
    recordedByName: account.name,
    isBrandTyre,
    quantity,
    amount,
    status: "pending",
    rejectReason: null,
    createdAt: entry.createdAt,
    syncState: getSyncState(entry),
  };
}

/** `lead` is undefined when the phone has no copy of it, as after a reallotment. */
export function buildUnsyncedSale(
  entry: OutboxEntry<"sale">,
  account: Account,
  lead: LeadRecord | undefined,
): SaleRecord {
  const { input } = entry;
  const pointsPerTyre = lead?.pointsPerTyre ?? 0;
  return {
    ...entry.lead,
    ...input,
    ...buildUnsyncedLeadSale(entry, account),
    leadId: entry.lead.id,
    isLeadVisible: lead !== undefined,
    expertId: lead?.expertId ?? "",
    expertName: lead?.expertName ?? "",
    vehiclePhoto: lead?.vehiclePhoto ?? { file: null, url: null },
    vehiclePhotoUrl: lead?.vehiclePhoto.url ?? null,
    points: input.isBrandTyre ? input.quantity * pointsPerTyre : 0,
    pointsPerTyre,
    replacesSaleId: input.replacesSaleId ?? null,
    isReversed: false,
    reversal: null,
    reviewedAt: null,
    reviewerId: null,
    reviewerName: null,
    reviewQueue: null,
    allowedActions: [],
    warnings: [],
  };
}
