import "@test/realReanimated";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Profiler } from "react";
import { AppState } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createFakeServices } from "@test/createFakeServices";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { setAppState } from "@test/appState";
import { SAMPLE_ASSETS } from "@/audio/sampleAssets";
import { createBoardLayout } from "@/helpers/boardLayout";
import { SimulatorPanel } from "./SimulatorPanel";

const BOARD_SIZE = { width: 280, height: 440 };
const layout = createBoardLayout({ ...BOARD_SIZE, key: "D" });

afterEach(() => (AppState.currentState = "active"));

/** Tags each decoded buffer with its sample's note, so that a source's pitch can be computed. */
async function createTaggingServices() {
  const services = await createFakeServices();
  let decodeCount = 0;
  services.audio.decodeAsset = async () => ({
    duration: 2,
    midi: SAMPLE_ASSETS[decodeCount++ % SAMPLE_ASSETS.length].midi,
  });
  return services;
}

async function renderSimulator({ services, onRender = () => {} } = {}) {
  const ProfiledPanel = () => (
    <Profiler id="panel" onRender={onRender}>
      <SimulatorPanel />
    </Profiler>
  );
  const view = await renderScreen(ProfiledPanel, {
    services: services ?? (await createTaggingServices()),
  });
  fireEvent(screen.getByTestId("soundboard"), "layout", { nativeEvent: { layout: BOARD_SIZE } });
  await advanceTime();
  return view.services;
}

function emitTouch(handlerName, { stringIndex, x = 250, id = 1 }) {
  const touches = [{ id, x, y: layout.getStringY(stringIndex) }];
  const event = { changedTouches: touches, allTouches: touches };
  act(() => getByGestureTestId("strings").handlers[handlerName](event));
}

function listSoundedNotes(audio) {
  return audio
    .getAudioContext()
    .sources.map(({ buffer, playbackRate, detune }) =>
      Math.round(buffer.midi + 12 * Math.log2(playbackRate.value) + detune.value / 100),
    );
}

test("sounds a string on touch-down, without a render", async () => {
  const onRender = jest.fn();
  const { audio } = await renderSimulator({ onRender });
  onRender.mockClear();

  emitTouch("onTouchesDown", { stringIndex: 13 });

  expect(listSoundedNotes(audio)).toEqual([69]);
  expect(onRender).not.toHaveBeenCalled();
});

test("shows a plucked string vibrating, and then at rest", async () => {
  await renderSimulator();

  emitTouch("onTouchesDown", { stringIndex: 13 });

  await advanceTime(200);
  expect(screen.getByTestId("vibration-13")).toHaveAnimatedStyle({ opacity: 1 });
  await advanceTime(2000);
  expect(screen.getByTestId("vibration-13")).toHaveAnimatedStyle({ opacity: 0 });
});

test("sounds five notes in order for a drag across five strings", async () => {
  const { audio } = await renderSimulator();

  emitTouch("onTouchesDown", { stringIndex: 10 });
  emitTouch("onTouchesMove", { stringIndex: 14 });

  expect(listSoundedNotes(audio)).toEqual([62, 64, 66, 69, 71]);
});

test("takes its pitches from the key selector", async () => {
  const { audio } = await renderSimulator();

  fireEvent.press(screen.getByRole("radio", { name: "Key of G" }));
  await advanceTime();
  emitTouch("onTouchesDown", { stringIndex: 12 });

  expect(listSoundedNotes(audio)).toEqual([67]);
});

test("plays degree 4 on a pressed string, and releases it when the touch is cancelled", async () => {
  const { audio } = await renderSimulator();
  emitTouch("onTouchesDown", { stringIndex: 12, x: 10 });
  emitTouch("onTouchesMove", { stringIndex: 13, x: 10 });
  emitTouch("onTouchesDown", { stringIndex: 12, id: 2 });
  expect(screen.getByText("+1 · G4")).toBeOnTheScreen();

  emitTouch("onTouchesCancelled", { stringIndex: 12 });
  emitTouch("onTouchesDown", { stringIndex: 12 });

  expect(listSoundedNotes(audio)).toEqual([67, 66]);
  expect(screen.queryByText("+1 · G4")).toBeNull();
});

test("lets a screen reader pluck a string", async () => {
  const { audio } = await renderSimulator();

  fireEvent(screen.getByRole("button", { name: "String 21, D2" }), "accessibilityAction");

  expect(listSoundedNotes(audio)).toEqual([38]);
});

test("falls silent and releases the audio session in the background", async () => {
  const { audio } = await renderSimulator();
  emitTouch("onTouchesDown", { stringIndex: 0 });

  setAppState("background");
  await advanceTime();

  expect(audio.getActiveSources()).toEqual([]);
  expect(audio.getSessionState()).toBeNull();
});

test("sounds the first touch after an interruption", async () => {
  const { audio } = await renderSimulator();
  audio.revokeClaims("interrupted");

  emitTouch("onTouchesDown", { stringIndex: 13 });
  await advanceTime();

  expect(listSoundedNotes(audio)).toEqual([69]);
  expect(audio.getSessionState().mode).toBe("playback");
});

test("offers a retry when the samples fail to load", async () => {
  const services = await createFakeServices();
  jest.spyOn(services.audio, "decodeAsset").mockRejectedValueOnce(new Error("decoding failed"));
  await renderSimulator({ services });
  expect(screen.getByText("The sounds didn’t load")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await advanceTime();

  expect(screen.getAllByRole("button", { name: /^String/ })).toHaveLength(21);
});

test("offers only full screen where the strings would be too close to play", async () => {
  await renderSimulator();

  fireEvent(screen.getByTestId("simulator-panel"), "layout", {
    nativeEvent: { layout: { height: 200 } },
  });
  expect(screen.queryByTestId("soundboard")).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Play full screen" }));

  expect(screen).toHavePathname("/simulator");
});
