import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import sharp from "sharp";
import {
  createBookingApp,
  createConfirmedBooking,
  createTeacherClient,
  PROFILE,
} from "../bookings/support.js";
import { createClient, createUserClient } from "../support/clients.js";

const PUBLIC_PATH =
  /^\/(health|ready|images|scores|lessons|teachers|specialities|auth|payments\/webhook)(\/|$)/;
const OWNER_READ_PATHS = ["/me", "/me/records", "/bookings", "/slots", "/teaching/profile"];
const PRIVATE_TEXT = "private-to-the-owner";

const { paths } = JSON.parse(readFileSync(new URL("../../openapi.json", import.meta.url)));
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);

const app = await createBookingApp({ after });
const { learnerClient, teacherClient, booking, slot } = await createConfirmedBooking(app, {
  note: PRIVATE_TEXT,
});
const openSlot = (await teacherClient.post("/slots", { startAt: "2027-03-09T09:00:00Z" })).json();
const favourite = { type: "favourite", id: "jasmine-flower" };
const favouritedAt = "2001-02-03T04:05:06Z";
await learnerClient.put("/me/records", {
  writes: [{ ...favourite, writeId: randomUUID(), data: { createdAt: favouritedAt } }],
});
const owners = [learnerClient, teacherClient];
const otherUsers = [await createUserClient(app), await createTeacherClient(app)];
const photo = sharp({ create: { width: 300, height: 300, channels: 3, background: "white" } });

const OWNED_IDS = { bookings: booking.id, slots: openSlot.id };
const REQUEST_BODIES = {
  createBooking: { slotId: slot.id },
  cancelBooking: { reason: "Unwell" },
  rateBooking: { stars: 1 },
  reportBookingProblem: { message: "Absent" },
  createSlot: { startAt: openSlot.startAt },
  putTeachingProfile: { ...PROFILE, id: teacherClient.teacherId, school: "Other School" },
  putTeachingPhoto: { data: (await photo.png().toBuffer()).toString("base64") },
  putRecords: { writes: [{ ...favourite, writeId: randomUUID(), data: null }] },
  updateProfile: { id: learnerClient.user.id, displayName: "Other User" },
  deleteAccount: { id: learnerClient.user.id, password: "incorrect" },
};

function callOperation(client, { method, path, operationId }) {
  const url = path.replace(/(\w+)\/\{id\}/, (_, name) => `${name}/${OWNED_IDS[name]}`);
  return client[method](url, REQUEST_BODIES[operationId]);
}

function readOwnerData() {
  return Promise.all(
    owners.flatMap((owner) => OWNER_READ_PATHS.map(async (path) => (await owner.get(path)).body)),
  );
}

test("the OpenAPI file lists every route", async () => {
  assert.deepEqual(Object.keys(app.swagger().paths).sort(), Object.keys(paths).sort());
});

test("every route outside the public catalogue and sign-in is private", () => {
  const unprotected = operations.filter(
    ({ path, security }) => !security && !PUBLIC_PATH.test(path),
  );

  assert.deepEqual(unprotected, []);
});

for (const operation of operations.filter(({ security }) => security)) {
  const name = `${operation.method.toUpperCase()} ${operation.path}`;

  test(`${name} refuses a guest and an unknown token`, async () => {
    for (const headers of [{}, { authorization: `Bearer ${learnerClient.refreshToken}` }]) {
      const response = await callOperation(createClient(app, headers), operation);

      assert.equal(response.statusCode, 401);
    }
  });

  test(`${name} neither shows nor changes the owner's data for another user`, async () => {
    const ownerData = await readOwnerData();
    const ownerValues = [
      booking.id,
      openSlot.id,
      favouritedAt,
      ...owners.map(({ user }) => user.email),
    ];

    for (const otherUser of otherUsers) {
      const { statusCode, body } = await callOperation(otherUser, operation);

      // A 400 would mean that the request never reached the access check.
      assert.ok(statusCode !== 400 && statusCode < 500, body);
      if (operation.path.includes("{")) {
        assert.ok([403, 404].includes(statusCode), body);
      } else {
        assert.ok(!ownerValues.some((value) => body.includes(value)), body);
      }
      assert.ok(!body.includes(PRIVATE_TEXT), body);
    }
    assert.deepEqual(await readOwnerData(), ownerData);
  });
}
