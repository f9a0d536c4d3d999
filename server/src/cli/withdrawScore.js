import { METADATA_FIELDS } from "../content/metadataFields.js";
import { setScoreWithdrawn } from "../modules/scores/editorRepository.js";
import { parseArguments } from "./contentArguments.js";
import { exitWithError, runWithPool, UsageError } from "./runCommand.js";

const USAGE = `Usage: npm run content:withdraw -- <score id> [--restore]

Removes a score from the library. Importing its file again does not publish it.

  --restore           publish a withdrawn score again`;

async function runWithdrawal() {
  const { values, positionals } = parseArguments({
    usage: USAGE,
    options: { restore: { type: "boolean" } },
    minPositionalCount: 1,
    maxPositionalCount: 1,
  });
  const id = METADATA_FIELDS.id.parseValue(positionals[0].trim());
  const title = id && (await runWithPool((pool) => setScoreWithdrawn(pool, id, !values.restore)));
  if (!title) {
    throw new UsageError(`No score has the id ${positionals[0]}; content:list prints the ids.`);
  }
  console.log(`${values.restore ? "Restored" : "Withdrew"} ${id} (${title})`);
}

await runWithdrawal().catch(exitWithError);
