import { test } from "node:test";
import fc from "fast-check";
import { addDuration, HOUR_MS, MINUTE_MS } from "../../src/durations.js";
import { getHoldExpiry, isBeforeCancellationDeadline } from "../../src/modules/bookings/rules.js";

// A zone with DST, so that a rule which used local time would fail.
process.env.TZ = "America/New_York";

const PROPERTY_OPTIONS = { seed: 8, numRuns: 2000 };
const instants = fc
  .integer({ min: 0, max: 365 * 24 * 60 })
  .map((minuteCount) => addDuration(new Date("2027-01-01T00:00:00Z"), minuteCount * MINUTE_MS));

test("a cancellation is in time if and only if 24 elapsed hours remain", () => {
  const noticesMs = fc.integer({ min: 23 * HOUR_MS, max: 25 * HOUR_MS });
  const property = fc.property(instants, noticesMs, (startAt, noticeMs) => {
    const isInTime = isBeforeCancellationDeadline({ startAt }, addDuration(startAt, -noticeMs));
    return isInTime === noticeMs >= 24 * HOUR_MS;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a hold lasts 10 minutes but never past the lesson's start", () => {
  const property = fc.property(instants, fc.integer({ min: 1, max: HOUR_MS }), (now, leadMs) => {
    const durationMs = getHoldExpiry(addDuration(now, leadMs), now) - now;
    return durationMs === Math.min(leadMs, 10 * MINUTE_MS);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
