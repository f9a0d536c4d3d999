import { act, screen } from "expo-router/testing-library";
import { saveRecord } from "@/store/recordsSlice";
import { FakeApiError } from "@test/fakes/server";
import { createLesson, createLessonServices, LESSONS, serveLessons } from "@test/fixtures/lessons";
import { pressControl } from "@test/interactions";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { LearnScreen } from "./LearnScreen";

let services;
beforeEach(async () => {
  services = await createLessonServices();
});

function renderLearnScreen() {
  return renderScreen(LearnScreen, { route: "learn", services });
}

async function renderWithLearnedLessons(ids) {
  const { store } = await renderLearnScreen();
  const data = { learnedAt: "2027-01-01T00:00:00.000Z" };
  for (const id of ids)
    await act(() => store.dispatch(saveRecord({ type: "lessonProgress", id, data })));
}

test("groups the lessons by category", async () => {
  await renderLearnScreen();

  const texts = screen.getAllByText(/ hand$|^Thumb|^Vibrato/).map((text) => text.props.children);

  expect(texts.slice(1)).toEqual(["Right hand", "Thumb out", "Thumb in", "Left hand", "Vibrato"]);
});

test("opens a lesson from its row", async () => {
  await renderLearnScreen();

  await pressControl("Thumb in, 劈 Pī");

  expect(screen).toHavePathname("/lessons/pi");
});

test("ticks a learned lesson and counts it in its category", async () => {
  await renderWithLearnedLessons(["tuo"]);

  expect(screen.getByRole("button", { name: "Thumb out, 托 Tuō, learned" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Right hand progress")).toHaveAccessibilityValue({ now: 50 });
  expect(screen.getByLabelText("Left hand progress")).toHaveAccessibilityValue({ now: 0 });
});

test("suggests the first lesson in teaching order that is not learned", async () => {
  await renderWithLearnedLessons(["tuo"]);

  await pressControl("Start lesson");

  expect(screen).toHavePathname("/lessons/chan-yin");
});

test("suggests the scores when every lesson is learned", async () => {
  await renderWithLearnedLessons(["tuo", "chan-yin", "pi"]);

  await pressControl("Browse scores");

  expect(screen).toHavePathname("/");
});

test("loads every page of lessons", async () => {
  services.server.setRoute("GET /lessons", ({ query }) =>
    query.cursor
      ? { items: LESSONS.slice(2), nextCursor: null }
      : { items: LESSONS.slice(0, 2), nextCursor: "second" },
  );

  await renderLearnScreen();

  expect(screen.getByText("0 of 3 lessons learned")).toBeOnTheScreen();
});

test("offers a retry on a first launch without a connection", async () => {
  services.server.isReachable = false;
  await renderLearnScreen();
  await advanceTime(2000);
  expect(screen.getByText("Connect to get the lessons")).toBeOnTheScreen();

  services.server.isReachable = true;
  await pressControl("Try again");

  expect(screen.getByText("Vibrato")).toBeOnTheScreen();
});

test("does not blame the connection for a server error", async () => {
  services.server.setRoute("GET /lessons", () => {
    throw new FakeApiError(500, "internal_error");
  });

  await renderLearnScreen();
  await advanceTime(2000);

  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when the server has no lessons", async () => {
  serveLessons(services, []);

  await renderLearnScreen();

  expect(screen.getByText("No lessons yet")).toBeOnTheScreen();
});

test("lists the stored lessons after a restart without a connection", async () => {
  (await renderLearnScreen()).unmount();
  services.server.isReachable = false;

  await renderLearnScreen();
  await advanceTime(2000);

  expect(screen.getByText("You’re offline. Showing saved lessons.")).toBeOnTheScreen();
  expect(screen.getByText("Vibrato")).toBeOnTheScreen();
});

test("resumes an interrupted download with the missing images only", async () => {
  services.files.beforeDownload = async ({ url }) => {
    if (url.endsWith("/pi-2.webp")) throw new Error("Connection reset");
  };
  await renderLearnScreen();
  services.files.beforeDownload = jest.fn();

  await pressControl("Try saving again");

  expect(services.files.beforeDownload).toHaveBeenCalledTimes(1);
  expect(screen.getByText("All lessons are saved for offline")).toBeOnTheScreen();
});

test("deletes the images that updated lessons no longer use", async () => {
  (await renderLearnScreen()).unmount();
  serveLessons(services, [
    createLesson("tuo", { ...LESSONS[0], symbolImageUrl: "/images/new.png" }),
  ]);

  await renderLearnScreen();

  expect((await services.files.listDirectory("lessons")).sort()).toEqual([
    "new.png",
    ...[1, 2, 3, 4].map((number) => `tuo-${number}.webp`),
  ]);
});
