import type { FileSharing } from "../../../src/services/documents";

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export const fileSharing: FileSharing = {
  shareCsv: async (fileName, content) =>
    downloadBlob(fileName, new Blob([content], { type: "text/csv" })),

  async openPdf({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}.`);
    downloadBlob("invoice.pdf", await response.blob());
  },
};
