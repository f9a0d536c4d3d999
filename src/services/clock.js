export function createClockService() {
  return {
    getNow: () => new Date(),
  };
}
