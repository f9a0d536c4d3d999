import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createUserClient } from "../support/clients.js";
import { createTestApp } from "../support/createTestApp.js";
import { OPERATIONS } from "./operations.js";

const BODY_LIMIT_BYTES = 256 * 1024;
const BODY_LIMIT_BYTES_BY_OPERATION = { putTeachingPhoto: 8 * 1024 * 1024 + 1024 };

function isUnbounded(schema) {
  const types = [schema.type].flat();
  if (schema.enum) return false;
  if (types.includes("string")) return schema.maxLength === undefined;
  if (types.includes("array")) return schema.maxItems === undefined;
  return schema.type === undefined;
}

/** Returns the location of each string, array and untyped value that has no bound. */
function findUnboundedLocations(schema, location) {
  const children = { ...schema.properties, ...(schema.items && { "[]": schema.items }) };
  return [
    ...(isUnbounded(schema) ? [location] : []),
    ...Object.entries(children).flatMap(([name, child]) =>
      findUnboundedLocations(child, `${location}.${name}`),
    ),
  ];
}

test("every string and array in a request has a bound", () => {
  const locations = OPERATIONS.flatMap(({ operationId, schemas }) =>
    findUnboundedLocations({ type: "object", properties: schemas }, operationId),
  );

  // A record's data is validated per write, against the schema of its type.
  assert.deepEqual(locations, ["putRecords.body.writes.[].data"]);
});

test("every page size has a maximum", () => {
  const unboundedOperations = OPERATIONS.filter(({ schemas }) => {
    const { limit } = schemas.query.properties;
    return limit && limit.maximum === undefined;
  });

  assert.deepEqual(unboundedOperations, []);
});

test("every operation refuses a body one byte over its limit", async (t) => {
  const app = await createTestApp(t);
  const { accessToken } = await createUserClient(app, { role: "teacher" });

  for (const { operationId, method, path, contentType = "application/json" } of OPERATIONS) {
    if (method === "GET") continue;
    const limitBytes = BODY_LIMIT_BYTES_BY_OPERATION[operationId] ?? BODY_LIMIT_BYTES;

    const response = await app.inject({
      method,
      url: path.replace("{id}", randomUUID()),
      headers: { authorization: `Bearer ${accessToken}`, "content-type": contentType },
      payload: "x".repeat(limitBytes + 1),
    });

    assert.equal(response.json().code, "body_too_large", operationId);
  }
});
