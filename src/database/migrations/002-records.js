export const CREATE_RECORDS = `
  CREATE TABLE records (
    user_id TEXT,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE UNIQUE INDEX records_identity ON records (ifnull(user_id, ''), type, id)`;
