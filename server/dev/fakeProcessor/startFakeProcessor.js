import { createHmac } from "node:crypto";
import { createStripeProcessor } from "../../src/modules/payments/stripeProcessor.js";
import { collapseSession, createId, createLedger } from "./ledger.js";
import { buildRestApi } from "./restApi.js";

export const PAYMENT_PAGE_PATH = "/dev/checkout";

const DELIVERY_INTERVAL_MS = 200;

function createDefaultControls() {
  return {
    /** The test card that the payment page selects: "success", "decline", "failure" or "hang". */
    mode: "success",
    /** The status of a new refund: "succeeded", "pending" or "failed". */
    refundStatus: "succeeded",
    getFault: () => null,
    onRequest() {},
  };
}

/**
 * Starts a stateful imitation of Stripe Checkout on loopback. `paymentProcessor` is the production
 * adapter, pointed at it. Events wait in `pendingEvents` until they are delivered.
 */
export async function startFakeProcessor({ config, clock, adapterOptions }) {
  const controls = createDefaultControls();
  const pendingEvents = [];
  const ledger = createLedger({
    clock,
    getPageUrl: (checkoutId) => `${config.publicUrl}${PAYMENT_PAGE_PATH}/${checkoutId}`,
    onEvent(type, subject) {
      const object = subject.object === "refund" ? { ...subject } : collapseSession(subject);
      pendingEvents.push({ id: createId("evt"), object: "event", type, data: { object } });
    },
  });
  const api = await buildRestApi({ ledger, controls, secretKey: config.stripeSecretKey });
  const apiUrl = await api.listen({ host: "127.0.0.1", port: 0 });

  /** Returns the signed request for `event`, in the form that `app.inject` takes. */
  function createWebhookRequest(event, secret = config.stripeWebhookSecret) {
    const payload = JSON.stringify(event, null, 2);
    const timestamp = Math.floor(clock.getNow().getTime() / 1000);
    const signature = createHmac("sha256", secret).update(`${timestamp}.${payload}`).digest("hex");
    const headers = {
      "content-type": "application/json; charset=utf-8",
      "stripe-signature": `t=${timestamp},v1=${signature}`,
    };
    return { method: "POST", url: "/payments/webhook", headers, payload };
  }

  /** Sends the pending events to `app` in order, once each, and returns the responses. */
  async function deliverWebhooks(app) {
    const responses = [];
    for (const event of pendingEvents.splice(0)) {
      responses.push(await app.inject(createWebhookRequest(event)));
    }
    return responses;
  }

  /** Delivers events as they occur, until the returned function is called. */
  function startWebhookDelivery(app) {
    const logError = (error) => app.log.warn({ err: error }, "webhook delivery failed");
    const timer = setInterval(() => deliverWebhooks(app).catch(logError), DELIVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return {
    apiUrl,
    ledger,
    controls,
    pendingEvents,
    createWebhookRequest,
    deliverWebhooks,
    startWebhookDelivery,
    paymentProcessor: createStripeProcessor({ ...config, ...adapterOptions, apiUrl }),
    findCheckout: (bookingId) =>
      ledger.listSessions().findLast((session) => session.client_reference_id === bookingId),
    resetControls: () => Object.assign(controls, createDefaultControls()),
    stopProcessor: () => api.close(),
  };
}
