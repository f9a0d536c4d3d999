import "@test/realReanimated";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { getAnimatedStyle } from "react-native-reanimated";
import { listRecords } from "@/database/recordsRepository";
import { setAppState } from "@test/appState";
import { createScore } from "@test/fixtures/scores";
import { pressControl } from "@test/interactions";
import {
  BAR_MS,
  buildScore,
  layOutScore,
  navigateToPractice,
  openPractice,
  renderApp,
} from "@test/practiceScreen";
import { advanceTime } from "@test/renderScreen";
import { PlayScreen } from "./PlayScreen";

async function chooseLoop(firstBarName, lastBarName) {
  await pressControl("Loop");
  await pressControl(firstBarName);
  await pressControl(lastBarName);
}

/** Derives the highlighted bar from the cursor: lines are 100 high, with two bars 200 wide. */
function getCursorBarNumber() {
  const [{ translateX }, { translateY }] = getAnimatedStyle(
    screen.getByTestId("bar-cursor", { hidden: true }),
  ).transform;
  return Math.round(2 * (translateY / 100 - 1) + translateX / 200 + 1);
}

async function recordCursor(barCount) {
  const barNumbers = [];
  for (let index = 0; index < barCount; index++) {
    barNumbers.push(getCursorBarNumber());
    await advanceTime(BAR_MS);
  }
  return barNumbers;
}

const listSessions = ({ database }) =>
  listRecords(database, { userId: null, type: "practiceSession" });

afterEach(() => setAppState("active"));

describe("the session", () => {
  test("is discarded with a toast after 20 s", async () => {
    const { services } = await openPractice();
    await advanceTime(20_000);

    await pressControl("Finish");

    expect(screen.getByText("Practice under 30 seconds isn’t saved.")).toBeOnTheScreen();
    expect(screen).toHavePathname("/");
    expect(await listSessions(services)).toEqual([]);
  });

  test("is saved once on Finish, which shows the minutes", async () => {
    const { services } = await openPractice();
    await advanceTime(125_000);

    await pressControl("Finish");

    expect(screen.getByText("2 minutes practised")).toBeOnTheScreen();
    expect(await listSessions(services)).toMatchObject([
      { scoreId: "jasmine-flower", scoreTitle: "Jasmine Flower", durationSec: 125, bpm: 120 },
    ]);
  });

  test("is already stored when the app is killed", async () => {
    const { services } = await openPractice();

    await advanceTime(55_000);

    expect((await listSessions(services))[0].durationSec).toBeGreaterThanOrEqual(45);
  });

  test("stays open when it cannot be saved", async () => {
    const { services } = await openPractice();
    await advanceTime(31_000);
    services.database.runInTransaction = services.database.execute = () =>
      Promise.reject(new Error("database or disk is full"));

    await pressControl("Finish");

    expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText("Timer paused")).toBeOnTheScreen();
  });

  test("asks before the back button leaves, and saves on leaving", async () => {
    const { services } = await openPractice();
    await advanceTime(40_000);

    act(() => router.back());
    await advanceTime(5000);
    expect(screen).toHavePathname("/practice/jasmine-flower");

    await pressControl("Save and leave");
    await pressControl("Done");
    expect(screen).toHavePathname("/");
    expect(await listSessions(services)).toMatchObject([{ durationSec: 40 }]);
  });
});

describe("the timer", () => {
  test("does not count while paused, and Play resumes it", async () => {
    await openPractice();
    await pressControl(/^Pause timer/);
    await advanceTime(60_000);

    await pressControl("Play");
    await advanceTime(2000);

    expect(screen.getByText("0:02")).toBeOnTheScreen();
  });

  test("ignores a change of the wall clock", async () => {
    await openPractice();

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(5000);

    expect(screen.getByText("0:05")).toBeOnTheScreen();
  });

  test.each([
    ["does not count in the background in silence", false, "0:00"],
    ["counts in the background while the metronome sounds", true, "0:04"],
  ])("%s", async (_name, isPlaying, expectedTime) => {
    await openPractice();
    if (isPlaying) await pressControl("Play");

    setAppState("background");
    await advanceTime(4000);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });
});

