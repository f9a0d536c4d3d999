import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { spellThreeDigitNumber } from "@/helpers/numberWords";
import {
  HELD,
  loadPage,
  navigateToCheckout,
  PAY_ROUTE,
  RELEASED,
  RETURN_URL,
  serveCheckout,
} from "@test/checkoutScreen";
import { createFakeServices } from "@test/createFakeServices";
import { setDeviceTime } from "@test/deviceTime";
import { refuseRoute } from "@test/fixtures/accounts";
import {
  CHILD,
  createBooking,
  getInstantIn,
  HOUR_MS,
  LEARNER,
  serveBooking,
} from "@test/fixtures/bookings";
import { fillField, pressControl } from "@test/interactions";
import { advanceTime } from "@test/renderScreen";

const HOLD_ROUTE = "POST /bookings";
const RELEASE_ROUTE = "POST /bookings/:id/release";
const NOTE_LABEL = "Note for your teacher (optional)";
const POLL_MS = 2200;
const PAID = { state: "confirmed", paymentStatus: "paid" };

let server;
let booking;

beforeEach(() => setDeviceTime("Europe/London", "2027-03-20T12:00:00Z"));

async function openCheckout({ user = LEARNER, setRoutes, ...options } = {}) {
  const services = await createFakeServices();
  server = services.server;
  booking = serveCheckout(server, { user, ...options });
  setRoutes?.();
  await navigateToCheckout({ services, user, booking });
}

async function openPaymentPage(options) {
  await openCheckout(options);
  await pressControl("Pay");
}

async function updateBooking(changes) {
  Object.assign(booking, changes);
  await advanceTime(POLL_MS);
}

const countRequests = (route) => server.getRequests(route).length;

describe("hold", () => {
  test("counts down by the server's clock when the device's is an hour slow", async () => {
    const holdExpiresAt = getInstantIn(HOUR_MS + 600_000);
    await openCheckout({ clockOffsetMs: HOUR_MS, bookingFields: { holdExpiresAt } });

    await advanceTime(5000);

    expect(screen.getByRole("timer")).toHaveTextContent("Held for 9:55");
  });

  test("is released on leaving", async () => {
    await openCheckout();
    await pressControl("Back");
    expect(countRequests(RELEASE_ROUTE)).toBe(1);
  });

  test("is released when its response arrives after leaving", async () => {
    const respondLate = () => new Promise((resolve) => setTimeout(() => resolve(booking), 3000));
    await openCheckout({ setRoutes: () => server.setRoute(HOLD_ROUTE, respondLate) });

    await pressControl("Back");
    await advanceTime(3000);

    expect(countRequests(RELEASE_ROUTE)).toBe(1);
  });

  test("is kept, with the typed note, until leaving is confirmed", async () => {
    await openCheckout();
    await fillField(NOTE_LABEL, "Grade 3");

    await pressControl("Back");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
    expect(countRequests(RELEASE_ROUTE)).toBe(0);
  });

  test("of a taken slot is refused with the reason", async () => {
    await openCheckout({ setRoutes: () => refuseRoute(server, HOLD_ROUTE, 409, "slot_taken") });
    expect(screen.getByText("This time was just taken")).toBeOnTheScreen();
  });

  test("of a time that the learner has already paid for leads to My lessons", async () => {
    await openCheckout({ setRoutes: () => refuseRoute(server, HOLD_ROUTE, 409, "already_booked") });
    expect(screen.getByText("You’ve already booked this time")).toBeOnTheScreen();

    await pressControl("Go to My lessons");

    expect(screen).toHavePathname("/my-lessons");
  });

  test("that failed is requested again by Pay", async () => {
    await openCheckout({ setRoutes: () => refuseRoute(server, HOLD_ROUTE, 500, "internal_error") });
    serveBooking(server, booking);

    await pressControl("Pay");

    expect(screen.getByLabelText("Payment page")).toBeOnTheScreen();
  });
});

describe("terms", () => {
  test("name the deadline, 24 elapsed hours before a lesson on the day that DST starts", async () => {
    await openCheckout({ user: CHILD, bookingFields: { startAt: "2027-03-28T09:00:00.000Z" } });

    expect(screen.getByText("10:00–10:45, London time")).toBeOnTheScreen();
    expect(screen.getByText(/Cancel by Saturday 27 March at 09:00/)).toBeOnTheScreen();
  });

  test("say when the lesson is too near to refund", async () => {
    await openCheckout({ bookingFields: { startAt: getInstantIn(12 * HOUR_MS) } });
    expect(screen.getByText(/can’t cancel it or get a refund/)).toBeOnTheScreen();
  });

  test("show the price that the hold fixed, in whole yen", async () => {
    await openCheckout({ bookingFields: { priceMinor: 6000, currency: "JPY", currencyDigits: 0 } });
    expect(screen.getByText("¥6,000")).toBeOnTheScreen();
  });
});

