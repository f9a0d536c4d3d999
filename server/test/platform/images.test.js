import assert from "node:assert/strict";
import { after, test } from "node:test";
import { storeImage } from "../../src/modules/images/repository.js";
import { createTestApp } from "../support/createTestApp.js";

const app = await createTestApp({ after });
const image = { data: Buffer.from([137, 80, 78, 71]), extension: "png" };

test("serves a stored image as immutable", async () => {
  const response = await app.inject(await storeImage(app.pool, image));

  assert.deepEqual(response.rawPayload, image.data);
  assert.equal(response.headers["content-type"], "image/png");
  assert.match(response.headers["cache-control"], /immutable/);
});

test("gives identical content the same URL", async () => {
  assert.equal(await storeImage(app.pool, image), await storeImage(app.pool, image));
});

test("returns 404 for an unknown image", async () => {
  const response = await app.inject(`/images/${"0".repeat(64)}.png`);

  assert.equal(response.statusCode, 404);
  assert.equal(response.json().code, "image_not_found");
});
