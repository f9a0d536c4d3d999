import { PAYMENT_PAGE_PATH } from "../../server/dev/fakeProcessor/startFakeProcessor.js";
import {
  chooseFirstSlot,
  createTeacher,
  expireHolds,
  findPaymentPage,
  holdSlot,
  submitPaymentPage,
} from "../support/bookings.js";
import { getButton } from "../support/locators.js";
import { ACCOUNTS, createAccount, signIn } from "../support/signIn.js";

async function captureTeachers(stack, { page, context, openApp, captureScreen, setAirplaneMode }) {
  const isTeacherRequest = (url) => url.origin === stack.publicUrl && url.pathname === "/teachers";
  await context.route(isTeacherRequest, () => {});
  await openApp("/teachers");
  await page.getByLabel("Loading teachers").waitFor();
  await captureScreen("teachers-loading");
  await context.unroute(isTeacherRequest);
  await context.route(isTeacherRequest, (route) => route.fulfill({ status: 500, json: {} }));
  await openApp("/teachers");
  await page.getByText("That didn’t load").waitFor();
  await captureScreen("teachers-error");
  await context.unroute(isTeacherRequest);

  await openApp("/teachers");
  await page.getByText("Chen Jing").waitFor();
  await captureScreen("teachers-list");
  await setAirplaneMode(true);
  await page.getByText("Connect to see teachers").waitFor();
  await captureScreen("teachers-offline");
  await setAirplaneMode(false);

  const { teacherId } = await createTeacher(stack);
  await openApp(`/teachers/${teacherId}`);
  await page.getByText("No open times", { exact: true }).waitFor();
  await captureScreen("teacher-no-times");
  await openApp("/teachers/unknown");
  await page.getByText("This teacher isn’t available").waitFor();
  await captureScreen("teacher-unavailable");
}

async function openTeacher(page) {
  await page.getByRole("tab", { name: "Teachers" }).click();
  await page.getByText("Chen Jing").click();
  await page.getByText("Choose a day").waitFor();
}

async function capturePayment(stack, { page, captureScreen, setServerUnreachable, context }) {
  const captureAfter = async (text, name) => {
    await page.getByText(text).first().waitFor();
    await captureScreen(name);
  };
  await page
    .getByRole("radio", { name: /\d times/ })
    .nth(3)
    .click();
  await captureScreen("teacher-detail");
  await chooseFirstSlot(page);
  await page.getByLabel("Note for your teacher").fill("I’m learning Jasmine Flower.");
  await captureAfter(/^Held for/, "booking-confirm");

  const isPaymentPageUrl = (url) => url.pathname.startsWith(PAYMENT_PAGE_PATH);
  await context.route(isPaymentPageUrl, (route) => route.abort());
  await getButton(page, "Pay").click();
  await captureAfter("The payment page didn’t load", "booking-payment-error");
  await context.unroute(isPaymentPageUrl);
  await getButton(page, "Load again").click();
  await findPaymentPage(page).getByLabel("Payment fails").waitFor();
  await captureScreen("booking-payment");
  await getButton(page, "Close payment").click();
  await captureAfter("Stop this payment?", "booking-stop-payment");
  await setServerUnreachable(true);
  await getButton(page, "Stop payment").click();
  await captureAfter("isn’t stopped yet", "booking-stopping");
  await setServerUnreachable(false);
  await getButton(page, "Try again").click();
  await captureAfter("Payment stopped", "booking-stopped");

  await getButton(page, "Try again").click();
  await getButton(page, "Pay").click();
  await submitPaymentPage(page, "Payment fails");
  await captureAfter("The payment didn’t go through", "booking-failed");

  await getButton(page, "Try again").click();
  await getButton(page, "Pay").click();
  await submitPaymentPage(page, "Bank never answers");
  await captureAfter("Still confirming", "booking-confirming");
  await expireHolds(stack);
  await captureAfter("Time ran out", "booking-timeout");

  await getButton(page, "Try again").click();
  await getButton(page, "Pay").click();
  await submitPaymentPage(page);
  await captureAfter("You’re booked!", "booking-success");
}

async function captureParentalGate(stack, { page, captureScreen }) {
  await chooseFirstSlot(page);
  await page.getByText("A parent or guardian needs to pay").waitFor();
  await captureScreen("booking-confirm-child");
  await getButton(page, "Pay").click();
  await page.getByLabel("Type this number").fill("12");
  await getButton(page, "Continue").click();
  await page.getByText("That’s not right").waitFor();
  await captureScreen("booking-parental-gate");
}

async function captureTakenSlot(stack, { page, context, captureScreen }) {
  const otherLearner = await createAccount(stack);
  await context.route(`${stack.publicUrl}/bookings`, async (route) => {
    await holdSlot(otherLearner, { id: route.request().postDataJSON().slotId });
    await route.continue();
  });
  await getButton(page, "Back").last().click();
  await chooseFirstSlot(page);
  await page.getByText("This time was just taken").waitFor();
  await captureScreen("booking-taken");
}

export async function captureScreens({ stack, createDevice }) {
  const device = await createDevice();
  await captureTeachers(stack, device);
  await signIn(device, ACCOUNTS.learner);
  await openTeacher(device.page);
  await capturePayment(stack, device);
  await captureTakenSlot(stack, device);

  const childDevice = await createDevice();
  await signIn(childDevice, ACCOUNTS.child);
  await openTeacher(childDevice.page);
  await captureParentalGate(stack, childDevice);
}
