import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { setDeviceTime } from "@test/deviceTime";
import { createMemoryDatabase } from "@test/fakes/database";
import { sumPracticeByPeriod } from "@/database/practiceHistoryRepository";
import { upsertRecord } from "@/database/recordsRepository";
import { listWeeks } from "./weeks";

const TIME_ZONES = ["Europe/London", "America/Santiago", "Asia/Shanghai", "Australia/Lord_Howe"];

/** Returns how many of `startTimes` fall in last week and in this week. */
async function countSessionsByWeek({ timeZone, now, startTimes }) {
  setDeviceTime(timeZone, now);
  const database = await createMemoryDatabase();
  for (const startTime of startTimes) {
    const data = { startedAt: new Date(startTime).toISOString(), durationSec: 1 };
    await upsertRecord(database, { userId: null, type: "practiceSession", id: randomUUID(), data });
  }
  const periods = listWeeks(new Date(now), { weekCount: 2 });
  const weeks = await sumPracticeByPeriod(database, { userId: null, periods });
  return weeks.map((week) => week.durationSec);
}

test("starts the week at local midnight after the clocks go forward", async () => {
  const counts = await countSessionsByWeek({
    timeZone: "Europe/London",
    now: "2027-03-31T12:00:00+01:00",
    startTimes: ["2027-03-21T23:30:00Z", "2027-03-28T23:59:59+01:00", "2027-03-29T00:00:00+01:00"],
  });

  expect(counts).toEqual([1, 1]);
});

test("keeps the extra hour in the week when the clocks go back", async () => {
  const counts = await countSessionsByWeek({
    timeZone: "America/New_York",
    now: "2026-11-03T12:00:00-05:00",
    startTimes: ["2026-10-26T00:00:00-04:00", "2026-11-01T23:30:00-05:00"],
  });

  expect(counts).toEqual([2, 0]);
});

test("counts both sides of the new year in one week", async () => {
  const counts = await countSessionsByWeek({
    timeZone: "Asia/Shanghai",
    now: "2027-01-01T09:00:00+08:00",
    startTimes: ["2026-12-28T00:10:00+08:00", "2027-01-01T08:00:00+08:00"],
  });

  expect(counts).toEqual([0, 2]);
});

test("lists adjacent weeks that start on Monday at midnight and end with the current one", () => {
  const dates = fc.date({
    min: new Date("2020-01-01"),
    max: new Date("2035-01-01"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(fc.constantFrom(...TIME_ZONES), dates, (timeZone, now) => {
      setDeviceTime(timeZone, now);
      const weeks = listWeeks(now, { weekCount: 8 });

      expect(weeks[7].startAt <= now && now < weeks[7].endAt).toBe(true);
      weeks.forEach(({ startAt }, index) => {
        expect([startAt.getDay(), startAt.getHours(), startAt.getMinutes()]).toEqual([1, 0, 0]);
        if (index > 0) expect(startAt).toEqual(weeks[index - 1].endAt);
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
