import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { after, beforeEach, test } from "node:test";
import { strToU8, zipSync } from "fflate";
import { CONTENT_DIRECTORY } from "../../dev/prepareDatabase.js";
import { importContent } from "../../src/content/importContent.js";
import { setScoreWithdrawn } from "../../src/modules/scores/editorRepository.js";
import { createTestApp } from "../support/createTestApp.js";
import {
  createAbc,
  createDirectory,
  getStatuses,
  importFiles,
  listProblems,
  MUSIC_XML,
  PLAIN_ABC,
  REQUIRED_OVERRIDES,
  REQUIRED_YAML,
  writeFiles,
} from "./support.js";

const app = await createTestApp({ after });
const { pool } = app;
beforeEach(() => pool.query("TRUNCATE scores, images CASCADE"));

async function getScore(id = "tune") {
  return (await app.inject(`/scores/${id}`)).json();
}

async function countImages() {
  return (await pool.query("SELECT FROM images")).rowCount;
}

function createMxl(scoreData) {
  const container = `<container><rootfiles><rootfile full-path="曲 &amp; 谱.xml"/></rootfiles></container>`;
  return zipSync({ "META-INF/container.xml": strToU8(container), "曲 & 谱.xml": scoreData });
}

test("an imported ABC file is served with its pages and notes", async (t) => {
  await importFiles(t, { "tune.abc": createAbc() }, { pool });

  const score = await getScore();
  const page = await app.inject(score.pageImageUrls[0]);
  assert.equal(page.rawPayload.length, score.pages[0].byteSize);
  assert.deepEqual(
    score.playback.notes.map((note) => note.midi),
    [62, 64, 66, 69],
  );
  assert.equal(score.durationSec, 4);
});

const EQUIVALENT_FILES = {
  "the same file": { "tune.abc": createAbc() },
  "CRLF, a byte-order mark and blank lines": {
    "tune.abc": `\ufeff${createAbc().replaceAll("\n", "\r\n\r\n")}`,
  },
  "a metadata file with CR line ends": {
    "tune.abc": createAbc(),
    "tune.yaml": "\ufeffEra: Classic\r\rlicense: CC0-1.0\r",
  },
  "a Chinese, spaced, upper-case file name": { "子目录/茉莉花 副本.ABC": createAbc() },
};

for (const [description, files] of Object.entries(EQUIVALENT_FILES)) {
  test(`importing again with ${description} changes nothing`, async (t) => {
    await importFiles(t, { "tune.abc": createAbc() }, { pool });
    const expectedScore = await getScore();

    assert.deepEqual(getStatuses(await importFiles(t, files, { pool })), ["unchanged"]);
    assert.deepEqual(await getScore(), expectedScore);
  });
}

test("an update keeps the id and the previous pages", async (t) => {
  await importFiles(t, { "tune.abc": createAbc() }, { pool });
  const previousScore = await getScore();

  await importFiles(t, { "tune.abc": createAbc({ title: "Renamed" }) }, { pool });

  const score = await getScore();
  assert.equal(score.title, "Renamed");
  assert.ok(score.updatedAt > previousScore.updatedAt);
  assert.equal((await app.inject(previousScore.pageImageUrls[0])).statusCode, 200);
});

test("a failed write leaves no row and no image", async (t) => {
  await pool.query("ALTER TABLE score_details ADD CONSTRAINT reject_all CHECK (false)");
  t.after(() => pool.query("ALTER TABLE score_details DROP CONSTRAINT reject_all"));

  const results = await importFiles(t, { "tune.abc": createAbc() }, { pool });

  assert.deepEqual(getStatuses(results), ["failed"]);
  assert.equal((await pool.query("SELECT FROM scores")).rowCount, 0);
  assert.equal(await countImages(), 0);
});

test("a bad file is refused with its bar and does not stop the others", async (t) => {
  const files = {
    "a.abc": createAbc({ id: "bad", music: "D E | F A B | D E |]" }),
    "b.abc": createAbc(),
    "notes.pdf": "text",
  };

  const results = await importFiles(t, files, { pool });

  assert.deepEqual(getStatuses(results), ["failed", "created", "skipped"]);
  assert.equal(results[0].problems[0].barNumber, 2);
});

test("the second of two files with one id is refused", async (t) => {
  const files = { "a.abc": createAbc({ title: "First" }), "b.abc": createAbc({ title: "Second" }) };

  const results = await importFiles(t, files, { pool, replace: true });

  assert.match(results[1].problems[0].message, /id tune is also the id of .*a\.abc/);
  assert.equal((await getScore()).title, "First");
});

test("another file takes a stored id only with the replace option", async (t) => {
  await importFiles(t, { "a.abc": createAbc() }, { pool });
  const files = { "b.abc": createAbc({ title: "Second" }) };

  const [refusal] = await importFiles(t, files, { pool });
  const [update] = await importFiles(t, files, { pool, replace: true });

  assert.match(refusal.problems[0].message, /imported from a\.abc; pass --replace/);
  assert.equal(update.status, "updated");
});

test("an edited title does not add a second score under a derived id", async (t) => {
  const directory = await createDirectory(t, { "a.abc": PLAIN_ABC });
  const options = { pool, paths: [directory], overrides: REQUIRED_OVERRIDES };
  await importContent(options);
  await writeFiles(directory, { "a.abc": PLAIN_ABC.replace("Plain", "New") });

  let result;
  await importContent({ ...options, onProgress: (fileResult) => (result = fileResult) });

  assert.match(result.problems[0].message, /pass --id plain-tune to update/);
});

