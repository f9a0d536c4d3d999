import { disposeSourceAfter } from "./sourceDisposal.js";

export const TICK_INTERVAL_SEC = 0.2;

/**
 * Calls `onTick` at least every TICK_INTERVAL_SEC, and returns a function that stops it.
 *
 * Android suspends JavaScript timers in the background but still delivers audio events, so a silent
 * loop ticks through react-native-audio-api's `onLoopEnded`. Standard Web Audio has only the timer.
 */
export function startAudioTicker(audioContext, onTick) {
  const { sampleRate } = audioContext;
  const source = audioContext.createBufferSource();
  source.buffer = audioContext.createBuffer(
    1,
    Math.round(TICK_INTERVAL_SEC * sampleRate),
    sampleRate,
  );
  source.loop = true;
  source.onLoopEnded = onTick;
  source.connect(audioContext.destination);
  source.start();
  const timerId = setInterval(onTick, TICK_INTERVAL_SEC * 1000);

  return function stopTicker() {
    clearInterval(timerId);
    source.onLoopEnded = null;
    source.stop();
    disposeSourceAfter(audioContext, audioContext.currentTime, source);
  };
}
