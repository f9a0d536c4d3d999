/** Returns up to `limit` published lessons in teaching order, after the sort key `[order, id]`. */
export async function listLessons(client, { limit, after }) {
  const { rows } = await client.query(
    `SELECT id, teaching_order, content, updated_at FROM technique_lessons
     WHERE (content->>'isWithdrawn')::boolean IS NOT TRUE
       AND ($1::integer IS NULL OR (teaching_order, id) > ($1, $2))
     ORDER BY teaching_order, id LIMIT $3`,
    [after?.[0], after?.[1], limit],
  );
  return rows.map((row) => ({
    ...row.content,
    id: row.id,
    order: row.teaching_order,
    updatedAt: row.updated_at,
  }));
}

/** Returns a text that changes whenever a lesson is saved or deleted. */
export async function getLessonsVersion(client) {
  const { rows } = await client.query(
    "SELECT md5(string_agg(id || updated_at, ',' ORDER BY id)) AS version FROM technique_lessons",
  );
  return rows[0].version;
}

export async function findLessonInputHash(client, id) {
  const { rows } = await client.query("SELECT input_hash FROM technique_lessons WHERE id = $1", [
    id,
  ]);
  return rows[0]?.input_hash ?? null;
}

export async function saveLesson(client, { id, order, ...content }, inputHash) {
  await client.query(
    `INSERT INTO technique_lessons (id, teaching_order, content, input_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET teaching_order = $2, content = $3, input_hash = $4, updated_at = now()`,
    [id, order, JSON.stringify(content), inputHash],
  );
}
