import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { generateScore, seedScores } from "../../bench/generateScores.js";
import { setScoreWithdrawn } from "../../src/modules/scores/editorRepository.js";
import { SCAN_ROW_LIMIT } from "../../src/modules/scores/search.js";
import { getSearchTerms } from "../../src/modules/scores/searchTerms.js";
import { createTestApp } from "../support/createTestApp.js";
import { insertScore } from "../support/insertScore.js";

// More rows than one scan reads, so that searches also use the n-gram index.
const SCORE_COUNT = SCAN_ROW_LIMIT * 2.5;

const app = await createTestApp({ after });
await seedScores(app.pool, SCORE_COUNT);
const [withdrawnScore, ...scores] = Array.from({ length: SCORE_COUNT }, (_, index) =>
  generateScore(index),
);
await setScoreWithdrawn(app.pool, withdrawnScore.id, true);

async function listAllIds(query) {
  const ids = [];
  let cursor;
  do {
    const response = await app.inject({ url: "/scores", query: { ...query, ...cursor } });
    assert.equal(response.statusCode, 200, response.body);
    const { items, nextCursor } = response.json();
    ids.push(...items.map((score) => score.id));
    cursor = nextCursor && { cursor: nextCursor };
  } while (cursor);
  return ids;
}

function getExpectedIds({ q, difficulty, key, era }) {
  const containsTerms = (text) => getSearchTerms(q).every((term) => text.includes(term));
  return scores
    .filter((score) => containsTerms(`${score.titleSearchText}\n${score.composerSearchText}`))
    .filter((score) => difficulty.includes(score.difficulty))
    .filter((score) => (!key || key.includes(score.key)) && (!era || era === score.era))
    .map((score) => ({ ...score, tier: containsTerms(score.titleSearchText) ? 0 : 1 }))
    .sort((a, b) => a.tier - b.tier || a.rank - b.rank || (a.id < b.id ? -1 : 1))
    .map((score) => score.id);
}

const queryArbitrary = fc.constantFrom(withdrawnScore, ...scores.slice(0, 200)).chain((score) => {
  const words = `${score.titleSearchText} ${score.composerSearchText}`.split(" ");
  const termArbitrary = fc
    .tuple(fc.constantFrom(...words), fc.nat(2), fc.integer({ min: 1, max: 9 }))
    .map(([word, startIndex, length]) => word.slice(startIndex, startIndex + length) || word);
  return fc.array(termArbitrary, { minLength: 1, maxLength: 3 }).map((terms) => terms.join(" "));
});

test("the pages of any search hold each match once, in order", async () => {
  const parameters = fc.record(
    {
      q: fc.oneof(
        { arbitrary: queryArbitrary, weight: 9 },
        { arbitrary: fc.constant(""), weight: 1 },
      ),
      key: fc.subarray(["D", "C", "G", "F", "A"], { minLength: 1 }),
      era: fc.constantFrom("classic", "modern"),
      difficulty: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
      limit: fc.integer({ min: 20, max: 100 }),
    },
    { requiredKeys: ["q", "difficulty", "limit"] },
  );
  await fc.assert(
    fc.asyncProperty(parameters, async (query) => {
      assert.deepEqual(await listAllIds(query), getExpectedIds(query));
    }),
    { seed: 1, numRuns: 80 },
  );
});

test("the pages of the whole library omit a withdrawn score", async () => {
  const query = { q: "", difficulty: [1, 2, 3, 4, 5], limit: 100 };

  assert.deepEqual(await listAllIds(query), getExpectedIds(query));
});

test("filters without a query find a score beyond the first scan", async () => {
  const score = { id: "late", rank: 999_999, kind: "study", techniqueIds: ["pi"] };
  await insertScore(app.pool, score);

  for (const query of [{ kind: "study" }, { techniqueId: "pi" }, { id: ["late", "it's \\"] }]) {
    assert.deepEqual(await listAllIds(query), ["late"]);
  }
});

test("the n-gram index treats tsquery and LIKE syntax as text", async () => {
  const title = "'tis a&b|c !x <y> \\ 5% _* 𠮷田";
  await insertScore(app.pool, { id: "symbols", title, rank: 1_000_000 });

  for (const q of ["'tis", "'", "a&b|c", "!", "<y>", "\\", "%", "_*", "𠮷", "𠮷田"]) {
    assert.deepEqual(await listAllIds({ q }), ["symbols"], q);
  }
});
