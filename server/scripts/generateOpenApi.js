// Writes openapi.json from the route schemas. With --check, fails when the file is out of date.
import { readFile, writeFile } from "node:fs/promises";
import { createDevConfig } from "../dev/createDevConfig.js";
import { buildApp } from "../src/app.js";
import { systemClock } from "../src/clock.js";

const OUTPUT_FILE = new URL("../openapi.json", import.meta.url);

const app = await buildApp({ config: createDevConfig(), clock: systemClock });
await app.ready();
const document = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await app.close();

if (!process.argv.includes("--check")) {
  await writeFile(OUTPUT_FILE, document);
} else if (document !== (await readFile(OUTPUT_FILE, "utf8"))) {
  console.error('server/openapi.json differs from the route schemas: run "npm run generate:api".');
  process.exitCode = 1;
}
