import { createSignedInStore } from "@test/fixtures/accountStore";
import { createUser } from "@test/fixtures/accounts";
import { accountApi } from "@/api/accountApi";
import { savePreference, selectPreference, selectUserScope } from "./preferencesSlice";
import { saveRecord } from "./recordsSlice";
import { signOut } from "./sessionThunks";
import { startBackgroundTasks } from "./startup";

jest.useFakeTimers();

async function switchAccount(app, userId) {
  await app.dispatch(signOut());
  app.account.user = createUser({ id: userId });
  await app.signIn();
}

test("stops a running sync when another account signs in", async () => {
  const app = await createSignedInStore();
  await app.addFavourite("first");
  let respond;
  app.server.setRoute("PUT /me/records", () => new Promise((resolve) => (respond = resolve)));
  const firstSync = app.synchronizeRecords();
  await app.addFavourite("second");
  await switchAccount(app, "user-2");

  respond({ rejections: [] });
  await firstSync;

  expect(app.server.getRequests("PUT /me/records")).toHaveLength(1);
  expect(app.listRecordIds()).toEqual([]);
});

test("keeps a practice session with its owner when sign-out falls between checkpoints", async () => {
  const app = await createSignedInStore();
  const saveCheckpoint = (durationSec) =>
    app.dispatch(saveRecord({ type: "practiceSession", id: "session", data: { durationSec } }));
  await saveCheckpoint(30);
  await app.dispatch(signOut());
  await saveCheckpoint(40);

  await switchAccount(app, "user-2");
  await switchAccount(app, "user-1");

  expect(app.account.uploads.map(({ userId, data }) => [userId, data.durationSec])).toEqual([
    ["user-1", 30],
    ["user-1", 40],
  ]);
});

test("does not cache a response that arrives after another account signed in", async () => {
  const app = await createSignedInStore();
  const { getDeletionPreview } = accountApi.endpoints;
  let respond;
  app.server.setRoute(
    "GET /me/deletion-preview",
    () => new Promise((resolve) => (respond = resolve)),
  );
  app.dispatch(getDeletionPreview.initiate());
  await jest.advanceTimersByTimeAsync(0);
  await switchAccount(app, "user-2");

  respond({ upcomingBookings: [{ id: "first-user-booking" }] });
  await jest.advanceTimersByTimeAsync(0);

  expect(app.select(getDeletionPreview.select()).data).toBeUndefined();
});

test("shows a preference only to the user who saved it", async () => {
  const app = await createSignedInStore();
  const getValue = () => app.select(selectPreference, app.select(selectUserScope), "tempo");
  await app.dispatch(savePreference({ scope: "user-1", name: "tempo", value: 60 }));

  await switchAccount(app, "user-2");
  const secondUserValue = getValue();
  await switchAccount(app, "user-1");

  expect([secondUserValue, getValue()]).toEqual([undefined, 60]);
});

test("erases the hidden records of a deleted account, and no other account's", async () => {
  const app = await createSignedInStore();
  for (const nextUserId of ["user-2", "user-3"]) {
    await app.addFavourite("favourite");
    await switchAccount(app, nextUserId);
  }
  app.account.deletedUserIds = ["user-1"];

  const stopTasks = app.dispatch(startBackgroundTasks());
  await jest.advanceTimersByTimeAsync(100);
  stopTasks();

  const rows = await app.services.database.queryRows(
    "SELECT owner_id FROM records UNION SELECT owner_id FROM sync_queue",
  );
  expect(rows).toEqual([{ owner_id: "user-2" }]);
});
