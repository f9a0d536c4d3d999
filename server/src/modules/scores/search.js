import { createCursorDecoder, createPage } from "../../http/paging.js";
import { SUMMARY_COLUMNS } from "./repository.js";
import { RANK_SCHEMA, SCORE_ID_SCHEMA } from "./schemas.js";
import { getSearchTerms } from "./searchTerms.js";

const decodeCursor = createCursorDecoder([{ enum: [0, 1] }, RANK_SCHEMA, SCORE_ID_SCHEMA]);

export async function searchScores(pool, { q = "", limit, cursor, ...filters }) {
  const { rows } = await pool.query(
    `SELECT ${SUMMARY_COLUMNS}, tier FROM scores,
       LATERAL (SELECT (NOT title_search_text LIKE ALL ($1))::integer AS tier) AS ranking
     WHERE withdrawn_at IS NULL AND title_search_text || ' ' || composer_search_text LIKE ALL ($1)
       AND (tier, rank, id) > ($2, $3, $4)
       AND ($5::integer[] IS NULL OR difficulty = ANY ($5)) AND ($6::text IS NULL OR era = $6)
       AND ($7::text[] IS NULL OR key = ANY ($7)) AND ($8::text IS NULL OR kind = $8)
       AND ($9::text IS NULL OR $9 = ANY (technique_ids)) AND ($10::text[] IS NULL OR id = ANY ($10))
     ORDER BY tier, rank, id LIMIT $11`,
    [
      getSearchTerms(q).map((term) => `%${term.replace(/[\\%_]/g, "\\$&")}%`),
      ...(cursor ? decodeCursor(cursor) : [0, -1, ""]),
      filters.difficulty,
      filters.era,
      filters.key,
      filters.kind,
      filters.techniqueId,
      filters.id,
      limit + 1,
    ],
  );
  return createPage(rows, limit, (row) => [row.tier, row.rank, row.id]);
}
