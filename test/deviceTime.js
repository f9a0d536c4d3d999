import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of `process.env`. Only the real one changes Date's time zone.
const { env } = runInThisContext("process");
const originalTimeZone = env.TZ;

/** Sets the device's IANA time zone and its clock until the end of the current test. */
export function setDeviceTime(timeZone, now) {
  env.TZ = timeZone;
  jest.useFakeTimers({ now: new Date(now) });
}

afterEach(() => {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});
