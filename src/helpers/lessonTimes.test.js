import { setDeviceTime } from "@test/deviceTime";
import fc from "fast-check";
import {
  combineDayAndTime,
  describeTimeZone,
  formatLessonTime,
  formatTime,
  getCalendarEnd,
  getCancellationDeadline,
  getDay,
  listCalendarDays,
} from "./lessonTimes";

const NOW = "2027-01-11T12:00:00Z";

test.each([
  ["America/New_York", "New York time"],
  ["America/Argentina/Salta", "Salta time"],
  ["Etc/GMT+5", "UTC-05:00"],
])("names the time zone %s", (timeZone, expected) => {
  setDeviceTime(timeZone, NOW);
  expect(describeTimeZone(NOW)).toBe(expected);
});

test("the deadline is 24 elapsed hours before a lesson on the day that DST starts", () => {
  setDeviceTime("Europe/London", NOW);
  expect(getCancellationDeadline("2027-03-28T09:00:00Z")).toBe("2027-03-27T09:00:00.000Z");
});

test("a lesson that spans the start of DST lasts 45 elapsed minutes", () => {
  setDeviceTime("Europe/London", NOW);
  expect(formatLessonTime("2027-03-28T00:30:00Z")).toBe("00:30–02:15");
});

test("the two occurrences of a repeated hour have different labels", () => {
  setDeviceTime("Europe/London", NOW);
  expect(formatTime("2027-10-31T00:30:00Z")).toBe("01:30 (UTC+01:00)");
  expect(formatTime("2027-10-31T01:30:00Z")).toBe("01:30 (UTC+00:00)");
});

test("moving a slot to a day after DST starts keeps its local time", () => {
  setDeviceTime("Europe/London", NOW);
  const startAt = combineDayAndTime(
    new Date("2027-03-29T12:00Z"),
    new Date("2027-03-26T10:00:33Z"),
  );
  expect(startAt.toISOString()).toBe("2027-03-29T09:00:00.000Z");
});

test.each(["Europe/London", "America/Santiago", "Australia/Lord_Howe", "Asia/Shanghai"])(
  "a calendar in %s has 14 distinct days and ends with the last one",
  (timeZone) => {
    setDeviceTime(timeZone, NOW);
    const instants = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) });
    const property = fc.property(instants, (nowMs) => {
      const days = listCalendarDays(getDay(nowMs));
      const endMs = Date.parse(getCalendarEnd(days[0]));
      expect(new Set(days).size).toBe(14);
      expect(getDay(endMs - 1)).toBe(days.at(-1));
      expect(days).not.toContain(getDay(endMs));
    });
    fc.assert(property, { seed: 8, numRuns: 200 });
  },
);
