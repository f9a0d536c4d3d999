import { createHash } from "node:crypto";
import path from "node:path";
import { decodeUtf8, readFileWithinLimit } from "../../content/sourceFiles.js";
import { runInTransaction } from "../../database/pool.js";
import { ILLUSTRATOR_VERSION } from "../../illustrations/version.js";
import { ENGRAVER_VERSION } from "../../notation/version.js";
import { storeImage } from "../images/repository.js";
import { findLessonInputHash, saveLesson } from "./repository.js";

const MAX_FILE_BYTES = 32_000;

function getInputHash(data) {
  return createHash("sha256")
    .update(`${ILLUSTRATOR_VERSION} ${ENGRAVER_VERSION} `)
    .update(data)
    .digest("hex");
}

async function storeLesson(client, { steps, symbolImage, ...lesson }, inputHash) {
  const storedSteps = [];
  for (const { image, ...step } of steps) {
    storedSteps.push({ ...step, imageUrl: await storeImage(client, image) });
  }
  const symbolImageUrl = symbolImage && (await storeImage(client, symbolImage));
  await saveLesson(client, { ...lesson, symbolImageUrl, steps: storedSteps }, inputHash);
}

/**
 * Validates, renders and stores the file `<id>.lesson.yaml`. `pool` may be null in a dry run.
 * Returns `{ id, status }`, or throws an ImportError.
 */
export async function importLessonFile({ pool, filePath, dryRun }) {
  const fileName = path.basename(filePath);
  const id = fileName.replace(/\.lesson\.yaml$/i, "").toLowerCase();
  const data = await readFileWithinLimit(filePath, MAX_FILE_BYTES);
  const inputHash = getInputHash(data);
  const storedHash = pool && (await findLessonInputHash(pool, id));
  if (storedHash === inputHash) return { id, status: "unchanged" };

  // These load the fonts and sharp, which an unchanged lesson does not need.
  const { parseLesson } = await import("./parseLesson.js");
  const { renderLesson } = await import("./renderLesson.js");
  const lesson = await renderLesson(parseLesson(id, decodeUtf8(data, fileName)));
  if (dryRun) return { id, status: "valid" };

  await runInTransaction(pool, (client) => storeLesson(client, lesson, inputHash));
  return { id, status: storedHash ? "updated" : "created" };
}
