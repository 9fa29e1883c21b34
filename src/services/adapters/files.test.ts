import { Directory, File, Paths } from "expo-file-system";

import { files } from "./files";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

function setDocumentDirectory(directory) {
  jest.spyOn(Paths, "document", "get").mockImplementation(() => new Directory(directory.uri));
}

function persistPhoto() {
  const temporaryFile = new File(Paths.cache, "photo.jpg");
  temporaryFile.create();
  return files.persistFile(temporaryFile.uri, "image/jpeg");
}

beforeEach(() => {
  const directory = new Directory(`file:///${crypto.randomUUID()}/Documents`);
  directory.create({ intermediates: true });
  setDocumentDirectory(directory);
});

it("keeps a persisted file when the cache directory is cleared", async () => {
  const file = await persistPhoto();

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(await files.hasFile(file)).toBe(true);
});

it("uploads from the document directory's current path", async () => {
  const file = await persistPhoto();

  setDocumentDirectory(new Directory("file:///updated/Documents"));

  expect(await files.createUploadPart(file)).toEqual({
    uri: `file:///updated/Documents/attachments/${file.name}`,
    name: file.name,
    type: "image/jpeg",
  });
});

it("lists each persisted file under its own name", async () => {
  const persistedFiles = [await persistPhoto(), await persistPhoto()];

  expect(await files.listFileNames()).toEqual(persistedFiles.map(({ name }) => name));
});

it("lists no files before the first one is persisted", async () => {
  expect(await files.listFileNames()).toEqual([]);
});

it("deletes a file", async () => {
  const file = await persistPhoto();

  await files.deleteFile(file.name);

  expect(await files.hasFile(file)).toBe(false);
});

it("ignores the deletion of a missing file", async () => {
  await expect(files.deleteFile("missing.jpg")).resolves.toBeUndefined();
});
