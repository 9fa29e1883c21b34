import { getDocumentAsync } from "expo-document-picker";

import { documentPicker } from "./documentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("returns the picked file's URI and size", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a", size: 9 }] });

  expect(await documentPicker.pickPdf()).toEqual({ temporaryUri: "file:///a", sizeBytes: 9 });
});

it("returns null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickPdf()).toBeNull();
});
