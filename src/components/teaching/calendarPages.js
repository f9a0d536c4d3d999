import moment from "moment";
import { addDays, CALENDAR_DAY_COUNT, getDay, listCalendarDays } from "@/helpers/lessonTimes";

const DEFAULT_START_HOUR = 9;

/** Returns the 14 days that include `selectedDay`, counting pages from `today`. */
export function listPageDays(today, selectedDay) {
  const dayOffset = moment.utc(selectedDay).diff(moment.utc(today), "days");
  return listCalendarDays(addDays(today, dayOffset - (dayOffset % CALENDAR_DAY_COUNT)));
}

/** Suggests the hour after the day's last slot, or 09:00, and never a time that has passed. */
export function suggestSlotStart(day, daySlots, now) {
  const morning = moment(day).hour(DEFAULT_START_HOUR);
  const afterLastSlot = daySlots.length > 0 && moment(daySlots.at(-1).startAt).add(1, "hour");
  const candidate = afterLastSlot && getDay(afterLastSlot) === day ? afterLastSlot : morning;
  return moment.max(candidate, moment(now).startOf("hour").add(1, "hour")).toDate();
}
