import rateLimit from "@fastify/rate-limit";
import fastifyPlugin from "fastify-plugin";
import { enforceRateLimit, incrementCounter, RateLimitError } from "../rateLimits/counters.js";
import { RATE_LIMITS } from "../rateLimits/limits.js";

const READ_METHODS = new Set(["GET", "HEAD"]);

/** Returns a store class for @fastify/rate-limit whose counters all instances share. */
function createStoreClass(app) {
  return class PostgresStore {
    constructor(limit) {
      this.limit = limit;
    }

    incr(key, callback) {
      incrementCounter(app, this.limit, key).then(
        ({ hitCount, remainingMs }) => callback(null, { current: hitCount, ttl: remainingMs }),
        callback,
      );
    }

    child(limit) {
      return new PostgresStore({ name: limit.routeInfo.url, ...limit });
    }
  };
}

/**
 * Limits a route per IP address when it sets `config.rateLimit`, and every authenticated write per
 * user. Reads are not counted, because the counter would cost as much as the read.
 */
export default fastifyPlugin(
  async function registerRateLimits(app) {
    await app.register(rateLimit, {
      global: false,
      store: createStoreClass(app),
      errorResponseBuilder: (request, { ttl }) => new RateLimitError(ttl),
    });
    app.addHook("preParsing", async (request) => {
      if (!request.user || READ_METHODS.has(request.method)) return;
      await enforceRateLimit(app, RATE_LIMITS.writesPerUser, request.user.id);
    });
    app.addHook("onError", async (request, reply, error) => {
      if (error instanceof RateLimitError) reply.header("retry-after", error.retryAfterSec);
    });
  },
  { name: "rateLimit", dependencies: ["authentication"] },
);
