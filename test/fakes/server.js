import { AxiosError } from "axios";

/** Throw it from a handler to refuse the request as the API would. */
export class FakeApiError extends Error {
  constructor(status, code) {
    super(code);
    this.status = status;
    this.code = code;
  }
}

function matchRoute(route, request) {
  const pattern = route.replace(/:(\w+)/g, "(?<$1>[^/]+)");
  return `${request.method} ${request.url}`.match(new RegExp(`^${pattern}$`));
}

/**
 * An axios adapter with routes: `server.setRoute("GET /scores/:id", ({ params, query, body }) => data)`.
 * Requests fail as network errors while `isReachable` is false or the network is disconnected.
 */
export function createFakeServer(network) {
  const handlers = new Map([["GET /ready", () => ({ status: "ok" })]]);

  function callHandler(request) {
    for (const [route, handler] of handlers) {
      const match = matchRoute(route, request);
      if (match) return handler({ ...request, params: { ...match.groups } });
    }
    throw new FakeApiError(404, "route_not_found");
  }

  const server = {
    requests: [],
    isReachable: true,
    setRoute: (route, handler) => void handlers.set(route, handler),
    getRequests: (route) => server.requests.filter((request) => matchRoute(route, request)),

    async adapter(config) {
      const request = {
        method: config.method.toUpperCase(),
        url: config.url,
        query: config.params ?? {},
        headers: config.headers,
        body:
          typeof config.data === "string" && /^[[{]/.test(config.data)
            ? JSON.parse(config.data)
            : config.data,
      };
      server.requests.push(request);
      if (!server.isReachable || !network.isConnected) {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      }
      try {
        return { status: 200, data: (await callHandler(request)) ?? null, headers: {}, config };
      } catch (error) {
        if (!(error instanceof FakeApiError)) throw error;
        const response = {
          status: error.status,
          data: { code: error.code, message: error.message },
          headers: {},
          config,
        };
        throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
      }
    },
  };
  return server;
}
