export function convertToMinutes(durationSec) {
  return Math.round(durationSec / 60);
}

/** Formats a duration as "45 min", "2 h" or "2 h 5 min". Any practice shows as at least a minute. */
export function formatPracticeTime(durationSec) {
  const totalMinutes = Math.max(convertToMinutes(durationSec), Math.sign(durationSec));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
