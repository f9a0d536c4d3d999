import { createFakeServices } from "@test/createFakeServices";
import { setDeviceTime } from "@test/deviceTime";
import { refuseRoute } from "@test/fixtures/accounts";
import {
  createBooking,
  createPage,
  createSlot,
  createTeacher,
  getInstantIn,
  MINUTE_MS,
  serveBooking,
  TEACHER_USER,
} from "@test/fixtures/bookings";
import { fillField, pressControl } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { TeachersTabScreen } from "./TeachersTabScreen";
import { TeachingProfileScreen } from "./TeachingProfileScreen";

let services;
let server;
let profile;
let slots;

beforeEach(async () => {
  setDeviceTime("Europe/London", "2027-03-26T08:10:00Z");
  services = await createFakeServices();
  server = services.server;
  slots = [];
  profile = createTeacher({
    status: "approved",
    specialityOptions: ["Beginners", "Tremolo"],
    currencyOptions: [
      { code: "USD", digits: 2, minPriceMinor: 100, maxPriceMinor: 100_000 },
      { code: "JPY", digits: 0, minPriceMinor: 200, maxPriceMinor: 150_000 },
    ],
  });
  server.setRoute("GET /teaching/profile", () => profile);
  server.setRoute("PUT /teaching/profile", ({ body }) => (profile = { ...profile, ...body }));
  server.setRoute("PUT /teaching/photo", () => profile);
  server.setRoute("GET /slots", () => createPage(slots));
  server.setRoute("DELETE /slots/:id", () => void (slots = []));
  server.setRoute("POST /slots", ({ body }) => (slots = [createSlot(body.startAt)])[0]);
});

const renderTab = () => renderScreen(TeachersTabScreen, { services, user: TEACHER_USER });

test("an unapproved teacher sees that approval is pending", async () => {
  profile.status = "pending";
  await renderTab();
  expect(screen.getByText(/Approval is pending/)).toBeOnTheScreen();
});

describe("calendar", () => {
  const pickValue = (label, instant) =>
    act(async () => fireEvent(screen.getByLabelText(label), "change", new Date(instant)));

  test("adds a slot at the chosen local time, on a later page and after DST starts", async () => {
    await renderTab();
    await pressControl("Add a slot");

    await pickValue("Start time", "2027-03-26T10:30:00Z");
    await pickValue("Date", "2027-04-20T12:00:00Z");
    await pressControl("Add slot");

    expect(server.getRequests("POST /slots")[0].body).toEqual({
      startAt: "2027-04-20T09:30:00.000Z",
      timeZone: "Europe/London",
    });
    expect(screen.getByRole("radio", { name: "Tuesday 20 April, 1 time" })).toBeChecked();
    expect(screen.getByText("10:30–11:15")).toBeOnTheScreen();
  });

  test.each([
    ["slot_overlaps", /overlaps another of your slots/],
    ["slot_in_past", /has already passed/],
  ])("gives the reason for %s", async (code, expectedText) => {
    refuseRoute(server, "POST /slots", 422, code);
    await renderTab();

    await pressControl("Add a slot");
    await pressControl("Add slot");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("deletes an open slot", async () => {
    slots = [createSlot("2027-03-26T10:00:00Z")];
    await renderTab();

    await pressControl("Delete the 10:00 slot");
    await pressControl("Delete slot");

    expect(screen.getByText("No slots on this day")).toBeOnTheScreen();
  });

  test("reads every page of slots, and offers no deletion of held or booked ones", async () => {
    server.setRoute("GET /slots", ({ query }) =>
      query.cursor
        ? createPage([createSlot("2027-03-26T11:00:00Z", { state: "booked", learnerName: "Mei" })])
        : createPage([createSlot("2027-03-26T10:00:00Z", { state: "held" })], "page-2"),
    );
    await renderTab();

    expect(screen.getByText("Booked by Mei")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Delete/ })).toBeNull();
  });
});

describe("bookings", () => {
  async function openBookings(bookingFields, changesByAction) {
    serveBooking(server, createBooking(bookingFields), { changesByAction });
    await renderTab();
    await pressControl("Bookings", "tab");
  }

  test("a future lesson shows its note and can be confirmed, but not completed", async () => {
    await openBookings({ note: "Grade 3" }, { confirm: { teacherConfirmedAt: getInstantIn(0) } });
    expect(screen.getByText("Grade 3")).toBeOnTheScreen();
    expect(screen.getByText("Shown in London time")).toBeOnTheScreen();

    await pressControl("Confirm");

    expect(screen.getByText("Confirmed")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Mark completed" })).toBeNull();
  });

  test("a started lesson can be joined and marked completed", async () => {
    await openBookings({ startAt: getInstantIn(-MINUTE_MS) }, { complete: { state: "completed" } });
    expect(screen.getByRole("button", { name: "Join" })).toBeOnTheScreen();

    await pressControl("Mark completed");

    expect(screen.getByText("Completed")).toBeOnTheScreen();
  });

  test("cancelling needs a reason", async () => {
    await openBookings({}, { cancel: { state: "cancelled_by_teacher" } });
    await pressControl("Cancel");
    await fillField("Reason, for the learner", "  ");
    await pressControl("Cancel and refund");

    await fillField("Reason, for the learner", "I am ill");
    await pressControl("Cancel and refund");

    const bodies = server.getRequests("POST /bookings/:id/cancel").map(({ body }) => body);
    expect(bodies).toEqual([{ reason: "I am ill" }]);
    expect(screen.getByText("Cancelled")).toBeOnTheScreen();
  });
});

describe("profile", () => {
  beforeEach(() => renderScreen(TeachingProfileScreen, { services, user: TEACHER_USER }));

  test("saves a price in yen without multiplying it", async () => {
    await pressControl("JPY", "radio");
    await fillField(/^Price for/, "6,000");

    await pressControl("Save profile");

    expect(profile).toMatchObject({ priceMinor: 6000, currency: "JPY" });
  });

  test("names the range for a price outside it", async () => {
    await fillField(/^Price for/, "5000");
    await pressControl("Save profile");

    expect(screen.getByText("Choose a price from $1 to $1,000.")).toBeOnTheScreen();
    expect(server.getRequests("PUT /teaching/profile")).toEqual([]);
  });

  test("needs a speciality", async () => {
    await pressControl("Beginners", "checkbox");
    expect(screen.getByText("Choose at least one speciality.")).toBeOnTheScreen();
  });

  test("saves a photo and keeps unsaved text", async () => {
    await fillField("School", "New school");
    services.imagePicker.pickPhoto.mockResolvedValue("AAAA");
    profile = { ...profile, photoUrl: "/images/a.jpg" };

    await pressControl("Add a photo");

    expect(server.getRequests("PUT /teaching/photo")[0].body).toEqual({ data: "AAAA" });
    expect(screen.getByRole("button", { name: "Change photo" })).toBeOnTheScreen();
    expect(screen.getByLabelText("School")).toHaveDisplayValue("New school");
  });
});
