import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const CHROMIUM_ARGUMENTS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--autoplay-policy=no-user-gesture-required",
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH");
  return executablePath;
}

export function launchBrowser(extraArguments = []) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  });
}
