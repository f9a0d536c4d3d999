import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startDevServer } from "../../dev/startDevServer.js";
import { createClient, createUserClient } from "../support/clients.js";
import { createTestDatabase } from "../support/testDatabase.js";
import { waitUntil } from "../support/waitUntil.js";
import { readJson } from "./support.js";

const PHONE_HOST = "computer.example:3000";
const { databaseUrl, dropDatabase } = await createTestDatabase();
let server = await startServer();
after(() => server.stopServer().then(dropDatabase));

function startServer() {
  const previewOrigin = "http://localhost:8082";
  const address = { host: "127.0.0.1", publicHost: "localhost", port: 0 };
  return startDevServer({ databaseUrl, previewOrigin, ...address });
}

async function listTeachers() {
  return readJson(await server.app.inject("/teachers")).items;
}

/** Holds the last open demo slot and opens its payment page, as a phone on the LAN would. */
async function openPaymentPage() {
  const { accessToken } = await createUserClient(server.app);
  const headers = { authorization: `Bearer ${accessToken}`, host: PHONE_HOST };
  const getClient = () => createClient(server.app, headers);
  const [teacher] = await listTeachers();
  const slots = readJson(await server.app.inject(`/teachers/${teacher.id}/slots`)).items;
  const { id } = readJson(await getClient().post("/bookings", { slotId: slots.at(-1).id }), 201);
  const paymentUrl = new URL(readJson(await getClient().post(`/bookings/${id}/pay`)).paymentUrl);
  return {
    paymentUrl,
    submitCard: (mode) => getClient().post(paymentUrl.pathname, { mode }),
    cancelBooking: () => getClient().post(`/bookings/${id}/cancel`),
    getBooking: async () => readJson(await getClient().get(`/bookings/${id}`)),
  };
}

function waitForField(getBooking, fieldName, expectedValue) {
  return waitUntil(async () => (await getBooking())[fieldName] === expectedValue);
}

test("seeds teachers who each have a portrait and an open slot", async () => {
  const teachers = await listTeachers();

  assert.equal(teachers.filter(({ photoUrl, nextSlotAt }) => photoUrl && nextSlotAt).length, 6);
});

test("serves the payment pages at the caller's host, and allows them in a frame", async () => {
  const { paymentUrl, submitCard } = await openPaymentPage();
  const paymentPage = await server.app.inject(paymentUrl.pathname);
  const { location } = (await submitCard("success")).headers;

  assert.equal(paymentUrl.host, PHONE_HOST);
  assert.match(location, /^\/payments\/return\?result=submitted/);
  for (const { statusCode, headers } of [paymentPage, await server.app.inject(location)]) {
    assert.equal(statusCode, 200);
    assert.equal(headers["x-frame-options"] ?? headers["content-security-policy"], undefined);
  }
});

test("a declined card can be retried on the same page", async () => {
  const { submitCard, getBooking } = await openPaymentPage();

  assert.match((await submitCard("decline")).body, /Your card was declined/);
  await submitCard("success");

  await waitForField(getBooking, "state", "confirmed");
});

test("a restart seeds nothing twice, and its worker refunds an earlier payment", async () => {
  const { submitCard, cancelBooking, getBooking } = await openPaymentPage();
  await submitCard("success");
  await waitForField(getBooking, "state", "confirmed");
  const teachers = await listTeachers();

  await server.stopServer();
  server = await startServer();
  await cancelBooking();

  await waitForField(getBooking, "refundStatus", "succeeded");
  const getRatingCounts = (items) => items.map(({ id, ratingCount }) => [id, ratingCount]);
  assert.deepEqual(getRatingCounts(await listTeachers()), getRatingCounts(teachers));
});
