import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { gunzipSync } from "node:zlib";
import { createResponseCache } from "../../src/http/responseCache.js";
import { createObjectSchema } from "../../src/http/schemas.js";
import { createTestApp } from "../support/createTestApp.js";

const app = await createTestApp({ after });
const sendCachedJson = createResponseCache({ maxEntryCount: 2 });
const schema = { response: { 200: createObjectSchema({ loadId: { type: "string" } }) } };
app.get("/test/:version", { schema }, ({ params }, reply) =>
  sendCachedJson(reply, params.version, () => ({ loadId: randomUUID(), privateField: true })),
);

async function getBody(version) {
  return (await app.inject(`/test/${version}`)).json();
}

test("loads a body once per cache key", async () => {
  assert.deepEqual(await getBody(1), await getBody(1));
  assert.notDeepEqual(await getBody(1), await getBody(2));
});

test("evicts the least recently used entry", async () => {
  const firstBody = await getBody(1);
  await getBody(2);
  await getBody(3);

  assert.notDeepEqual(await getBody(1), firstBody);
});

test("omits the fields that the response schema lacks", async () => {
  assert.deepEqual(Object.keys(await getBody(1)), ["loadId"]);
});

test("compresses for a client that accepts gzip", async () => {
  const response = await app.inject({ url: "/test/1", headers: { "accept-encoding": "br, gzip" } });

  assert.equal(response.headers["content-encoding"], "gzip");
  assert.deepEqual(JSON.parse(gunzipSync(response.rawPayload)), await getBody(1));
});

test("returns 304 for a current ETag", async () => {
  const { etag } = (await app.inject("/test/1")).headers;

  const response = await app.inject({ url: "/test/1", headers: { "if-none-match": etag } });

  assert.equal(response.statusCode, 304);
});
