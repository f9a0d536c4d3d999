import cors from "@fastify/cors";
import { buildApp } from "../src/app.js";
import { systemClock } from "../src/clock.js";
import { createPool } from "../src/database/pool.js";
import { startJobWorker } from "../src/jobs/jobWorker.js";
import { createDevConfig } from "./createDevConfig.js";
import { seedTeachers } from "./demoTeachers/seedTeachers.js";
import { registerPaymentPage } from "./fakeProcessor/paymentPage.js";
import { restorePayments } from "./fakeProcessor/restorePayments.js";
import { startFakeProcessor } from "./fakeProcessor/startFakeProcessor.js";
import { createOutbox, registerOutboxPage } from "./outbox.js";
import { seedAccounts } from "./seedAccounts.js";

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
  const fakeProcessor = await startFakeProcessor({ config, clock });
  const { paymentProcessor } = fakeProcessor;
  const app = await buildApp({ config, pool, clock, paymentProcessor, mailer: outbox });
  await app.register(cors, {
    origin: previewOrigin,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
  });
  registerOutboxPage(app, outbox);
  await registerPaymentPage(app, fakeProcessor);
  await seedAccounts(app);
  await seedTeachers(app);
  await restorePayments(app, fakeProcessor.ledger);
  await app.listen({ host, port });
  const stopWebhookDelivery = fakeProcessor.startWebhookDelivery(app);
  const stopJobWorker = await startJobWorker(app);

  async function stopServer() {
    stopWebhookDelivery();
    await Promise.all([app.close(), stopJobWorker()]);
    await fakeProcessor.stopProcessor();
    await pool.end();
  }

  return { app, pool, outbox, fakeProcessor, publicUrl, stopServer };
}
