import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { PaymentProcessorError } from "./PaymentProcessorError.js";

const STRIPE_VERSION = "2026-12-16.endive";
// Three attempts and two delays take at most 13.25 s, inside the app's 15 s request timeout.
const ATTEMPT_TIMEOUT_MS = 4000;
const RETRY_DELAYS_MS = [250, 1000];

/** 409 means that a request with the same idempotency key is in progress. */
function isRetryable({ httpStatus }) {
  return httpStatus === null || httpStatus === 409 || httpStatus === 429 || httpStatus >= 500;
}

/** Returns `get` and `post` for Stripe's REST API. Both reject with a PaymentProcessorError. */
export function createStripeClient({
  apiUrl,
  stripeSecretKey,
  attemptTimeoutMs = ATTEMPT_TIMEOUT_MS,
  retryDelaysMs = RETRY_DELAYS_MS,
}) {
  async function sendAttempt(path, { method, headers, body }) {
    let response;
    let payload;
    try {
      response = await fetch(apiUrl + path, {
        method,
        body,
        headers: {
          ...headers,
          authorization: `Bearer ${stripeSecretKey}`,
          "stripe-version": STRIPE_VERSION,
        },
        signal: AbortSignal.timeout(attemptTimeoutMs),
      });
      payload = await response.json();
    } catch (cause) {
      throw new PaymentProcessorError(`${method} ${path} failed: ${cause.message}`, { cause });
    }
    if (response.ok) return payload;
    throw new PaymentProcessorError(
      `${method} ${path} returned ${response.status}: ${payload.error?.message}`,
      { httpStatus: response.status },
    );
  }

  async function sendRequest(path, request) {
    for (const delayMs of retryDelaysMs) {
      try {
        return await sendAttempt(path, request);
      } catch (error) {
        if (!isRetryable(error)) throw error;
        await sleep(delayMs);
      }
    }
    return sendAttempt(path, request);
  }

  return {
    get: (path, query) => sendRequest(`${path}?${new URLSearchParams(query)}`, { method: "GET" }),
    post: (path, parameters, idempotencyKey = randomUUID()) =>
      sendRequest(path, {
        method: "POST",
        headers: { "idempotency-key": idempotencyKey },
        body: new URLSearchParams(parameters),
      }),
  };
}
