import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { importContent } from "../../src/content/importContent.js";

export const PLAIN_ABC = "X:1\nT:Plain Tune\nM:2/4\nL:1/4\nK:D\nD E | F A |]\n";

export const MUSIC_XML = `<?xml version="1.0" encoding="UTF-8"?>
<score-partwise version="4.0">
  <work><work-title>Exported Tune</work-title></work>
  <part-list><score-part id="P1"><part-name>Guzheng</part-name></score-part></part-list>
  <part id="P1"><measure number="1">
    <attributes>
      <divisions>1</divisions><key><fifths>2</fifths></key>
      <time><beats>2</beats><beat-type>4</beat-type></time>
    </attributes>
    <note><pitch><step>D</step><octave>4</octave></pitch><duration>2</duration><type>half</type></note>
  </measure></part>
</score-partwise>`;

export const REQUIRED_OVERRIDES = {
  composer: "Anonymous",
  era: "classic",
  difficulty: "2",
  tempoBpm: "72",
  source: "Test fixture",
  licence: "CC0-1.0",
};

export const REQUIRED_YAML = `composer: Anonymous
era: classic
difficulty: 2
tempo: 72
source: Test fixture
licence: CC0-1.0
`;

export function createAbc({ id = "tune", title = "Tune", key = "D", music = "D E | F A |]" } = {}) {
  return `X:1
T:${title}
C:Anonymous
S:Test fixture
%%yanzhu:id ${id}
%%yanzhu:title-chinese 茉莉花
%%yanzhu:era classic
%%yanzhu:difficulty 1
%%yanzhu:licence CC0-1.0
M:2/4
L:1/4
Q:1/4=60
K:${key}
${music}
`;
}

export async function writeFiles(directory, contentsByName) {
  for (const [fileName, contents] of Object.entries(contentsByName)) {
    await mkdir(path.dirname(path.join(directory, fileName)), { recursive: true });
    await writeFile(path.join(directory, fileName), contents);
  }
}

/** Creates a temporary directory with these files, and removes it after the test. */
export async function createDirectory(t, contentsByName) {
  const directory = await mkdtemp(path.join(tmpdir(), "yanzhu-import-"));
  t.after(() => rm(directory, { recursive: true }));
  await writeFiles(directory, contentsByName);
  return directory;
}

/** Imports the files from a new directory. Returns each file's result, in path order. */
export async function importFiles(t, contentsByName, options) {
  const results = [];
  await importContent({
    paths: [await createDirectory(t, contentsByName)],
    onProgress: (result) => results.push(result),
    ...options,
  });
  return results.sort((a, b) => a.filePath.localeCompare(b.filePath));
}

/** Validates the files without a database. Returns their problems, one per line. */
export async function listProblems(t, contentsByName, overrides) {
  const results = await importFiles(t, contentsByName, { pool: null, dryRun: true, overrides });
  return results.flatMap(({ problems = [] }) => problems.map(({ message }) => message)).join("\n");
}

export function getStatuses(results) {
  return results.map((result) => result.status);
}
