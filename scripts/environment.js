// Import this module first: it loads .env and configures the Expo CLI to work without internet access.
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

const ENV_FILE = path.join(ROOT_DIRECTORY, ".env");
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";
