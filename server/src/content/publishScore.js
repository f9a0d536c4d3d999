import { createHash } from "node:crypto";
import { runInTransaction } from "../database/pool.js";
import { storeImage } from "../modules/images/repository.js";
import {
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
function getImportStatus(storedImport, record, { fileName, replace }) {
  if (!storedImport) return "created";
  if (storedImport.contentHash === record.contentHash) return "unchanged";
  if (storedImport.fileName !== fileName && !replace) {
    throw new ImportError(
      `id ${record.id} belongs to "${storedImport.title}", imported from ${storedImport.fileName}; pass --replace to update that score, or choose another id`,
    );
  }
  return "updated";
}

/** Stores a rendered score and its images in one transaction. Returns `{ status, isWithdrawn }`. */
export async function publishScore({ pool, dryRun, replace }, { input, metadata, rendering }) {
  const { fileName, inputHash } = input;
  const record = createScoreRecord(metadata, rendering);
  if (dryRun && !pool) return { status: "valid" };

  return runInTransaction(pool, async (client) => {
    await lockScoreId(client, record.id);
    const storedImport = await findImportById(client, record.id);
    const status = getImportStatus(storedImport, record, { fileName, replace });
    const isWithdrawn = storedImport?.isWithdrawn;
    if (dryRun) return { status: status === "unchanged" ? status : "valid", isWithdrawn };

    if (status === "unchanged") {
      await updateImportInput(client, record.id, { fileName, inputHash });
    } else {
      const pageImageUrls = [];
      for (const page of rendering.pages) pageImageUrls.push(await storeImage(client, page));
      const coverImageUrl = await storeImage(client, rendering.cover);
      await saveScore(client, { ...record, fileName, inputHash, coverImageUrl, pageImageUrls });
    }
    return { status, isWithdrawn };
  });
}
