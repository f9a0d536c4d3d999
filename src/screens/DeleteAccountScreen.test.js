import { fireEvent, screen } from "expo-router/testing-library";
import { createFakeServices } from "@test/createFakeServices";
import { createUser, refuseRoute } from "@test/fixtures/accounts";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { upsertRecord } from "@/database/recordsRepository";
import { DeleteAccountScreen } from "./DeleteAccountScreen";

const user = createUser();

async function renderDeletion(upcomingBookings = []) {
  const services = await createFakeServices();
  services.server.setRoute("GET /me/deletion-preview", () => ({ upcomingBookings }));
  services.server.setRoute("DELETE /me", () => null);
  for (const userId of [user.id, "sibling"]) {
    await upsertRecord(services.database, { userId, type: "favourite", id: "a", data: {} });
  }
  await renderScreen(DeleteAccountScreen, { services, user });
  return services;
}

async function submitPassword() {
  fireEvent.press(screen.getByRole("button", { name: "Delete my account" }));
  fireEvent.changeText(screen.getByLabelText("Password"), "password");
  await advanceTime();
  fireEvent.press(screen.getByRole("button", { name: "Delete account" }));
  await advanceTime();
}

async function listOwnerIds({ database }) {
  const rows = await database.queryRows(
    "SELECT owner_id FROM records UNION SELECT owner_id FROM sync_queue",
  );
  return rows.map((row) => row.owner_id);
}

test("warns of a lesson that will not be refunded", async () => {
  const price = { priceMinor: 4500, currency: "USD", currencyDigits: 2 };
  await renderDeletion([{ id: "1", startAt: "2027-01-11T10:00:00Z", isRefunded: false, ...price }]);

  expect(screen.getByText(/^No refund of the \$45 paid/)).toBeOnTheScreen();
});

test("erases this account's records from the phone and no other's", async () => {
  const services = await renderDeletion();

  await submitPassword();

  expect(await listOwnerIds(services)).toEqual(["sibling"]);
  expect(screen).toHavePathname("/me");
});

test("erases nothing when the password is wrong", async () => {
  const services = await renderDeletion();
  refuseRoute(services.server, "DELETE /me", 403, "wrong_password");

  await submitPassword();

  expect(screen.getByText(/^That password isn’t right/)).toBeOnTheScreen();
  expect(await listOwnerIds(services)).toEqual(["sibling", user.id]);
});
