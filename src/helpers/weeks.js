import moment from "moment";

/**
 * Returns `weekCount` consecutive weeks as `{ startAt, endAt }` dates, oldest first. The last is
 * `weeksAgo` weeks before the one that holds `now`. A week starts at midnight on Monday in the
 * device's time zone, so one with a daylight saving change is not 168 hours long.
 */
export function listWeeks(now, { weekCount, weeksAgo = 0 }) {
  const getWeekStart = (offset) =>
    moment(now)
      .hour(12)
      .add(offset - weeksAgo, "weeks")
      .startOf("isoWeek")
      .toDate();
  return Array.from({ length: weekCount }, (_, index) => ({
    startAt: getWeekStart(index - weekCount + 1),
    endAt: getWeekStart(index - weekCount + 2),
  }));
}
