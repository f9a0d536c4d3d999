import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createTestApp } from "../support/createTestApp.js";
import { insertScore } from "../support/insertScore.js";

const SCORES = [
  {
    id: "jasmine",
    title: "Jasmine Flower",
    titleChinese: "茉莉花",
    titlePinyin: "Mò Lì Huā",
    composer: "Jiangsu folk song",
    techniqueIds: ["tuo", "mo"],
  },
  {
    id: "clouds",
    title: "Colourful Clouds Chasing the Moon",
    titleChinese: "彩云追月",
    titlePinyin: "Cǎi Yún Zhuī Yuè",
    composer: "Ren Guang",
    composerChinese: "任光",
    era: "modern",
    difficulty: 3,
  },
  { id: "largo", title: "Largo", composer: "Antonín Dvořák", key: "C", difficulty: 2 },
  { id: "fisherman", title: "Fisherman’s Song", key: "G", difficulty: 4 },
  { id: "green", title: "Green Island", titleChinese: "綠島", titlePinyin: "Lǜ Dǎo" },
  { id: "spring-b", title: "Spring River", rank: 500 },
  { id: "spring-a", title: "Early Spring", rank: 500 },
  { id: "waltz", title: "Waltz", composer: "Anna Springer", rank: 1 },
  { id: "percent", title: "100% snake_case\\", kind: "study" },
];
const SPRING_IDS = ["spring-a", "spring-b", "waltz"];

const app = await createTestApp({ after });
for (const score of SCORES) await insertScore(app.pool, score);

async function findIds(query) {
  const response = await app.inject({ url: "/scores", query });
  assert.equal(response.statusCode, 200, response.body);
  return response.json().items.map((score) => score.id);
}

const EXPECTED_IDS_BY_QUERY = {
  SPRING: SPRING_IDS,
  " spring ": SPRING_IDS,
  ｓｐｒｉｎｇ: SPRING_IDS,
  "river, spring": ["spring-b"],
  dvorak: ["largo"],
  "dvořák largo": ["largo"],
  molihua: ["jasmine"],
  "mo li hua": ["jasmine"],
  mòlìhuā: ["jasmine"],
  "mo'li'hua": ["jasmine"],
  茉莉: ["jasmine"],
  花: ["jasmine"],
  "《茉莉花》": ["jasmine"],
  jasmine茉莉花: ["jasmine"],
  彩雲追月: ["clouds"],
  任光: ["clouds"],
  绿岛: ["green"],
  lvdao: ["green"],
  lüdao: ["green"],
  "fisherman's": ["fisherman"],
  "fisherman’s": ["fisherman"],
  fishermans: ["fisherman"],
  "%": ["percent"],
  _: ["percent"],
  "\\": ["percent"],
  spr_ng: [],
  "!spring": [],
  "^spring": [],
  "'spring": [],
  "spring | largo": [],
  sprnig: [],
};

for (const [q, expectedIds] of Object.entries(EXPECTED_IDS_BY_QUERY)) {
  test(`the query ${JSON.stringify(q)} finds ${expectedIds.join(", ") || "nothing"}`, async () => {
    assert.deepEqual(await findIds({ q }), expectedIds);
  });
}

const FILTER_CASES = [
  [{ difficulty: ["2", "4"] }, ["fisherman", "largo"]],
  [{ era: "modern" }, ["clouds"]],
  [{ key: ["C", "G"] }, ["fisherman", "largo"]],
  [{ kind: "study" }, ["percent"]],
  [{ techniqueId: "mo" }, ["jasmine"]],
  [{ id: ["largo", "unknown", "waltz"] }, ["waltz", "largo"]],
  [{ q: "song", key: "G" }, ["fisherman"]],
];

for (const [query, expectedIds] of FILTER_CASES) {
  test(`filters by ${Object.keys(query).join(" and ")}`, async () => {
    assert.deepEqual(await findIds(query), expectedIds);
  });
}

test("the cursors of a small library lead from title matches to composer matches", async () => {
  const ids = [];
  let cursor;
  do {
    const query = { q: "spring", limit: 1, ...(cursor && { cursor }) };
    const page = (await app.inject({ url: "/scores", query })).json();
    ids.push(...page.items.map((score) => score.id));
    cursor = page.nextCursor;
  } while (cursor);

  assert.deepEqual(ids, SPRING_IDS);
});

const INVALID_QUERIES = {
  "a difficulty above 5": { difficulty: "6" },
  "an unknown era": { era: "baroque" },
  "a NUL character": { q: "a\0" },
  "a query of 101 characters": { q: "a".repeat(101) },
  "a limit above 100": { limit: "101" },
  "a cursor that is not JSON": { cursor: "abc" },
  "a cursor with an out-of-range rank": {
    cursor: Buffer.from('[0,1e12,"a"]').toString("base64url"),
  },
};

for (const [description, query] of Object.entries(INVALID_QUERIES)) {
  test(`rejects ${description}`, async () => {
    const response = await app.inject({ url: "/scores", query });

    assert.equal(response.statusCode, 400);
  });
}

test("returns one score with its details", async () => {
  const score = (await app.inject("/scores/jasmine")).json();

  assert.equal(score.searchText, "jasmine flower 茉莉花 mo li hua molihua\njiangsu folk song");
  assert.equal(score.licence, "CC0-1.0");
  assert.equal(score.playback, null);
});

test("returns 404 for an unknown score", async () => {
  const response = await app.inject("/scores/unknown");

  assert.equal(response.statusCode, 404);
  assert.equal(response.json().code, "score_not_found");
});