describe("payment", () => {
  test("a double tap on Pay sends one request, with the note", async () => {
    await openCheckout();
    await fillField(NOTE_LABEL, " Grade 3 ");

    fireEvent.press(screen.getByRole("button", { name: "Pay" }));
    await pressControl("Pay");

    expect(server.getRequests(PAY_ROUTE).map(({ body }) => body)).toEqual([{ note: "Grade 3" }]);
  });

  test("success leads to My lessons, and releases nothing", async () => {
    await openPaymentPage();

    await updateBooking(PAID);

    expect(screen).toHavePathname("/my-lessons");
    expect(countRequests(RELEASE_ROUTE)).toBe(0);
  });

  test("the return page alone gives 'still confirming', not success", async () => {
    await openPaymentPage();

    await loadPage(`${RETURN_URL}?result=submitted&checkoutId=cs_1`);

    expect(screen.getByText("Still confirming your payment")).toBeOnTheScreen();
  });

  test("another site's address with a result is ignored", async () => {
    await openPaymentPage();
    await loadPage("https://bank.test/payments/return?result=cancelled");
    expect(screen.getByLabelText("Payment page")).toBeOnTheScreen();
  });

  test("leaving while still confirming keeps the hold", async () => {
    await openPaymentPage();
    await updateBooking({ paymentStatus: "processing" });

    await pressControl("Go to My lessons");

    expect(countRequests(RELEASE_ROUTE)).toBe(0);
  });

  test("the system's back action asks, then releases the hold", async () => {
    await openPaymentPage();

    act(() => router.back());
    await advanceTime();
    await pressControl("Stop payment");

    expect(screen.getByText("Payment stopped")).toBeOnTheScreen();
  });

  test("stopping just after paying still books the lesson", async () => {
    await openPaymentPage({ changesByAction: { release: PAID } });
    await loadPage(`${RETURN_URL}?result=cancelled`);
    expect(screen).toHavePathname("/my-lessons");
  });

  test("a stop that fails says so, and can be tried again", async () => {
    await openPaymentPage();
    refuseRoute(server, RELEASE_ROUTE, 500, "internal_error");
    await loadPage(`${RETURN_URL}?result=cancelled`);
    expect(screen.getByText("The payment isn’t stopped yet")).toBeOnTheScreen();
    serveBooking(server, booking, { changesByAction: { release: RELEASED } });

    await pressControl("Try again");

    expect(screen.getByText("Payment stopped")).toBeOnTheScreen();
  });

  test("a return page that fails to load after paying gives 'still confirming'", async () => {
    await openPaymentPage();

    await loadPage(`${RETURN_URL}?result=submitted&checkoutId=cs_1`, "error");

    expect(screen.getByText("Still confirming your payment")).toBeOnTheScreen();
  });

  test("a page that fails to load can be loaded again", async () => {
    await openPaymentPage();
    await loadPage("https://pay.test/1", "error");

    await pressControl("Load again");

    expect(screen.getByLabelText("Payment page")).toBeOnTheScreen();
  });

  test.each([
    ["declined", "failed", null, "The payment didn’t go through", /haven’t been charged/],
    ["expired", "expired", null, "Time ran out", /haven’t been charged/],
    ["expired", "processing", null, "Time ran out", /If you are charged, we refund you/],
    ["expired", "paid", "pending", "Time ran out", /Refund processing/],
  ])("failure %s with payment %s", async (failureReason, paymentStatus, refundStatus, ...texts) => {
    await openPaymentPage();

    await updateBooking({ state: "payment_failed", failureReason, paymentStatus, refundStatus });

    texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test("trying again makes a new, unpaid hold and keeps the note", async () => {
    await openCheckout();
    await fillField(NOTE_LABEL, "Grade 3");
    await updateBooking(RELEASED);
    serveBooking(server, createBooking({ ...HELD, id: "booking-2" }));

    await pressControl("Try again");
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Grade 3");
    await pressControl("Pay");

    expect(server.getRequests(PAY_ROUTE)[0].url).toBe("/bookings/booking-2/pay");
  });
});

describe("parental gate", () => {
  const NUMBERS = Array.from({ length: 900 }, (_, index) => 100 + index);

  function readChallenge() {
    const words = screen.getByText(/hundred/).props.children;
    return NUMBERS.find((number) => spellThreeDigitNumber(number) === words);
  }

  async function submitAnswer(answer) {
    await fillField("Type this number in digits", String(answer));
    await pressControl("Continue");
  }

  test("a wrong answer blocks the hold and the payment, and changes the number", async () => {
    await openPaymentPage({ user: CHILD });
    const firstChallenge = readChallenge();

    await submitAnswer(firstChallenge + 1);

    expect(screen.getByText(/That’s not right/)).toBeOnTheScreen();
    expect(readChallenge()).not.toBe(firstChallenge);
    expect(countRequests(HOLD_ROUTE) + countRequests(PAY_ROUTE)).toBe(0);
  });

  test("the right answer, in full-width digits, holds the slot and opens the payment", async () => {
    await openPaymentPage({ user: CHILD });

    await submitAnswer(
      ` ${readChallenge()} `.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]),
    );

    expect(screen.getByRole("timer")).toBeOnTheScreen();
    expect(screen.getByLabelText("Payment page")).toBeOnTheScreen();
  });

  test("a price that changed before the hold is shown before paying", async () => {
    await openPaymentPage({ user: CHILD, bookingFields: { priceMinor: 9000 } });

    await submitAnswer(readChallenge());

    expect(screen.getByText("$90")).toBeOnTheScreen();
    expect(countRequests(PAY_ROUTE)).toBe(0);
  });
});
