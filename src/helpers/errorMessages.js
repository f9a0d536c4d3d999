const COMMON_MESSAGES = {
  rate_limited: "That was a lot of tries. Wait a minute, then try again.",
  unauthenticated: "Please sign in again.",
};
const UNREACHABLE_MESSAGE = "We can’t reach Yanzhu. Check your connection and try again.";
const FALLBACK_MESSAGE = "Something went wrong. Please try again.";

/** Returns a sentence for the user. `messagesByCode` adds a feature's own API error codes. */
export function getErrorMessage(error, messagesByCode = {}) {
  if (error?.isUnreachable) return UNREACHABLE_MESSAGE;
  return messagesByCode[error?.code] ?? COMMON_MESSAGES[error?.code] ?? FALLBACK_MESSAGE;
}
