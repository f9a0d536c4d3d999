// The server has a copy of these rules in modules/scores/searchTerms.js, and a test compares the two.

const APOSTROPHES = /[`\u00b4\u02b9\u02bb\u02bc\u2018\u2019\u201b\u2032\uff40]/g;
const COMBINING_MARKS = /[\u0300-\u036f]|[\ufe00-\ufe0f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const CHINESE_CHARACTER_RUNS = /[\u3400-\u9fff]+/g;
// Sentence punctuation, dashes, quotation marks and brackets, Western and Chinese.
const SEPARATORS =
  /[\s,.:;?"()\-\u00b7\u2010-\u2015\u201c-\u201e\u2022\u3001\u3002\u3008-\u3011\u30fb]+/g;

// Letters that have no Unicode decomposition.
const LETTER_REPLACEMENTS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ł: "l", ı: "i", ɑ: "a" };
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/**
 * Removes differences of case, accent, width and punctuation, and leaves words separated by one
 * space. An apostrophe after a letter is removed: "fisherman’s" and "mo'li'hua" are one word each.
 */
export function normaliseSearchText(text) {
  return text
    .replace(APOSTROPHES, "'")
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/([a-z])'+/g, "$1")
    .replace(CHINESE_CHARACTER_RUNS, " $& ")
    .replace(SEPARATORS, " ")
    .trim();
}

/** Returns the distinct terms of `query`. A score matches when its searchText contains them all. */
export function getSearchTerms(query) {
  return [...new Set(normaliseSearchText(query).split(" "))].filter((term) => term !== "");
}
