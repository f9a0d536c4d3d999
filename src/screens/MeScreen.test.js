import { screen } from "expo-router/testing-library";
import { createFakeServices } from "@test/createFakeServices";
import { serveAccount } from "@test/fixtures/accounts";
import { createScore, serveScores } from "@test/fixtures/scores";
import { pressControl } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";
import { upsertRecord } from "@/database/recordsRepository";
import { MeScreen } from "./MeScreen";

async function renderWithGuestFavourite(scores = [createScore({ id: "a" })]) {
  const services = await createFakeServices();
  const account = serveAccount(services.server);
  serveScores(services.server, scores);
  await upsertRecord(services.database, { userId: null, type: "favourite", id: "a", data: {} });
  await renderScreen(MeScreen, { services });
  return account;
}

test("shows the account, with the guest's favourite, after sign-in", async () => {
  await renderWithGuestFavourite();

  await pressControl("Sign in");

  expect(screen.getByRole("button", { name: "Backup, Up to date" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Favourites, 1" })).toBeOnTheScreen();
});

test("does not count a favourite whose score was withdrawn", async () => {
  await renderWithGuestFavourite([]);

  expect(screen.getByRole("button", { name: "Favourites" })).toBeOnTheScreen();
});

test("hides the account's records after sign-out", async () => {
  await renderWithGuestFavourite();
  await pressControl("Sign in");

  await pressControl("Sign out");
  await pressControl("Yes, sign out");

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Favourites" })).toBeOnTheScreen();
});

test("lists a rejected write under Backup", async () => {
  const account = await renderWithGuestFavourite();
  account.rejectedIds = ["a"];
  await pressControl("Sign in");

  await pressControl("Backup, 1 change couldn’t be backed up");

  expect(screen.getByText("Favourite")).toBeOnTheScreen();
});
