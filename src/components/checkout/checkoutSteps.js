/**
 * Returns what the checkout shows: "review", "paying", "confirming", "failed" or "paid".
 * Only the server's booking can end a checkout; the web view's return address never does.
 */
export function getCheckoutStep({ booking, isPaymentPageOpen, isAwaitingResult }) {
  if (!booking) return "review";
  if (booking.state === "payment_failed") return "failed";
  if (booking.state !== "pending_payment") return "paid";
  if (isAwaitingResult || booking.paymentStatus === "processing") return "confirming";
  return isPaymentPageOpen ? "paying" : "review";
}

/** Returns "submitted" or "cancelled" when `url` is the server's return page, and otherwise null. */
export function getPaymentResult(url, returnUrl) {
  if (!url.startsWith(`${returnUrl}?`)) return null;
  return new URLSearchParams(url.slice(returnUrl.length)).get("result");
}
