import { createFakeServices } from "@test/createFakeServices";
import { CHILD, createBooking, LEARNER, serveBooking } from "@test/fixtures/bookings";
import { pressControl } from "@test/interactions";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { screen } from "expo-router/testing-library";
import { useResumeCheckout } from "@/components/checkout/useInterruptedCheckout";
import { upsertPreference } from "@/database/preferencesRepository";
import { PendingBookingScreen } from "./PendingBookingScreen";

const PENDING = { state: "pending_payment", paymentStatus: "open" };

function HomeScreen() {
  useResumeCheckout();
  return null;
}

async function startApp(services, user) {
  const routes = { "bookings/[id]": PendingBookingScreen };
  const app = await renderScreen(HomeScreen, { routes, services, user });
  await advanceTime();
  return app;
}

async function createKilledPhone(payer, bookingFields) {
  const services = await createFakeServices();
  serveBooking(services.server, createBooking({ learnerId: payer.id, ...bookingFields }));
  const preference = { scope: payer.id, name: "checkoutBookingId", value: "booking-1" };
  await upsertPreference(services.database, preference);
  return services;
}

test("a payment that succeeded while the app was closed leads to My lessons", async () => {
  await startApp(await createKilledPhone(LEARNER, { state: "confirmed" }), LEARNER);
  expect(screen).toHavePathname("/my-lessons");
});

test("a payment in progress is still being confirmed after a restart", async () => {
  const services = await createKilledPhone(LEARNER, { ...PENDING, paymentStatus: "processing" });
  await startApp(services, LEARNER);
  expect(screen.getByText("Still confirming your payment")).toBeOnTheScreen();
});

test("a child meets the parental gate again after a restart", async () => {
  await startApp(await createKilledPhone(CHILD, PENDING), CHILD);
  await pressControl("Pay");
  expect(screen.getByText("Ask a parent or guardian")).toBeOnTheScreen();
});

test("another account does not resume the checkout", async () => {
  await startApp(await createKilledPhone(LEARNER, PENDING), CHILD);
  expect(screen).toHavePathname("/");
});

test.each([true, false])(
  "a checkout that was left is not resumed (online: %p)",
  async (isOnline) => {
    const services = await createKilledPhone(LEARNER, PENDING);
    services.server.isReachable = isOnline;
    const { unmount } = await startApp(services, LEARNER);
    await pressControl("Back");
    unmount();

    await startApp(services, LEARNER);

    expect(screen).toHavePathname("/");
  },
);
