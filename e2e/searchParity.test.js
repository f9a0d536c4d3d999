import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { createScoreSearch } from "../src/search/scoreSearch.js";
import { getSearchTerms } from "../src/search/searchTerms.js";
import { getSearchTerms as getServerSearchTerms } from "../server/src/modules/scores/searchTerms.js";
import { insertScore } from "../server/test/support/insertScore.js";
import { startStack } from "./support/stack.js";

const OPERATORS = [..."%_\\|'’!^$=\"*+[]"];

const stack = await startStack();
after(stack.stopStack);
await insertScore(stack.pool, { id: "operators", title: "100% a_b c|d e\\|f !g ^h i$ =j 'k" });

async function searchOnline({ query, difficulties = [], keys = [], era }) {
  const scores = [];
  let cursor = null;
  do {
    const parameters = {
      q: query,
      difficulty: difficulties,
      key: keys,
      limit: 100,
      ...(era && { era }),
      ...(cursor && { cursor }),
    };
    const page = (await stack.app.inject({ url: "/scores", query: parameters })).json();
    scores.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return scores;
}

const library = await searchOnline({ query: "" });
const searchOffline = createScoreSearch(library);
const getIds = (scores) => scores.map((score) => score.id);

const texts = library
  .flatMap((score) => [score.title, score.titleChinese, score.titlePinyin, score.composer])
  .filter(Boolean);
const fragment = fc
  .tuple(fc.constantFrom(...texts), fc.nat(6), fc.integer({ min: 1, max: 8 }))
  .map(([text, start, length]) => text.slice(start, start + length));
const query = fc
  .array(
    fc.oneof({ arbitrary: fragment, weight: 4 }, fc.constantFrom(" ", "\u3000", ...OPERATORS)),
    { maxLength: 3 },
  )
  .map((parts) => parts.join(" "));
const search = fc.record(
  {
    query,
    difficulties: fc.subarray([1, 2, 3, 4, 5]),
    keys: fc.subarray(["D", "G", "C", "F", "A"]),
    era: fc.constantFrom("classic", "modern"),
  },
  { requiredKeys: ["query"] },
);

test("online and offline search return the same scores in the same order", async () => {
  const examples = ["%", "a_b", "c|d", "e\\|f", "!g", "^h", "i$", "=j", "'k", "|"].map((text) => [
    { query: text },
  ]);
  await fc.assert(
    fc.asyncProperty(search, async (parameters) => {
      assert.deepEqual(getIds(searchOffline(parameters)), getIds(await searchOnline(parameters)));
    }),
    { seed: 20270110, numRuns: 400, examples },
  );
});

test("offline search finds a score however a learner types its name", () => {
  const queriesByTitle = {
    "Moonlit River in Spring (excerpt)": ["SPRING", " spring ", "ｓｐｒｉｎｇ"],
    "Jasmine Flower": ["molihua", "mo li hua", "mòlìhuā", "茉莉", "花"],
    "Colourful Clouds Chasing the Moon (excerpt)": ["彩雲追月", "彩云追月"],
  };
  for (const [title, queries] of Object.entries(queriesByTitle)) {
    for (const text of queries) assert.equal(searchOffline({ query: text })[0]?.title, title, text);
  }
});

test("the app and the server split any query into the same terms", () => {
  fc.assert(
    fc.property(fc.oneof(query, fc.string({ unit: "binary" })), (text) => {
      assert.deepEqual(getSearchTerms(text), getServerSearchTerms(text));
    }),
    { seed: 20270110, numRuns: 2000 },
  );
});
