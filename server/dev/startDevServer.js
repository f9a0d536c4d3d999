import cors from "@fastify/cors";
import { buildApp } from "../src/app.js";
import { systemClock } from "../src/clock.js";
import { createPool } from "../src/database/pool.js";
import { createDevConfig } from "./createDevConfig.js";
import { createOutbox } from "./outbox.js";

/**
 * Starts the API with its stand-ins and demo data on a prepared database.
 * `publicHost` is the host name in links; `previewOrigin` is the browser preview's origin.
 */
export async function startDevServer({
  databaseUrl,
  host,
  publicHost,
  port,
  previewOrigin,
  logger = false,
  clock = systemClock,
}) {
  const publicUrl = `http://${publicHost}:${port}`;
  const config = createDevConfig({
    databaseUrl,
    logger,
    publicUrl,
    oauthRedirectUris: ["yanzhu://oauth", `${previewOrigin}/oauth`],
  });
  const pool = createPool(config);
  const outbox = createOutbox();
  const app = await buildApp({ config, pool, clock, mailer: outbox });
  await app.register(cors, {
    origin: previewOrigin,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
  });
  await app.listen({ host, port });

  async function stopServer() {
    await app.close();
    await pool.end();
  }

  return { app, pool, outbox, publicUrl, stopServer };
}
