import { AppState, Platform } from "react-native";
import { AudioContext, AudioManager, PlaybackNotificationManager } from "react-native-audio-api";

import { createAudioSession } from "../audio/audioSession.js";
import { watchAndroidOutputs, watchOutputState } from "./audioOutputWatchers.js";

const SESSION_OPTIONS = {
  // The playback category sounds with the ring switch off and with the screen locked.
  playback: { iosCategory: "playback", iosMode: "default" },
  // Measurement mode turns off the input processing that distorts a string's decay.
  measurement: {
    iosCategory: "playAndRecord",
    iosMode: "measurement",
    iosOptions: ["defaultToSpeaker", "allowBluetoothA2DP"],
  },
};

// Android 13 and the iOS lock screen draw a pause button only, so both controls stop playback.
const STOP_CONTROLS = ["pause", "stop"];
const STOP_EVENTS = [
  "playbackNotificationPause",
  "playbackNotificationStop",
  "playbackNotificationDismissed",
];

const FADE_OUT_MS = 100;

/** On Android the notification also holds the foreground service that keeps the process alive. */
async function updateNotification(title) {
  if (!title) {
    if (await PlaybackNotificationManager.isActive()) await PlaybackNotificationManager.hide();
    return;
  }
  await PlaybackNotificationManager.show({ title, artist: "Yanzhu", state: "playing" });
  for (const control of STOP_CONTROLS) {
    await PlaybackNotificationManager.enableControl(control, true);
  }
}

/** Adapts react-native-audio-api: one audio context, the audio session and the notification. */
export function createAudioService() {
  let audioContext = null;
  let appliedMode = null;
  const watcherCleanups = [];

  function getAudioContext() {
    audioContext ??= new AudioContext();
    return audioContext;
  }

  async function activateSession(mode) {
    if (appliedMode !== mode) {
      AudioManager.setAudioSessionOptions(SESSION_OPTIONS[mode]);
      await AudioManager.setAudioSessionActivity(true);
      // On Android this call requests audio focus.
      if (appliedMode === null) AudioManager.observeAudioInterruptions(true);
      appliedMode = mode;
    }
    await getAudioContext().resume();
    // resume() resolves even when the output stream fails to start.
    if (audioContext.state !== "running") {
      throw new Error(`audioContext.state must be running, received ${audioContext.state}`);
    }
  }

  async function deactivateSession() {
    appliedMode = null;
    AudioManager.observeAudioInterruptions(false);
    // A fade that is suspended would sound at the next start. Android's background has no timers.
    if (AppState.currentState === "active") {
      await new Promise((resolve) => setTimeout(resolve, FADE_OUT_MS));
    }
    await audioContext?.suspend();
    await AudioManager.setAudioSessionActivity(false);
  }

  function startWatchers() {
    watcherCleanups.push(watchOutputState(audioContext, () => revokeAllClaims("interrupted")));
    if (Platform.OS === "android") {
      watcherCleanups.push(
        watchAndroidOutputs(audioContext, () => revokeAllClaims("disconnected")),
      );
    }
  }

  const { claimSession, revokeClaims } = createAudioSession({
    async applyState(state) {
      watcherCleanups.splice(0).forEach((stopWatching) => stopWatching());
      if (state) {
        await activateSession(state.mode);
        await updateNotification(state.notificationTitle);
        startWatchers();
      } else {
        await updateNotification(null);
        await deactivateSession();
      }
    },
  });

  function revokeAllClaims(reason) {
    // The system has deactivated or rerouted the session, so the next claim activates it again.
    appliedMode = null;
    revokeClaims(reason);
  }

  AudioManager.addSystemEventListener("interruption", ({ type }) => {
    if (type === "began") revokeAllClaims("interrupted");
  });
  // Only iOS emits routeChange.
  AudioManager.addSystemEventListener("routeChange", ({ reason }) => {
    if (reason === "OldDeviceUnavailable") revokeAllClaims("disconnected");
  });
  for (const eventName of STOP_EVENTS) {
    PlaybackNotificationManager.addEventListener(eventName, () =>
      revokeClaims("stopped", (claim) => Boolean(claim.notificationTitle)),
    );
  }

  return {
    getAudioContext,
    claimSession,
    decodeAsset: (assetModule) => getAudioContext().decodeAudioData(assetModule),
  };
}
