export const CREATE_PREFERENCES = `
  CREATE TABLE preferences (
    scope TEXT NOT NULL,
    name TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (scope, name)
  )`;
