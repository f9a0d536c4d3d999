import { DAY_MS } from "../../durations.js";

export const PARENT_RESPONSE_PERIOD_MS = 7 * DAY_MS;

const MAX_ACCOUNTS_PER_MAIL = 20;

const USER_COLUMNS = `id, auth_subject AS "authSubject", email, username,
  parent_email AS "parentEmail", COALESCE(email, username) AS login,
  COALESCE(email, parent_email) AS "contactEmail", password_hash AS "passwordHash",
  is_awaiting_parent AS "isAwaitingParent", display_name AS "displayName",
  birth_year AS "birthYear", role, created_at AS "createdAt"`;

export async function findUserById(client, userId) {
  const { rows } = await client.query(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  return rows[0] ?? null;
}

/** `login` is a normalised e-mail address or username. */
export async function findUserByLogin(client, login) {
  const { rows } = await client.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 OR username = $1`,
    [login],
  );
  return rows[0] ?? null;
}

/** Returns the active account with `login`, and those of children whose parent has that address. */
export async function listUsersByContact(client, login) {
  const { rows } = await client.query(
    `SELECT ${USER_COLUMNS} FROM users
     WHERE (email = $1 OR username = $1 OR parent_email = $1) AND NOT is_awaiting_parent
     ORDER BY email, created_at LIMIT $2`,
    [login, MAX_ACCOUNTS_PER_MAIL],
  );
  return rows;
}

/** Inserts a learner. Returns null when the e-mail address or username is taken. */
export async function insertUser(client, account, now) {
  const { rows } = await client.query(
    `INSERT INTO users (email, username, parent_email, password_hash, is_awaiting_parent,
                        display_name, birth_year, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT DO NOTHING RETURNING ${USER_COLUMNS}`,
    [
      account.email,
      account.username,
      account.parentEmail,
      account.passwordHash,
      account.isAwaitingParent,
      account.displayName,
      account.birthYear,
      now,
    ],
  );
  return rows[0] ?? null;
}

/** Changes the fields that `changes` defines, and returns the user. */
export async function updateUser(client, userId, changes) {
  const { rows } = await client.query(
    `UPDATE users SET display_name = COALESCE($2, display_name),
       birth_year = COALESCE($3, birth_year), password_hash = COALESCE($4, password_hash),
       is_awaiting_parent = COALESCE($5, is_awaiting_parent)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [
      userId,
      changes.displayName,
      changes.birthYear,
      changes.passwordHash,
      changes.isAwaitingParent,
    ],
  );
  return rows[0];
}

/** Foreign keys delete the user's tokens and records too. */
export async function deleteUser(client, userId) {
  await client.query("DELETE FROM users WHERE id = $1", [userId]);
}

/** Deletes children's accounts that no parent confirmed within the response period. */
export async function deleteUnconfirmedUsers(client, now) {
  await client.query("DELETE FROM users WHERE is_awaiting_parent AND created_at <= $1", [
    new Date(now.getTime() - PARENT_RESPONSE_PERIOD_MS),
  ]);
}
