import moment from "moment";

// Each function takes an instant or a "YYYY-MM-DD" day, and uses the device's time zone.

/** Formats "13 Jan". */
export function formatShortDate(date) {
  return moment(date).format("D MMM");
}

/** Formats "13 Jan 2027". */
export function formatDate(date) {
  return moment(date).format("D MMM YYYY");
}

/** Formats "Wed". */
export function formatWeekday(date) {
  return moment(date).format("ddd");
}

/** Formats "Wed 13 Jan 2027". */
export function formatWeekdayAndDate(date) {
  return `${formatWeekday(date)} ${formatDate(date)}`;
}
