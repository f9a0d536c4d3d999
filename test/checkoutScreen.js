import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { NewBookingScreen } from "@/screens/NewBookingScreen";
import { createBooking, createTeacher, serveBooking } from "./fixtures/bookings";
import { advanceTime, renderScreen } from "./renderScreen";

export const RETURN_URL = "https://api.test/payments/return";
export const PAY_ROUTE = "POST /bookings/:id/pay";
export const HELD = { state: "pending_payment", paymentStatus: "not_started" };
export const RELEASED = {
  state: "payment_failed",
  failureReason: "abandoned",
  paymentStatus: "expired",
};

/** Serves a teacher and a hold that can be paid and released, and returns the hold's booking. */
export function serveCheckout(server, { user, bookingFields, ...serverOptions }) {
  const booking = createBooking({ ...HELD, learnerId: user.id, ...bookingFields });
  serveBooking(server, booking, { changesByAction: { release: RELEASED }, ...serverOptions });
  server.setRoute("GET /teachers/:id", () => createTeacher());
  server.setRoute(PAY_ROUTE, () => ({ paymentUrl: "https://pay.test/1", returnUrl: RETURN_URL }));
  return booking;
}

export async function navigateToCheckout({ services, user, booking }) {
  await renderScreen(NewBookingScreen, { route: "bookings/new", url: "/", services, user });
  const params = { teacherId: "teacher-1", slotId: "slot-1", startAt: booking.startAt };
  act(() => router.push({ pathname: "/bookings/new", params }));
  await advanceTime();
  await advanceTime();
}

export async function loadPage(url, eventName = "pageLoad") {
  fireEvent(screen.getByLabelText("Payment page"), eventName, url);
  await advanceTime();
}
