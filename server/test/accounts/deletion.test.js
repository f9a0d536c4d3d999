import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { collectRefunds, createBookingApp, createConfirmedBooking } from "../bookings/support.js";
import { createClient, createUserClient, TEST_PASSWORD } from "../support/clients.js";
import { refreshTokens, submitPageForm } from "../support/pageClient.js";

const app = await createBookingApp({ after });

function deleteAccount(client, password = TEST_PASSWORD) {
  return client.delete("/me", { password });
}

test("keeps the account when the password is wrong", async () => {
  const client = await createUserClient(app);

  const response = await deleteAccount(client, "incorrect");

  assert.deepEqual([response.statusCode, response.json().code], [403, "wrong_password"]);
  assert.equal((await client.get("/me")).statusCode, 200);
});

test("leaves nothing in the database that names the user or their records", async () => {
  const learnerClient = await createUserClient(app, { displayName: "Departing Learner" });
  await createConfirmedBooking(app, { learnerClient, note: "Departing note" });
  const data = { createdAt: "2027-03-01T09:00:00Z" };
  const writes = [{ writeId: randomUUID(), type: "favourite", id: "departing-favourite", data }];
  await learnerClient.put("/me/records", { writes });
  const { id, email, authSubject } = (await learnerClient.get("/me")).json();

  const response = await deleteAccount(learnerClient);

  const { rows } = await app.pool.query("SELECT schema_to_xml('public', true, false, '') AS dump");
  assert.equal(response.statusCode, 204);
  assert.doesNotMatch(rows[0].dump, new RegExp(`departing|${id}|${email}|${authSubject}`, "i"));
});

test("revokes the tokens of the account's other devices", async () => {
  const client = await createUserClient(app);
  await deleteAccount(client);

  assert.equal((await client.get("/me")).statusCode, 401);
  assert.equal((await refreshTokens(app, client.refreshToken)).json().code, "invalid_grant");
});

test("tells a signed-out device of a deleted account, and not of an active or unknown one", async () => {
  const [deletedClient, activeClient] = [await createUserClient(app), await createUserClient(app)];
  await deleteAccount(deletedClient);
  const userIds = [activeClient.user.id, deletedClient.user.id, randomUUID()];

  const response = await createClient(app).post("/auth/deleted-accounts", { userIds });

  assert.deepEqual(response.json().deletedUserIds, [deletedClient.user.id]);
});

test("previews an upcoming lesson's refund, and pays it", async () => {
  const { learnerClient, checkout } = await createConfirmedBooking(app, { hoursUntilStart: 48 });
  const { upcomingBookings } = (await learnerClient.get("/me/deletion-preview")).json();

  await deleteAccount(learnerClient);

  assert.equal(upcomingBookings[0].isRefunded, true);
  assert.deepEqual(await collectRefunds(app, checkout), [[4500, "succeeded"]]);
});

test("deletes an account from the web page", async () => {
  const client = await createUserClient(app);
  const fields = { email: client.user.email, password: TEST_PASSWORD };

  const response = await submitPageForm(app, "/delete-account", fields);

  assert.match(response.body, /Account deleted/);
  assert.equal((await client.get("/me")).statusCode, 401);
});
