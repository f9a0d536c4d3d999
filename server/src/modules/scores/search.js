import { createCursorDecoder, createPage } from "../../http/paging.js";
import { SUMMARY_COLUMNS } from "./repository.js";
import { RANK_SCHEMA, SCORE_ID_SCHEMA } from "./schemas.js";
import {
  buildMatchCondition,
  buildNgramQuery,
  COMPOSER_TIER,
  TITLE_TIER,
} from "./searchConditions.js";
import { getSearchTerms } from "./searchTerms.js";

/** The most rows that a search reads in library order before it uses the n-gram index. */
export const SCAN_ROW_LIMIT = 1000;

const BEFORE_FIRST_ROW = [-1, ""];

const decodeCursor = createCursorDecoder([
  { enum: [TITLE_TIER, COMPOSER_TIER] },
  RANK_SCHEMA,
  SCORE_ID_SCHEMA,
]);

/**
 * Returns an SQL expression for the ids of the next `search.rowLimit` matches in one tier.
 *
 * A common term fills a page from the next rows in library order, and a rare term has few rows in
 * the n-gram index. PostgreSQL misjudges which a term is, so the expression tries a bounded
 * scan first, and reads the index only when that scan neither fills the page nor reaches the end.
 */
function buildMatchingIds(search, bindValue) {
  const [rank, id] = search.after.map(bindValue);
  const rowLimit = bindValue(search.rowLimit);
  const matchCondition = buildMatchCondition(search, bindValue);
  const remainingRows = `
    SELECT * FROM scores WHERE withdrawn_at IS NULL AND (rank, id) > (${rank}, ${id})`;
  const selectIds = (candidateRows) => `ARRAY(
    SELECT id FROM (${candidateRows}) AS candidates
    WHERE ${matchCondition} ORDER BY rank, id LIMIT ${rowLimit})`;
  if (search.terms.length === 0 || search.filters.id) return selectIds(remainingRows);

  const nextRows = `${remainingRows} ORDER BY rank, id LIMIT ${SCAN_ROW_LIMIT}`;
  const rowAfterScan = `${remainingRows} ORDER BY rank, id OFFSET ${SCAN_ROW_LIMIT} LIMIT 1`;
  // The planner must choose the n-gram index, since any other plan calls get_ngrams for each row.
  // The subquery hides the term's frequency from it, and OFFSET 0 hides the outer ORDER BY.
  const indexedRows = `${remainingRows}
    AND get_ngrams('t', title_search_text) || get_ngrams('c', composer_search_text)
      @@ (SELECT ${bindValue(buildNgramQuery(search))}::tsquery) OFFSET 0`;
  return `(
    SELECT CASE WHEN cardinality(scanned_ids) = ${rowLimit} OR NOT EXISTS (${rowAfterScan})
      THEN scanned_ids ELSE ${selectIds(indexedRows)} END
    FROM (SELECT ${selectIds(nextRows)} AS scanned_ids OFFSET 0) AS scan)`;
}

/** Returns one page of the published scores that contain every term of `q` and pass `filters`. */
export async function searchScores(pool, { q = "", limit, cursor, ...filters }) {
  const terms = getSearchTerms(q);
  const [cursorTier, ...cursorRow] = cursor
    ? decodeCursor(cursor)
    : [TITLE_TIER, ...BEFORE_FIRST_ROW];
  const rowLimit = limit + 1;
  const values = [];
  const bindValue = (value) => `$${values.push(value)}`;

  function buildTierIds(tier) {
    if (tier < cursorTier || (tier === COMPOSER_TIER && terms.length === 0))
      return "ARRAY[]::text[]";
    const after = tier === cursorTier ? cursorRow : BEFORE_FIRST_ROW;
    return buildMatchingIds({ terms, filters, tier, after, rowLimit }, bindValue);
  }

  // CASE evaluates the composer tier only when the title tier does not fill the page.
  const { rows } = await pool.query(
    `WITH title_tier AS MATERIALIZED (SELECT ${buildTierIds(TITLE_TIER)} AS ids)
     SELECT ${SUMMARY_COLUMNS},
       CASE WHEN id = ANY (ids) THEN ${TITLE_TIER} ELSE ${COMPOSER_TIER} END AS tier
     FROM title_tier, scores
     WHERE id = ANY ((
       SELECT ids || CASE WHEN cardinality(ids) < ${bindValue(rowLimit)} THEN ${buildTierIds(COMPOSER_TIER)} END
       FROM title_tier
     )::text[])
     ORDER BY tier, rank, id LIMIT ${bindValue(rowLimit)}`,
    values,
  );
  return createPage(rows, limit, (row) => [row.tier, row.rank, row.id]);
}
