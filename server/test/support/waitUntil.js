import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Polls until `checkCondition()` yields a truthy value, and returns that value. */
export async function waitUntil(checkCondition) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const result = await checkCondition();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${checkCondition} was still falsy after ${TIMEOUT_MS} ms`);
}
