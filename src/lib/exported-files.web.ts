/** A browser prints and downloads from memory, so it has no copies to delete. */
export function deleteExportedFiles(): void {}
