import closeWithGrace from "close-with-grace";
import { buildApp } from "./app.js";
import { exitWithError } from "./cli/runCommand.js";
import { systemClock } from "./clock.js";
import { readConfig } from "./config.js";
import { assertDatabaseMigrated } from "./database/migrate.js";
import { createPool } from "./database/pool.js";
import { startJobWorker } from "./jobs/jobWorker.js";
import { createSmtpMailer } from "./mailer.js";
import { createStripeProcessor } from "./modules/payments/stripeProcessor.js";

const STRIPE_API_URL = "https://api.stripe.com";
const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer() {
  const config = readConfig();
  const pool = createPool(config);
  await assertDatabaseMigrated(pool);
  const app = await buildApp({
    config,
    pool,
    clock: systemClock,
    paymentProcessor: createStripeProcessor({ ...config, apiUrl: STRIPE_API_URL }),
    mailer: createSmtpMailer(config),
  });
  const stopJobWorker = await startJobWorker(app);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    app.log[err ? "error" : "info"]({ signal, err }, "shutting down");
    await Promise.all([app.close(), stopJobWorker()]);
    await pool.end();
  });
  await app.listen({ host: config.host, port: config.port });
}

await startServer().catch(exitWithError);
