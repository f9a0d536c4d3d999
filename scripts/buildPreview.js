// Builds the browser preview into dev/dist, for the end-to-end tests and screenshots.
import { spawnSync } from "node:child_process";
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from "./environment.js";

const exportArguments = [
  "export",
  "--platform",
  "web",
  "--no-minify",
  "--output-dir",
  "dist",
  "dev",
];
const { status, stdout, stderr } = spawnSync(
  process.execPath,
  [EXPO_CLI_PATH, ...exportArguments],
  {
    cwd: ROOT_DIRECTORY,
    encoding: "utf8",
  },
);
console.log(status === 0 ? "Built the preview in dev/dist" : stdout + stderr);
process.exitCode = status ?? 1;
