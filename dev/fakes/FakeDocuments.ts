import type {
  DocumentPicker,
  FileSharing,
  FileSource,
  PickedDocument,
} from "../../src/services/documents";

export class FakeDocumentPicker implements DocumentPicker {
  /** Null simulates a cancelled picker. */
  document: PickedDocument | null = { temporaryUri: "file:///cache/bill.pdf", sizeBytes: 48_000 };

  async pickPdf(): Promise<PickedDocument | null> {
    return this.document;
  }
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles = new Map<string, Uint8Array>();
  readonly openedPdfs: FileSource[] = [];

  async shareCsv(fileName: string, content: Uint8Array): Promise<void> {
    this.sharedFiles.set(fileName, content);
  }

  async openPdf(source: FileSource): Promise<void> {
    this.openedPdfs.push(source);
  }
}
