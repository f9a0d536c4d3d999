import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { FlatList } from "react-native";
import { downloadScore } from "@/store/downloadThunks";
import { createFakeServices } from "@test/createFakeServices";
import { FakeApiError } from "@test/fakes/server";
import { createScore, serveScores } from "@test/fixtures/scores";
import { pressControl } from "@test/interactions";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { ScoresScreen } from "./ScoresScreen";

const jasmine = createScore({ title: "Jasmine Flower", rank: 1 });
const spring = createScore({ title: "Spring River", rank: 2, difficulty: 3, key: "G" });
const largo = createScore({
  title: "Largo",
  composer: "Dvořák",
  rank: 3,
  difficulty: 2,
  era: "modern",
});
const OFFLINE_BANNER = /You’re offline/;

async function renderLibrary(configureServices) {
  const services = await createFakeServices();
  serveScores(services.server, [jasmine, spring, largo]);
  configureServices?.(services);
  return renderScreen(ScoresScreen, { services });
}

function getListedTitles() {
  return screen
    .queryAllByRole("button", { name: /^[^,]+, .+, Level \d/ })
    .map((row) => row.props.accessibilityLabel.split(",")[0])
    .sort();
}

async function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText("Search title or composer"), text);
  await advanceTime(300);
  await advanceTime();
}

async function fireListEvent(eventName) {
  fireEvent(screen.UNSAFE_getByType(FlatList), eventName);
  await advanceTime();
}

async function setIsConnected(services, isConnected) {
  act(() => services.network.setIsConnected(isConnected));
  await advanceTime();
}

test("opens a score when its row is pressed", async () => {
  await renderLibrary();

  await pressControl(/^Spring River,/);

  expect(screen).toHavePathname("/scores/spring-river");
});

test("opens a score once after a double tap", async () => {
  await renderLibrary();
  const row = screen.getByRole("button", { name: /^Spring River,/ });
  fireEvent.press(row);
  fireEvent.press(row);
  await advanceTime();

  act(() => router.back());

  expect(screen).toHavePathname("/");
});

test("sends one search after typing pauses for 300 ms", async () => {
  const { services } = await renderLibrary();

  for (const text of ["s", "sp", "spr"]) {
    fireEvent.changeText(screen.getByLabelText("Search title or composer"), text);
    await advanceTime(299);
  }
  await advanceTime();

  expect(services.server.getRequests("GET /scores").map((request) => request.query.q)).toEqual([
    undefined,
    "spr",
  ]);
});

test("keeps the newer results when an older response arrives late", async () => {
  const { services } = await renderLibrary();
  let resolveLateResponse;
  services.server.setRoute("GET /scores", ({ query }) =>
    query.q === "jasmine"
      ? new Promise((resolve) => (resolveLateResponse = resolve))
      : { items: [spring], nextCursor: null },
  );
  await typeQuery("jasmine");
  await typeQuery("spring");

  resolveLateResponse({ items: [jasmine], nextCursor: null });
  await advanceTime();

  expect(getListedTitles()).toEqual(["Spring River"]);
});

test("says when no score matches", async () => {
  await renderLibrary();

  await typeQuery("autumn");

  expect(screen.getByText("No scores match")).toBeOnTheScreen();
});

test("filters by several levels at once", async () => {
  await renderLibrary();

  await pressControl("Level");
  await pressControl("Level 2", "checkbox");
  await pressControl("Level 3", "checkbox");
  await pressControl("Show scores");

  expect(getListedTitles()).toEqual(["Largo", "Spring River"]);
});

test("lists every score again when the filters are cleared", async () => {
  await renderLibrary();
  await pressControl("Modern", "checkbox");
  expect(getListedTitles()).toEqual(["Largo"]);

  await pressControl("Clear filters");

  expect(getListedTitles()).toHaveLength(3);
});

test("keeps a favourite after a restart", async () => {
  const { services, unmount } = await renderLibrary();
  await pressControl("Add Largo to favourites");
  unmount();

  await renderScreen(ScoresScreen, { services });
  await pressControl("Favourites", "checkbox");

  expect(getListedTitles()).toEqual(["Largo"]);
});

test("lists only downloads and favourites under a banner when offline", async () => {
  const { services, store } = await renderLibrary();
  await pressControl("Add Largo to favourites");
  await act(() => store.dispatch(downloadScore(spring)));

  await setIsConnected(services, false);

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(getListedTitles()).toEqual(["Largo", "Spring River"]);
});

test("ignores case and accents when searching offline", async () => {
  const { services } = await renderLibrary();
  await pressControl("Add Largo to favourites");
  await pressControl("Add Spring River to favourites");
  await setIsConnected(services, false);

  await typeQuery("DVORAK");

  expect(getListedTitles()).toEqual(["Largo"]);
});

test("returns to the whole library when an unreachable server recovers", async () => {
  const { services } = await renderLibrary(({ server }) => (server.isReachable = false));
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

  services.server.isReachable = true;
  await advanceTime(10_000);
  await advanceTime();

  expect(getListedTitles()).toHaveLength(3);
});

test("shows saved scores while the server is slow to answer", async () => {
  const { services, unmount } = await renderLibrary();
  await pressControl("Add Largo to favourites");
  unmount();
  services.server.setRoute("GET /scores", () => new Promise(() => {}));

  await renderScreen(ScoresScreen, { services });
  await advanceTime(2500);

  expect(getListedTitles()).toEqual(["Largo"]);
});

test("loads the library on retry after a server error", async () => {
  const { services } = await renderLibrary(({ server }) =>
    server.setRoute("GET /scores", () => {
      throw new FakeApiError(500, "internal_error");
    }),
  );
  serveScores(services.server, [jasmine]);

  await pressControl("Try again");

  expect(getListedTitles()).toEqual(["Jasmine Flower"]);
});

test("lists a newly published score after a pull to refresh", async () => {
  const { services } = await renderLibrary(({ server }) => serveScores(server, [jasmine]));
  serveScores(services.server, [jasmine, spring]);

  await fireListEvent("refresh");

  expect(getListedTitles()).toEqual(["Jasmine Flower", "Spring River"]);
});

test("requests a failed page again only when the learner asks", async () => {
  const getNextPage = jest.fn(() => {
    throw new FakeApiError(429, "rate_limited");
  });
  await renderLibrary(({ server }) =>
    server.setRoute("GET /scores", ({ query }) =>
      query.cursor ? getNextPage() : { items: [jasmine], nextCursor: "2" },
    ),
  );
  await fireListEvent("endReached");
  await fireListEvent("endReached");
  expect(getNextPage).toHaveBeenCalledTimes(1);
  getNextPage.mockReturnValue({ items: [spring], nextCursor: null });

  await pressControl("Load more scores");

  expect(getListedTitles()).toEqual(["Jasmine Flower", "Spring River"]);
});
