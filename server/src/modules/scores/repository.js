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

async function upsertRow(client, tableName, keyColumn, row) {
  const columns = Object.keys(row);
  await client.query(
    `INSERT INTO ${tableName} (${columns.join(", ")})
     VALUES (${columns.map((_, index) => `$${index + 1}`).join(", ")})
     ON CONFLICT (${keyColumn}) DO UPDATE
     SET ${columns.map((column) => `${column} = excluded.${column}`).join(", ")}`,
    Object.values(row),
  );
}

/** Inserts or replaces a score, within the caller's transaction. A withdrawn score stays withdrawn. */
export async function saveScore(client, score) {
  await upsertRow(client, "scores", "id", {
    id: score.id,
    rank: score.rank,
    title: score.title,
    title_chinese: score.titleChinese,
    title_pinyin: score.titlePinyin,
    composer: score.composer,
    composer_chinese: score.composerChinese,
    title_search_text: score.titleSearchText,
    composer_search_text: score.composerSearchText,
    era: score.era,
    difficulty: score.difficulty,
    key: score.key,
    kind: score.kind,
    tempo_bpm: score.tempoBpm,
    duration_sec: score.durationSec,
    technique_ids: score.techniqueIds,
    cover_image_url: score.coverImageUrl,
    page_image_urls: score.pageImageUrls,
    updated_at: score.updatedAt,
  });
  await upsertRow(client, "score_details", "score_id", {
    score_id: score.id,
    description: score.description,
    source: score.source,
    licence: score.licence,
    pages: JSON.stringify(score.pages),
    playback: score.playback && JSON.stringify(score.playback),
    file_name: score.fileName,
    input_hash: score.inputHash,
    content_hash: score.contentHash,
  });
}
