// Runs the server's tests with the settings in .env.
import { spawnSync } from "node:child_process";
import path from "node:path";
import { ROOT_DIRECTORY } from "./environment.js";

const { status } = spawnSync("npm test", {
  cwd: path.join(ROOT_DIRECTORY, "server"),
  shell: true,
  stdio: "inherit",
});
process.exitCode = status ?? 1;
