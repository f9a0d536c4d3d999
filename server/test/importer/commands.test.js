import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { createTestApp } from "../support/createTestApp.js";
import { insertScore } from "../support/insertScore.js";
import { createAbc, createDirectory, importFiles } from "./support.js";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

const app = await createTestApp({ after });

/** Runs an npm script as an editor does, with the current directory `cwd`. */
function runScript(scriptArguments, { cwd, databaseUrl = app.config.databaseUrl } = {}) {
  const { PATH, HOME } = process.env;
  return spawnSync("npm", ["run", "--silent", "--prefix", SERVER_DIRECTORY, ...scriptArguments], {
    cwd,
    env: { PATH, HOME, ...(databaseUrl && { DATABASE_URL: databaseUrl }) },
    encoding: "utf8",
  });
}

async function getStatusCode(id) {
  return (await app.inject(`/scores/${id}`)).statusCode;
}

test("content:import names the file, bar and cause of a failure, and exits with 1", async (t) => {
  const cwd = await createDirectory(t, {
    "my scores/bad.abc": createAbc({ id: "bad", music: "D E | F A B | D E |]" }),
    "my scores/good.abc": createAbc({ id: "good" }),
  });

  const { status, stdout, stderr } = runScript(["content:import", "--", "my scores"], { cwd });

  assert.equal(status, 1);
  assert.match(stderr, /^my scores\/bad\.abc: bar 2: \w+/m);
  assert.match(stdout, /^1 created, 1 failed$/m);
});

test("content:import --dry-run needs no database", async (t) => {
  const cwd = await createDirectory(t, { "a.abc": createAbc() });

  const { status, stdout } = runScript(["content:import", "--", "a.abc", "--dry-run"], {
    cwd,
    databaseUrl: null,
  });

  assert.equal(status, 0);
  assert.match(stdout, /nothing stored: 1 valid/);
});

test("content:import and content:preview print what a score omits from its file", async (t) => {
  const cwd = await createDirectory(t, { "a.abc": createAbc({ music: 'D E | "D"F A |]' }) });

  for (const scriptArguments of [
    ["content:import", "--", "a.abc", "--dry-run"],
    ["content:preview", "--", "a.abc", "--output", "output"],
  ]) {
    const { status, stderr } = runScript(scriptArguments, { cwd, databaseUrl: null });

    assert.equal(status, 0);
    assert.match(stderr, /^notice: a\.abc: bar 2: chord symbols .* omitted$/m);
  }
});

test("content:import stores nothing when npm consumes --dry-run", async (t) => {
  const cwd = await createDirectory(t, { "a.abc": createAbc({ id: "consumed" }) });

  const { stderr } = runScript(["content:import", "a.abc", "--dry-run"], { cwd });

  assert.match(stderr, /npm consumed --dry-run/);
  assert.equal(await getStatusCode("consumed"), 404);
});

test("content:import fails for a directory without content", async (t) => {
  const { status, stderr } = runScript(["content:import", "--", await createDirectory(t, {})]);

  assert.equal(status, 1);
  assert.match(stderr, /Found no score or lesson/);
});

test("content:preview writes the same files for a source file and for its stored score", async (t) => {
  const files = { "a.abc": createAbc({ id: "shown" }) };
  const cwd = await createDirectory(t, files);
  await importFiles(t, files, { pool: app.pool });

  for (const argument of ["a.abc", "shown"]) {
    runScript(["content:preview", "--", argument, "--output", `output-${argument}`], { cwd });

    const fileNames = await readdir(path.join(cwd, `output-${argument}`));
    assert.deepEqual(fileNames, ["shown-cover.png", "shown-page-1.png"]);
  }
});

test("content:withdraw removes a score until it is restored", async () => {
  await insertScore(app.pool, { id: "retired" });

  runScript(["content:withdraw", "--", "retired"]);
  assert.equal(await getStatusCode("retired"), 404);
  assert.match(runScript(["content:list"]).stdout, /^retired +withdrawn /m);

  runScript(["content:withdraw", "--", "retired", "--restore"]);
  assert.equal(await getStatusCode("retired"), 200);
});

test("content:withdraw fails for an unknown id", () => {
  const { status, stderr } = runScript(["content:withdraw", "--", "unknown"]);

  assert.equal(status, 1);
  assert.match(stderr, /No score has the id unknown/);
});
