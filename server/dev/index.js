import { networkInterfaces } from "node:os";
import closeWithGrace from "close-with-grace";
import { exitWithError } from "../src/cli/runCommand.js";
import { readSettings } from "../src/config.js";
import { DEFAULT_DATABASE_URL } from "./databases.js";
import { prepareDatabase } from "./prepareDatabase.js";
import { startDevServer } from "./startDevServer.js";

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

async function startDevelopment() {
  const { DATABASE_URL, HOST, PORT } = readSettings(["DATABASE_URL", "HOST", "PORT"], {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    ...process.env,
  });
  await prepareDatabase(DATABASE_URL, { logProgress: console.log });
  const { stopServer } = await startDevServer({
    databaseUrl: DATABASE_URL,
    host: HOST,
    publicHost: "localhost",
    port: PORT,
    previewOrigin: `http://localhost:${process.env.PREVIEW_PORT ?? 8082}`,
    logger: { level: "warn", transport: { target: "pino-pretty" } },
  });
  closeWithGrace(stopServer);

  const lanAddress = findLanAddress() ?? "localhost";
  console.log(`API: http://localhost:${PORT} (from a phone: http://${lanAddress}:${PORT})`);
  process.send?.({ lanAddress });
}

await startDevelopment().catch(exitWithError);
