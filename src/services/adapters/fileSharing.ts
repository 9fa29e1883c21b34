import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileSharing, FileSource } from "../documents";

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const PDF_TYPE = { mimeType: "application/pdf", UTI: "com.adobe.pdf" };
const CSV_TYPE = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };

function getDownloadDirectory(): Directory {
  const directory = new Directory(Paths.cache, "downloads");
  directory.create({ idempotent: true });
  return directory;
}

export function deleteDownloads(): void {
  getDownloadDirectory().delete();
}

async function resolveFile({ uri, headers }: FileSource): Promise<File> {
  if (!headers) return new File(uri);
  const destination = new File(getDownloadDirectory(), Paths.basename(uri));
  return File.downloadFileAsync(uri, destination, { headers, idempotent: true });
}

export const fileSharing: FileSharing = {
  async shareCsv(fileName, content) {
    const file = new File(getDownloadDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, CSV_TYPE);
  },

  async openPdf(source) {
    const file = await resolveFile(source);
    const sharePdf = (): Promise<void> => shareAsync(file.uri, PDF_TYPE);
    if (Platform.OS === "ios") return sharePdf();
    // The intent is rejected on a phone without a PDF viewer.
    await startActivityAsync("android.intent.action.VIEW", {
      data: file.contentUri,
      type: PDF_TYPE.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }).catch(sharePdf);
  },
};
