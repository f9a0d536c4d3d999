import path from "node:path";
import { parseArgs } from "node:util";
import { cleanValues, parseValues } from "../content/metadata.js";
import { METADATA_FIELDS } from "../content/metadataFields.js";
import { UsageError } from "./runCommand.js";

const FIELD_ENTRIES = Object.entries(METADATA_FIELDS);

export const METADATA_OPTIONS = Object.fromEntries(
  FIELD_ENTRIES.map(([, { name }]) => [name, { type: "string" }]),
);

export const METADATA_USAGE = [
  "Metadata options, which take precedence over the files:",
  ...FIELD_ENTRIES.map(([, { name, description }]) => `  --${name.padEnd(17)} ${description}`),
].join("\n");

// npm runs a script in the package's directory, and records the caller's directory in INIT_CWD.
const CALLER_DIRECTORY = process.env.INIT_CWD ?? process.cwd();

export function resolveArgumentPath(argumentPath) {
  return path.resolve(CALLER_DIRECTORY, argumentPath);
}

/** Returns `filePath` relative to the caller's directory when it is inside that directory. */
export function formatPath(filePath) {
  const relativePath = path.relative(CALLER_DIRECTORY, filePath);
  return relativePath.startsWith("..") ? filePath : relativePath;
}

/** npm consumes an option that precedes "--", which would turn a dry run into a real import. */
function assertOptionsNotConsumed(options) {
  const consumedName = Object.keys(options).find(
    (name) => process.env[`npm_config_${name.replaceAll("-", "_")}`] !== undefined,
  );
  if (consumedName) {
    throw new UsageError(`npm consumed --${consumedName}; put "--" before the arguments.`);
  }
}

/** Parses the command line. Prints `usage` and exits when --help is given. */
export function parseArguments({ usage, options = {}, minPositionalCount, maxPositionalCount }) {
  assertOptionsNotConsumed(options);
  const { values, positionals } = parseArgs({
    options: { ...options, help: { type: "boolean", short: "h" } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(usage);
    process.exit(0);
  }
  if (positionals.length < minPositionalCount || positionals.length > maxPositionalCount) {
    throw new UsageError(usage);
  }
  return { values, positionals };
}

/** Returns the metadata options by property name, or throws a UsageError for an invalid value. */
export function readOverrides(optionValues) {
  const overrides = cleanValues(
    Object.fromEntries(FIELD_ENTRIES.map(([property, { name }]) => [property, optionValues[name]])),
  );
  const { messages } = parseValues(overrides);
  if (messages.length > 0) throw new UsageError(messages.map((text) => `--${text}`).join("\n"));
  return overrides;
}
