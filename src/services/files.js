import { Directory, File, Paths } from "expo-file-system";

/** Paths are relative to the document directory, whose location can change when iOS updates the app. */
export function createFilesService() {
  return {
    getUri: (path) => new File(Paths.document, path).uri,

    /** Returns the size in bytes, or null when the file does not exist. */
    async getFileSize(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.size : null;
    },

    getFreeByteCount: async () => Paths.availableDiskSpace,

    /** The file appears at `path` only when it is complete. `onProgress` receives the bytes written. */
    async downloadFile({ url, path, signal, onProgress }) {
      const partialFile = new File(Paths.document, `${path}.partial`);
      partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.downloadFileAsync(url, partialFile, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      });
      await partialFile.move(new File(Paths.document, path), { overwrite: true });
    },

    /** Returns the names of a directory's files and subdirectories. */
    async listDirectory(path) {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async deleteFile(path) {
      const file = new File(Paths.document, path);
      if (file.exists) file.delete();
    },

    async deleteDirectory(path) {
      const directory = new Directory(Paths.document, path);
      if (directory.exists) directory.delete();
    },
  };
}
