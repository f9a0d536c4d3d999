import { createCursorDecoder, createPage } from "../../http/paging.js";
import { SUMMARY_COLUMNS } from "./repository.js";
import { RANK_SCHEMA, SCORE_ID_SCHEMA } from "./schemas.js";
import { buildFilterQuery, buildIndexQueries, buildLikePattern } from "./searchQueries.js";
import { getSearchTerms } from "./searchTerms.js";

/** The most rows that a search reads in library order before it uses the n-gram index. */
export const SCAN_ROW_LIMIT = 1000;

// The sort key is the tier (0 for a title match, 1 otherwise), the rank and the id.
const decodeCursor = createCursorDecoder([{ enum: [0, 1] }, RANK_SCHEMA, SCORE_ID_SCHEMA]);
const BEFORE_FIRST_ROW = [0, -1, ""];

// migrations/011_score_search.sql defines search_scores.
const SEARCH_SQL = `SELECT ${SUMMARY_COLUMNS}, tier FROM (
  SELECT (score).*, tier FROM search_scores($1, $2, $3, $4, $5, $6, $7, ${SCAN_ROW_LIMIT})
) AS matches`;

/** Returns one page of the published scores that contain every term of `q` and pass `filters`. */
export async function searchScores(pool, { q = "", limit, cursor, ...filters }) {
  const terms = getSearchTerms(q);
  const filterQuery = buildFilterQuery(filters);
  const { rows } = await pool.query(SEARCH_SQL, [
    terms.map(buildLikePattern),
    filterQuery,
    buildIndexQueries(terms, filterQuery),
    ...(cursor ? decodeCursor(cursor) : BEFORE_FIRST_ROW),
    limit + 1,
  ]);
  return createPage(rows, limit, (row) => [row.tier, row.rank, row.id]);
}
