// Starts the API, Metro for a phone, and the browser preview. When one stops, all stop.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from "./environment.js";

const ports = {
  PORT: process.env.PORT ?? "3000",
  METRO_PORT: process.env.METRO_PORT ?? "8081",
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? "8082",
};
const children = [];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function assertPortIsFree(settingName, port) {
  const server = createServer();
  try {
    await once(server.listen(Number(port)), "listening");
    await once(server.close(), "close");
  } catch (error) {
    const cause = error.code === "EADDRINUSE" ? "is in use" : `cannot be used (${error.code})`;
    exitWithMessage(
      `Port ${port} ${cause}: stop the other program, or set ${settingName} in .env.`,
    );
  }
}

function stopChildren() {
  for (const child of children.splice(0)) child.kill();
}

function startChild(nodeArguments, { stdio, environment }) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...ports, ...environment },
    stdio,
  });
  children.push(child);
  child.on("exit", (exitCode) => {
    if (children.length > 0) process.exitCode = exitCode ?? 0;
    stopChildren();
  });
  return child;
}

function startExpo(expoArguments, environment) {
  startChild([EXPO_CLI_PATH, "start", ...expoArguments], {
    stdio: ["ignore", "inherit", "inherit"],
    // Without the headless setting, Expo downloads its debugger at start.
    environment: { EXPO_UNSTABLE_HEADLESS: "1", BROWSER: "none", ...environment },
  });
}

function startBundlers({ lanAddress }) {
  startExpo(["--dev-client", "--lan", "--port", ports.METRO_PORT], {
    REACT_NATIVE_PACKAGER_HOSTNAME: process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress,
  });
  startExpo(["dev", "--web", "--localhost", "--port", ports.PREVIEW_PORT], {
    EXPO_PUBLIC_API_PORT: ports.PORT,
  });
  console.log(
    `Metro, for a development build on a phone: http://${lanAddress}:${ports.METRO_PORT}`,
  );
  console.log(`Browser preview: http://localhost:${ports.PREVIEW_PORT}`);
  console.log("Press Ctrl-C to stop.\n");
}

if (!existsSync(path.join(ROOT_DIRECTORY, "server/node_modules/fastify"))) {
  exitWithMessage('The server’s packages are not installed: run "npm ci --prefix server".');
}
for (const [settingName, port] of Object.entries(ports)) await assertPortIsFree(settingName, port);

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);
// The server sends one message, once it is listening.
startChild(["server/dev/index.js"], { stdio: ["ignore", "inherit", "inherit", "ipc"] }).once(
  "message",
  startBundlers,
);
