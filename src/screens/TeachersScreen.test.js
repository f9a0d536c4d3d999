import { createFakeServices } from "@test/createFakeServices";
import { setDeviceTime } from "@test/deviceTime";
import { refuseRoute } from "@test/fixtures/accounts";
import {
  createBooking,
  createPage,
  createSlot,
  createTeacher,
  LEARNER,
  serveBooking,
} from "@test/fixtures/bookings";
import { pressControl } from "@test/interactions";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { act, screen } from "expo-router/testing-library";
import { TeacherDetailScreen } from "./TeacherDetailScreen";
import { TeachersTabScreen } from "./TeachersTabScreen";

const NEW_TEACHER = createTeacher({
  id: "teacher-2",
  displayName: "Mori Haruka",
  specialities: ["Tremolo"],
  priceMinor: 6000,
  currency: "JPY",
  currencyDigits: 0,
  ratingCount: 0,
});
let services;

beforeEach(async () => {
  services = await createFakeServices();
  services.server.setRoute("GET /specialities", () => createPage(["Beginners", "Tremolo"]));
  services.server.setRoute("GET /teachers/:id", () => createTeacher());
  services.server.setRoute("GET /teachers", ({ query }) =>
    createPage(query.speciality === "Tremolo" ? [NEW_TEACHER] : [createTeacher(), NEW_TEACHER]),
  );
});

describe("Teachers tab", () => {
  test("lists ratings and prices, with yen in whole units", async () => {
    await renderScreen(TeachersTabScreen, { services });

    for (const text of ["4.8 (12)", "$45 / 45 min", "New", "¥6,000 / 45 min"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("filters by speciality", async () => {
    await renderScreen(TeachersTabScreen, { services });

    await pressControl("Tremolo", "radio");

    expect(screen.getByText("Mori Haruka")).toBeOnTheScreen();
    expect(screen.queryByText("Chen Jing")).toBeNull();
  });

  test("asks for a connection while offline, and recovers by itself", async () => {
    services.network.setIsConnected(false);
    await renderScreen(TeachersTabScreen, { services });
    expect(screen.getByText("Connect to see teachers")).toBeOnTheScreen();

    act(() => services.network.setIsConnected(true));
    await advanceTime();
    await advanceTime();

    expect(screen.getByText("Chen Jing")).toBeOnTheScreen();
  });

  test("offers to finish a pending booking", async () => {
    serveBooking(
      services.server,
      createBooking({ state: "pending_payment", paymentStatus: "open" }),
    );
    await renderScreen(TeachersTabScreen, { services, user: LEARNER });

    await pressControl("Finish booking");

    expect(screen).toHavePathname("/bookings/booking-1");
  });
});

describe("Teacher detail", () => {
  async function renderTeacher(startTimes) {
    services.server.setRoute("GET /teachers/:id/slots", () =>
      createPage(startTimes.map((startAt) => createSlot(startAt))),
    );
    const route = { route: "teachers/[id]", url: "/teachers/teacher-1" };
    await renderScreen(TeacherDetailScreen, { ...route, services });
    await advanceTime();
  }

  test("puts slots on either side of local midnight on their own days", async () => {
    setDeviceTime("Asia/Shanghai", "2027-01-11T02:00:00Z");
    await renderTeacher(["2027-01-12T15:15:00Z", "2027-01-12T16:00:00Z"]);
    expect(screen.getByText("Shown in Shanghai time")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Tuesday 12 January" })).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^Book/ })).toHaveLength(1);

    await pressControl("Wednesday 13 January, 1 time", "radio");

    expect(screen.getByRole("button", { name: "Book 00:00" })).toBeOnTheScreen();
  });

  test("shows local times, and asks for 14 local days, across the start of DST", async () => {
    setDeviceTime("Europe/London", "2027-03-20T12:00:00Z");
    await renderTeacher(["2027-03-28T09:00:00Z"]);

    expect(screen.getByRole("button", { name: "Book 10:00" })).toBeOnTheScreen();
    const [request] = services.server.getRequests("GET /teachers/:id/slots");
    expect(request.query.until).toBe("2027-04-02T23:00:00.000Z");
  });

  test("a guest who cancels the sign-in stays on the teacher", async () => {
    setDeviceTime("UTC", "2027-01-11T02:00:00Z");
    services.authSession.requestAuthorization = jest.fn(async () => null);
    await renderTeacher(["2027-01-12T09:00:00Z"]);

    await pressControl("Book 09:00");

    expect(services.authSession.requestAuthorization).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname("/teachers/teacher-1");
  });

  test("says when there are no open times", async () => {
    await renderTeacher([]);
    expect(screen.getByText("No open times")).toBeOnTheScreen();
  });

  test("says when the teacher is no longer listed", async () => {
    refuseRoute(services.server, "GET /teachers/:id", 404, "teacher_not_found");
    await renderTeacher([]);
    expect(screen.getByText("This teacher isn’t available")).toBeOnTheScreen();
  });
});
