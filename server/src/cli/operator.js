import { systemClock } from "../clock.js";
import { createJobQueue } from "../jobs/jobQueue.js";
import { runOperatorCommand, USAGE } from "./operatorCommands.js";
import { exitWithError, runWithPool } from "./runCommand.js";

const commandLine = process.argv.slice(2);

// Refunds and e-mails are only enqueued here, so the command needs no setting but DATABASE_URL.
function runCommand(pool) {
  const app = { pool, clock: systemClock, jobQueue: createJobQueue(pool) };
  return runOperatorCommand(app, commandLine);
}

const isHelpRequested = commandLine.length === 0 || commandLine.includes("--help");
console.log(isHelpRequested ? USAGE : await runWithPool(runCommand).catch(exitWithError));
