import formbody from "@fastify/formbody";
import Fastify from "fastify";
import { collapseSession, ProcessorRefusal } from "./ledger.js";

function formatSession(session, parameters) {
  return parameters?.["expand[]"] === "payment_intent" ? session : collapseSession(session);
}

/**
 * The part of Stripe's REST API that the adapter calls. `controls.getFault(operationName)` may
 * return "outage" (503, no effect), "lostResponse" (takes effect, then the connection drops),
 * "noResponse" (no effect and no answer) or "conflict" (409).
 */
export async function buildRestApi({ ledger, controls, secretKey }) {
  const api = Fastify({ forceCloseConnections: true });
  const resultsByIdempotencyKey = new Map();
  await api.register(formbody);

  api.setErrorHandler((error, request, reply) =>
    reply.code(error.statusCode ?? 500).send({ error: { message: error.message } }),
  );

  function runIdempotently(request, runOperation) {
    const key = request.headers["idempotency-key"];
    if (!key) return runOperation(request);
    const fingerprint = JSON.stringify([request.url, request.body]);
    if (!resultsByIdempotencyKey.has(key)) {
      const result = structuredClone(runOperation(request));
      resultsByIdempotencyKey.set(key, { fingerprint, result });
    }
    const firstRequest = resultsByIdempotencyKey.get(key);
    if (firstRequest.fingerprint !== fingerprint) {
      throw new ProcessorRefusal(400, `Idempotency key ${key} was used with other parameters`);
    }
    return firstRequest.result;
  }

  function addOperation(method, url, operationName, runOperation) {
    api[method](url, async (request, reply) => {
      if (request.headers.authorization !== `Bearer ${secretKey}`) {
        throw new ProcessorRefusal(401, "Invalid API Key provided");
      }
      controls.onRequest(operationName, request);
      const fault = controls.getFault(operationName);
      if (fault === "outage") throw new ProcessorRefusal(503, "The processor is unavailable");
      if (fault === "conflict") throw new ProcessorRefusal(409, "The idempotency key is in use");
      if (fault === "noResponse") return reply.hijack();
      const result = runIdempotently(request, runOperation);
      if (fault !== "lostResponse") return result;
      request.socket.destroy();
      return reply.hijack();
    });
  }

  addOperation("post", "/v1/checkout/sessions", "createCheckout", ({ body }) =>
    ledger.createSession(body),
  );
  addOperation("get", "/v1/checkout/sessions/:id", "getCheckout", ({ params, query }) =>
    formatSession(ledger.getSession(params.id), query),
  );
  addOperation("post", "/v1/checkout/sessions/:id/expire", "expireCheckout", ({ params, body }) =>
    formatSession(ledger.expireSession(params.id), body),
  );
  addOperation("post", "/v1/refunds", "createRefund", ({ body }) =>
    ledger.createRefund(body.payment_intent, controls.refundStatus),
  );
  addOperation("get", "/v1/refunds", "listRefunds", ({ query }) => ({
    object: "list",
    has_more: false,
    data: ledger.listRefunds(query.payment_intent),
  }));
  return api;
}
