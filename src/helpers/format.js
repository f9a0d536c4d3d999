/** Formats a duration as "4:05", or "1:04:05" from one hour. */
export function formatDuration(durationSec) {
  const wholeSeconds = Math.floor(durationSec);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, "0");
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatByteSize(byteSize) {
  const kilobytes = Math.ceil(byteSize / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(byteSize / 1e6).toFixed(1)} MB`;
}

/** Formats "1 score" or "2 scores", for nouns with a regular plural. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}
