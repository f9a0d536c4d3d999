import { createAccountStore, createSignedInStore } from "@test/fixtures/accountStore";
import { refuseRoute, serveAccount } from "@test/fixtures/accounts";
import { createMemoryDatabase } from "@test/fakes/database";
import { refreshProfile } from "./profileThunks";
import { saveRecord } from "./recordsSlice";
import { selectUser } from "./sessionSlice";
import { revokeEndedSessions, signOut, startSignInResumption } from "./sessionThunks";
import { selectToast } from "./toastSlice";

jest.useFakeTimers();

const countRecords = async ({ services }) =>
  (await services.database.queryRows("SELECT id FROM records")).length;

test("stays a guest and shows an error when the server is unreachable", async () => {
  const app = await createAccountStore();
  app.server.isReachable = false;

  expect(await app.signIn()).toBeNull();
  expect(app.select(selectToast).message).toMatch(/can’t reach Yanzhu/);
});

test("stays a guest without an error when the sign-in page is closed", async () => {
  const app = await createAccountStore();
  app.services.authSession.requestAuthorization = async () => null;

  expect(await app.signIn()).toBeNull();
  expect(app.select(selectToast)).toBeNull();
});

test("restores the session after a restart without the network", async () => {
  const app = await createSignedInStore();
  app.server.isReachable = false;

  await app.restartApp();

  expect(app.select(selectUser)).toEqual(app.account.user);
});

test("merges the guest's favourites with the account's", async () => {
  const app = await createAccountStore();
  await app.addFavourite("guest");
  await app.addFavourite("both");
  app.account.changes = ["both", "account"].map((id) => ({ type: "favourite", id, data: {} }));

  await app.signIn();

  expect(app.listRecordIds().sort()).toEqual(["account", "both", "guest"]);
  expect(app.listUploadedIds()).toEqual(["guest", "both"]);
});

test("drops a guest's preset that the account already has", async () => {
  const app = await createAccountStore();
  const type = "metronomePreset";
  await app.dispatch(saveRecord({ type, id: "same", data: { name: "Scales", bpm: 60 } }));
  await app.dispatch(saveRecord({ type, id: "faster", data: { name: "Scales", bpm: 90 } }));
  app.account.changes = [{ type, id: "account", data: { name: "Scales", bpm: 60 } }];

  await app.signIn();

  expect(app.listRecordIds(type).sort()).toEqual(["account", "faster"]);
});

test("drops a duplicate preset after a restart when the first sync failed", async () => {
  const app = await createAccountStore();
  const type = "metronomePreset";
  const data = { name: "Scales", bpm: 60 };
  await app.dispatch(saveRecord({ type, id: "guest", data }));
  refuseRoute(app.server, "PUT /me/records", 500, "internal_error");
  await app.signIn();
  await app.restartApp();
  const account = serveAccount(app.server);
  account.changes = [{ type, id: "account", data }];

  await app.synchronizeRecords();

  expect(app.listRecordIds(type)).toEqual(["account"]);
  expect(account.uploads.at(-1)).toMatchObject({ id: "guest", data: null });
});

test("signs in from a redirect that arrives with no prompt open", async () => {
  const app = await createAccountStore();
  await app.addFavourite("guest");
  app.dispatch(startSignInResumption());

  app.services.authSession.emitLateAuthorization();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.select(selectUser)).toEqual(app.account.user);
  expect(app.listUploadedIds()).toEqual(["guest"]);
});

test("starts as a guest after a reinstall that kept the keychain", async () => {
  const app = await createSignedInStore();
  app.services.database = await createMemoryDatabase();

  await app.restartApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.select(selectUser)).toBeNull();
  expect(app.server.getRequests("POST /auth/revoke")).toHaveLength(1);
});

test("shares one refresh between concurrent requests", async () => {
  const app = await createSignedInStore();
  app.account.expireAccessTokens();

  const [isSynced] = await Promise.all([
    app.synchronizeRecords(),
    app.dispatch(refreshProfile()),
    app.dispatch(refreshProfile()),
  ]);

  expect(isSynced).toBe(true);
  expect(app.server.getRequests("POST /auth/refresh")).toHaveLength(1);
});

test.each([
  [503, undefined],
  [500, "internal_error"],
  [429, "rate_limited"],
  [400, "invalid_request"],
])("keeps the session and the queue when the refresh fails with %i", async (status, code) => {
  const app = await createSignedInStore();
  await app.addFavourite("unsent");
  app.account.expireAccessTokens();
  refuseRoute(app.server, "POST /auth/refresh", status, code);

  await app.synchronizeRecords();

  expect(app.select(selectUser)).not.toBeNull();
  expect(app.store.getState().sync).toMatchObject({ pendingCount: 1, rejectedWrites: [] });
});

test("signs out and keeps the records when the refresh token is rejected", async () => {
  const app = await createSignedInStore();
  await app.addFavourite("unsent");
  app.account.expireAccessTokens();
  refuseRoute(app.server, "POST /auth/refresh", 400, "invalid_grant");

  await app.synchronizeRecords();
  const signedOutState = [app.select(selectUser), app.listRecordIds()];
  await app.signIn();

  expect(signedOutState).toEqual([null, []]);
  expect(app.listUploadedIds()).toEqual(["unsent"]);
});

test("erases the records when the account was deleted elsewhere", async () => {
  const app = await createSignedInStore();
  await app.addFavourite("favourite");
  app.account.expireAccessTokens();
  app.account.deletedUserIds = [app.account.user.id];
  refuseRoute(app.server, "POST /auth/refresh", 400, "invalid_grant");

  await app.synchronizeRecords();

  expect(await countRecords(app)).toBe(0);
  expect(await app.services.secureStorage.getItem("session")).toBeNull();
});

test("does not store the tokens of a refresh that ends after sign-out", async () => {
  const app = await createSignedInStore();
  app.account.expireAccessTokens();
  app.server.setRoute("POST /auth/refresh", async () => {
    await app.dispatch(signOut());
    return { access_token: "late", refresh_token: "late" };
  });

  await app.synchronizeRecords();
  await app.restartApp();

  expect(app.select(selectUser)).toBeNull();
});

test("revokes the refresh token of an offline sign-out once connected", async () => {
  const app = await createSignedInStore();
  app.server.isReachable = false;
  await app.dispatch(signOut());
  await app.restartApp();
  app.server.isReachable = true;
  app.server.requests.length = 0;

  await app.dispatch(revokeEndedSessions());
  await app.dispatch(revokeEndedSessions());

  expect(app.server.requests.map(({ body }) => body)).toEqual([
    "client_id=yanzhu-app&token=refresh-1",
  ]);
});

test("does not restore a session whose slow storage write overlaps sign-out", async () => {
  const app = await createSignedInStore();
  const { secureStorage } = app.services;
  const { setItem } = secureStorage;
  secureStorage.setItem = (key, value) =>
    new Promise((resolve) => setTimeout(() => resolve(setItem(key, value)), 50));
  app.dispatch(refreshProfile());
  await jest.advanceTimersByTimeAsync(10);

  app.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(200);
  await app.restartApp();

  expect(app.select(selectUser)).toBeNull();
});
