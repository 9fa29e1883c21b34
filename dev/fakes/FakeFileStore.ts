import { FILE_EXTENSIONS, type FileStore } from "../../src/services/files";
import type { LocalFile, MimeType } from "../../src/types/attachment";

export class FakeFileStore implements FileStore {
  readonly fileNames = new Set<string>();
  directoryUri = "file:///documents/attachments";
  private persistedCount = 0;

  async persistFile(_temporaryUri: string, mimeType: MimeType): Promise<LocalFile> {
    this.persistedCount += 1;
    const name = `file-${this.persistedCount}.${FILE_EXTENSIONS[mimeType]}`;
    this.fileNames.add(name);
    return { name, mimeType };
  }

  getUri(file: LocalFile): string {
    return `${this.directoryUri}/${file.name}`;
  }

  async hasFile(file: LocalFile): Promise<boolean> {
    return this.fileNames.has(file.name);
  }

  async deleteFile(name: string): Promise<void> {
    this.fileNames.delete(name);
  }

  async listFileNames(): Promise<string[]> {
    return [...this.fileNames];
  }

  /** The part's content is the file's current URI. */
  async createUploadPart(file: LocalFile): Promise<Blob> {
    return new File([this.getUri(file)], file.name, { type: file.mimeType });
  }
}
