import { createDevConfig } from "../../dev/createDevConfig.js";
import { createOutbox } from "../../dev/outbox.js";
import { buildApp } from "../../src/app.js";
import { createPool } from "../../src/database/pool.js";
import { createTestClock } from "./createTestClock.js";
import { createTestDatabase } from "./testDatabase.js";

/**
 * Builds the API on an empty database with a manual clock and an outbox as its mailer.
 * `t` is a test context, or `{ after }` from node:test to share one app within a file.
 * `template` holds the options for `createTestDatabase`.
 */
export async function createTestApp(
  t,
  { config: configOverrides, template, ...dependencies } = {},
) {
  const { databaseUrl, dropDatabase } = await createTestDatabase(template);
  const config = createDevConfig({ databaseUrl, ...configOverrides });
  const pool = createPool(config);
  const app = await buildApp({
    config,
    pool,
    clock: createTestClock(),
    mailer: createOutbox(),
    ...dependencies,
  });
  t.after(async () => {
    await app.close();
    await pool.end();
    await dropDatabase();
  });
  return app;
}
