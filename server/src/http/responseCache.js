import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import { LruMap } from "toad-cache";

const compressBuffer = promisify(gzip);

async function encodeResponse(json) {
  const identity = Buffer.from(json);
  const etag = `W/"${createHash("sha256").update(identity).digest("base64url")}"`;
  return { etag, identity, gzip: await compressBuffer(identity) };
}

/**
 * Returns `sendCachedJson(reply, cacheKey, loadBody)`, which serialises and compresses a large,
 * public response once. `cacheKey` must include a version that the request read from the database,
 * so that no instance serves an outdated entry.
 */
export function createResponseCache({ maxEntryCount }) {
  const entries = new LruMap(maxEntryCount);

  return async function sendCachedJson(reply, cacheKey, loadBody) {
    let entry = entries.get(cacheKey);
    if (!entry) {
      entry = await encodeResponse(reply.serialize(await loadBody()));
      entries.set(cacheKey, entry);
    }
    const acceptsGzip = negotiate(reply.request.headers["accept-encoding"], ["gzip"]) !== null;
    if (acceptsGzip) reply.header("content-encoding", "gzip");
    return reply
      .type("application/json; charset=utf-8")
      .headers({ etag: entry.etag, vary: "accept-encoding" })
      .send(acceptsGzip ? entry.gzip : entry.identity);
  };
}
