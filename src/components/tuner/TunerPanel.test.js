import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { createTone } from "@test/audio/signals";
import { createFakeServices } from "@test/createFakeServices";
import { createFakeMicrophone } from "@test/fakes/microphone";
import { pressControl } from "@test/interactions";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { setAppState } from "@test/appState";
import { colors } from "@/theme";
import { instrumentColors } from "@/theme/instrument";
import { TunerPanel } from "./TunerPanel";

const SAMPLE_RATE = 8000;
const BLOCK_SIZE = 400;

afterEach(() => (AppState.currentState = "active"));

async function renderTuner(microphoneOptions) {
  const services = await createFakeServices({
    microphone: createFakeMicrophone(microphoneOptions),
  });
  const { unmount } = await renderScreen(TunerPanel, { services });
  return { ...services, services, unmount };
}

function emitTone(microphone, frequencyHz, levelDb = -20) {
  const samples = createTone({ frequencyHz, levelDb, durationSec: 1, sampleRate: SAMPLE_RATE });
  act(() => {
    for (let start = 0; start < samples.length; start += BLOCK_SIZE) {
      microphone.emitSamples(samples.subarray(start, start + BLOCK_SIZE), SAMPLE_RATE);
    }
  });
}

describe("reading", () => {
  test("shows 442 Hz as A4 at +8 cents, with a needle that is not green", async () => {
    const { microphone } = await renderTuner();

    emitTone(microphone, 442);

    expect(screen.getByRole("heading", { name: "A4" })).toBeOnTheScreen();
    expect(screen.getByText("String 8 · 442.0 Hz · +8 cents")).toBeOnTheScreen();
    expect(screen.getByText("A little high. Loosen gently")).toBeOnTheScreen();
    expect(screen.getByTestId("tuner-needle")).toHaveStyle({ backgroundColor: colors.accent.fill });
  });

  test("turns the needle green and ticks a string that is in tune", async () => {
    const { microphone } = await renderTuner();

    emitTone(microphone, 441);

    expect(screen.getByTestId("tuner-needle")).toHaveStyle({
      backgroundColor: instrumentColors.inTune,
    });
    expect(screen.getByRole("button", { name: "String 8, A4, in tune" })).toBeOnTheScreen();
    expect(screen.getByText("1 of 21 in tune")).toBeOnTheScreen();
  });

  test("asks for a pluck once the sound falls below -50 dBFS", async () => {
    const { microphone } = await renderTuner();
    emitTone(microphone, 440);

    emitTone(microphone, 440, -55);

    expect(screen.getByText("Pluck a string")).toBeOnTheScreen();
  });

  test("says to stop tightening an octave above the picked string", async () => {
    const { microphone } = await renderTuner();
    await pressControl("String 13, A3");

    emitTone(microphone, 440);

    expect(screen.getByText("Too high! Stop tightening")).toBeOnTheScreen();
    expect(screen.getByText("0 of 21 in tune")).toBeOnTheScreen();
  });

  test("follows the nearest string again after Auto", async () => {
    const { microphone } = await renderTuner();
    await pressControl("String 13, A3");

    await pressControl("Auto", "checkbox");
    emitTone(microphone, 436);

    expect(screen.getByText("String 8 · 436.0 Hz · −16 cents")).toBeOnTheScreen();
  });
});

describe("settings", () => {
  test("a new key names the bridges to move, and unticks only their strings", async () => {
    const { microphone } = await renderTuner();
    emitTone(microphone, 370);
    emitTone(microphone, 440);
    expect(screen.getByText("2 of 21 in tune")).toBeOnTheScreen();

    await pressControl("Key of G", "radio");

    expect(
      screen.getByText("From D to G: move bridges 4, 9, 14 and 19 to the right."),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "String 9, G4" })).toBeOnTheScreen();
    expect(screen.getByText("1 of 21 in tune")).toBeOnTheScreen();
  });

  test("A4 is adjustable, and is remembered after a restart", async () => {
    const { microphone, services, unmount } = await renderTuner();
    await pressControl("Raise A4 by 1 Hz");
    await pressControl("Raise A4 by 1 Hz");
    unmount();
    await renderScreen(TunerPanel, { services });

    emitTone(microphone, 442);

    expect(screen.getByText("String 8 · 442.0 Hz · 0 cents")).toBeOnTheScreen();
  });
});

