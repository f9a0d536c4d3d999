import assert from "node:assert/strict";
import { addDuration, HOUR_MS } from "../../server/src/durations.js";
import { approveTeacher } from "../../server/src/modules/teachers/administration.js";
import { waitUntil } from "../../server/test/support/waitUntil.js";
import { createAccount } from "./signIn.js";

const TEACHER_PROFILE = {
  school: "Riverside Guzheng Studio",
  bio: "I teach patient, step-by-step lessons for all ages.",
  specialities: ["Beginners"],
  priceMinor: 4500,
  currency: "USD",
};

async function readJson(responsePromise) {
  const response = await responsePromise;
  assert.ok(response.statusCode < 300, response.body);
  return response.json();
}

export const findPaymentPage = (page) => page.frameLocator('iframe[title="Payment page"]');

export async function createTeacher(stack, { displayName = "Lin Yue", ...profile } = {}) {
  const account = await createAccount(stack, { role: "teacher", displayName });
  const body = { ...TEACHER_PROFILE, ...profile };
  const { id } = await readJson(account.client.put("/teaching/profile", body));
  await approveTeacher(stack.app, account.email);
  return { ...account, teacherId: id };
}

export const getInstantInHours = (hourCount) => addDuration(new Date(), hourCount * HOUR_MS);

export const addSlot = (teacher, startAt) => readJson(teacher.client.post("/slots", { startAt }));

export const holdSlot = (learner, slot) =>
  readJson(learner.client.post("/bookings", { slotId: slot.id }));

export async function listBookings(learner) {
  return (await readJson(learner.client.get("/bookings"))).items;
}

export async function listOpenSlotIds(stack, { teacherId }) {
  const { items } = await readJson(stack.app.inject(`/teachers/${teacherId}/slots`));
  return items.map(({ id }) => id);
}

/** Pays at the processor without the app, and resolves once the webhook has confirmed the booking. */
export async function payAtProcessor({ fakeProcessor }, learner, bookingId) {
  fakeProcessor.ledger.submitPayment(fakeProcessor.findCheckout(bookingId).id, "success");
  return waitUntil(async () => {
    const booking = await readJson(learner.client.get(`/bookings/${bookingId}`));
    return booking.state === "confirmed" && booking;
  });
}

export async function bookSlot(stack, learner, slot, note) {
  const { id } = await holdSlot(learner, slot);
  await readJson(learner.client.post(`/bookings/${id}/pay`, { note }));
  return payAtProcessor(stack, learner, id);
}

/** Moves a booking into the past, which the API refuses to do. */
export function backdateBooking({ pool }, bookingId, hourCount) {
  return pool.query(
    "UPDATE bookings SET start_at = $2, end_at = $2::timestamptz + '45 minutes' WHERE id = $1",
    [bookingId, getInstantInHours(-hourCount)],
  );
}

export function expireHolds({ pool }) {
  return pool.query("UPDATE bookings SET hold_expires_at = now() WHERE state = 'pending_payment'");
}

export const chooseFirstSlot = (page) =>
  page
    .getByRole("button", { name: /^Book / })
    .first()
    .click();

/** `outcome` is the label of a choice on the fake processor's page. */
export async function submitPaymentPage(page, outcome = "Payment succeeds") {
  await findPaymentPage(page).getByLabel(outcome).check();
  await findPaymentPage(page).getByRole("button", { name: /^Pay / }).click();
}
