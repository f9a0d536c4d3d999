export const CREATE_LESSONS = `
  CREATE TABLE cached_lessons (
    lesson_id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    lesson TEXT NOT NULL
  )`;
