/** Returns the `{ title, text }` that a page shows for an ApiError. */
export function describePageError({ statusCode, code, retryAfterSec }) {
  if (code === "rate_limited") {
    const minuteCount = Math.ceil(retryAfterSec / 60);
    const delay = minuteCount === 1 ? "a minute" : `${minuteCount} minutes`;
    return { title: "Too many tries", text: `To keep accounts safe, try again in ${delay}.` };
  }
  if (code === "link_expired") {
    return {
      title: "This link no longer works",
      text: "It has been used already, or it is too old. Ask for a new one from the Yanzhu app.",
    };
  }
  if (code === "mail_unavailable") {
    return { title: "We couldn't send the e-mail", text: "Go back and try again in a moment." };
  }
  if (statusCode === 403) {
    return {
      title: "This page has expired",
      text: "Go back, reload the page and try again. Your browser must allow cookies.",
    };
  }
  if (statusCode < 500) {
    return {
      title: "This page can't be opened",
      text: "Its address or form is not valid. Close it and start again from the Yanzhu app.",
    };
  }
  return { title: "Something went wrong", text: "Go back and try again in a moment." };
}
