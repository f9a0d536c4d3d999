import { createFakeServices } from "@test/createFakeServices";
import { refuseRoute } from "@test/fixtures/accounts";
import {
  CHILD,
  createBooking,
  createPage,
  getInstantIn,
  HOUR_MS,
  LEARNER,
  MINUTE_MS,
  serveBooking,
} from "@test/fixtures/bookings";
import { fillField, pressControl } from "@test/interactions";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { act, screen } from "expo-router/testing-library";
import { setUser } from "@/store/sessionSlice";
import { MyLessonsScreen } from "./MyLessonsScreen";

const CANCEL_ROUTE = "POST /bookings/:id/cancel";

async function renderLesson(bookingFields, serverOptions) {
  const services = await createFakeServices();
  const booking = createBooking(bookingFields);
  serveBooking(services.server, booking, serverOptions);
  const { store } = await renderScreen(MyLessonsScreen, { services, user: LEARNER });
  return { ...services, store, booking };
}

test("Join appears 10 minutes before the start, by the server's clock", async () => {
  const startAt = getInstantIn(HOUR_MS + 10 * MINUTE_MS + 5000);
  await renderLesson({ startAt }, { clockOffsetMs: HOUR_MS });
  expect(screen.queryByRole("button", { name: "Join" })).toBeNull();

  await advanceTime(6000);

  expect(screen.getByRole("button", { name: "Join" })).toBeOnTheScreen();
});

test("Join opens the room that the server reveals", async () => {
  const { booking, linking } = await renderLesson({ startAt: getInstantIn(5 * MINUTE_MS) });
  booking.roomUrl = "https://rooms.test/abc";

  await pressControl("Join");

  expect(linking.openUrl).toHaveBeenCalledWith("https://rooms.test/abc");
});

test("cancelling in time shows the refund until it has arrived", async () => {
  const cancel = { state: "cancelled_by_learner", refundStatus: "pending" };
  const { booking } = await renderLesson({}, { changesByAction: { cancel } });

  await pressControl("Cancel");
  await pressControl("Cancel and refund");
  expect(screen.getByText("Cancelled by you")).toBeOnTheScreen();
  expect(screen.getByText("Refund processing")).toBeOnTheScreen();
  booking.refundStatus = "succeeded";
  await advanceTime(5000);

  expect(screen.getByText("Refunded in full")).toBeOnTheScreen();
});

test.each(["confirmed", "completed", "cancelled_by_learner"])(
  "a %s lesson with no refund due mentions none",
  async (state) => {
    await renderLesson({ state, refundStatus: null });
    expect(screen.getByText("Chen Jing")).toBeOnTheScreen();
    expect(screen.queryByText(/refund/i)).toBeNull();
  },
);

test("the lesson just paid for precedes a failed attempt at the same time", async () => {
  const services = await createFakeServices();
  const serverTime = getInstantIn(0);
  const failedBooking = createBooking({ id: "failed", state: "payment_failed", serverTime });
  const paidBooking = createBooking({ id: "paid", serverTime });
  services.server.setRoute("GET /bookings", () => createPage([failedBooking, paidBooking]));

  await renderScreen(MyLessonsScreen, { url: "/?paidBookingId=paid", services, user: LEARNER });

  const labels = screen.getAllByText(/^(Booked|Not booked)$/).map(({ props }) => props.children);
  expect(labels).toEqual(["Booked", "Not booked"]);
});

test("a hold whose checkout may have been paid is not called unpaid", async () => {
  await renderLesson({ state: "pending_payment", paymentStatus: "open" });
  expect(screen.getByText("Payment not confirmed")).toBeOnTheScreen();
});

test("a teacher's cancellation shows its reason and a failed refund", async () => {
  await renderLesson({
    state: "cancelled_by_teacher",
    cancellationReason: "I am ill",
    refundStatus: "failed",
  });
  expect(screen.getByText("I am ill")).toBeOnTheScreen();
  expect(screen.getByText(/The refund didn’t go through/)).toBeOnTheScreen();
});

test("Cancel within 24 hours explains the refusal and sends nothing", async () => {
  const { server } = await renderLesson({ startAt: getInstantIn(12 * HOUR_MS) });

  await pressControl("Cancel");

  expect(screen.getByText(/until 24 hours before they start/)).toBeOnTheScreen();
  expect(server.getRequests(CANCEL_ROUTE)).toEqual([]);
});

test("the server's refusal of a cancellation is explained", async () => {
  const { server } = await renderLesson();
  refuseRoute(server, CANCEL_ROUTE, 422, "cancellation_deadline_passed");

  await pressControl("Cancel");
  await pressControl("Cancel and refund");

  expect(screen.getByText("It’s too late to cancel")).toBeOnTheScreen();
});

test("a completed lesson takes a rating", async () => {
  const { booking } = await renderLesson({ state: "completed" });

  await pressControl("4 stars", "radio");

  expect(booking.stars).toBe(4);
  expect(screen.getByRole("radio", { name: "4 stars" })).toBeChecked();
});

test("a report keeps its text after a failure, and can be sent again", async () => {
  const { server } = await renderLesson();
  await pressControl("Report a problem");
  await fillField("What happened?", "Nobody came");
  server.isReachable = false;
  await pressControl("Send report");
  expect(screen.getByText(/We can’t reach Yanzhu/)).toBeOnTheScreen();

  server.isReachable = true;
  await pressControl("Send report");

  const { body } = server.getRequests("POST /bookings/:id/reports").at(-1);
  expect(body).toEqual({ message: "Nobody came" });
  expect(screen.getByText("Thank you. We have your report.")).toBeOnTheScreen();
});

test("cached lessons never show to the next account", async () => {
  const { server, store } = await renderLesson();
  expect(screen.getByText("Chen Jing")).toBeOnTheScreen();
  server.isReachable = false;

  act(() => void store.dispatch(setUser(CHILD)));
  expect(screen.queryByText("Chen Jing")).toBeNull();
  await advanceTime();

  expect(screen.queryByText("Chen Jing")).toBeNull();
});

test("a guest is asked to sign in, and nothing is requested", async () => {
  const { services } = await renderScreen(MyLessonsScreen);
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(services.server.getRequests("GET /bookings")).toEqual([]);
});
