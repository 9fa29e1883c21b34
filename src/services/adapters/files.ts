import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { FILE_EXTENSIONS, type FileStore } from "../files";

function getDirectory(): Directory {
  return new Directory(Paths.document, "attachments");
}

function getFile(name: string): File {
  return new File(getDirectory(), name);
}

export const files: FileStore = {
  async persistFile(temporaryUri, mimeType) {
    const name = `${randomUUID()}.${FILE_EXTENSIONS[mimeType]}`;
    getDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getFile(name));
    return { name, mimeType };
  },

  getUri: (file) => getFile(file.name).uri,

  hasFile: async (file) => getFile(file.name).exists,

  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },

  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  // React Native's XMLHttpRequest streams a {uri, name, type} part from disk.
  createUploadPart: async ({ name, mimeType }) =>
    ({ uri: getFile(name).uri, name, type: mimeType }) as unknown as Blob,
};
