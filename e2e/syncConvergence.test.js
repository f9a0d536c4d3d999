import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import { ACCESS_TOKEN_LIFETIME_MS } from "../server/src/modules/auth/grants.js";
import { createUserClient } from "../server/test/support/clients.js";
import { createTestApp } from "../server/test/support/createTestApp.js";
import { deleteRecord, getRecordsByType, upsertRecord } from "../src/database/recordsRepository.js";
import { createSyncClient } from "./support/syncClient.js";

const app = await createTestApp({ after });

const RECORD_KEYS = [
  { type: "favourite", id: "jasmine-flower" },
  { type: "lessonProgress", id: "tuo" },
  { type: "metronomePreset", id: randomUUID() },
  { type: "practiceSession", id: randomUUID() },
];
const TYPES = RECORD_KEYS.map(({ type }) => type);
// The second device's clock is 20 years behind.
const DEVICE_YEARS = [2027, 2007];

const editArbitrary = fc.record({ key: fc.constantFrom(...RECORD_KEYS), isRemoval: fc.boolean() });
const faultArbitrary = fc.constantFrom("none", "none", "offline", "lostResponse", "lateRequest");
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  edits: fc.array(editArbitrary, { maxLength: 3 }),
  // One entry for each request of the step's sync: its fault, and an edit made while it is in flight.
  requests: fc.array(
    fc.record({ fault: faultArbitrary, edit: fc.option(editArbitrary, { freq: 2 }) }),
    { maxLength: 4 },
  ),
  event: fc.constantFrom("none", "restart", "tokenExpiry", "lateDelivery"),
});

// Rare among random steps: a write is applied unacknowledged and overwritten, and its retry fails.
const OVERWRITTEN_UNACKNOWLEDGED_WRITE = [
  { deviceIndex: 0, edits: [{ key: RECORD_KEYS[0] }], requests: [{ fault: "lostResponse" }] },
  { deviceIndex: 1, edits: [{ key: RECORD_KEYS[0] }], requests: [] },
  { deviceIndex: 0, edits: [], requests: [{ fault: "offline" }] },
];

/** Returns data that no other edit of the run has. */
function createData(type, year, editNumber) {
  const timestamp = new Date(Date.UTC(year, 0, 1, 0, 0, editNumber)).toISOString();
  return {
    favourite: { createdAt: timestamp },
    lessonProgress: { learnedAt: timestamp },
    metronomePreset: { name: `#${editNumber}`, bpm: 60, beatsPerBar: 4, accentFirst: true },
    practiceSession: { scoreId: null, startedAt: timestamp, durationSec: 30 + editNumber },
  }[type];
}

/** Delivers requests to the real server, and logs each write when it first arrives. */
function createNetwork() {
  const arrivals = new Map();

  async function deliverRequest(deviceIndex, { url, method, params, headers, data }) {
    const response = await app.inject({ url, method, query: params, headers, payload: data });
    const { statusCode: status } = response;
    if (status !== 200)
      throw Object.assign(new Error(), { response: { status, data: response.json() } });
    for (const { writeId, ...write } of data?.writes ?? []) {
      if (!arrivals.has(writeId)) arrivals.set(writeId, { deviceIndex, write });
    }
    return { data: response.json() };
  }

  return { arrivals, lateDeliveries: [], deliverRequest };
}

async function createDevice(network, user, deviceIndex) {
  const device = { writes: [], scriptedRequests: [], editRecord };

  async function editRecord({ key, isRemoval }) {
    const data = isRemoval
      ? null
      : createData(key.type, DEVICE_YEARS[deviceIndex], device.writes.length * 2 + deviceIndex);
    device.writes.push({ ...key, data });
    await (isRemoval ? deleteRecord : upsertRecord)(device.client.database, {
      userId: user.id,
      ...key,
      data,
    });
  }

  async function sendRequest(config) {
    const { fault = "none", edit } = device.scriptedRequests.shift() ?? {};
    const deliverRequest = () => network.deliverRequest(deviceIndex, config).catch(() => {});
    if (edit) await editRecord(edit);
    if (fault === "none") return network.deliverRequest(deviceIndex, config);
    if (fault === "lostResponse") await deliverRequest();
    if (fault === "lateRequest" && config.method === "PUT")
      network.lateDeliveries.push(deliverRequest);
    throw new Error("Network Error");
  }

  device.client = await createSyncClient(app, {
    user,
    httpClient: { request: sendRequest },
    batchSize: 2,
  });
  return device;
}

async function deliverLateRequests(network) {
  for (const deliverRequest of network.lateDeliveries.splice(0)) await deliverRequest();
}

async function runStep(network, device, { edits, requests, event }) {
  for (const edit of edits) await device.editRecord(edit);
  device.scriptedRequests = [...requests];
  await device.client.synchronizeRecords();
  device.scriptedRequests = [];
  if (event === "restart") await device.client.restartApp();
  if (event === "tokenExpiry") app.clock.advanceBy(ACCESS_TOKEN_LIFETIME_MS);
  if (event === "lateDelivery") await deliverLateRequests(network);
}

/** The last write to reach the server decides each record. */
function getExpectedRecords(arrivals) {
  const records = Object.fromEntries(TYPES.map((type) => [type, {}]));
  for (const { write } of arrivals) {
    records[write.type] = write.data ? { [write.id]: { id: write.id, ...write.data } } : {};
  }
  return records;
}

async function checkConvergence(steps) {
  const { user } = await createUserClient(app);
  const network = createNetwork();
  const devices = [await createDevice(network, user, 0), await createDevice(network, user, 1)];

  for (const step of steps) await runStep(network, devices[step.deviceIndex], step);
  for (const device of devices) await device.client.synchronizeRecords();
  await deliverLateRequests(network);

  const arrivals = [...network.arrivals.values()];
  for (const [index, { client, writes }] of devices.entries()) {
    assert.equal((await client.synchronizeRecords()).error, null);
    const ownArrivals = arrivals.filter(({ deviceIndex }) => deviceIndex === index);
    assert.deepEqual(
      ownArrivals.map(({ write }) => write),
      writes,
    );
    assert.deepEqual(
      await getRecordsByType(client.database, { userId: user.id, types: TYPES }),
      getExpectedRecords(arrivals),
    );
  }
}

test("two devices converge and lose no write, despite network faults and restarts", () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }), checkConvergence),
    { seed: 20270110, numRuns: 60, examples: [[OVERWRITTEN_UNACKNOWLEDGED_WRITE]] },
  ));
