import type {
  EntryContent,
  FollowUpInput,
  LeadInput,
  LeadReference,
} from "../../src/sync/outboxEntry";
import type { Attachment } from "../../src/types/attachment";
import type { FakeFileStore } from "../fakes/FakeFileStore";
import { buildLead, generateId } from "./factories";

type Content<Kind> = Extract<EntryContent, { kind: Kind }>;

/** Adds a file to `files`, as taking a photo does. */
export function createPhoto(files: FakeFileStore): Attachment {
  const name = `${generateId("photo")}.jpg`;
  files.fileNames.add(name);
  return { file: { name, mimeType: "image/jpeg" }, url: null };
}

export function buildLeadContent(
  files: FakeFileStore,
  overrides: Partial<LeadInput> = {},
): Content<"lead"> {
  const { customerName, customerPhone, vehicleType, regNumber, tyreConditions, category } =
    buildLead();
  const input = { customerName, customerPhone, vehicleType, regNumber, tyreConditions, category };
  const { vehiclePhoto = createPhoto(files) } = overrides;
  return { kind: "lead", input: { ...input, ...overrides, vehiclePhoto } };
}

function buildLeadReference(id: string): LeadReference {
  return buildLead({ id });
}

export function buildFollowUpContent(
  leadId: string,
  overrides: Partial<FollowUpInput> = {},
): Content<"followUp"> {
  return {
    kind: "followUp",
    lead: buildLeadReference(leadId),
    input: { mode: "call", note: "Will come on Saturday", nextDate: null, ...overrides },
  };
}

export function buildSaleContent(
  files: FakeFileStore,
  leadId: string,
  { quantity = 1, photosPerTyre = 0 } = {},
): Content<"sale"> {
  return {
    kind: "sale",
    lead: buildLeadReference(leadId),
    input: {
      isBrandTyre: true,
      quantity,
      tyres: Array.from({ length: quantity }, (_, index) => ({
        serial: `K7A229098${index}`,
        photos: Array.from({ length: photosPerTyre }, () => createPhoto(files)),
      })),
      invoiceNumber: "INV-1042",
      invoiceDate: "2026-06-15",
      amount: 8400,
      invoiceFile: createPhoto(files),
    },
  };
}
