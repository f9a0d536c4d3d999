import { readFileSync } from "node:fs";
import { hashPassword } from "../src/modules/auth/passwords.js";

/** The test logins. A child's `email` is a username, because both go into the same form field. */
export const DEV_ACCOUNTS = JSON.parse(readFileSync(new URL("accounts.json", import.meta.url)));

/** Inserts the test logins that are missing. */
export async function seedAccounts(app) {
  for (const { email, parentEmail, password, displayName, birthYear, role } of DEV_ACCOUNTS) {
    await app.pool.query(
      `INSERT INTO users (email, username, parent_email, password_hash, display_name, birth_year, role)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
      [
        parentEmail ? null : email,
        parentEmail ? email : null,
        parentEmail,
        await hashPassword(password),
        displayName,
        birthYear,
        role,
      ],
    );
  }
}
