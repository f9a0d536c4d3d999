export function createClockService() {
  return {
    getNow: () => new Date(),
    /** Unaffected by changes to the wall clock. */
    getMonotonicMs: () => performance.now(),
  };
}
