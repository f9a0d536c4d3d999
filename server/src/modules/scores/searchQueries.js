// Builds the arguments of the SQL function search_scores.

const MAX_NGRAM_LENGTH = 3;
const FILTER_NAMES = ["id", "difficulty", "era", "key", "kind", "techniqueId"];

function quoteLexeme(lexeme) {
  return `'${lexeme.replace(/['\\]/g, "\\$&")}'`;
}

function joinQueries(queries, operator) {
  return `(${queries.join(` ${operator} `)})`;
}

/** Returns a LIKE pattern for text that contains `term`. */
export function buildLikePattern(term) {
  return `%${term.replace(/[%_\\]/g, "\\$&")}%`;
}

/** Returns a tsquery over filter_tags, or null when `filters` has no value. */
export function buildFilterQuery(filters) {
  const queries = FILTER_NAMES.filter((name) => filters[name] !== undefined).map((name) => {
    const tags = [filters[name]].flat().map((value) => quoteLexeme(`${name}=${value}`));
    return joinQueries(tags, "|");
  });
  return queries.length > 0 ? joinQueries(queries, "&") : null;
}

/** Returns a tsquery for the n-grams of `term` in the field that has `prefix`. */
function buildTermQuery(prefix, term) {
  const characters = [...term];
  const ngramCount = Math.max(1, characters.length - MAX_NGRAM_LENGTH + 1);
  const lexemes = Array.from({ length: ngramCount }, (_, index) =>
    quoteLexeme(prefix + characters.slice(index, index + MAX_NGRAM_LENGTH).join("")),
  );
  return joinQueries(lexemes, "&");
}

/**
 * Returns one tsquery over scores_ngrams_index per tier: for the scores whose title has every term,
 * then for those that need the composer. Without terms, every score is in the first tier.
 */
export function buildIndexQueries(terms, filterQuery) {
  if (terms.length === 0) return [filterQuery];
  const titleQueries = terms.map((term) => buildTermQuery("t", term));
  const composerQueries = terms.map((term) => buildTermQuery("c", term));
  const eitherQueries = terms.map((_, index) =>
    joinQueries([composerQueries[index], titleQueries[index]], "|"),
  );
  return [titleQueries, [joinQueries(composerQueries, "|"), ...eitherQueries]].map((queries) =>
    joinQueries(filterQuery ? [...queries, filterQuery] : queries, "&"),
  );
}
