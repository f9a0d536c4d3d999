import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { importLessonFile } from "../../src/modules/technique-lessons/importLesson.js";
import { createTestApp } from "../support/createTestApp.js";
import { createLessonFields, writeLessonFile } from "./lessonFiles.js";

const IMPORT_COMMAND = fileURLToPath(new URL("../../src/cli/importContent.js", import.meta.url));

async function importLesson(t, app, id, overrides) {
  const filePath = await writeLessonFile(t, id, createLessonFields(overrides));
  return importLessonFile({ pool: app.pool, filePath });
}

async function getLessonPage(app, query) {
  return (await app.inject({ url: "/lessons", query })).json();
}

test("serves an imported lesson with its steps and a playable example", async (t) => {
  const app = await createTestApp(t);

  assert.deepEqual(await importLesson(t, app, "tuo"), { id: "tuo", status: "created" });

  const [lesson] = (await getLessonPage(app)).items;
  assert.equal(lesson.titleChinese, "托");
  assert.deepEqual(
    lesson.steps.map((step) => step.isMistake),
    [false, false, false, true],
  );
  assert.deepEqual(
    lesson.example.playback.notes.map(({ midi, techniqueIds }) => ({ midi, techniqueIds })),
    [{ midi: 69, techniqueIds: ["tuo"] }],
  );
});

test("serves the images of an imported lesson", async (t) => {
  const app = await createTestApp(t);
  await importLesson(t, app, "tuo");
  const [lesson] = (await getLessonPage(app)).items;

  assert.equal((await app.inject(lesson.steps[0].imageUrl)).headers["content-type"], "image/webp");
  assert.equal((await app.inject(lesson.symbolImageUrl)).headers["content-type"], "image/png");
});

test("serves null for the technique, symbol and example of a basics lesson", async (t) => {
  const app = await createTestApp(t);
  await importLesson(t, app, "posture", { techniqueId: undefined, example: undefined });

  const [{ techniqueId, symbolImageUrl, example }] = (await getLessonPage(app)).items;

  assert.deepEqual([techniqueId, symbolImageUrl, example], [null, null, null]);
});

test("skips a file that has not changed", async (t) => {
  const app = await createTestApp(t);
  await importLesson(t, app, "tuo");
  const pageBefore = await getLessonPage(app);

  assert.equal((await importLesson(t, app, "tuo")).status, "unchanged");
  assert.deepEqual(await getLessonPage(app), pageBefore);
});

test("replaces a lesson whose file has changed", async (t) => {
  const app = await createTestApp(t);
  await importLesson(t, app, "tuo");

  assert.equal((await importLesson(t, app, "tuo", { title: "Thumb" })).status, "updated");
  assert.deepEqual(
    (await getLessonPage(app)).items.map((lesson) => lesson.title),
    ["Thumb"],
  );
});

test("omits a withdrawn lesson from the list", async (t) => {
  const app = await createTestApp(t);
  await importLesson(t, app, "tuo");
  await importLesson(t, app, "gou");

  await importLesson(t, app, "tuo", { isWithdrawn: true });

  assert.deepEqual(
    (await getLessonPage(app)).items.map(({ id }) => id),
    ["gou"],
  );
});

test("lists a lesson again once its file no longer withdraws it", async (t) => {
  const app = await createTestApp(t);
  await importLesson(t, app, "tuo", { isWithdrawn: true });

  await importLesson(t, app, "tuo");

  assert.equal((await getLessonPage(app)).items.length, 1);
});

test("stores nothing in a dry run", async (t) => {
  const app = await createTestApp(t);
  const filePath = await writeLessonFile(t, "tuo");

  const { status } = await importLessonFile({ pool: app.pool, filePath, dryRun: true });

  assert.equal(status, "valid");
  assert.deepEqual((await getLessonPage(app)).items, []);
});

test("pages through lessons in teaching order, then by id", async (t) => {
  const app = await createTestApp(t);
  await importLesson(t, app, "mo", { order: 20 });
  await importLesson(t, app, "gou", { order: 20 });
  await importLesson(t, app, "tuo", { order: 10 });

  const firstPage = await getLessonPage(app, { limit: 2 });
  const secondPage = await getLessonPage(app, { limit: 2, cursor: firstPage.nextCursor });

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    ["tuo", "gou", "mo"],
  );
  assert.equal(secondPage.nextCursor, null);
});

test("the import command names the file and field of a malformed lesson", async (t) => {
  const fields = createLessonFields();
  delete fields.steps[1].caption;
  const filePath = await writeLessonFile(t, "tuo", fields);

  const command = promisify(execFile)(process.execPath, [IMPORT_COMMAND, filePath, "--dry-run"], {
    env: {},
  });

  await assert.rejects(command, {
    code: 1,
    stderr: /tuo\.lesson\.yaml: step 2 caption is required/,
  });
});