describe("reference tones", () => {
  test("the tuner does not take its own tone for the string", async () => {
    const { microphone, audio } = await renderTuner();

    await pressControl("Play the reference tone, A4");
    emitTone(microphone, 440);
    expect(audio.getActiveSources()).toHaveLength(1);
    expect(screen.getByText("0 of 21 in tune")).toBeOnTheScreen();

    await advanceTime(3000);
    emitTone(microphone, 440);
    expect(audio.getActiveSources()).toHaveLength(0);
    expect(screen.getByText("1 of 21 in tune")).toBeOnTheScreen();
  });

  test("sound without the microphone, at the chosen pitch standard", async () => {
    const { audio } = await renderTuner({ permission: "denied" });
    await pressControl("Raise A4 by 1 Hz");

    await pressControl("String 13, A3");

    expect(audio.getSessionState().mode).toBe("playback");
    expect(audio.getActiveSources()[0].playbackRate.value).toBeCloseTo(441 / 440, 5);
  });
});

describe("microphone", () => {
  test("explains the first prompt, and prompts once although it backgrounds the app", async () => {
    let resolvePrompt;
    const promptResult = new Promise((resolve) => (resolvePrompt = resolve));
    const { microphone } = await renderTuner({ permission: "undetermined", promptResult });
    expect(screen.getByText(/The sound never leaves your phone/)).toBeOnTheScreen();

    setAppState("background");
    setAppState("active");
    resolvePrompt("granted");
    await advanceTime();

    expect(microphone.promptCount).toBe(1);
    expect(microphone.isCapturing()).toBe(true);
  });

  test("offers the settings when denied, and listens on returning with permission", async () => {
    const { microphone } = await renderTuner({
      permission: "undetermined",
      promptResult: "denied",
    });

    await pressControl("Open settings");
    expect(microphone.openSettingsCount).toBe(1);
    setAppState("background");
    microphone.permission = "granted";
    setAppState("active");
    await advanceTime();

    expect(screen.getByText("Pluck a string")).toBeOnTheScreen();
    expect(microphone.isCapturing()).toBe(true);
  });

  test("reports a busy microphone, and listens after a retry", async () => {
    const { microphone } = await renderTuner({ isBusy: true });
    expect(screen.getByText("The microphone is busy")).toBeOnTheScreen();

    microphone.isBusy = false;
    await pressControl("Try again");

    expect(microphone.isCapturing()).toBe(true);
  });

  test.each([
    ["a failure", ({ microphone }) => microphone.emitError(new Error()), "The microphone stopped"],
    ["a call", ({ audio }) => audio.revokeClaims("interrupted"), "The microphone is busy"],
  ])("is released after %s", async (_, interruptCapture, title) => {
    const services = await renderTuner();

    act(() => interruptCapture(services));
    await advanceTime();

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(services.microphone.isCapturing()).toBe(false);
  });

  test("keeps listening after headphones are unplugged", async () => {
    const { microphone, audio } = await renderTuner();

    act(() => audio.revokeClaims("disconnected"));
    await advanceTime();

    expect(microphone.isCapturing()).toBe(true);
    expect(audio.getSessionState().mode).toBe("measurement");
  });

  test.each([
    ["the app goes to the background", () => setAppState("background")],
    ["another screen covers the tuner", () => act(() => router.push("/elsewhere"))],
    ["the tuner unmounts", ({ unmount }) => unmount()],
  ])("is released, and the screen may sleep, when %s", async (_, hideTuner) => {
    const { microphone, audio, keepAwake, unmount } = await renderTuner();
    expect([microphone.isCapturing(), keepAwake.isActive()]).toEqual([true, true]);

    hideTuner({ unmount });
    await advanceTime();

    expect([microphone.isCapturing(), keepAwake.isActive()]).toEqual([false, false]);
    expect(audio.getSessionState()).toBeNull();
  });

  test("is released when the tuner closes while capture is still starting", async () => {
    const { microphone } = await renderTuner({ isBusy: true });
    const { startCapture } = microphone;
    microphone.isBusy = false;
    microphone.startCapture = (listeners) =>
      new Promise((resolve) => setTimeout(resolve, 1000)).then(() => startCapture(listeners));
    await pressControl("Try again");

    setAppState("background");
    await advanceTime(2000);

    expect(microphone.isCapturing()).toBe(false);
  });
});
