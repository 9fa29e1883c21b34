export interface PickedDocument {
  temporaryUri: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickPdf(): Promise<PickedDocument | null>;
}

/** A local file, or a server file together with the headers that authorise its download. */
export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface FileSharing {
  /** Writes `content` unchanged to a file named `fileName` and opens the share sheet. */
  shareCsv(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Opens the PDF in the phone's viewer. Rejects when the download fails. */
  openPdf(source: FileSource): Promise<void>;
}
