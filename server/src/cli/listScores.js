import { listAllScores } from "../modules/scores/editorRepository.js";
import { parseArguments } from "./contentArguments.js";
import { exitWithError, runWithPool } from "./runCommand.js";

const USAGE = `Usage: npm run content:list -- [--withdrawn]

Lists the scores in library order.

  --withdrawn         list only the withdrawn scores`;

// The title comes last because Chinese characters are wider than one column.
const COLUMNS = {
  ID: (score) => score.id,
  STATUS: (score) => (score.isWithdrawn ? "withdrawn" : "published"),
  DIFFICULTY: (score) => String(score.difficulty),
  KEY: (score) => score.key,
  ERA: (score) => score.era,
  PAGES: (score) => String(score.pageCount),
  TITLE: (score) => `${score.title} ${score.titleChinese ?? ""}`,
};

function formatTable(rows) {
  const widths = rows[0].map((_, index) =>
    rows.reduce((width, cells) => Math.max(width, cells[index].length), 0),
  );
  return rows
    .map((cells) => cells.map((cell, index) => cell.padEnd(widths[index])))
    .map((cells) => cells.join("  ").trimEnd())
    .join("\n");
}

async function runList() {
  const { values } = parseArguments({
    usage: USAGE,
    options: { withdrawn: { type: "boolean" } },
    maxPositionalCount: 0,
  });
  const rows = (await runWithPool(listAllScores))
    .filter((score) => score.isWithdrawn || !values.withdrawn)
    .map((score) => Object.values(COLUMNS).map((getCell) => getCell(score)));
  console.log(formatTable([Object.keys(COLUMNS), ...rows]));
  console.log(`${rows.length} ${rows.length === 1 ? "score" : "scores"}`);
}

await runList().catch(exitWithError);
