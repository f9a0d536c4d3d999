/** Measures running time on the monotonic clock, which a change of the wall clock does not move. */
export function createStopwatch() {
  let accumulatedMs = 0;
  let startedAtMs = null;

  const getElapsedMs = () =>
    accumulatedMs + (startedAtMs === null ? 0 : performance.now() - startedAtMs);

  return {
    getElapsedSec: () => getElapsedMs() / 1000,
    startTiming() {
      startedAtMs ??= performance.now();
    },
    pauseTiming() {
      accumulatedMs = getElapsedMs();
      startedAtMs = null;
    },
  };
}
