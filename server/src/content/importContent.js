import { availableParallelism } from "node:os";
import path from "node:path";
import { isConnectionError } from "../database/connectionErrors.js";
import { assertScoresTable, findImportByInputHash } from "../modules/scores/editorRepository.js";
import { findSources } from "./findSources.js";
import { getProblems, ImportError } from "./ImportError.js";
import { readScoreInput } from "./scoreInput.js";

// sharp encodes on libuv's thread pool, which has four threads.
const CONCURRENCY = Math.min(availableParallelism(), 4);

// A file is imported in two stages. A prepare function runs for one file at a time, in path order,
// so the first of two files with one id always wins. It returns the second stage, which runs
// concurrently. Modules that parse and render are loaded only when a file has changed.

function reserveId({ filePathsById }, id, filePath) {
  if (filePathsById.has(id)) {
    throw new ImportError(`id ${id} is also the id of ${filePathsById.get(id)}; change one`);
  }
  filePathsById.set(id, filePath);
}

async function prepareScore(context, source) {
  const input = await readScoreInput(source, context.overrides);
  const storedImport = context.pool && (await findImportByInputHash(context.pool, input.inputHash));
  if (storedImport) {
    const { id, isWithdrawn } = storedImport;
    reserveId(context, id, source.filePath);
    return () => ({ id, status: "unchanged", isWithdrawn });
  }

  const { parseScore } = await import("./parseScore.js");
  const { renderScore } = await import("./renderScore.js");
  const { publishScore } = await import("./publishScore.js");
  const { metadata, isIdDerived, score, notices } = parseScore(input);
  reserveId(context, metadata.id, source.filePath);
  return async () => {
    const rendering = await renderScore({ metadata, score }, input);
    const result = await publishScore(context, { input, metadata, isIdDerived, rendering });
    return { id: metadata.id, notices, ...result };
  };
}

async function prepareLesson(context, { filePath }) {
  const { pool, dryRun } = context;
  // A lesson's id is its file name. The extension keeps it apart from a score's id.
  reserveId(context, path.basename(filePath).toLowerCase(), filePath);
  const { importLessonFile } = await import("../modules/technique-lessons/importLesson.js");
  return () => importLessonFile({ pool, filePath, dryRun });
}

async function prepareSource(context, source) {
  if (source.format === "lesson") return prepareLesson(context, source);
  if (source.format === "other" && !source.isExplicit) return () => ({ status: "skipped" });
  return prepareScore(context, source);
}

/** A lost connection would fail every remaining file, so it ends the import instead. */
function convertToFailure(error) {
  if (isConnectionError(error)) throw error;
  return { status: "failed", problems: getProblems(error) };
}

async function* prepareSources(context, sources) {
  for (const source of sources) {
    const completeImport = await prepareSource(context, source).catch(
      (error) => () => convertToFailure(error),
    );
    yield { filePath: source.filePath, completeImport };
  }
}

/**
 * Imports the scores and lessons at `paths`. A file that fails does not stop the others.
 * `overrides` is metadata by property name. `replace` lets a file take the id of a score that was
 * imported from another file. `pool` may be null in a dry run. `onProgress` receives
 * `{ filePath, status, id, isWithdrawn, problems, notices, completedCount, totalCount }` for each
 * file. `notices` name what a score omits from its file.
 */
export async function importContent({ paths, onProgress, ...options }) {
  if (options.pool) await assertScoresTable(options.pool);
  const sources = await findSources(paths);
  const queue = prepareSources({ ...options, filePathsById: new Map() }, sources);
  const counts = { created: 0, updated: 0, unchanged: 0, valid: 0, skipped: 0, failed: 0 };
  let completedCount = 0;

  async function consumeQueue() {
    for await (const { filePath, completeImport } of queue) {
      const result = await Promise.resolve(completeImport()).catch(convertToFailure);
      counts[result.status] += 1;
      completedCount += 1;
      onProgress?.({ ...result, filePath, completedCount, totalCount: sources.length });
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, consumeQueue));
  return { counts, failedCount: counts.failed };
}

/** Returns a line such as "2 created, 118 unchanged, 1 failed". */
export function formatCounts(counts) {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([status, count]) => `${count} ${status}`)
    .join(", ");
}
