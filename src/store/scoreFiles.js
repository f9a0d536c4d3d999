import { REQUEST_TIMEOUT_MS } from "@/api/httpClient";

const SCORES_DIRECTORY = "scores";
// Leaves room for the cover and for SQLite's own writes.
const RESERVED_BYTE_COUNT = 2_000_000;

export class StorageFullError extends Error {}

const getScoreDirectory = (scoreId) => `${SCORES_DIRECTORY}/${scoreId}`;
const getLocalPath = (scoreId, imageUrl) =>
  `${getScoreDirectory(scoreId)}/${imageUrl.split("/").pop()}`;

/** Resolves to true when `byteCount` more bytes fit beside the reserve. */
export async function hasFreeSpace(files, byteCount = 0) {
  return (await files.getFreeByteCount()) >= byteCount + RESERVED_BYTE_COUNT;
}

function throwIfAborted(signal) {
  if (signal.aborted) throw new Error("The download was cancelled");
}

/** Downloads one file, and aborts when `signal` does or when no data arrives for 15 seconds. */
async function downloadWithTimeout(files, { url, path, signal, onProgress }) {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let timeoutId = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
  signal.addEventListener("abort", abortDownload);
  try {
    await files.downloadFile({
      url,
      path,
      signal: controller.signal,
      onProgress(byteCount) {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
        onProgress(byteCount);
      },
    });
  } finally {
    clearTimeout(timeoutId);
    signal.removeEventListener("abort", abortDownload);
  }
}

/**
 * Downloads the pages and cover that the phone lacks. File names are content hashes, so the files of
 * an earlier version are never overwritten. `onProgress` receives a fraction from 0 to 1.
 */
export async function downloadScoreFiles({ files, apiBaseUrl }, score, { signal, onProgress }) {
  const pageByteCount = score.pages.reduce((total, page) => total + page.byteSize, 0);
  if (!(await hasFreeSpace(files, pageByteCount))) {
    throw new StorageFullError(`The ${pageByteCount} bytes of score ${score.id} do not fit`);
  }

  let completedByteCount = 0;
  async function downloadImage(imageUrl, expectedByteSize) {
    const path = getLocalPath(score.id, imageUrl);
    if ((await files.getFileSize(path)) === null) {
      await downloadWithTimeout(files, {
        url: apiBaseUrl + imageUrl,
        path,
        signal,
        onProgress: (byteCount) =>
          onProgress(Math.min(1, (completedByteCount + byteCount) / pageByteCount)),
      });
    }
    const byteSize = await files.getFileSize(path);
    if (expectedByteSize !== undefined && byteSize !== expectedByteSize) {
      throw new Error(`${imageUrl} must have ${expectedByteSize} bytes, received ${byteSize}`);
    }
    completedByteCount += byteSize;
    return path;
  }

  const localPaths = [];
  for (const [index, imageUrl] of score.pageImageUrls.entries()) {
    localPaths.push(await downloadImage(imageUrl, score.pages[index].byteSize));
  }
  const coverPath = await downloadImage(score.coverImageUrl);
  throwIfAborted(signal);
  return { localPaths, coverPath, byteSize: completedByteCount };
}

/** Deletes the files of `scoreId` that `cachedScore` does not use: all of them when it is undefined. */
export async function deleteUnusedScoreFiles(files, scoreId, cachedScore) {
  const directory = getScoreDirectory(scoreId);
  if (!cachedScore) return files.deleteDirectory(directory);

  const usedPaths = [...cachedScore.localPaths, cachedScore.coverPath];
  for (const fileName of await files.listDirectory(directory)) {
    const path = `${directory}/${fileName}`;
    if (!usedPaths.includes(path)) await files.deleteFile(path);
  }
}

export function listScoreIdsWithFiles(files) {
  return files.listDirectory(SCORES_DIRECTORY);
}
