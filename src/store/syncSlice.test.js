import { FakeApiError } from "@test/fakes/server";
import { createSignedInStore, FAVOURITE_DATA } from "@test/fixtures/accountStore";
import { refuseRoute, serveAccount } from "@test/fixtures/accounts";
import { removeRecord } from "./recordsSlice";
import { startBackgroundTasks } from "./startup";
import { discardRejectedWrites, retryRejectedWrites, selectSyncStatus } from "./syncSlice";
import { selectToast } from "./toastSlice";

jest.useFakeTimers();

const listRejectedIds = (app) => app.select(selectSyncStatus).rejectedWrites.map(({ id }) => id);

async function createStoreWithRejection() {
  const app = await createSignedInStore();
  app.account.rejectedIds = ["invalid"];
  await app.addFavourite("invalid");
  await app.addFavourite("valid");
  await app.synchronizeRecords();
  app.account.rejectedIds = [];
  return app;
}

test("stores neither the record nor its queue entry when one of them fails", async () => {
  const app = await createSignedInStore();
  await app.services.database.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON sync_queue BEGIN SELECT RAISE(ABORT, 'full'); END",
  );

  expect(await app.addFavourite("a")).toBe(false);
  await app.restartApp();
  expect(app.listRecordIds()).toEqual([]);
});

test("replays the queue in order after a restart", async () => {
  const app = await createSignedInStore();
  await app.addFavourite("b");
  await app.addFavourite("a");
  await app.dispatch(removeRecord({ type: "favourite", id: "b" }));

  await app.restartApp();
  await app.synchronizeRecords();

  expect(app.account.uploads.map(({ id, data }) => [id, data])).toEqual([
    ["b", FAVOURITE_DATA],
    ["a", FAVOURITE_DATA],
    ["b", null],
  ]);
});

test("reports a rejected write and uploads the rest", async () => {
  const app = await createStoreWithRejection();

  expect(app.listUploadedIds()).toEqual(["valid"]);
  expect(listRejectedIds(app)).toEqual(["invalid"]);
  expect(app.select(selectToast).message).toMatch(/couldn’t be backed up/);
});

test("isolates the write that makes the server refuse a whole request", async () => {
  const app = await createSignedInStore();
  for (const id of ["a", "b", "oversized", "c", "d"]) await app.addFavourite(id);
  app.server.setRoute("PUT /me/records", ({ body }) => {
    if (body.writes.some(({ id }) => id === "oversized")) throw new FakeApiError(413, "too_large");
    app.account.uploads.push(...body.writes);
    return { rejections: [] };
  });

  await app.synchronizeRecords();

  expect(app.listUploadedIds()).toEqual(["a", "b", "c", "d"]);
  expect(listRejectedIds(app)).toEqual(["oversized"]);
});

test("uploads a rejected write on retry", async () => {
  const app = await createStoreWithRejection();

  await app.dispatch(retryRejectedWrites());

  expect(app.listUploadedIds()).toEqual(["valid", "invalid"]);
  expect(listRejectedIds(app)).toEqual([]);
});

test("undoes a rejected write on discard", async () => {
  const app = await createStoreWithRejection();

  await app.dispatch(discardRejectedWrites());

  expect(app.listRecordIds()).toEqual(["valid"]);
  expect(listRejectedIds(app)).toEqual([]);
});

test("forgets a rejected write once a later one replaces it", async () => {
  const app = await createStoreWithRejection();

  await app.addFavourite("invalid");
  await app.synchronizeRecords();

  expect(listRejectedIds(app)).toEqual([]);
});

test("uploads by itself when the network returns", async () => {
  const app = await createSignedInStore();
  const stopTasks = app.dispatch(startBackgroundTasks());
  app.services.network.setIsConnected(false);
  await app.addFavourite("offline");
  await jest.advanceTimersByTimeAsync(60_000);

  app.services.network.setIsConnected(true);
  await jest.advanceTimersByTimeAsync(100);
  stopTasks();

  expect(app.listUploadedIds()).toEqual(["offline"]);
});

test("retries a server error with growing delays", async () => {
  const app = await createSignedInStore();
  await app.addFavourite("a");
  refuseRoute(app.server, "PUT /me/records", 500, "internal_error");
  const stopTasks = app.dispatch(startBackgroundTasks());

  await jest.advanceTimersByTimeAsync(36_000);
  const attemptCount = app.server.getRequests("PUT /me/records").length;
  const recoveredAccount = serveAccount(app.server);
  await jest.advanceTimersByTimeAsync(40_000);
  stopTasks();

  // At 0, 5, 15 and 35 seconds.
  expect(attemptCount).toBe(4);
  expect(recoveredAccount.uploads).toHaveLength(1);
});
