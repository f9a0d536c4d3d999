// Lesson images on the phone. A file is named after its content hash, so it never goes stale.

const DIRECTORY = "lessons";

export function getLessonImagePath(imageUrl) {
  return `${DIRECTORY}/${imageUrl.split("/").at(-1)}`;
}

export async function listLessonImagePaths(files) {
  return (await files.listDirectory(DIRECTORY)).map(getLessonImagePath);
}

function listImageUrls({ symbolImageUrl, steps }) {
  return [symbolImageUrl, ...steps.map((step) => step.imageUrl)].filter(Boolean);
}

/**
 * Downloads the missing images of `lessons`, one lesson at a time, and then deletes the images that
 * no lesson uses. Rejects after the first lesson with a failed download.
 */
export async function downloadLessonImages({ files, apiBaseUrl }, lessons) {
  const storedPaths = new Set(await listLessonImagePaths(files));
  for (const lesson of lessons) {
    const downloads = [];
    for (const imageUrl of listImageUrls(lesson)) {
      const path = getLessonImagePath(imageUrl);
      if (storedPaths.has(path)) continue;
      storedPaths.add(path);
      downloads.push(files.downloadFile({ url: apiBaseUrl + imageUrl, path }));
    }
    // Every download settles first, so that a retry never writes a file that is still in progress.
    const failure = (await Promise.allSettled(downloads)).find(
      ({ status }) => status === "rejected",
    );
    if (failure) throw failure.reason;
  }

  const usedPaths = new Set(lessons.flatMap(listImageUrls).map(getLessonImagePath));
  const unusedPaths = [...storedPaths].filter((path) => !usedPaths.has(path));
  await Promise.all(unusedPaths.map((path) => files.deleteFile(path)));
}
