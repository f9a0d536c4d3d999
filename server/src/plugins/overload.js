import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../http/ApiError.js";

export const MAX_WAITING_QUERY_COUNT = 1000;

/** Refuses a request at once when the queue for a database connection is full. */
export default fastifyPlugin(async function registerOverloadGuard(app) {
  app.addHook("onRequest", async (request) => {
    if (app.pool.waitingCount < MAX_WAITING_QUERY_COUNT) return;
    if (request.routeOptions.config.isDatabaseFree) return;
    throw new ApiError(503, "service_unavailable", "The server is overloaded; retry shortly");
  });
});
