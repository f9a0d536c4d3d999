import { Platform } from "react-native";
import { AudioManager, PlaybackNotificationManager } from "react-native-audio-api";

import { createFakeAudioContext as mockCreateAudioContext } from "@test/fakes/audio";
import { createAudioService } from "./audio.js";

const mockListeners = {};

jest.mock("react-native-audio-api", () => {
  const addListener = (eventName, listener) => (mockListeners[eventName] = listener);
  return {
    AudioContext: function AudioContext() {
      const audioContext = Object.assign(mockCreateAudioContext(), {
        state: "suspended",
        resume: async () => void (audioContext.state = "running"),
        suspend: async () => void (audioContext.state = "suspended"),
      });
      return audioContext;
    },
    AudioManager: {
      setAudioSessionOptions: jest.fn(),
      setAudioSessionActivity: jest.fn(),
      observeAudioInterruptions: jest.fn(),
      getDevicesInfo: jest.fn(),
      addSystemEventListener: addListener,
    },
    PlaybackNotificationManager: {
      show: jest.fn(),
      hide: jest.fn(),
      enableControl: jest.fn(),
      isActive: async () => true,
      addEventListener: addListener,
    },
  };
});

async function claimSession(audio, options) {
  const onRevoked = jest.fn();
  const claim = audio.claimSession({ onRevoked, ...options });
  return { ...claim, onRevoked, isActive: await claim.ready };
}

function setOutputs(categories) {
  const availableOutputs = categories.map((category) => ({ id: category, category }));
  AudioManager.getDevicesInfo.mockResolvedValue({ availableOutputs });
}

beforeEach(() => {
  jest.resetAllMocks();
  setOutputs([]);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("plays in the background under a notification with a stop control", async () => {
  const audio = createAudioService();

  await claimSession(audio, { notificationTitle: "Metronome" });

  expect(audio.getAudioContext().state).toBe("running");
  expect(AudioManager.setAudioSessionOptions.mock.lastCall[0].iosCategory).toBe("playback");
  expect(PlaybackNotificationManager.show.mock.lastCall[0].title).toBe("Metronome");
  expect(PlaybackNotificationManager.enableControl).toHaveBeenCalledWith("stop", true);
});

test("gives up the session and the notification with the last claim", async () => {
  const audio = createAudioService();
  const claim = await claimSession(audio, { notificationTitle: "Metronome" });

  claim.release();
  await jest.advanceTimersByTimeAsync(100);

  expect(audio.getAudioContext().state).toBe("suspended");
  expect(PlaybackNotificationManager.hide).toHaveBeenCalled();
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test.each([
  ["interruption", { type: "began" }, [["interrupted"]]],
  ["interruption", { type: "ended" }, []],
  ["routeChange", { reason: "OldDeviceUnavailable" }, [["disconnected"]]],
  ["routeChange", { reason: "NewDeviceAvailable" }, []],
  ["playbackNotificationStop", {}, [["stopped"]]],
  ["playbackNotificationPause", {}, [["stopped"]]],
])("on %s %j calls onRevoked with %j", async (eventName, event, expectedCalls) => {
  const claim = await claimSession(createAudioService(), { notificationTitle: "Metronome" });

  mockListeners[eventName](event);

  expect(claim.onRevoked.mock.calls).toEqual(expectedCalls);
});

describe("on Android with timers suspended", () => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", "android"));
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [["Wired Headphones"], [], [["disconnected"]]],
    [["Other (22)"], [], [["disconnected"]]],
    [[], ["Bluetooth A2DP"], []],
    [["Bluetooth SCO"], [], []],
  ])("outputs that change from %j to %j revoke with %j", async (before, after, expectedCalls) => {
    const audio = createAudioService();
    const claim = await claimSession(audio, { notificationTitle: "Metronome" });
    const [{ onLoopEnded }] = audio.getAudioContext().sources;

    for (const categories of [before, after]) {
      setOutputs(["Built-in Speaker", ...categories]);
      await onLoopEnded();
    }

    expect(claim.onRevoked.mock.calls).toEqual(expectedCalls);
  });
});

test("activates the session again after an interruption", async () => {
  const audio = createAudioService();
  await claimSession(audio);
  mockListeners.interruption({ type: "began" });

  await claimSession(audio);

  expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([[true], [true]]);
});

test("revokes a claim when the output stops with no event", async () => {
  const audio = createAudioService();
  const claim = await claimSession(audio);

  audio.getAudioContext().state = "suspended";
  await jest.advanceTimersByTimeAsync(2000);

  expect(claim.onRevoked).toHaveBeenCalledWith("interrupted");
});

test("revokes a claim when the session cannot be activated", async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error("insufficient priority"));

  const claim = await claimSession(createAudioService());

  expect(claim.isActive).toBe(false);
  expect(claim.onRevoked).toHaveBeenCalledWith("unavailable");
});

test.each([
  ["a second player replaces the first", {}, {}, [["replaced"]]],
  ["a shared claim mixes with a player", {}, { isShared: true }, []],
  [
    "measurement replaces a shared claim",
    { isShared: true },
    { mode: "measurement" },
    [["replaced"]],
  ],
])("%s", async (_name, firstOptions, secondOptions, expectedCalls) => {
  const audio = createAudioService();
  const first = await claimSession(audio, firstOptions);

  const second = await claimSession(audio, secondOptions);

  expect(first.onRevoked.mock.calls).toEqual(expectedCalls);
  expect(second.isActive).toBe(true);
});
