import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { MAX_RECORDS_PER_USER } from "../../src/modules/sync/repository.js";
import { createUserClient } from "../support/clients.js";
import { createTestApp } from "../support/createTestApp.js";

const app = await createTestApp({ after });
const TIMESTAMP = "2027-02-01T10:00:00.000Z";
const PRESET = { name: "Warm-up", bpm: 60, beatsPerBar: 4, accentFirst: true };

function createWrite(id, data = { createdAt: TIMESTAMP }, type = "favourite") {
  return { writeId: randomUUID(), type, id, data };
}

async function putWrites(client, ...writes) {
  return (await client.put("/me/records", { writes })).json();
}

async function getChanges(client, query = "") {
  return (await client.get(`/me/records?${query}`)).json();
}

test("applies a request's writes in order, and keeps a removal as a tombstone", async () => {
  const client = await createUserClient(app);

  await putWrites(client, createWrite("a"), createWrite("b"), createWrite("a", null));

  assert.deepEqual((await getChanges(client)).items, [
    { type: "favourite", id: "b", data: { createdAt: TIMESTAMP } },
    { type: "favourite", id: "a", data: null },
  ]);
});

test("does not let a replayed write undo a later one", async () => {
  const client = await createUserClient(app);
  const addition = createWrite("a");
  await putWrites(client, addition);
  await putWrites(client, createWrite("a", null));

  await putWrites(client, addition);

  assert.equal((await getChanges(client)).items[0].data, null);
});

for (const [description, invalidWrite, expectedMessage] of [
  ["bpm 241", createWrite(randomUUID(), { ...PRESET, bpm: 241 }, "metronomePreset"), /bpm/],
  ["an unknown type", createWrite("a", {}, "constructor"), /type must be one of/],
  ["a NUL character", createWrite("a\u0000"), /id must match/],
  ["data false", createWrite("a", false), /data must be object/],
]) {
  test(`rejects a write with ${description} and applies the others`, async () => {
    const client = await createUserClient(app);

    const { rejections } = await putWrites(client, invalidWrite, createWrite("b"));

    assert.equal(rejections[0].writeId, invalidWrite.writeId);
    assert.match(rejections[0].message, expectedMessage);
    assert.equal((await getChanges(client)).items.length, 1);
  });
}

test("stores practice on a score that is not in the catalogue", async () => {
  const client = await createUserClient(app);
  const session = { scoreId: "withdrawn", startedAt: TIMESTAMP, durationSec: 90, bpm: null };

  await putWrites(client, createWrite(randomUUID(), session, "practiceSession"));

  assert.deepEqual((await getChanges(client)).items[0].data, session);
});

test("returns a name with quotes and half of a surrogate pair unchanged", async () => {
  const client = await createUserClient(app);
  const preset = { ...PRESET, name: '摇指 "\\{,} \ud83c' };

  await putWrites(client, createWrite(randomUUID(), preset, "metronomePreset"));

  assert.deepEqual((await getChanges(client)).items[0].data, preset);
});

test("gives a reader every write of concurrent writers", async () => {
  const client = await createUserClient(app);
  const receivedIds = new Set();
  let since = 0;
  async function readAllPages() {
    const { items, revision, hasMore } = await getChanges(client, `since=${since}&limit=3`);
    items.forEach(({ id }) => receivedIds.add(id));
    since = revision;
    if (hasMore) await readAllPages();
  }

  let pendingCount = 40;
  for (let index = 0; index < 40; index += 1) {
    putWrites(client, createWrite(`score-${index}`)).finally(() => (pendingCount -= 1));
  }
  while (pendingCount > 0) await readAllPages();
  await readAllPages();

  assert.equal(receivedIds.size, 40);
});

test("refuses more than 200 writes in one request", async () => {
  const writes = Array.from({ length: 201 }, () => createWrite("a"));

  assert.equal((await putWrites(await createUserClient(app), ...writes)).code, "invalid_request");
});

test("rejects new records past the limit, and still changes stored ones", async () => {
  const client = await createUserClient(app);
  const recordCount = MAX_RECORDS_PER_USER - 1;
  await app.pool.query(
    `WITH revisions AS (INSERT INTO sync_revisions VALUES ($1, $2))
     INSERT INTO sync_records SELECT $1, 'favourite', n, '{}', n FROM generate_series(1, $2) AS n`,
    [client.user.id, recordCount],
  );
  const excessWrite = createWrite("excess");

  const { rejections } = await putWrites(
    client,
    createWrite("last"),
    excessWrite,
    createWrite("1", null),
  );

  assert.deepEqual(rejections, [
    {
      writeId: excessWrite.writeId,
      message: "The account has reached its limit of 100000 records",
    },
  ]);
  const { items } = await getChanges(client, `since=${recordCount}`);
  assert.deepEqual(
    items.map(({ id }) => id),
    ["last", "1"],
  );
});
