/** Long enough for the audio thread to process a source once more after its end. */
const DISPOSAL_DELAY_SEC = 0.1;

const pendingByContext = new WeakMap();

/**
 * Disconnects `source` and `otherNodes` in the first call that follows `endTime`: the later of the
 * source's start and stop times.
 *
 * react-native-audio-api frees a source only after the audio thread has seen it finish, so one that
 * is disconnected in the same turn as `stop()` is never freed.
 */
export function disposeSourceAfter(audioContext, endTime, source, otherNodes = []) {
  const { currentTime } = audioContext;
  const pending = [{ endTime: Math.max(endTime, currentTime), source, otherNodes }];
  for (const entry of pendingByContext.get(audioContext) ?? []) {
    if (currentTime < entry.endTime + DISPOSAL_DELAY_SEC) {
      pending.push(entry);
    } else {
      [entry.source, ...entry.otherNodes].forEach((node) => node.disconnect());
    }
  }
  pendingByContext.set(audioContext, pending);
}
