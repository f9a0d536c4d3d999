export function createTestClock(startAt = new Date("2027-03-01T09:00:00Z")) {
  let nowMs = startAt.getTime();
  return {
    getNow: () => new Date(nowMs),
    setNow(date) {
      nowMs = date.getTime();
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
  };
}
