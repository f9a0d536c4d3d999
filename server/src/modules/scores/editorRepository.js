// The queries of the editors' commands.

/** Rejects when the database is unreachable or not migrated. */
export async function assertScoresTable(client) {
  await client.query("SELECT FROM scores LIMIT 0");
}

async function findImport(client, column, value) {
  const { rows } = await client.query(
    `SELECT id, title, file_path AS "filePath", content_hash AS "contentHash",
       withdrawn_at IS NOT NULL AS "isWithdrawn"
     FROM scores JOIN score_details ON score_id = id WHERE ${column} = $1 LIMIT 1`,
    [value],
  );
  return rows[0] ?? null;
}

export function findImportById(client, id) {
  return findImport(client, "id", id);
}

export function findImportByInputHash(client, inputHash) {
  return findImport(client, "input_hash", inputHash);
}

export function findImportByFilePath(client, filePath) {
  return findImport(client, "file_path", filePath);
}

/** Serialises the transactions that import `id`, including those that would create its row. */
export async function lockScoreId(client, id) {
  await client.query("SELECT pg_advisory_xact_lock(hashtext('scores'), hashtext($1))", [id]);
}

export async function updateImportInput(client, id, { filePath, inputHash }) {
  await client.query(
    "UPDATE score_details SET file_path = $2, input_hash = $3 WHERE score_id = $1",
    [id, filePath, inputHash],
  );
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
    updated_at: new Date(),
  });
  await upsertRow(client, "score_details", "score_id", {
    score_id: score.id,
    description: score.description,
    source: score.source,
    licence: score.licence,
    pages: JSON.stringify(score.pages),
    playback: score.playback && JSON.stringify(score.playback),
    file_path: score.filePath,
    input_hash: score.inputHash,
    content_hash: score.contentHash,
  });
}

/** Withdraws or restores a score. Returns its title, or null when `id` is unknown. */
export async function setScoreWithdrawn(client, id, isWithdrawn) {
  const { rows } = await client.query(
    `UPDATE scores SET withdrawn_at = CASE WHEN $2 THEN coalesce(withdrawn_at, now()) END
     WHERE id = $1 RETURNING title`,
    [id, isWithdrawn],
  );
  return rows[0]?.title ?? null;
}

/** Returns every score in library order, including the withdrawn ones. */
export async function listAllScores(client) {
  const { rows } = await client.query(
    `SELECT id, title, title_chinese AS "titleChinese", difficulty, key, era,
       cardinality(page_image_urls) AS "pageCount", withdrawn_at IS NOT NULL AS "isWithdrawn"
     FROM scores ORDER BY rank, id`,
  );
  return rows;
}

/** Returns the URLs of a score's cover and then its pages, or null when `id` is unknown. */
export async function findScoreImageUrls(client, id) {
  const { rows } = await client.query(
    "SELECT cover_image_url || page_image_urls AS urls FROM scores WHERE id = $1",
    [id],
  );
  return rows[0]?.urls ?? null;
}
