import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "../documents";

export const documentPicker: DocumentPicker = {
  async pickPdf() {
    // FileStore.persistFile moves its source, so it must receive a copy of the user's document.
    const result = await getDocumentAsync({ type: "application/pdf", copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { temporaryUri: asset.uri, sizeBytes: asset.size ?? 0 } : null;
  },
};
