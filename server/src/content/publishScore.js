import { createHash } from "node:crypto";
import path from "node:path";
import { runInTransaction } from "../database/pool.js";
import { storeImage } from "../modules/images/repository.js";
import {
  findImportByFilePath,
  findImportById,
  lockScoreId,
  saveScore,
  updateImportInput,
} from "../modules/scores/editorRepository.js";
import { buildSearchText } from "../modules/scores/searchText.js";
import { ImportError } from "./ImportError.js";
import { MAX_SEARCH_TEXT_BYTES } from "./limits.js";

function buildBoundedSearchText(metadata) {
  const searchText = buildSearchText(metadata);
  const byteCount = Buffer.byteLength(Object.values(searchText).join(""));
  if (byteCount > MAX_SEARCH_TEXT_BYTES) {
    throw new ImportError(
      `the spellings of title and composer have ${byteCount} bytes; the limit is ${MAX_SEARCH_TEXT_BYTES}`,
    );
  }
  return searchText;
}

function createScoreRecord(metadata, { cover, pages, ...music }) {
  const { transposeToKey, ...fields } = metadata;
  const record = {
    ...fields,
    ...buildBoundedSearchText(metadata),
    ...music,
    pages: pages.map(({ width, height, data }) => ({ width, height, byteSize: data.length })),
  };
  const hash = createHash("sha256").update(JSON.stringify(record));
  for (const { data } of [cover, ...pages]) hash.update(data);
  return { ...record, contentHash: hash.digest("hex") };
}

/** Returns what storing `record` would do. Another file's score is replaced only on request. */
function getImportStatus(storedImport, record, { filePath, replace }) {
  if (!storedImport) return "created";
  if (storedImport.contentHash === record.contentHash) return "unchanged";
  const storedFileName = path.basename(storedImport.filePath);
  if (storedFileName.normalize() !== path.basename(filePath).normalize() && !replace) {
    throw new ImportError(
      `id ${record.id} belongs to "${storedImport.title}", imported from ${storedFileName}; pass --replace to update that score, or choose another id`,
    );
  }
  return "updated";
}

/** An edited title changes a derived id, which would add a score instead of updating one. */
async function assertFileIsNew(client, filePath, derivedId) {
  const storedImport = await findImportByFilePath(client, filePath);
  if (storedImport) {
    throw new ImportError(
      `this file was imported as ${storedImport.id}; pass --id ${storedImport.id} to update that score, or --id ${derivedId} to add another`,
    );
  }
}

/** Stores a rendered score and its images in one transaction. Returns `{ status, isWithdrawn }`. */
export async function publishScore(
  { pool, dryRun, replace },
  { input, metadata, isIdDerived, rendering },
) {
  const { filePath, inputHash } = input;
  const record = createScoreRecord(metadata, rendering);
  if (dryRun && !pool) return { status: "valid" };

  return runInTransaction(pool, async (client) => {
    await lockScoreId(client, record.id);
    const storedImport = await findImportById(client, record.id);
    if (!storedImport && isIdDerived) await assertFileIsNew(client, filePath, record.id);
    const status = getImportStatus(storedImport, record, { filePath, replace });
    const isWithdrawn = storedImport?.isWithdrawn;
    if (dryRun) return { status: status === "unchanged" ? status : "valid", isWithdrawn };

    if (status === "unchanged") {
      await updateImportInput(client, record.id, { filePath, inputHash });
    } else {
      const pageImageUrls = [];
      for (const page of rendering.pages) pageImageUrls.push(await storeImage(client, page));
      const coverImageUrl = await storeImage(client, rendering.cover);
      await saveScore(client, { ...record, filePath, inputHash, coverImageUrl, pageImageUrls });
    }
    return { status, isWithdrawn };
  });
}
