import assert from "node:assert/strict";
import { after, test } from "node:test";
import { runInTransaction } from "../../src/database/pool.js";
import { findImageData, storeImage } from "../../src/modules/images/repository.js";
import { createTestApp } from "../support/createTestApp.js";

const { pool } = await createTestApp({ after });

test("rolls back when the callback rejects", async () => {
  let imageUrl;

  const transaction = runInTransaction(pool, async (client) => {
    imageUrl = await storeImage(client, { data: Buffer.from([1]), extension: "png" });
    throw new Error("refused");
  });

  await assert.rejects(transaction, /refused/);
  assert.equal(await findImageData(pool, imageUrl.split("/").at(-1)), null);
});

test("rejects when the callback catches the error of a statement", async () => {
  const transaction = runInTransaction(pool, (client) =>
    client.query("SELECT 1 / 0").catch(() => "ignored"),
  );

  await assert.rejects(transaction, /rolled back/);
});
