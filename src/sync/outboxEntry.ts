import type { ApiError } from "../api/apiError";
import type * as Api from "../api/generated";
import type { Attachment } from "../types/attachment";

/** An input is a request body without its IDs, and with attachments in place of media URLs. */
export interface LeadInput extends Omit<Api.LeadInput, "id" | "vehiclePhotoUrl"> {
  vehiclePhoto: Attachment;
}

export type FollowUpInput = Omit<Api.FollowUpInput, "id">;

export interface SaleInput extends Omit<
  Api.SaleInput,
  "id" | "leadId" | "tyres" | "invoiceFileUrl"
> {
  tyres: { serial: string | null; photos: Attachment[] }[];
  invoiceFile: Attachment;
}

/** Identifies an entry's lead on screen, also after the user has lost access to that lead. */
export type LeadReference = Pick<
  Api.LeadSummary,
  "id" | "customerName" | "regNumber" | "vehicleType" | "makeModel"
>;

export type EntryContent =
  | { kind: "lead"; input: LeadInput }
  | { kind: "followUp"; input: FollowUpInput; lead: LeadReference }
  | { kind: "sale"; input: SaleInput; lead: LeadReference };

export type OutboxEntry<Kind = EntryContent["kind"]> = Extract<EntryContent, { kind: Kind }> & {
  /** The record's ID. The server uses it to recognise a replayed request. */
  id: string;
  userId: string;
  lead: LeadReference;
  /** From the device's clock; for display only. */
  createdAt: string;
  /** Set while the entry waits for the user to fix, retry or discard it. */
  error: ApiError | null;
};

export type ConfirmedRecord = {
  /** `performance.now()` when the server's response arrived. */
  confirmedAt: number;
} & (
  | { kind: "lead"; record: Api.LeadDetail }
  | { kind: "followUp"; record: Api.FollowUp }
  | { kind: "sale"; record: Api.SaleDetail }
);

export function createOutboxEntry(id: string, userId: string, content: EntryContent): OutboxEntry {
  const lead = content.kind === "lead" ? { ...content.input, id } : content.lead;
  const { customerName, regNumber, vehicleType, makeModel = null } = lead;
  return {
    ...content,
    id,
    userId,
    lead: { id: lead.id, customerName, regNumber, vehicleType, makeModel },
    createdAt: new Date().toISOString(),
    error: null,
  };
}

/** Returns each attachment of `entry` with the path of its URL in the request body. */
export function listAttachments(entry: OutboxEntry): { field: string; attachment: Attachment }[] {
  switch (entry.kind) {
    case "lead":
      return [{ field: "vehiclePhotoUrl", attachment: entry.input.vehiclePhoto }];
    case "followUp":
      return [];
    case "sale":
      return [
        ...entry.input.tyres.flatMap(({ photos }, tyreIndex) =>
          photos.map((attachment, photoIndex) => ({
            field: `tyres.${tyreIndex}.photoUrls.${photoIndex}`,
            attachment,
          })),
        ),
        { field: "invoiceFileUrl", attachment: entry.input.invoiceFile },
      ];
  }
}

function getUploadedUrl({ url }: Attachment): string {
  if (url === null) throw new Error("attachment.url is null; upload the attachment first.");
  return url;
}

interface RecordRequest {
  url: string;
  body: Api.LeadInput | Api.FollowUpInput | Api.SaleInput;
}

export function buildRecordRequest({ id, lead, kind, input }: OutboxEntry): RecordRequest {
  switch (kind) {
    case "lead": {
      const { vehiclePhoto, ...fields } = input;
      return {
        url: "/leads",
        body: { ...fields, id, vehiclePhotoUrl: getUploadedUrl(vehiclePhoto) },
      };
    }
    case "followUp":
      return { url: `/leads/${lead.id}/followups`, body: { ...input, id } };
    case "sale": {
      const { invoiceFile, ...fields } = input;
      const invoiceFileUrl = getUploadedUrl(invoiceFile);
      const tyres = input.tyres.map(({ serial, photos }) => ({
        serial,
        photoUrls: photos.map(getUploadedUrl),
      }));
      return { url: "/sales", body: { ...fields, id, leadId: lead.id, tyres, invoiceFileUrl } };
    }
  }
}
