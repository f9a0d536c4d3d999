import { saveScore } from "../../src/modules/scores/editorRepository.js";
import { buildSearchText } from "../../src/modules/scores/searchText.js";

/** Inserts a score without pages. `fields` needs an `id`; the other fields have defaults. */
export async function insertScore(pool, fields) {
  const score = {
    title: "Untitled",
    composer: "Anonymous",
    rank: 100,
    era: "classic",
    difficulty: 1,
    key: "D",
    kind: "piece",
    tempoBpm: 60,
    techniqueIds: [],
    coverImageUrl: "",
    pageImageUrls: [],
    pages: [],
    description: "",
    source: "Test fixture",
    licence: "CC0-1.0",
    filePath: `${fields.id}.abc`,
    inputHash: "",
    contentHash: "",
    ...fields,
  };
  await saveScore(pool, { ...score, ...buildSearchText(score) });
}
