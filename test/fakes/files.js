import { createMemoryFiles } from "../../dev/standIns/memoryFiles.js";

export const FAKE_FILE_SIZE = 1000;

/** Files in memory. Each download calls `beforeDownload({ url, signal })`, which a test may replace. */
export function createFakeFiles() {
  const entries = new Map();
  const files = {
    entries,
    beforeDownload: async () => {},
    ...createMemoryFiles({
      entries,
      async fetchFile({ url, path, signal }) {
        await files.beforeDownload({ url, signal });
        return { size: FAKE_FILE_SIZE, uri: `file:///${path}` };
      },
    }),
  };
  return files;
}
