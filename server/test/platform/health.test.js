import assert from "node:assert/strict";
import { test } from "node:test";
import { createTestApp } from "../support/createTestApp.js";

test("is ready when the database responds", async (t) => {
  const app = await createTestApp(t);

  const response = await app.inject("/ready");

  assert.deepEqual(response.json(), { status: "ok" });
});
