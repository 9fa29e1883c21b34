import type { LocalFile, MimeType } from "../types/attachment";

export const FILE_EXTENSIONS: Record<MimeType, string> = {
  "image/jpeg": "jpg",
  "application/pdf": "pdf",
};

/** Attachment files in the document directory, which the operating system never clears. */
export interface FileStore {
  /** Moves the file at `temporaryUri` into the store under a new unique name. */
  persistFile(temporaryUri: string, mimeType: MimeType): Promise<LocalFile>;
  getUri(file: LocalFile): string;
  hasFile(file: LocalFile): Promise<boolean>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Returns the value for `FormData.append("file", part)`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
}
