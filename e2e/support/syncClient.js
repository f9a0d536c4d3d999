import { createSessionClient } from "../../src/api/sessionClient.js";
import { createSyncEngine } from "../../src/sync/syncEngine.js";
import { submitSignIn } from "../../server/test/support/pageClient.js";
import { createFakeAccountServices } from "../../test/fakes/accountServices.js";
import { createMemoryDatabase } from "../../test/fakes/database.js";

/**
 * Runs the app's session client, sync engine and SQLite in Node, signed in to `app` as `user`.
 * `restartApp()` drops everything except the database and the secure storage.
 */
export async function createSyncClient(app, { user, httpClient, batchSize }) {
  const database = await createMemoryDatabase();
  const { secureStorage } = createFakeAccountServices();
  const client = { database, restartApp };

  async function restartApp() {
    const sessionClient = createSessionClient({
      httpClient,
      secureStorage,
      onRejected: () => Promise.reject(new Error("The server rejected the refresh token")),
    });
    const { sendUserRequest } = sessionClient;
    const syncEngine = createSyncEngine({ database, sendUserRequest, batchSize });
    client.synchronizeRecords = () => syncEngine.synchronizeUser(user.id);
    await sessionClient.restoreSession();
    return sessionClient;
  }

  const { response, codeVerifier } = await submitSignIn(app, user);
  const code = new URL(response.headers.location).searchParams.get("code");
  await (await restartApp()).startSession({ code, codeVerifier, redirectUri: "yanzhu://oauth" });
  return client;
}
