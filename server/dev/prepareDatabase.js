import path from "node:path";
import { fileURLToPath } from "node:url";
import { formatCounts, importContent } from "../src/content/importContent.js";
import { formatProblems, printNotices } from "../src/content/ImportError.js";
import { migrateDatabase } from "../src/database/migrate.js";
import { createPool } from "../src/database/pool.js";
import { createDatabaseIfMissing } from "./databases.js";

export const CONTENT_DIRECTORY = fileURLToPath(new URL("../content", import.meta.url));

const PROGRESS_INTERVAL_MS = 2000;

/** Prints each failure and notice, and a progress line at intervals while files are being rendered. */
function createProgressListener(logProgress) {
  let lastLogTimeMs = -Infinity;
  return function logFileResult({
    filePath,
    status,
    problems,
    notices,
    completedCount,
    totalCount,
  }) {
    const displayPath = path.relative(CONTENT_DIRECTORY, filePath);
    if (status === "failed") console.error(formatProblems(displayPath, problems));
    printNotices(displayPath, notices);
    const isChanged = status === "created" || status === "updated";
    if (isChanged && performance.now() - lastLogTimeMs >= PROGRESS_INTERVAL_MS) {
      lastLogTimeMs = performance.now();
      logProgress(`Importing scores and lessons: ${completedCount} of ${totalCount}`);
    }
  };
}

/**
 * Creates the database if it is missing, migrates it, and imports the content that changed.
 * Returns `{ counts, failedCount }`. An invalid content file is reported and does not reject.
 */
export async function prepareDatabase(databaseUrl, { logProgress = () => {} } = {}) {
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool({ databaseUrl });
  try {
    await migrateDatabase(pool);
    const result = await importContent({
      pool,
      paths: [CONTENT_DIRECTORY],
      replace: true,
      onProgress: createProgressListener(logProgress),
    });
    logProgress(`Scores and lessons: ${formatCounts(result.counts)}`);
    return result;
  } finally {
    await pool.end();
  }
}
