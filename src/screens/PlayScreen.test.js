import "@test/realReanimated";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Profiler } from "react";
import { getAnimatedStyle } from "react-native-reanimated";
import { setAppState } from "@test/appState";
import { pressControl } from "@test/interactions";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { PlayScreen } from "./PlayScreen";

const getButton = (name) => screen.getByRole("button", { name });
const getBpm = () => screen.getByRole("slider", { name: "Tempo" }).props["aria-valuenow"];

async function startMetronome(ScreenComponent = PlayScreen) {
  const view = await renderScreen(ScreenComponent);
  await pressControl("Start");
  return view;
}

async function holdButton(name, durationMs) {
  fireEvent(getButton(name), "longPress");
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 70) await advanceTime(70);
  fireEvent(getButton(name), "pressOut");
  await advanceTime(300);
}

function getLitBeat() {
  const getColor = (beat) =>
    getAnimatedStyle(screen.getByTestId(`beat-${beat}`, { hidden: true })).backgroundColor;
  return [1, 2, 3, 4].find((beat) => /#F5BE3C|245, 190, 60/.test(getColor(beat)));
}

async function savePreset(name) {
  await pressControl("Save preset");
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressControl("Save");
}

afterEach(() => setAppState("active"));

describe("the tempo", () => {
  test("repeats while Slower is held, and stops at 30", async () => {
    await renderScreen(PlayScreen);

    await holdButton("Slower", 2400);

    expect(getBpm()).toBe(30);
    expect(screen.getByText("BPM · Grave")).toBeOnTheScreen();
  });

  test("stops repeating on release", async () => {
    await renderScreen(PlayScreen);

    await holdButton("Faster", 350);

    expect(getBpm()).toBe(66);
  });

  test("follows taps", async () => {
    await renderScreen(PlayScreen);

    for (let tapCount = 0; tapCount < 3; tapCount++) {
      fireEvent(getButton("Tap tempo"), "pressIn");
      fireEvent.press(getButton("Tap tempo"));
      await advanceTime(500);
    }

    expect(getBpm()).toBe(120);
  });

  test("is adjustable from a screen reader", async () => {
    await renderScreen(PlayScreen);

    const event = { nativeEvent: { actionName: "increment" } };
    fireEvent(screen.getByRole("slider"), "accessibilityAction", event);
    await advanceTime();

    expect(getBpm()).toBe(61);
  });

  test("returns with the other settings after a restart", async () => {
    const { services, unmount } = await renderScreen(PlayScreen);
    await pressControl("Faster");
    await pressControl("3 beats", "radio");
    unmount();

    await renderScreen(PlayScreen, { services });

    expect(getBpm()).toBe(61);
    expect(screen.getByRole("radio", { name: "3 beats" })).toBeChecked();
  });

  test("rises with the speed trainer", async () => {
    await renderScreen(PlayScreen);
    await pressControl("2 beats", "radio");
    await pressControl("Speed trainer", "switch");
    await pressControl("Start");

    await advanceTime(8500);

    expect(getBpm()).toBe(64);
  });
});

describe("a running metronome", () => {
  test("keeps the screen awake until Stop", async () => {
    const { services } = await startMetronome();
    expect(services.keepAwake.isActive()).toBe(true);

    await pressControl("Stop");

    expect(services.keepAwake.isActive()).toBe(false);
    expect(services.audio.getActiveSources()).toHaveLength(0);
  });

  test("goes on in the background, under a notification", async () => {
    const { services } = await startMetronome();

    setAppState("background");
    await advanceTime(1000);

    expect(services.audio.getActiveSources()).toHaveLength(1);
    expect(services.audio.getSessionState().notificationTitle).toBe("Metronome");
  });

  test.each([
    ["interrupted", /Stopped for a call/],
    ["disconnected", /headphones or speaker disconnected/],
  ])("offers Start again and says why when %s", async (reason, message) => {
    const { services } = await startMetronome();

    act(() => services.audio.revokeClaims(reason));

    expect(getButton("Start")).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.audio.getActiveSources()).toHaveLength(0);
  });

  test("lights each beat without a render", async () => {
    const onRender = jest.fn();
    await startMetronome(() => (
      <Profiler id="play" onRender={onRender}>
        <PlayScreen />
      </Profiler>
    ));
    await advanceTime(400);
    onRender.mockClear();

    const litBeats = [];
    for (let beatCount = 0; beatCount < 5; beatCount++) {
      litBeats.push(getLitBeat());
      await advanceTime(1000);
    }

    expect(litBeats).toEqual([1, 2, 3, 4, 1]);
    expect(onRender).not.toHaveBeenCalled();
  });

  test("lights the beat later by the light delay", async () => {
    await renderScreen(PlayScreen);
    await holdButton("Light delay: more", 2030);
    await pressControl("Start");

    await advanceTime(1150);
    expect(getLitBeat()).toBe(1);
    await advanceTime(200);
    expect(getLitBeat()).toBe(2);
  });

  test("goes on behind the simulator, with a stop button", async () => {
    const { services } = await startMetronome();

    await pressControl("Simulator", "tab");
    expect(services.audio.getActiveSources()).toHaveLength(1);

    await pressControl("Stop metronome");
    expect(services.audio.getActiveSources()).toHaveLength(0);
  });
});

describe("a preset", () => {
  test("restores the settings that it was saved with", async () => {
    await renderScreen(PlayScreen);
    await pressControl("6 beats", "radio");
    await savePreset("  Warm   up ");
    await pressControl("Faster");
    await pressControl("2 beats", "radio");

    await pressControl("Warm up · 60", "radio");

    expect(getBpm()).toBe(60);
    expect(screen.getByRole("radio", { name: "6 beats" })).toBeChecked();
  });

  test.each([
    ["　 ", "Give the preset a name"],
    ["a".repeat(21), "Use 20 characters or fewer"],
  ])("is refused the name %j", async (name, message) => {
    await renderScreen(PlayScreen);

    await savePreset(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("may have 20 characters from outside the Basic Multilingual Plane", async () => {
    await renderScreen(PlayScreen);

    await savePreset("𠮷".repeat(20));

    expect(screen.getByRole("radio", { name: `${"𠮷".repeat(20)} · 60` })).toBeChecked();
  });
});
