import { act, fireEvent, screen } from "expo-router/testing-library";
import { listRecords } from "@/database/recordsRepository";
import { setDownloads, setSummaries } from "@/store/savedScoresSlice";
import { createLessonServices, LESSONS, serveLessons } from "@test/fixtures/lessons";
import { createScore } from "@test/fixtures/scores";
import { pressControl } from "@test/interactions";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { LessonScreen } from "./LessonScreen";

const PAGE_WIDTH = 350;

let services;
beforeEach(async () => {
  services = await createLessonServices();
});

async function renderLesson(id = "tuo") {
  const view = await renderScreen(LessonScreen, {
    route: "lessons/[id]",
    url: `/lessons/${id}`,
    services,
  });
  const pager = screen.queryByTestId("step-pager");
  if (pager) fireEvent(pager, "layout", { nativeEvent: { layout: { width: PAGE_WIDTH } } });
  await advanceTime();
  return view;
}

function scrollToPage(pageIndex) {
  fireEvent.scroll(screen.getByTestId("step-pager"), {
    nativeEvent: {
      contentOffset: { x: pageIndex * PAGE_WIDTH },
      layoutMeasurement: { width: PAGE_WIDTH },
    },
  });
}

function getPictureUri(label) {
  return screen.getByLabelText(label, { includeHiddenElements: true }).props.source[0].uri;
}

function listGuestProgress() {
  return listRecords(services.database, { userId: null, type: "lessonProgress" });
}

test("names the technique in English, Chinese and pinyin", async () => {
  await renderLesson();

  expect(screen.getByRole("heading", { name: "Thumb out" })).toBeOnTheScreen();
  expect(screen.getByText("托 Tuō")).toBeOnTheScreen();
});

test("moves between steps with the buttons", async () => {
  await renderLesson();

  await pressControl("Next step");
  expect(screen.getByText("Caption 2")).toBeOnTheScreen();
  expect(screen.queryByText("Caption 1")).toBeNull();

  await pressControl("Previous step");
  expect(screen.getByText("Step 1 of 4")).toBeOnTheScreen();
});

test("moves to a step with a swipe", async () => {
  await renderLesson();

  scrollToPage(2);

  expect(screen.getByText("Step 3 of 4")).toBeOnTheScreen();
  expect(screen.getByText("Common mistake")).toBeOnTheScreen();
});

test("keeps the chosen step while the pager scrolls to it", async () => {
  await renderLesson();
  await pressControl("Next step");

  scrollToPage(0.1);

  expect(screen.getByText("Step 2 of 4")).toBeOnTheScreen();
});

test("leads from the last step to the next lesson", async () => {
  await renderLesson();
  scrollToPage(3);

  await pressControl("Next lesson");

  expect(screen).toHavePathname("/lessons/chan-yin");
  expect(screen.getByText("Step 1 of 4")).toBeOnTheScreen();
});

test("stores and removes a guest's progress", async () => {
  await renderLesson();

  await pressControl("Mark as learned");
  expect(await listGuestProgress()).toMatchObject([{ id: "tuo", learnedAt: expect.any(String) }]);

  await pressControl("Learned. Mark as not learned");
  expect(await listGuestProgress()).toEqual([]);
});

test("plays and stops the example", async () => {
  await renderLesson();

  await pressControl("Hear it");
  await pressControl("Stop");

  expect(screen.getByRole("button", { name: "Hear it" })).toBeOnTheScreen();
});

test("offers no sound and no scores for a lesson without a technique", async () => {
  serveLessons(services, [
    { ...LESSONS[0], techniqueId: null, symbolImageUrl: null, example: null },
  ]);

  await renderLesson();

  expect(screen.queryByRole("button", { name: "Hear it" })).toBeNull();
  expect(services.server.getRequests("GET /scores")).toEqual([]);
});

test("loads the next picture from the server before it is shown or stored", async () => {
  services.files.beforeDownload = () => new Promise(() => {});

  await renderLesson();

  expect(getPictureUri("Picture 2")).toBe(`${services.apiBaseUrl}/images/tuo-2.webp`);
});

test("shows stored pictures after a restart without a connection", async () => {
  (await renderLesson()).unmount();
  services.server.isReachable = false;

  await renderLesson();
  await advanceTime(2000);

  expect(getPictureUri("Picture 1")).toBe("file:///lessons/tuo-1.webp");
  expect(screen.getByText(/^Connect to see the studies/)).toBeOnTheScreen();
});

test("describes a picture that fails to load", async () => {
  await renderLesson();

  fireEvent(screen.getByLabelText("Picture 1"), "error", { nativeEvent: { error: "Offline" } });

  expect(screen.getByText("Picture 1")).toBeOnTheScreen();
});

test("links to the easiest study and piece that use the technique", async () => {
  const scores = [
    createScore({ title: "hard-piece", difficulty: 4 }),
    createScore({ title: "easy-piece", kind: "arrangement" }),
    createScore({ title: "easy-study", kind: "study" }),
  ];
  services.server.setRoute("GET /scores", ({ query }) => ({
    items: scores.filter(
      ({ kind }) => query.techniqueId === "tuo" && (query.kind ?? kind) === kind,
    ),
    nextCursor: null,
  }));

  await renderLesson();

  const titles = screen.getAllByText(/^(easy|hard)-/).map((text) => text.props.children);
  expect(titles).toEqual(["easy-study", "easy-piece", "hard-piece"]);
});

test("links to the downloaded scores that use the technique when offline", async () => {
  (await renderLesson()).unmount();
  services.server.isReachable = false;
  const { store } = await renderLesson();
  const scores = [
    createScore({ title: "With it", techniqueIds: ["tuo"] }),
    createScore({ title: "Without it" }),
  ];

  act(() => {
    store.dispatch(setSummaries(scores));
    store.dispatch(setDownloads(scores.map(({ id }) => ({ scoreId: id }))));
  });
  await advanceTime(2000);

  expect(screen.getByText("With it")).toBeOnTheScreen();
  expect(screen.queryByText("Without it")).toBeNull();
});

test("leads from an unknown lesson to the Learn tab", async () => {
  await renderLesson("strum");

  await pressControl("See all lessons");

  expect(screen).toHavePathname("/learn");
});
