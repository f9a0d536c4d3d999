export async function listScoreSummaries(database) {
  const rows = await database.queryRows("SELECT summary FROM score_summaries");
  return rows.map((row) => JSON.parse(row.summary));
}

function upsertSummary(transaction, summary) {
  return transaction.execute(
    "INSERT OR REPLACE INTO score_summaries (score_id, summary) VALUES (?, ?)",
    [summary.id, JSON.stringify(summary)],
  );
}

export function upsertScoreSummaries(database, summaries) {
  return database.runInTransaction(async (transaction) => {
    for (const summary of summaries) await upsertSummary(transaction, summary);
  });
}

/** Returns every download without its detail, which holds all the notes. */
export async function listCachedScores(database) {
  const rows = await database.queryRows(
    `SELECT score_id AS scoreId, local_paths AS localPaths, cover_path AS coverPath, byte_size AS byteSize,
            score_updated_at AS scoreUpdatedAt, downloaded_at AS downloadedAt
     FROM cached_scores`,
  );
  return rows.map((row) => ({ ...row, localPaths: JSON.parse(row.localPaths) }));
}

export async function findCachedScoreDetail(database, scoreId) {
  const [row] = await database.queryRows(
    "SELECT detail, local_paths FROM cached_scores WHERE score_id = ?",
    [scoreId],
  );
  return row ? { score: JSON.parse(row.detail), localPaths: JSON.parse(row.local_paths) } : null;
}

export function upsertCachedScore(database, { cachedScore, score, summary }) {
  const { scoreId, localPaths, coverPath, byteSize, scoreUpdatedAt, downloadedAt } = cachedScore;
  return database.runInTransaction(async (transaction) => {
    await upsertSummary(transaction, summary);
    await transaction.execute(
      `INSERT OR REPLACE INTO cached_scores
         (score_id, detail, local_paths, cover_path, byte_size, score_updated_at, downloaded_at)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [
        scoreId,
        JSON.stringify(score),
        JSON.stringify(localPaths),
        coverPath,
        byteSize,
        scoreUpdatedAt,
        downloadedAt,
      ],
    );
  });
}

export function deleteCachedScore(database, scoreId) {
  return database.execute("DELETE FROM cached_scores WHERE score_id = ?", [scoreId]);
}
