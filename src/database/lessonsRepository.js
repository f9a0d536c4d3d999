export async function listCachedLessons(database) {
  const rows = await database.queryRows("SELECT lesson FROM cached_lessons ORDER BY position");
  return rows.map((row) => JSON.parse(row.lesson));
}

export function replaceCachedLessons(database, lessons) {
  return database.runInTransaction(async (transaction) => {
    await transaction.execute("DELETE FROM cached_lessons");
    for (const [position, lesson] of lessons.entries()) {
      await transaction.execute(
        "INSERT OR REPLACE INTO cached_lessons (lesson_id, position, lesson) VALUES (?, ?, ?)",
        [lesson.id, position, JSON.stringify(lesson)],
      );
    }
  });
}
