import { formatCounts, importContent } from "../content/importContent.js";
import { formatProblems, printNotices } from "../content/ImportError.js";
import {
  formatPath,
  METADATA_OPTIONS,
  METADATA_USAGE,
  parseArguments,
  readOverrides,
  resolveArgumentPath,
} from "./contentArguments.js";
import { exitWithError, runWithPool, UsageError } from "./runCommand.js";

const USAGE = `Usage: npm run content:import -- <file or directory>... [options]

Imports ABC (.abc), MusicXML (.musicxml, .xml, .mxl), scans (a .yaml file that lists PNG or JPEG
pages) and lessons (.lesson.yaml) into the database at DATABASE_URL.

  --dry-run           validate and list each problem; store nothing
  --replace           update a score that was imported from a file with another name

${METADATA_USAGE}`;

function printResult(result) {
  const { filePath, status, id, isWithdrawn, problems, completedCount, totalCount } = result;
  const displayPath = formatPath(filePath);
  const prefix = `[${completedCount}/${totalCount}] ${status}`;
  if (status === "failed") {
    console.error(`${prefix} ${displayPath}\n${formatProblems(displayPath, problems)}`);
  } else if (status === "skipped") {
    console.log(`${prefix} ${displayPath}: unsupported file type`);
  } else if (isWithdrawn) {
    console.log(`${prefix} ${id} (${displayPath}); withdrawn until content:withdraw --restore`);
  } else {
    console.log(`${prefix} ${id} (${displayPath})`);
  }
  printNotices(displayPath, result.notices);
}

async function runImport() {
  const { values, positionals } = parseArguments({
    usage: USAGE,
    options: { "dry-run": { type: "boolean" }, replace: { type: "boolean" }, ...METADATA_OPTIONS },
    minPositionalCount: 1,
  });
  const options = {
    paths: positionals.map(resolveArgumentPath),
    overrides: readOverrides(values),
    dryRun: values["dry-run"],
    replace: values.replace,
    onProgress: printResult,
  };
  const isWithoutDatabase = options.dryRun && !process.env.DATABASE_URL;
  const { counts, failedCount } = await (isWithoutDatabase
    ? importContent({ ...options, pool: null })
    : runWithPool((pool) => importContent({ ...options, pool })));

  if (formatCounts({ ...counts, skipped: 0 }) === "") {
    throw new UsageError(`Found no score or lesson in ${positionals.join(", ")}.`);
  }
  console.log(`${options.dryRun ? "Dry run, nothing stored: " : ""}${formatCounts(counts)}`);
  if (isWithoutDatabase) console.log("DATABASE_URL is not set, so stored ids were not checked.");
  if (failedCount > 0) process.exitCode = 1;
}

await runImport().catch(exitWithError);
