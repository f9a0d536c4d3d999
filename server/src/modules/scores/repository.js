export const SUMMARY_COLUMNS = `
  id, rank, title, title_chinese AS "titleChinese", title_pinyin AS "titlePinyin", composer,
  composer_chinese AS "composerChinese",
  title_search_text || E'\\n' || composer_search_text AS "searchText",
  era, difficulty, key, kind, tempo_bpm AS "tempoBpm", duration_sec AS "durationSec",
  technique_ids AS "techniqueIds", cover_image_url AS "coverImageUrl",
  page_image_urls AS "pageImageUrls", updated_at AS "updatedAt"`;

/** Returns a published score with its details, or null. */
export async function findScore(client, id) {
  const { rows } = await client.query(
    `SELECT ${SUMMARY_COLUMNS}, description, source, licence, pages, playback
     FROM scores JOIN score_details ON score_id = id
     WHERE id = $1 AND withdrawn_at IS NULL`,
    [id],
  );
  return rows[0] ?? null;
}

/** Returns a text that changes whenever the published score does, or null. */
export async function findScoreVersion(client, id) {
  const { rows } = await client.query(
    "SELECT updated_at::text AS version FROM scores WHERE id = $1 AND withdrawn_at IS NULL",
    [id],
  );
  return rows[0]?.version ?? null;
}
