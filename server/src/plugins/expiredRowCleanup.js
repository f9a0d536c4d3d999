import fastifyPlugin from "fastify-plugin";
import { HOUR_MS } from "../durations.js";
import { deleteUnconfirmedUsers } from "../modules/users/repository.js";

const EXPIRING_TABLES = [
  "access_tokens",
  "authorization_codes",
  "deletion_notices",
  "email_tokens",
  "grants",
  "rate_limit_counters",
  "refresh_tokens",
  "sync_applied_writes",
];

export async function deleteExpiredRows(pool, now) {
  for (const tableName of EXPIRING_TABLES) {
    await pool.query(`DELETE FROM ${tableName} WHERE expires_at <= $1`, [now]);
  }
  await deleteUnconfirmedUsers(pool, now);
}

/** Deletes expired rows hourly. The deletions are idempotent, so every instance may run them. */
export default fastifyPlugin(async function registerExpiredRowCleanup(app) {
  let timer;
  app.addHook("onListen", async () => {
    timer ??= setInterval(() => {
      deleteExpiredRows(app.pool, app.clock.getNow()).catch((error) =>
        app.log.error({ err: error }, "expired row cleanup failed"),
      );
    }, HOUR_MS);
  });
  app.addHook("onClose", async () => clearInterval(timer));
});
