import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createTestApp } from "../support/createTestApp.js";

const app = await createTestApp({ after });
app.post("/test/failure", () => {
  throw new Error("secret detail");
});

test("returns a code and a message for an unknown route", async () => {
  const response = await app.inject("/unknown");

  assert.equal(response.statusCode, 404);
  assert.deepEqual(Object.keys(response.json()), ["code", "message"]);
});

test("rejects a malformed URL with the API's error shape", async () => {
  const response = await app.inject("/images/%E0%A4%A");

  assert.equal(response.statusCode, 400);
  assert.equal(response.json().code, "invalid_request");
});

test("hides the details of an unexpected error", async () => {
  const response = await app.inject({ method: "POST", url: "/test/failure" });

  assert.equal(response.statusCode, 500);
  assert.doesNotMatch(response.body, /secret/);
});

test("rejects a body over 256 KiB", async () => {
  const payload = { text: "x".repeat(256 * 1024) };

  const response = await app.inject({ method: "POST", url: "/test/failure", payload });

  assert.equal(response.json().code, "body_too_large");
});
