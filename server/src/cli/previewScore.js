import { existsSync } from "node:fs";
import { mkdir, mkdtemp, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { findSources } from "../content/findSources.js";
import { formatProblems, printNotices } from "../content/ImportError.js";
import { METADATA_FIELDS } from "../content/metadataFields.js";
import { parseScore } from "../content/parseScore.js";
import { renderScore } from "../content/renderScore.js";
import { readScoreInput } from "../content/scoreInput.js";
import { findImageData } from "../modules/images/repository.js";
import { findScoreImageUrls } from "../modules/scores/editorRepository.js";
import {
  formatPath,
  METADATA_OPTIONS,
  METADATA_USAGE,
  parseArguments,
  readOverrides,
  resolveArgumentPath,
} from "./contentArguments.js";
import { exitWithError, runWithPool, UsageError } from "./runCommand.js";

const USAGE = `Usage: npm run content:preview -- <file or score id> [options]

Writes a score's cover and pages as image files. A file needs no database.

  --output            the output directory; by default a new temporary directory

${METADATA_USAGE}`;

async function renderFile(inputPath, overrides) {
  const sources = await findSources([inputPath]);
  if (sources.length !== 1) {
    throw new UsageError(`${formatPath(inputPath)} has ${sources.length} files; name one score.`);
  }
  try {
    const input = await readScoreInput(sources[0], overrides);
    const parsedScore = parseScore(input);
    printNotices(formatPath(input.filePath), parsedScore.notices);
    return { id: parsedScore.metadata.id, ...(await renderScore(parsedScore, input)) };
  } catch (error) {
    if (!error.problems) throw error;
    throw new UsageError(formatProblems(formatPath(sources[0].filePath), error.problems));
  }
}

async function readStoredScore(pool, id) {
  const imageUrls = await findScoreImageUrls(pool, id);
  if (!imageUrls) throw new UsageError(`${id} is neither a file nor the id of a score.`);
  const [cover, ...pages] = await Promise.all(
    imageUrls.map(async (url) => ({
      data: await findImageData(pool, path.basename(url)),
      extension: path.extname(url).slice(1),
    })),
  );
  return { id, cover, pages };
}

async function runPreview() {
  const { values, positionals } = parseArguments({
    usage: USAGE,
    options: { output: { type: "string" }, ...METADATA_OPTIONS },
    minPositionalCount: 1,
    maxPositionalCount: 1,
  });
  const inputPath = resolveArgumentPath(positionals[0]);
  const storedId = !existsSync(inputPath) && METADATA_FIELDS.id.parseValue(positionals[0]);
  const { id, cover, pages } = await (storedId
    ? runWithPool((pool) => readStoredScore(pool, storedId))
    : renderFile(inputPath, readOverrides(values)));

  const outputDirectory = values.output
    ? resolveArgumentPath(values.output)
    : await mkdtemp(path.join(tmpdir(), "yanzhu-preview-"));
  await mkdir(outputDirectory, { recursive: true });
  for (const [index, { data, extension }] of [cover, ...pages].entries()) {
    const name = index === 0 ? "cover" : `page-${index}`;
    const filePath = path.join(outputDirectory, `${id}-${name}.${extension}`);
    await writeFile(filePath, data);
    console.log(formatPath(filePath));
  }
}

await runPreview().catch(exitWithError);
