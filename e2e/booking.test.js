import assert from "node:assert/strict";
import { after, test } from "node:test";
import { waitUntil } from "../server/test/support/waitUntil.js";
import { spellThreeDigitNumber } from "../src/helpers/numberWords.js";
import { findAccessibilityViolations } from "./support/accessibility.js";
import {
  addSlot,
  bookSlot,
  chooseFirstSlot,
  createTeacher,
  findPaymentPage,
  getInstantInHours,
  listBookings,
  listOpenSlotIds,
  payAtProcessor,
  submitPaymentPage,
} from "./support/bookings.js";
import { openTestDevice } from "./support/device.js";
import { getButton } from "./support/locators.js";
import { createAccount, signInFromScreen } from "./support/signIn.js";
import { startStack } from "./support/stack.js";

const stack = await startStack();
after(stack.stopStack);

/** A guest picks a new teacher's only slot, signs in, and arrives at Booking confirm. */
async function openCheckout(t, { learnerProfile, teacherProfile } = {}) {
  const teacher = await createTeacher(stack, teacherProfile);
  const slot = await addSlot(teacher, getInstantInHours(48));
  const learner = await createAccount(stack, learnerProfile);
  const device = await openTestDevice(t, stack, { path: `/teachers/${teacher.teacherId}` });
  await signInFromScreen(device.page, learner, device.page.getByRole("button", { name: /^Book / }));
  await device.page.getByRole("heading", { name: "Confirm booking" }).waitFor();
  return { ...device, teacher, slot, learner };
}

async function openSignedIn(t, account, options) {
  const device = await openTestDevice(t, stack, { path: "/my-lessons", ...options });
  await signInFromScreen(device.page, account);
  await device.page.getByRole("tab", { name: "Upcoming" }).waitFor();
  return device;
}

/** Returns the number that the parental gate spells. */
async function readChallenge(page) {
  const words = await page.getByText(/hundred/).textContent();
  const numbers = Array.from({ length: 900 }, (_, index) => 100 + index);
  return numbers.find((number) => spellThreeDigitNumber(number) === words);
}

async function submitGateAnswer(page, number) {
  await page.getByLabel("Type this number in digits").fill(String(number));
  await getButton(page, "Continue").click();
}

test("acceptance check 8: a paid booking is confirmed, and its slot is no longer open", async (t) => {
  const teacherProfile = { priceMinor: 6000, currency: "JPY" };
  const { page, teacher, learner } = await openCheckout(t, { teacherProfile });
  await page.getByRole("timer").waitFor();
  await page.getByLabel("Note for your teacher").fill("Grade 3, please");
  assert.deepEqual(await findAccessibilityViolations(page), []);

  await getButton(page, "Pay").dblclick();
  await submitPaymentPage(page);

  await page.getByText("You’re booked!").waitFor();
  assert.equal(new URL(page.url()).pathname, "/my-lessons");
  const [booking, ...otherBookings] = await listBookings(learner);
  assert.deepEqual(
    [booking.state, booking.note, otherBookings],
    ["confirmed", "Grade 3, please", []],
  );
  assert.equal(stack.fakeProcessor.findCheckout(booking.id).amount_total, 6000);
  assert.deepEqual(await listOpenSlotIds(stack, teacher), []);
  assert.deepEqual(await findAccessibilityViolations(page), []);
});

test("acceptance check 9: a cancellation 12 hours before is refused and changes nothing", async (t) => {
  const learner = await createAccount(stack);
  await bookSlot(stack, learner, await addSlot(await createTeacher(stack), getInstantInHours(12)));
  const { page } = await openSignedIn(t, learner);

  await getButton(page, "Cancel").click();

  await page.getByText("Lessons can be cancelled until 24 hours before they start").waitFor();
  const [{ state, refundStatus }] = await listBookings(learner);
  assert.deepEqual([state, refundStatus], ["confirmed", null]);
});

test("acceptance check 10: a wrong answer at the parental gate blocks the payment", async (t) => {
  const learnerProfile = { birthYear: new Date().getFullYear() - 10 };
  const { page, teacher, slot, learner } = await openCheckout(t, { learnerProfile });

  await getButton(page, "Pay").click();
  const firstChallenge = await readChallenge(page);
  await submitGateAnswer(page, firstChallenge === 100 ? 101 : 100);

  await page.getByText("That’s not right").waitFor();
  assert.notEqual(await readChallenge(page), firstChallenge);
  assert.equal(await page.locator("iframe").count(), 0);
  assert.deepEqual(await listBookings(learner), []);
  assert.deepEqual(await listOpenSlotIds(stack, teacher), [slot.id]);
});

test("the right answer at the parental gate lets a child's lesson be paid", async (t) => {
  const learnerProfile = { birthYear: new Date().getFullYear() - 10 };
  const { page } = await openCheckout(t, { learnerProfile });
  await getButton(page, "Pay").click();

  await submitGateAnswer(page, await readChallenge(page));
  await submitPaymentPage(page);

  await page.getByText("You’re booked!").waitFor();
});

test("acceptance check 11: a slot at 10:30 is refused beside one at 10:00", async (t) => {
  const teacher = await createTeacher(stack);
  const day = getInstantInHours(48).toISOString().slice(0, 10);
  const slot = await addSlot(teacher, `${day}T10:00:00+08:00`);
  const { page } = await openSignedIn(t, teacher, { timezoneId: "Asia/Shanghai" });
  await getButton(page, "See the lessons you teach").click();
  await getButton(page, "Add a slot").waitFor();
  assert.deepEqual(await findAccessibilityViolations(page), []);

  await getButton(page, "Add a slot").click();
  await page.getByLabel("Date", { exact: true }).fill(day);
  await page.getByLabel("Start time").fill("10:30");
  await getButton(page, "Add slot").click();

  await page.getByText("This time overlaps another of your slots").waitFor();
  assert.deepEqual(await listOpenSlotIds(stack, teacher), [slot.id]);
});

test("leaving reopens the slot, and abandoning a payment never confirms the next hold", async (t) => {
  const { page, teacher, learner } = await openCheckout(t);
  await getButton(page, "Pay").click();
  await findPaymentPage(page).getByRole("link", { name: "Cancel payment" }).click();
  await getButton(page, "Choose another time").click();

  await chooseFirstSlot(page);
  await page.getByRole("timer").waitFor();
  const states = (await listBookings(learner)).map(({ state }) => state);
  assert.deepEqual(states, ["pending_payment"]);
  await getButton(page, "Back").last().click();

  await waitUntil(async () => (await listOpenSlotIds(stack, teacher)).length === 1);
});

test("an app that was killed during a payment finds its booking again", async (t) => {
  const { page, openApp, learner } = await openCheckout(t);
  await getButton(page, "Pay").click();
  await findPaymentPage(page).getByLabel("Payment succeeds").waitFor();

  await openApp("/");
  await page.getByRole("timer").waitFor();
  const [{ id }] = await listBookings(learner);
  await payAtProcessor(stack, learner, id);

  await page.getByText("You’re booked!").waitFor();
});
