import { FILE_EXTENSIONS, type FileStore } from "../../../src/services/files";

const CACHE_NAME = "attachments";

/** Keeps attachments in the browser's Cache Storage, which survives a reload. */
export async function createFileStore(): Promise<FileStore> {
  const cache = await caches.open(CACHE_NAME);
  const entries = new Map<string, { blob: Blob; uri: string }>();

  function addEntry(name: string, blob: Blob): void {
    entries.set(name, { blob, uri: URL.createObjectURL(blob) });
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) addEntry(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    async persistFile(temporaryUri, mimeType) {
      const name = `${crypto.randomUUID()}.${FILE_EXTENSIONS[mimeType]}`;
      const content = await (await fetch(temporaryUri)).arrayBuffer();
      const blob = new Blob([content], { type: mimeType });
      await cache.put(`/${name}`, new Response(blob));
      addEntry(name, blob);
      return { name, mimeType };
    },

    getUri: ({ name }) => entries.get(name)?.uri ?? `blob:${window.origin}/${name}`,

    hasFile: async ({ name }) => entries.has(name),

    async deleteFile(name) {
      entries.delete(name);
      await cache.delete(`/${name}`);
    },

    listFileNames: async () => [...entries.keys()],

    async createUploadPart({ name, mimeType }) {
      const entry = entries.get(name);
      if (!entry) throw new Error(`File ${name} does not exist.`);
      return new File([entry.blob], name, { type: mimeType });
    },
  };
}