test("a withdrawn score stays withdrawn through imports", async (t) => {
  await importFiles(t, { "tune.abc": createAbc() }, { pool });
  await setScoreWithdrawn(pool, "tune", true);

  for (const title of ["Tune", "Edited"]) {
    const [result] = await importFiles(t, { "tune.abc": createAbc({ title }) }, { pool });

    assert.equal(result.isWithdrawn, true);
    assert.equal((await getScore()).code, "score_not_found");
  }
});

test("a dry run stores nothing", async (t) => {
  const results = await importFiles(t, { "tune.abc": createAbc() }, { pool, dryRun: true });

  assert.deepEqual(getStatuses(results), ["valid"]);
  assert.equal(await countImages(), 0);
});

test("options take precedence over the metadata file, and that over the notation", async (t) => {
  const files = {
    "tune.abc": PLAIN_ABC,
    "tune.yaml": `${REQUIRED_YAML}Title: 1.10\nTitle Chinese: 茉莉花\ndescription:\n`,
  };

  await importFiles(t, files, { pool, overrides: { id: "Tune", difficulty: "５" } });

  const { title, titleChinese, difficulty, tempoBpm } = await getScore();
  assert.deepEqual([title, titleChinese, difficulty, tempoBpm], ["1.10", "茉莉花", 5, 72]);
});

test("transposes to the requested key", async (t) => {
  const files = { "tune.abc": createAbc({ key: "E", music: "E F |]" }) };

  await importFiles(t, files, { pool, overrides: { transposeToKey: "d" } });

  const { key, playback } = await getScore();
  assert.equal(key, "D");
  assert.deepEqual(
    playback.notes.map((note) => note.midi),
    [62, 64],
  );
});

const MUSIC_XML_FILES = {
  "tune.musicxml": MUSIC_XML,
  "utf-16.xml": Buffer.from(`\ufeff${MUSIC_XML.replace("UTF-8", "UTF-16")}`, "utf16le"),
  "tune.mxl": createMxl(strToU8(MUSIC_XML)),
};

for (const [fileName, contents] of Object.entries(MUSIC_XML_FILES)) {
  test(`imports ${fileName} with an id derived from its title`, async (t) => {
    await importFiles(t, { [fileName]: contents }, { pool, overrides: REQUIRED_OVERRIDES });

    assert.equal((await getScore("exported-tune")).playback.notes[0].midi, 62);
  });
}

test("a plain file's problems name each missing option", async (t) => {
  const problems = await listProblems(t, { "tune.abc": PLAIN_ABC.replace("Plain Tune", "茉莉花") });

  assert.deepEqual(
    problems.match(/--[a-z]+/g),
    ["id", "composer", "era", "difficulty", "tempo", "source", "licence"].map(
      (name) => `--${name}`,
    ),
  );
});

const REFUSALS = [
  ["an unsupported key", { "a.abc": createAbc({ key: "E" }) }, /--transpose-to/],
  ["an invalid id", { "a.abc": createAbc({ id: "../a" }) }, /id must be .* received "\.\.\/a"/],
  ["an empty file", { "a.abc": "" }, /a\.abc is empty/],
  ["an oversized file", { "a.abc": " ".repeat(200_001) }, /200001 bytes; the limit is 200000/],
  ["GBK text", { "a.abc": Buffer.from("543adcd4c0f2bba8", "hex") }, /not UTF-8/],
  ["a corrupt archive", { "a.mxl": "text" }, /not a valid \.mxl archive/],
  ["an archive without a container", { "a.mxl": zipSync({}) }, /no META-INF\/container\.xml/],
  [
    "an oversized archive entry",
    { "a.mxl": createMxl(new Uint8Array(10_000_001)) },
    /unpacks to 10000001 bytes/,
  ],
  ["a misspelt key", { "a.abc": createAbc(), "a.yml": "dificulty: 2" }, /unknown key "dificulty"/],
  ["invalid YAML", { "a.abc": createAbc(), "a.yaml": "title: a: b" }, /not valid YAML.*line 1/],
  ["a conflicting key", { "a.abc": createAbc(), "a.yaml": "key: G" }, /notation is in D/],
];

for (const [description, files, expectedProblem] of REFUSALS) {
  test(`refuses ${description}`, async (t) => {
    assert.match(await listProblems(t, files), expectedProblem);
  });
}

test("imports a lesson, and refuses a second one with its id", async (t) => {
  const lesson = await readFile(path.join(CONTENT_DIRECTORY, "lessons/tuo.lesson.yaml"));
  const files = { "a/tuo.lesson.yaml": lesson, "b/tuo.lesson.yaml": lesson };

  assert.deepEqual(getStatuses(await importFiles(t, files, { pool })), ["created", "failed"]);
});

for (const [description, music] of [
  ["a wrong bar", "K:D\nD E | F A B | D E |]"],
  ["an unsupported key", "K:Eb\nE F |]"],
]) {
  test(`lists missing metadata together with ${description}`, async (t) => {
    const problems = await listProblems(t, { "a.abc": `T:Tune\nM:2/4\nL:1/4\nQ:1/4=60\n${music}` });

    assert.match(problems, /lasts 3 quarter notes|--transpose-to/);
    assert.match(problems, /composer is missing/);
    assert.doesNotMatch(problems, /(title|tempo|key) is missing/);
  });
}
