import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { getSearchTerms } from "../../src/modules/scores/searchTerms.js";
import { buildSearchText } from "../../src/modules/scores/searchText.js";

const OPTIONS = { seed: 1, numRuns: 300 };

test("every term of a title is in that title's search text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (title) => {
      const { titleSearchText } = buildSearchText({ title, composer: "" });
      return getSearchTerms(title).every((term) => titleSearchText.includes(term));
    }),
    OPTIONS,
  );
});

test("case, full-width forms and surrounding spaces do not change the terms", () => {
  const convertToFullWidth = (text) =>
    text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(fc.string(), (query) => {
      const variant = `\u3000${convertToFullWidth(query.toUpperCase())} `;
      assert.deepEqual(getSearchTerms(variant), getSearchTerms(query));
    }),
    OPTIONS,
  );
});

test("letters without a decomposition lose their strokes", () => {
  assert.deepEqual(getSearchTerms("Lutosławski Nørgård Strauß"), [
    "lutoslawski",
    "norgard",
    "strauss",
  ]);
});
