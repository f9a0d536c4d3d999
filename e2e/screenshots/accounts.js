import { randomUUID } from "node:crypto";
import { DAY_MS } from "../../server/src/durations.js";
import {
  createAuthorizationRequest,
  getMailLinks,
  signIn as createSignedInClient,
  submitPageForm,
} from "../../server/test/support/pageClient.js";
import { addSlot, bookSlot, createTeacher, getInstantInHours } from "../support/bookings.js";
import { ACCOUNTS, signIn } from "../support/signIn.js";

const SCORES = [
  ["jasmine-flower", "Jasmine Flower"],
  ["moonlit-river-in-spring", "Moonlit River in Spring"],
  [
    "colourful-clouds-chasing-the-moon-concert",
    "Colourful Clouds Chasing the Moon (concert version)",
  ],
  [null, null],
];

function createPracticeWrites() {
  return Array.from({ length: 40 }, (_, index) => {
    const [scoreId, scoreTitle] = SCORES[(index * index + (index >> 2)) % SCORES.length];
    const startedAt = new Date(Date.now() - index ** 1.2 * DAY_MS).toISOString();
    const data = {
      scoreId,
      scoreTitle,
      startedAt,
      durationSec: 600 + ((index * 457) % 1500),
      bpm: 60,
    };
    return { writeId: randomUUID(), type: "practiceSession", id: randomUUID(), data };
  });
}

async function captureServerPages(stack, { page, captureScreen }, birthYearLink) {
  const { query } = createAuthorizationRequest();
  const submitForm = () => page.locator("[type=submit]").click();
  async function capturePath(path, name) {
    await page.goto(stack.publicUrl + path);
    await captureScreen(`accounts-page-${name}`);
  }

  await capturePath(`/auth/authorize?${query}`, "sign-in");
  await page.getByLabel("E-mail").fill("mei@example.com");
  await page.getByLabel("Password").fill("incorrect");
  await submitForm();
  await page.getByRole("alert").waitFor();
  await captureScreen("accounts-page-wrong-password");
  await capturePath(`/auth/birth-year?${query}`, "birth-year");
  await page.getByLabel("Birth year").fill("2018");
  await submitForm();
  await page.getByLabel("Display name").fill("Lily");
  await page.getByLabel("Username").fill("lily");
  await page.getByLabel("Parent's e-mail").fill("parent@example");
  await page.getByLabel("Password").fill("short");
  await submitForm();
  await page.getByText("Use 8 to 128 characters").waitFor();
  await captureScreen("accounts-page-sign-up-errors");

  const parentEmail = "parent@example.com";
  await page.getByLabel("Parent's e-mail").fill(parentEmail);
  await page.getByLabel("Password").fill("three geese");
  await submitForm();
  await page.getByText("Ask your parent").waitFor();
  await captureScreen("accounts-page-awaiting-parent");
  await capturePath(getMailLinks(stack.app, parentEmail)[0], "parental-consent");
  await capturePath("/parents/confirm-account?token=used", "link-expired");
  await capturePath(birthYearLink, "confirm-birth-year");
  await capturePath(`/auth/forgot-password?${query}`, "forgot-password");
  await submitPageForm(stack.app, "/auth/forgot-password", { email: "oliver@example.com" });
  await capturePath(getMailLinks(stack.app, "oliver@example.com")[0], "reset-password");
  await capturePath("/delete-account", "delete-account");
  await capturePath("/privacy", "privacy");
}

export async function captureScreens({ stack, createDevice }) {
  const device = await createDevice();
  const { page, openApp, captureScreen } = device;
  const pressButton = (name) => page.getByRole("button", { name, exact: true }).click();
  async function captureWithText(text, name) {
    await page.getByText(text).last().waitFor();
    await captureScreen(`accounts-${name}`);
  }

  // A toast that fades during a capture fails the contrast scan.
  async function waitForToast(text) {
    await page.getByText(text).waitFor();
    await page.getByText(text).waitFor({ state: "detached" });
  }

  await openApp("/profile");
  await captureWithText("You’re not signed in", "signed-out");
  await openApp("/me");
  await captureWithText("This week", "guest");
  await pressButton("Practice history");
  await captureWithText("No practice yet", "history-empty");
  await pressButton("Back");
  await pressButton("Privacy and credits");
  await captureWithText("No adverts", "privacy");
  await page.getByText("Built with React Native").scrollIntoViewIfNeeded();
  await captureScreen("accounts-credits");

  const client = await createSignedInClient(stack.app, ACCOUNTS.child);
  await client.put("/me/records", { writes: createPracticeWrites() });
  await signIn(device, ACCOUNTS.child);
  await captureWithText("This week", "me");
  await pressButton("Practice history");
  await captureWithText("All time, by score", "history");
  await pressButton(/^Jasmine Flower, \d/);
  await captureWithText("at 60 BPM", "history-sessions");
  await pressButton("Close");
  await pressButton("Back");

  await pressButton("Edit profile");
  await page.getByLabel("Birth year").fill("20");
  await pressButton("Save");
  await captureWithText("Enter a year", "profile-error");
  await page.getByLabel("Birth year").fill("2001");
  await pressButton("Save");
  await waitForToast("We’ve e-mailed your parent");
  const [birthYearLink] = getMailLinks(stack.app, ACCOUNTS.learner.email);
  await captureWithText("Your birth year changes", "profile-awaiting-parent");
  await page.getByLabel("Display name").fill("Xiaoyu Lin");
  await pressButton("Back");
  await captureWithText("Leave without saving?", "profile-unsaved");
  await pressButton("Discard changes");

  const teacher = await createTeacher(stack);
  for (const hourCount of [12, 72]) {
    await bookSlot(stack, { client }, await addSlot(teacher, getInstantInHours(hourCount)));
  }
  await pressButton("Delete account");
  await captureWithText("Your profile", "deletion");
  await pressButton("Delete my account");
  await page.getByLabel("Password").fill("incorrect");
  await page.getByRole("dialog").getByRole("button", { name: "Delete account" }).click();
  await captureWithText("That password", "deletion-wrong-password");
  await pressButton("Keep my account");
  await pressButton("Back");

  // The app writes no invalid record, so the request is altered to provoke a rejection.
  await page.route("**/me/records", (route) =>
    route.continue({ postData: route.request().postData()?.replace("createdAt", "unknownField") }),
  );
  await page.getByRole("tab", { name: "Scores" }).click();
  await page
    .getByRole("button", { name: /^Add .* to favourites/ })
    .first()
    .click();
  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await waitForToast("See Backup on the Me tab");
  await page.getByText("See Backup below").scrollIntoViewIfNeeded();
  await captureWithText("See Backup below", "backup-rejected");
  await page.getByText("Delete account").scrollIntoViewIfNeeded();
  await captureScreen("accounts-account-menu");
  await pressButton(/^Backup/);
  await captureWithText("Not backed up", "rejected-writes");
  await pressButton("Discard these changes");
  await page.getByText("Up to date").waitFor();

  await device.setServerUnreachable(true);
  await pressButton("Delete account");
  await captureWithText("You’re offline", "deletion-offline");
  await pressButton("Back");
  await captureWithText("Waiting for a connection", "backup-offline");
  await pressButton("Sign out");
  await captureWithText("Sign out?", "sign-out");
  await device.setServerUnreachable(false);

  await captureServerPages(stack, device, birthYearLink);
}
