import { DEV_ACCOUNTS } from "../../server/dev/seedAccounts.js";
import { createUserClient, TEST_PASSWORD } from "../../server/test/support/clients.js";

const [learner, otherLearner, child, teacher] = DEV_ACCOUNTS;

export const ACCOUNTS = { learner, otherLearner, child, teacher };

/** Creates an account of the test's own. `client` calls the API as that user. */
export async function createAccount(stack, profile) {
  const client = await createUserClient(stack.app, profile);
  return { ...client.user, password: TEST_PASSWORD, client };
}

/** Presses `trigger`, and returns the window that shows the server's sign-in page. */
export async function openSignInPage(
  page,
  trigger = page.getByRole("button", { name: "Sign in", exact: true }),
) {
  const [signInPage] = await Promise.all([page.waitForEvent("popup"), trigger.click()]);
  await signInPage.getByLabel("E-mail or username").waitFor();
  return signInPage;
}

export async function submitCredentials(signInPage, { email, password }) {
  await signInPage.getByLabel("E-mail or username").fill(email);
  await signInPage.getByLabel("Password").fill(password);
  await signInPage.getByRole("button", { name: "Sign in" }).click({ noWaitAfter: true });
}

/** Signs in on the real sign-in page, from the current screen's "Sign in" button or from `trigger`. */
export async function signInFromScreen(page, account, trigger) {
  const signInPage = await openSignInPage(page, trigger);
  await Promise.all([signInPage.waitForEvent("close"), submitCredentials(signInPage, account)]);
}

/** Restarts the app on the Me tab and signs in there. */
export async function signIn({ page, openApp }, account = ACCOUNTS.learner) {
  await openApp("/me");
  await signInFromScreen(page, account);
  await page.getByRole("button", { name: /^Backup, Up to date/ }).waitFor();
}
