import { randomBytes } from "node:crypto";

const MIN_EXPIRY_SEC = 30 * 60;

/** A refusal in the form of Stripe's error responses. */
export class ProcessorRefusal extends Error {
  constructor(statusCode, message) {
    super(message);
    this.statusCode = statusCode;
  }
}

export function createId(prefix) {
  return `${prefix}_${randomBytes(12).toString("hex")}`;
}

/** The fake processor's checkouts and refunds, as Stripe's objects. Calls `onEvent(type, object)`. */
export function createLedger({ clock, getPageUrl, onEvent }) {
  const sessions = new Map();
  const sessionsByPaymentRef = new Map();
  const refundsByPaymentRef = new Map();
  const getNowSec = () => clock.getNow().getTime() / 1000;

  function storeSession(session) {
    sessions.set(session.id, session);
    if (session.payment_intent) sessionsByPaymentRef.set(session.payment_intent.id, session);
    return session;
  }

  function createSession(parameters) {
    const id = createId("cs_test");
    const expiresAtSec = Number(parameters.expires_at);
    const amount = parameters["line_items[0][price_data][unit_amount]"];
    if (!(expiresAtSec - getNowSec() >= MIN_EXPIRY_SEC)) {
      throw new ProcessorRefusal(400, "expires_at must be at least 30 minutes from now");
    }
    if (!/^\d+$/.test(amount)) throw new ProcessorRefusal(400, `Invalid integer: ${amount}`);
    return storeSession({
      id,
      object: "checkout.session",
      status: "open",
      payment_status: "unpaid",
      payment_intent: null,
      url: getPageUrl(id),
      amount_total: Number(amount),
      currency: parameters["line_items[0][price_data][currency]"],
      client_reference_id: parameters.client_reference_id,
      success_url: parameters.success_url,
      cancel_url: parameters.cancel_url,
      expires_at: expiresAtSec,
    });
  }

  function getSession(id) {
    const session = sessions.get(id);
    if (!session) throw new ProcessorRefusal(404, `No such checkout.session: ${id}`);
    if (session.status === "open" && getNowSec() >= session.expires_at) markExpired(session);
    return session;
  }

  function getOpenSession(id) {
    const session = getSession(id);
    if (session.status !== "open") {
      throw new ProcessorRefusal(400, `The Checkout Session's status is ${session.status}`);
    }
    return session;
  }

  function markExpired(session) {
    Object.assign(session, { status: "expired", url: null });
    onEvent("checkout.session.expired", session);
    return session;
  }

  /** `outcome` is "success" (charged), "failure" (reported as failed) or "hang" (left processing). */
  function submitPayment(id, outcome) {
    const session = getOpenSession(id);
    const isPaid = outcome === "success";
    storeSession(
      Object.assign(session, {
        status: "complete",
        url: null,
        payment_status: isPaid ? "paid" : "unpaid",
        payment_intent: { id: createId("pi"), status: isPaid ? "succeeded" : "processing" },
      }),
    );
    onEvent("checkout.session.completed", session);
    if (outcome === "failure") settlePayment(id, "failure");
  }

  /** Ends a payment that was left processing, with "success" or "failure". */
  function settlePayment(id, outcome) {
    const session = getSession(id);
    const isPaid = outcome === "success";
    session.payment_status = isPaid ? "paid" : "unpaid";
    session.payment_intent.status = isPaid ? "succeeded" : "requires_payment_method";
    onEvent(`checkout.session.async_payment_${isPaid ? "succeeded" : "failed"}`, session);
  }

  function listRefunds(paymentRef) {
    return refundsByPaymentRef.get(paymentRef) ?? [];
  }

  function createRefund(paymentRef, status) {
    const session = sessionsByPaymentRef.get(paymentRef);
    if (session?.payment_status !== "paid") {
      throw new ProcessorRefusal(400, `PaymentIntent ${paymentRef} has no successful charge`);
    }
    if (listRefunds(paymentRef).some((refund) => refund.status !== "failed")) {
      throw new ProcessorRefusal(400, `The charge of ${paymentRef} has already been refunded`);
    }
    const refund = {
      id: createId("re"),
      object: "refund",
      payment_intent: paymentRef,
      amount: session.amount_total,
      currency: session.currency,
      status,
    };
    refundsByPaymentRef.set(paymentRef, [refund, ...listRefunds(paymentRef)]);
    onEvent("refund.created", refund);
    return refund;
  }

  /** Moves the payment's latest refund to "succeeded" or "failed". */
  function settleRefund(paymentRef, status) {
    const [refund] = listRefunds(paymentRef);
    refund.status = status;
    if (status === "failed") refund.failure_reason = "expired_or_canceled_card";
    onEvent(status === "failed" ? "refund.failed" : "refund.updated", refund);
  }

  return {
    listSessions: () => [...sessions.values()],
    expireSession: (id) => markExpired(getOpenSession(id)),
    storeSession,
    createSession,
    getSession,
    submitPayment,
    settlePayment,
    listRefunds,
    createRefund,
    settleRefund,
  };
}

/** Stripe sends the PaymentIntent's id in place of the object unless it is expanded. */
export function collapseSession(session) {
  return { ...session, payment_intent: session.payment_intent?.id ?? null };
}
