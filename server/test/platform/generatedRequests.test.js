// FUZZ_SEED and FUZZ_REQUEST_COUNT select a longer or different run.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { addDuration, DAY_MS } from "../../src/durations.js";
import { storeImage } from "../../src/modules/images/repository.js";
import {
  createBookingApp,
  createCompletedBooking,
  createConfirmedBooking,
  createHold,
  createOpenSlot,
  createTeacherClient,
} from "../bookings/support.js";
import { createUserClient, TEST_PASSWORD } from "../support/clients.js";
import { insertScore } from "../support/insertScore.js";
import { createMalformedRequests, createRequests } from "./arbitraryRequests.js";
import { OPERATIONS } from "./operations.js";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 15);
// A generated request has no valid PKCE verifier or webhook signature.
const OPERATIONS_WITHOUT_SUCCESS = ["exchangeAuthorizationCode", "receivePaymentWebhook"];

const app = await createBookingApp({ after });
const canvas = { width: 8, height: 8, channels: 3, background: "white" };
const photo = await sharp({ create: canvas }).png().toBuffer();
const imageUrl = await storeImage(app.pool, { data: photo, extension: "png" });
await insertScore(app.pool, { id: "jasmine-flower" });

/** Creates a completed, a started, an upcoming and a held booking, and returns their ids. */
async function createBookingIds(clients) {
  const completed = await createCompletedBooking(app, clients);
  const started = await createConfirmedBooking(app, clients);
  app.clock.setNow(new Date(started.booking.startAt));
  const upcoming = await createConfirmedBooking(app, clients);
  const held = await createHold(app, { ...clients, hoursUntilStart: 50 });
  return [completed, started, upcoming, held].map(({ booking }) => booking.id);
}

/** Creates a learner and a teacher, and the values with which requests reach existing rows. */
async function createScenario({ operationId, path }) {
  // Starts a new window for every rate limit.
  app.clock.advanceBy(DAY_MS);
  const learnerClient = await createUserClient(app);
  const teacherClient = await createTeacherClient(app);
  const clients = { learnerClient, teacherClient };
  const resourceName = path.split("/")[1];
  const bookingIds = path.includes("bookings") ? await createBookingIds(clients) : [];
  const { slot } = await createOpenSlot(app, { teacherClient, hoursUntilStart: 52 });
  const ids = { bookings: bookingIds, teachers: [slot.teacherId], slots: [slot.id] }[resourceName];
  const timestamp = "2027-03-01T09:00:00Z";
  const isPhoto = operationId === "putTeachingPhoto";
  const knownValues = {
    id: ids ?? ["jasmine-flower"],
    slotId: [slot.id],
    fileName: [imageUrl.split("/").at(-1)],
    startAt: [addDuration(app.clock.getNow(), DAY_MS).toISOString()],
    timeZone: ["Asia/Shanghai"],
    password: [TEST_PASSWORD],
    client_id: ["yanzhu-app"],
    grant_type: ["authorization_code", "refresh_token"],
    refresh_token: [learnerClient.refreshToken],
    priceMinor: [4500],
    type: ["favourite", "lessonProgress", "metronomePreset", "practiceSession"],
    data: isPhoto ? [photo.toString("base64")] : [null, { createdAt: timestamp }],
  };
  return {
    accessTokens: [null, learnerClient.accessToken, teacherClient.accessToken],
    knownValues,
  };
}

function sampleRequests(operation, knownValues, seed) {
  const arbitraries = [
    [createRequests(operation, { knownValues, isInvalid: true }), REQUEST_COUNT],
    [createRequests(operation, { knownValues, isInvalid: false }), REQUEST_COUNT],
    [createMalformedRequests(operation, { knownValues }), operation.method === "GET" ? 0 : 5],
  ];
  return arbitraries.flatMap(([arbitrary, numRuns]) => fc.sample(arbitrary, { seed, numRuns }));
}

for (const operation of OPERATIONS) {
  const { operationId, method, path } = operation;

  test(`${method} ${path} never fails for a guest, a learner or a teacher`, async () => {
    const { accessTokens, knownValues } = await createScenario(operation);
    let successCount = 0;

    for (const [roleIndex, accessToken] of accessTokens.entries()) {
      const authorization = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
      for (const request of sampleRequests(operation, knownValues, SEED + roleIndex)) {
        const headers = { ...request.headers, ...authorization };
        const response = await app.inject({ ...request, headers });

        const description = `${response.body} for ${JSON.stringify(request).slice(0, 1000)}`;
        assert.ok(response.statusCode < 500, description);
        if (response.statusCode < 400) successCount += 1;
        else assert.equal(typeof response.json().code, "string", description);
      }
    }

    const isSuccessExpected = !OPERATIONS_WITHOUT_SUCCESS.includes(operationId);
    assert.ok(successCount > 0 || !isSuccessExpected, "no request got past the refusals");
  });
}
