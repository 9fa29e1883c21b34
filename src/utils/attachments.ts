import type { Attachment } from "../types/attachment";

export function toServerAttachment(url: string | null): Attachment {
  return { file: null, url };
}

export function isPdf({ file, url }: Attachment): boolean {
  return file ? file.mimeType === "application/pdf" : Boolean(url?.endsWith(".pdf"));
}
