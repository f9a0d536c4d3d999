/** Moves the page's monotonic clock forward, as if `durationSec` had been spent practising. */
export function advancePracticeTime(page, durationSec) {
  return page.evaluate((durationMs) => {
    const getTime = performance.now.bind(performance);
    performance.now = () => getTime() + durationMs;
  }, durationSec * 1000);
}
