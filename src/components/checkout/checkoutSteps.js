/**
 * Returns what the checkout shows: "review", "paying", "stopping", "confirming", "failed" or "paid".
 * `localStep` is how far the payer has come. Only the server's booking can end a checkout.
 */
export function getCheckoutStep({ booking, localStep }) {
  if (!booking) return "review";
  if (booking.state === "payment_failed") return "failed";
  if (booking.state !== "pending_payment") return "paid";
  return booking.paymentStatus === "processing" ? "confirming" : localStep;
}

/** Returns "submitted" or "cancelled" when `url` is the server's return page, and otherwise null. */
export function getPaymentResult(url, returnUrl) {
  if (!url.startsWith(`${returnUrl}?`)) return null;
  return new URL(url).searchParams.get("result");
}
