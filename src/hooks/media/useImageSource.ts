import type { FileSource } from "../../services/documents";
import type { Attachment } from "../../types/attachment";
import { isPdf, toServerAttachment } from "../../utils/attachments";
import { useAttachmentSource } from "./useAttachmentSource";

/** Returns the attachment as an image. Only the server can render the first page of a PDF. */
export function useImageSource(
  attachment: Attachment,
  variant: "thumbnail" | "full",
): FileSource | null {
  const fullVariant = isPdf(attachment) ? "preview" : undefined;
  return useAttachmentSource(
    isPdf(attachment) ? toServerAttachment(attachment.url) : attachment,
    variant === "thumbnail" ? variant : fullVariant,
  );
}
