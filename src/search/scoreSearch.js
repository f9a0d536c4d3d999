import Fuse from "fuse.js";
import { getSearchTerms } from "./searchTerms.js";

// searchText and the terms are normalised already.
const FUSE_OPTIONS = {
  keys: ["searchText"],
  useExtendedSearch: true,
  isCaseSensitive: true,
  shouldSort: false,
};

function compareLibraryOrder(a, b) {
  return a.rank - b.rank || (a.id < b.id ? -1 : 1);
}

/** The ' prefix is fuse.js's substring operator. It makes every other operator except "|" literal. */
function createFusePattern(terms) {
  return terms.map((term) => `'${term.replaceAll("|", "\\|")}`).join(" ");
}

function matchesFilters(score, { difficulties = [], keys = [], era }) {
  return (
    (difficulties.length === 0 || difficulties.includes(score.difficulty)) &&
    (keys.length === 0 || keys.includes(score.key)) &&
    (!era || score.era === era)
  );
}

/** Indexes score summaries. The returned function gives the same results as `GET /scores`, in the same order. */
export function createScoreSearch(scores) {
  const sortedScores = [...scores].sort(compareLibraryOrder);
  const fuse = new Fuse(sortedScores, FUSE_OPTIONS);

  return function searchScores({ query = "", ...filters }) {
    const terms = getSearchTerms(query);
    const matches =
      terms.length === 0
        ? sortedScores
        : fuse.search(createFusePattern(terms)).map(({ item }) => item);

    const titleMatches = [];
    const otherMatches = [];
    for (const score of matches.filter((match) => matchesFilters(match, filters))) {
      const [titleText] = score.searchText.split("\n");
      const isTitleMatch = terms.every((term) => titleText.includes(term));
      (isTitleMatch ? titleMatches : otherMatches).push(score);
    }
    return [...titleMatches, ...otherMatches];
  };
}
