// Builds the production Android and iOS bundles, and checks their contents and size.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from "./environment.js";

const PLATFORMS = ["android", "ios"];
const MAX_BUNDLE_BYTE_COUNT = 5_500_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench|server)\/|node_modules\/sql\.js\//;

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(process.execPath, [EXPO_CLI_PATH, "export", ...platformArguments, "--source-maps"], {
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, APP_VARIANT: "production", API_URL: "https://api.yanzhu.example" },
  stdio: "inherit",
});

for (const platform of PLATFORMS) {
  const directory = path.join(ROOT_DIRECTORY, "dist/_expo/static/js", platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((fileName) => fileName.endsWith(".hbc")),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  if (!sources.some((source) => /^\/?src\/createRoot\.js$/.test(source))) {
    throw new Error(
      `The ${platform} source map must list src/createRoot.js relative to the project`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(", ")}`,
    );
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bundle must be at most ${MAX_BUNDLE_BYTE_COUNT} bytes, received ${size}`,
    );
  }
  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${sources.length} modules`);
}
