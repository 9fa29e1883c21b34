import type { AppThunk } from "./store";

/** Returns the name of every `LocalFile` nested in `value`. */
export function listReferencedFileNames(value: unknown): string[] {
  if (typeof value !== "object" || value === null) return [];
  if ("mimeType" in value && "name" in value) return [String(value.name)];
  return Object.values(value).flatMap(listReferencedFileNames);
}

/**
 * Deletes those of `fileNames` that no user's outbox entry or draft references. The default is
 * every stored file, which is safe only while no form is open.
 */
export function deleteUnreferencedFiles(fileNames?: string[]): AppThunk {
  return async (_dispatch, getState, { services: { files, crashReporter } }) => {
    try {
      const candidateNames = fileNames ?? (await files.listFileNames());
      const { outbox, drafts } = getState();
      const referencedNames = new Set(listReferencedFileNames([outbox, drafts]));
      const unusedNames = candidateNames.filter((name) => !referencedNames.has(name));
      await Promise.all(unusedNames.map((name) => files.deleteFile(name)));
    } catch (error) {
      crashReporter.recordError(error);
    }
  };
}
