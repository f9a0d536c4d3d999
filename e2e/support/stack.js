import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import serveFiles from "serve-handler";
import { ROOT_DIRECTORY } from "../../scripts/environment.js";
import { startDevServer } from "../../server/dev/startDevServer.js";
import { getContentTemplate } from "../../server/test/support/contentTemplate.js";
import { createTestDatabase } from "../../server/test/support/testDatabase.js";
import { launchBrowser } from "./browser.js";

const PREVIEW_OPTIONS = {
  public: path.join(ROOT_DIRECTORY, "dev/dist"),
  rewrites: [{ source: "**", destination: "/index.html" }],
};

async function listenOnFreePort(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server.address().port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
}

/**
 * Starts the built preview, Chromium, and the real server on a fresh database with all content.
 * The result has everything from `startDevServer`, plus `browser`, `previewOrigin` and `stopStack`.
 */
export async function startStack({ browserArguments, ...serverOptions } = {}) {
  const { databaseUrl, dropDatabase } = await createTestDatabase(getContentTemplate());
  const previewServer = createServer((request, response) =>
    serveFiles(request, response, PREVIEW_OPTIONS),
  );
  const previewOrigin = `http://localhost:${await listenOnFreePort(previewServer)}`;
  const server = await startDevServer({
    databaseUrl,
    host: "127.0.0.1",
    publicHost: "localhost",
    port: await findFreePort(),
    previewOrigin,
    ...serverOptions,
  });
  const browser = await launchBrowser(browserArguments);

  async function stopStack() {
    await browser.close();
    previewServer.closeAllConnections();
    previewServer.close();
    await server.stopServer();
    await dropDatabase();
  }

  return { ...server, databaseUrl, browser, previewOrigin, stopStack };
}