describe("an engraved score", () => {
  test("is followed after a count-in, and offers Play at its end", async () => {
    await openPractice({ score: buildScore(3) });

    await pressControl("Play");

    expect(await recordCursor(5)).toEqual([1, 1, 2, 3, 1]);
    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  test("labels the count-in until the first bar", async () => {
    const getLabelOpacity = () =>
      getAnimatedStyle(screen.getByTestId("count-in", { hidden: true })).opacity;
    await openPractice();

    await pressControl("Play");
    await advanceTime(BAR_MS / 2);
    expect(getLabelOpacity()).toBe(1);

    await advanceTime(BAR_MS);
    expect(getLabelOpacity()).toBe(0);
  });

  test("starts at a tapped bar", async () => {
    await openPractice();

    await pressControl("Bar 4");

    expect(await recordCursor(3)).toEqual([4, 4, 5]);
  });

  test("resumes at the bar where it was paused", async () => {
    await openPractice();
    await pressControl("Play");
    await advanceTime(3.5 * BAR_MS);
    await pressControl("Pause");

    await pressControl("Play");

    expect(await recordCursor(3)).toEqual([3, 3, 4]);
  });

  test("loops bars that were chosen in either order", async () => {
    await openPractice();
    await chooseLoop("Bar 3", "Bar 2");

    await pressControl("Play");

    expect(await recordCursor(5)).toEqual([2, 2, 3, 2, 3]);
  });

  test("ends the loop when a bar outside it is tapped", async () => {
    await openPractice();
    await chooseLoop("Bar 2", "Bar 3");

    await pressControl("Bar 5");

    expect(screen.getByRole("button", { name: "Loop" })).toBeOnTheScreen();
    expect(await recordCursor(3)).toEqual([5, 5, 6]);
  });

  test("speeds up on a loop", async () => {
    await openPractice();
    await chooseLoop("Bar 2", "Bar 3");
    await pressControl("Speed up");
    await pressControl("Speed trainer", "switch");
    await pressControl("Close");

    await pressControl("Play");
    await advanceTime(3.5 * BAR_MS);

    expect(screen.getByText("124")).toBeOnTheScreen();
  });

  test("sounds its melody once Melody is on", async () => {
    const { services } = await openPractice();
    const { sources } = services.audio.getAudioContext();
    const countPlucks = () => sources.filter((source) => source.buffer.duration === 1).length;
    await pressControl("Play");
    expect(countPlucks()).toBe(0);

    await pressControl("Melody", "switch");

    expect(countPlucks()).toBeGreaterThan(0);
  });

  test("turns Melody off and says so when the samples fail to load", async () => {
    const { services } = await openPractice();
    services.audio.decodeAsset = () => Promise.reject(new Error("decoding failed"));

    await pressControl("Melody", "switch");

    expect(screen.getByText(/The guzheng sounds didn’t load/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Melody" })).not.toBeChecked();
  });
});

test("a scan has the metronome and page turning, and no control that needs notes", async () => {
  const { services } = await openPractice({ score: createScore() });

  await pressControl("Play");
  await pressControl("Next page");

  expect(services.audio.getActiveSources()).toHaveLength(1);
  expect(screen.getByText("Page 2 of 2")).toBeOnTheScreen();
  expect(screen.queryByText(/^(Loop|Melody)$/)).toBeNull();
});

test("only Practice's metronome sounds after the Play tab's was left running", async () => {
  const { services } = await renderApp({ score: createScore(), HomeScreen: PlayScreen });
  await pressControl("Start");

  await navigateToPractice();
  expect(services.audio.getActiveSources()).toHaveLength(0);

  await pressControl("Play");
  expect(services.audio.getActiveSources()).toHaveLength(1);
});

describe("after a restart", () => {
  async function restartAfterLooping(score) {
    const { services, unmount } = await openPractice();
    await chooseLoop("Bar 3", "Bar 6");
    await pressControl("Slower");
    unmount();
    await renderApp({ services, score });
    await pressControl("Resume Jasmine Flower at 119 BPM");
    await layOutScore();
  }

  test("Continue practising resumes the tempo and the loop", async () => {
    await restartAfterLooping();

    expect(screen.getByText("119")).toBeOnTheScreen();
    expect(screen.getByText("Bars 3–6")).toBeOnTheScreen();
  });

  test("a loop past the end of a revised score is dropped", async () => {
    await restartAfterLooping(buildScore(4));

    expect(screen.getByRole("button", { name: "Loop" })).toBeOnTheScreen();
  });
});

test("an unknown score says so", async () => {
  await renderApp({});

  await navigateToPractice("withdrawn");

  expect(screen.getByText("This score isn’t in the library")).toBeOnTheScreen();
});

test("Continue practising stops offering a score that was withdrawn", async () => {
  const { services, unmount } = await openPractice();
  unmount();
  await renderApp({ services, score: createScore({ id: "another-score" }) });

  await pressControl(/^Resume/);
  await pressControl("Go back");

  expect(screen).toHavePathname("/");
  expect(screen.queryByText("Continue practising")).toBeNull();
});
