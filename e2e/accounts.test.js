import assert from "node:assert/strict";
import { after, test } from "node:test";
import { getMailLinks } from "../server/test/support/pageClient.js";
import { findAccessibilityViolations } from "./support/accessibility.js";
import { openTestDevice } from "./support/device.js";
import { getButton } from "./support/locators.js";
import { advancePracticeTime } from "./support/practiceTimer.js";
import {
  createAccount,
  openSignInPage,
  signIn,
  signInFromScreen,
  submitCredentials,
} from "./support/signIn.js";
import { startStack } from "./support/stack.js";

const stack = await startStack();
after(stack.stopStack);

async function addFavourites(page, count) {
  const removeButtons = page.getByRole("button", { name: /^Remove .* from favourites/ });
  for (let index = 0; index < count; index += 1) {
    await page
      .getByRole("button", { name: /^Add .* to favourites/ })
      .first()
      .click();
    await removeButtons.nth(index).waitFor();
  }
}

async function signInOnMeTab(page, account) {
  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await signInFromScreen(page, account);
  await getButton(page, "Backup, Up to date").waitFor();
}

async function signOut(page) {
  await getButton(page, "Sign out").click();
  await getButton(page, "Yes, sign out").click();
  await getButton(page, "Sign in").waitFor();
}

async function listServerRecordIds(account) {
  return (await account.client.get("/me/records")).json().items.map(({ id }) => id);
}

test("acceptance check 12: a guest's 2 favourites are listed under the account after sign-in", async (t) => {
  const account = await createAccount(stack);
  const { page } = await openTestDevice(t, stack);
  await addFavourites(page, 2);

  await signInOnMeTab(page, account);

  assert.deepEqual(await findAccessibilityViolations(page), []);
  assert.equal((await listServerRecordIds(account)).length, 2);
  const secondDevice = await openTestDevice(t, stack);
  await signInOnMeTab(secondDevice.page, account);
  for (const devicePage of [page, secondDevice.page]) {
    await getButton(devicePage, "Favourites, 2").click();
    await devicePage
      .getByRole("button", { name: /^Remove .* from favourites/ })
      .nth(1)
      .waitFor();
  }
});

test("a second account on the phone neither sees nor uploads the first one's unsent writes", async (t) => {
  const [first, second] = [await createAccount(stack), await createAccount(stack)];
  const { page, openApp } = await openTestDevice(t, stack);
  await signInOnMeTab(page, first);
  await page.getByRole("tab", { name: "Scores" }).click();
  await page.route("**/me/records", (route) => route.abort());
  await addFavourites(page, 1);
  await openApp("/me");
  await page.getByRole("button", { name: /^Backup, 1 change waiting/ }).waitFor();
  await signOut(page);
  await page.unroute("**/me/records");
  await page.getByRole("tab", { name: "Scores" }).click();
  await getButton(page, "Add Jasmine Flower to favourites").waitFor();

  await signInOnMeTab(page, second);

  await getButton(page, "Favourites").waitFor();
  assert.deepEqual(await listServerRecordIds(second), []);
  assert.deepEqual(await listServerRecordIds(first), []);
});

test("practice that a sign-out interrupts stays with its account", async (t) => {
  const [first, second] = [await createAccount(stack), await createAccount(stack)];
  const { page, openApp } = await openTestDevice(t, stack);
  await signInOnMeTab(page, first);
  await openApp("/practice/jasmine-flower");
  await page.getByRole("button", { name: /^Pause timer/ }).waitFor();
  await stack.pool.query(
    "DELETE FROM grants USING users WHERE users.id = $1 AND grants.auth_subject = users.auth_subject",
    [first.id],
  );

  await advancePracticeTime(page, 120);

  await page.getByText("You’ve been signed out").waitFor();
  await page.getByRole("button", { name: /^Pause timer/ }).waitFor();
  await signIn({ page, openApp }, second);
  assert.deepEqual(await listServerRecordIds(second), []);
  await signOut(page);
  await signInOnMeTab(page, first);
  await page.getByRole("img", { name: /^Week of .*: 2 minutes$/ }).waitFor();
});

test("a child signs up, the parent approves, and the child signs in", async (t) => {
  const { page, context } = await openTestDevice(t, stack, { path: "/me" });
  const signInPage = await openSignInPage(page);
  assert.deepEqual(await findAccessibilityViolations(signInPage), []);
  await signInPage.getByRole("link", { name: "Create an account" }).click();
  await signInPage.getByLabel("Birth year").fill(String(new Date().getFullYear() - 10));
  await getButton(signInPage, "Continue").click();
  await signInPage.getByLabel("Display name").fill("Lily");
  await signInPage.getByLabel("Username").fill("lily");
  await signInPage.getByLabel("Parent's e-mail").fill("parent@example.com");
  await signInPage.getByLabel("Password").fill("three geese");
  await getButton(signInPage, "Create account").click();
  await signInPage.getByRole("link", { name: "Back to sign in" }).click();

  const parentPage = await context.newPage();
  await parentPage.goto(stack.publicUrl + getMailLinks(stack.app, "parent@example.com")[0]);
  await getButton(parentPage, "Approve account").click();
  await parentPage.getByRole("heading", { name: "Account approved" }).waitFor();
  await submitCredentials(signInPage, { email: " Lily ", password: "three geese" });

  await getButton(page, "Profile, lily").waitFor();
});

test("deleting the account erases it on the server and signs out its other phone", async (t) => {
  const account = await createAccount(stack);
  const [device, otherDevice] = [await openTestDevice(t, stack), await openTestDevice(t, stack)];
  await signIn(otherDevice, account);
  const { page } = device;
  await addFavourites(page, 1);
  await signInOnMeTab(page, account);

  await getButton(page, "Delete account").click();
  await getButton(page, "Delete my account").click();
  await page.getByLabel("Password").fill(account.password);
  await page.getByRole("dialog").getByRole("button", { name: "Delete account" }).click();

  await getButton(page, "Favourites").waitFor();
  assert.equal((await account.client.get("/me")).statusCode, 401);
  await otherDevice.openApp("/me");
  await otherDevice.page.getByText("This account was deleted").waitFor();
});
