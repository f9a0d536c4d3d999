// Matches are ordered by tier: first those whose title has every term, then the others.
export const TITLE_TIER = 0;
export const COMPOSER_TIER = 1;

const MAX_NGRAM_LENGTH = 3;

const FILTER_CONDITIONS = {
  difficulty: (parameter) => `difficulty = ANY (${parameter})`,
  era: (parameter) => `era = ${parameter}`,
  key: (parameter) => `key = ANY (${parameter})`,
  kind: (parameter) => `kind = ${parameter}`,
  techniqueId: (parameter) => `${parameter} = ANY (technique_ids)`,
  id: (parameter) => `id = ANY (${parameter})`,
};

/**
 * Returns the exact SQL condition for a match in `tier`.
 * `bindValue(value)` adds a query parameter and returns its placeholder.
 */
export function buildMatchCondition({ terms, tier, filters }, bindValue) {
  const conditions = Object.entries(FILTER_CONDITIONS)
    .filter(([name]) => filters[name] !== undefined)
    .map(([name, buildCondition]) => buildCondition(bindValue(filters[name])));

  const parameters = terms.map((term) => bindValue(term));
  const buildTitleTest = (parameter) => `strpos(title_search_text, ${parameter}) > 0`;
  const buildComposerTest = (parameter) => `strpos(composer_search_text, ${parameter}) > 0`;
  if (tier === TITLE_TIER) {
    conditions.push(...parameters.map(buildTitleTest));
  } else {
    conditions.push(
      ...parameters.map(
        (parameter) => `(${buildComposerTest(parameter)} OR ${buildTitleTest(parameter)})`,
      ),
      `NOT (${parameters.map(buildTitleTest).join(" AND ")})`,
    );
  }
  return conditions.join(" AND ") || "true";
}

/** Returns a tsquery for the n-grams of `term` in the field that has `prefix`. */
function buildTermQuery(prefix, term) {
  const characters = [...term];
  const ngramCount = Math.max(1, characters.length - MAX_NGRAM_LENGTH + 1);
  const lexemes = Array.from({ length: ngramCount }, (_, index) => {
    const ngram = characters.slice(index, index + MAX_NGRAM_LENGTH).join("");
    return `'${prefix}${ngram.replace(/['\\]/g, "\\$&")}'`;
  });
  return `(${lexemes.join(" & ")})`;
}

/** Returns a tsquery over scores_ngrams_index that every match in `tier` satisfies. */
export function buildNgramQuery({ terms, tier }) {
  const titleQueries = terms.map((term) => buildTermQuery("t", term));
  if (tier === TITLE_TIER) return titleQueries.join(" & ");
  const composerQueries = terms.map((term) => buildTermQuery("c", term));
  const eitherQueries = terms.map(
    (_, index) => `(${composerQueries[index]} | ${titleQueries[index]})`,
  );
  return [`(${composerQueries.join(" | ")})`, ...eitherQueries].join(" & ");
}
