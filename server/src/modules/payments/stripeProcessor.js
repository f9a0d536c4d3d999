import { createStripeClient } from "./stripeClient.js";
import { isValidSignature } from "./stripeSignature.js";

const SESSIONS_PATH = "/v1/checkout/sessions";
const REFUNDS_PATH = "/v1/refunds";
// Stripe refuses an expires_at that is less than 30 minutes away.
const EXPIRY_MARGIN_SEC = 31 * 60;
const EXPAND_INTENT = { "expand[]": "payment_intent" };
const FAILED_INTENT_STATUSES = ["requires_payment_method", "canceled"];
const REFUND_STATUSES = { succeeded: "succeeded", failed: "failed", canceled: "failed" };

/** The PaymentIntent holds the money, so its status outranks that of an expired session. */
function getCheckoutStatus(session) {
  const intentStatus = session.payment_intent?.status;
  if (session.payment_status === "paid" || intentStatus === "succeeded") return "paid";
  if (session.status === "open") return "open";
  if (session.status === "expired") return intentStatus === "processing" ? "processing" : "expired";
  return FAILED_INTENT_STATUSES.includes(intentStatus) ? "failed" : "processing";
}

/** `status` is open, processing, paid, failed or expired. */
function convertSession(session) {
  return {
    id: session.id,
    url: session.url,
    status: getCheckoutStatus(session),
    paymentRef: session.payment_intent?.id ?? null,
    amountMinor: session.amount_total,
    currency: session.currency.toUpperCase(),
  };
}

/** `status` is pending, succeeded or failed. */
function convertRefund(refund) {
  return {
    status: REFUND_STATUSES[refund.status] ?? "pending",
    amountMinor: refund.amount,
    failureReason: refund.failure_reason ?? null,
  };
}

/** The payment processor that `buildApp` expects, on Stripe Checkout at `options.apiUrl`. */
export function createStripeProcessor(options) {
  const client = createStripeClient(options);

  /** Idempotent per booking: every parameter is fixed when the hold starts. */
  async function createCheckout({ bookingId, amountMinor, currency, holdExpiresAt, returnUrl }) {
    const parameters = {
      mode: "payment",
      client_reference_id: bookingId,
      "payment_intent_data[metadata][booking_id]": bookingId,
      "allowed_payment_method_types[0]": "card",
      "adaptive_pricing[enabled]": false,
      "line_items[0][quantity]": 1,
      "line_items[0][price_data][currency]": currency.toLowerCase(),
      "line_items[0][price_data][unit_amount]": amountMinor,
      "line_items[0][price_data][product_data][name]": "Guzheng lesson",
      expires_at: Math.ceil(holdExpiresAt.getTime() / 1000) + EXPIRY_MARGIN_SEC,
      success_url: `${returnUrl}?result=submitted&checkoutId={CHECKOUT_SESSION_ID}`,
      cancel_url: `${returnUrl}?result=cancelled`,
    };
    return convertSession(await client.post(SESSIONS_PATH, parameters, `checkout-${bookingId}`));
  }

  async function getCheckout(checkoutId) {
    return convertSession(await client.get(`${SESSIONS_PATH}/${checkoutId}`, EXPAND_INTENT));
  }

  /** Expires an open checkout. Stripe refuses for any other, which is then returned as it is. */
  async function closeCheckout(checkoutId) {
    try {
      return convertSession(
        await client.post(`${SESSIONS_PATH}/${checkoutId}/expire`, EXPAND_INTENT),
      );
    } catch (error) {
      if (!(error.httpStatus >= 400 && error.httpStatus < 500)) throw error;
      return getCheckout(checkoutId);
    }
  }

  /** Refunds what remains of the charge. Stripe never refunds more than it charged. */
  async function createRefund(paymentRef) {
    return convertRefund(await client.post(REFUNDS_PATH, { payment_intent: paymentRef }));
  }

  /** Newest first. */
  async function listRefunds(paymentRef) {
    const { data } = await client.get(REFUNDS_PATH, { payment_intent: paymentRef, limit: 100 });
    return data.map(convertRefund);
  }

  /**
   * Returns the `checkoutId` or the refund's `paymentRef` that a webhook is about (neither for
   * other events), or null when its signature is invalid.
   */
  function readWebhook({ rawBody, headers, now }) {
    const header = headers["stripe-signature"];
    const secret = options.stripeWebhookSecret;
    if (!isValidSignature({ rawBody, header, secret, now })) return null;
    const subject = JSON.parse(rawBody).data?.object;
    if (subject?.object === "checkout.session") return { checkoutId: subject.id };
    if (subject?.object === "refund") return { paymentRef: subject.payment_intent };
    return {};
  }

  return { createCheckout, getCheckout, closeCheckout, createRefund, listRefunds, readWebhook };
}
