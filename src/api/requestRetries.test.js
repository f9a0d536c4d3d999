import { createFakeServices } from "@test/createFakeServices";
import { FakeApiError } from "@test/fakes/server";
import { sendRequest } from "./httpClient";

async function sendFailingRequest(method, configureServer) {
  const { httpClient, server } = await createFakeServices();
  configureServer(server);
  const { error } = await sendRequest(httpClient, { method, url: "/scores" });
  return { error, requestCount: server.requests.length };
}

const makeUnreachable = (server) => (server.isReachable = false);
const refuseWith = (status, code) => (server) =>
  server.setRoute("GET /scores", () => {
    throw new FakeApiError(status, code);
  });

test("times requests out at 15 seconds", async () => {
  const { httpClient } = await createFakeServices();

  expect(httpClient.defaults.timeout).toBe(15_000);
});

test("retries a read once", async () => {
  expect((await sendFailingRequest("GET", makeUnreachable)).requestCount).toBe(2);
});

test("never retries a write", async () => {
  expect((await sendFailingRequest("POST", makeUnreachable)).requestCount).toBe(1);
});

test("does not retry a read that the server refused", async () => {
  expect((await sendFailingRequest("GET", refuseWith(404, "score_not_found"))).requestCount).toBe(
    1,
  );
});

test("treats a server without its database as unreachable", async () => {
  const { error } = await sendFailingRequest("GET", refuseWith(503, "service_unavailable"));

  expect(error.isUnreachable).toBe(true);
});
