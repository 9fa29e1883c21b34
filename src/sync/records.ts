/** What screens show: a server record, or an outbox entry in the shape of one. */
import type {
  FollowUp,
  LeadDetail,
  LeadSale,
  LeadSummary,
  SaleDetail,
  SaleSummary,
} from "../api/generated";
import type { Attachment } from "../types/attachment";
import type { OutboxEntry, SaleInput } from "./outboxEntry";

export type SyncState = "synced" | "waiting" | "failed";

export type WithSyncState<Data> = Data & { syncState: SyncState };

export type LeadListItem = WithSyncState<LeadSummary> & { vehiclePhoto: Attachment };

export type LeadRecord = LeadListItem &
  Omit<LeadDetail, "followUps" | "sales"> & {
    followUps: WithSyncState<FollowUp>[];
    sales: WithSyncState<LeadSale>[];
  };

export type SaleListItem = WithSyncState<SaleSummary> & { vehiclePhoto: Attachment };

export type SaleRecord = SaleListItem &
  Omit<SaleDetail, "tyres" | "invoiceFileUrl"> &
  Pick<SaleInput, "tyres" | "invoiceFile">;

export function getSyncState(entry: OutboxEntry): SyncState {
  return entry.error ? "failed" : "waiting";
}

export function markSynced<Data>(data: Data): WithSyncState<Data> {
  return { ...data, syncState: "synced" };
}

export function toSyncedItem<Item extends { vehiclePhotoUrl: string | null }>(
  item: Item,
): WithSyncState<Item> & { vehiclePhoto: Attachment } {
  return { ...markSynced(item), vehiclePhoto: { file: null, url: item.vehiclePhotoUrl } };
}
