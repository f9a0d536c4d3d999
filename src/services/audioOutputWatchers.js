import { AudioManager } from "react-native-audio-api";

import { startAudioTicker } from "../audio/audioTicker.js";

const STATE_CHECK_INTERVAL_MS = 1000;

// react-native-audio-api names the other AudioDeviceInfo types by number: 11 and 22 are USB,
// 23 is a hearing aid, and 26 and 27 are Bluetooth LE.
const ANDROID_EXTERNAL_OUTPUT_CATEGORIES = [
  "Wired Headset",
  "Wired Headphones",
  "Bluetooth A2DP",
  ...[11, 22, 23, 26, 27].map((type) => `Other (${type})`),
];

/** Calls `onFailure` when the output has stopped with no event. Returns a function that stops it. */
export function watchOutputState(audioContext, onFailure) {
  let failedCheckCount = 0;
  const intervalId = setInterval(() => {
    failedCheckCount = audioContext.state === "running" ? 0 : failedCheckCount + 1;
    // One failed check can be the library restarting its stream for a new route.
    if (failedCheckCount === 2) onFailure();
  }, STATE_CHECK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/**
 * Calls `onDisconnect` when headphones or a speaker leave Android's list of outputs, and returns a
 * function that stops it. The library emits no route change there, and moves the sound to the
 * phone's speaker. The audio ticker drives the polling, since timers stop in the background.
 */
export function watchAndroidOutputs(audioContext, onDisconnect) {
  let previousIds = [];
  let isWatching = true;

  async function checkOutputs() {
    const { availableOutputs } = await AudioManager.getDevicesInfo();
    const ids = availableOutputs
      .filter(({ category }) => ANDROID_EXTERNAL_OUTPUT_CATEGORIES.includes(category))
      .map(({ id }) => id);
    const isDisconnected = previousIds.some((id) => !ids.includes(id));
    previousIds = ids;
    if (isDisconnected && isWatching) onDisconnect();
  }

  const stopTicker = startAudioTicker(audioContext, checkOutputs);
  return function stopWatching() {
    isWatching = false;
    stopTicker();
  };
}
