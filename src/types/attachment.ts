export type MimeType = "image/jpeg" | "application/pdf";

export interface LocalFile {
  /** Relative to the attachment directory, whose absolute path changes between iOS app updates. */
  name: string;
  mimeType: MimeType;
}

/** A photo or PDF that is on this phone (`file`), on the server (`url`), or both. */
export interface Attachment {
  file: LocalFile | null;
  url: string | null;
}

export interface LabelledAttachment {
  attachment: Attachment;
  /** The translated caption, such as "Tyre 2". */
  label: string;
}
