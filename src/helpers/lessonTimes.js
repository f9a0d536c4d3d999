// Instants are shown in the device's time zone. A `day` is a local date, "YYYY-MM-DD".
import moment from "moment";

export const LESSON_DURATION_MIN = 45;
export const CALENDAR_DAY_COUNT = 14;

const CANCELLATION_NOTICE_HOURS = 24;
const DAY_FORMAT = "YYYY-MM-DD";
const TIME_FORMAT = "HH:mm";

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns "London time", or "UTC-05:00" for a zone that is not named after a city. */
export function describeTimeZone(now) {
  const [region, ...names] = getDeviceTimeZone().split("/");
  if (region === "Etc" || names.length === 0) return moment(now).format("[UTC]Z");
  return `${names.at(-1).replaceAll("_", " ")} time`;
}

export function getDay(instant) {
  return moment(instant).format(DAY_FORMAT);
}

/** Adds calendar days, which are not always 24 hours long. */
export function addDays(day, dayCount) {
  return moment.utc(day).add(dayCount, "days").format(DAY_FORMAT);
}

export function listCalendarDays(firstDay) {
  return Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => addDays(firstDay, index));
}

/** Returns the instant at which the calendar that starts on `firstDay` ends. */
export function getCalendarEnd(firstDay) {
  return moment(addDays(firstDay, CALENDAR_DAY_COUNT)).toISOString();
}

export function groupSlotsByDay(slots) {
  const slotsByDay = {};
  for (const slot of slots) (slotsByDay[getDay(slot.startAt)] ??= []).push(slot);
  return slotsByDay;
}

/** Formats a day or an instant as "Wednesday 13 January". */
export function formatDay(dayOrInstant) {
  return moment(dayOrInstant).format("dddd D MMMM");
}

/** Formats "09:00". In the hour that repeats when DST ends, the UTC offset follows. */
export function formatTime(instant) {
  const time = moment(instant).format(TIME_FORMAT);
  const isRepeated = [-1, 1].some(
    (hourCount) => moment(instant).add(hourCount, "hours").format(TIME_FORMAT) === time,
  );
  return isRepeated ? `${time} ${moment(instant).format("[(UTC]Z[)]")}` : time;
}

export function formatDayAndTime(instant) {
  return `${formatDay(instant)} at ${formatTime(instant)}`;
}

/** Formats "09:00–09:45" for the lesson that starts at `startAt`. */
export function formatLessonTime(startAt) {
  const endAt = moment(startAt).add(LESSON_DURATION_MIN, "minutes");
  return `${formatTime(startAt)}–${formatTime(endAt)}`;
}

/** Formats "today, 09:00", "tomorrow, 09:00" or "Wed 13 Jan, 09:00". */
export function formatUpcomingTime(instant, today) {
  const dayNames = { [today]: "today", [addDays(today, 1)]: "tomorrow" };
  const dayName = dayNames[getDay(instant)] ?? moment(instant).format("ddd D MMM");
  return `${dayName}, ${formatTime(instant)}`;
}

/** Returns the deadline of a slot that is not held yet. A booking carries the server's. */
export function getCancellationDeadline(startAt) {
  return moment(startAt).subtract(CANCELLATION_NOTICE_HOURS, "hours").toISOString();
}

/** Returns the Date with the local day of `dayValue` and the local time of `timeValue`. */
export function combineDayAndTime(dayValue, timeValue) {
  return moment(`${getDay(dayValue)}T${moment(timeValue).format(TIME_FORMAT)}`).toDate();
}
