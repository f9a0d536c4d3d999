import { fileURLToPath } from "node:url";
import autoload from "@fastify/autoload";
import Fastify from "fastify";
import { createLoggingOptions } from "./http/logging.js";
import { sendError } from "./plugins/errors.js";

const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Builds the API from its dependencies. The caller listens, and ends `pool` after `app.close()`. */
export async function buildApp({ config, pool, clock, paymentProcessor, mailer }) {
  const app = Fastify({
    ...createLoggingOptions(config.logger),
    trustProxy: config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // During shutdown, a request on an open connection is still served.
    return503OnClosing: false,
  });
  app.decorate("config", config);
  app.decorate("pool", pool);
  app.decorate("clock", clock);
  app.decorate("paymentProcessor", paymentProcessor);
  app.decorate("mailer", mailer);

  await app.register(autoload, { dir: resolveDirectory("plugins") });
  await app.register(autoload, {
    dir: resolveDirectory("modules"),
    matchFilter: /routes\.js$/i,
    indexPattern: /^$/,
    dirNameRoutePrefix: false,
  });
  return app;
}

function resolveDirectory(name) {
  return fileURLToPath(new URL(name, import.meta.url));
}
