/**
 * The files service over a Map from path to `{ size, uri }`.
 * `fetchFile({ url, path, signal })` resolves to a new entry; `onDelete(path)` follows each removal.
 */
export function createMemoryFiles({ entries, fetchFile, onDelete = async () => {} }) {
  const listPaths = (directory) =>
    [...entries.keys()].filter((path) => path.startsWith(`${directory}/`));

  async function deleteFile(path) {
    entries.delete(path);
    await onDelete(path);
  }

  return {
    getUri: (path) => entries.get(path)?.uri ?? "",
    getFileSize: async (path) => entries.get(path)?.size ?? null,
    getFreeByteCount: async () => Infinity,
    async downloadFile({ url, path, signal, onProgress }) {
      const entry = await fetchFile({ url, path, signal });
      entries.set(path, entry);
      onProgress?.(entry.size);
    },
    async listDirectory(directory) {
      const names = listPaths(directory).map(
        (path) => path.slice(directory.length + 1).split("/")[0],
      );
      return [...new Set(names)];
    },
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all(listPaths(directory).map(deleteFile));
    },
  };
}
