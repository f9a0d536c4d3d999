import compress from "@fastify/compress";
import etag from "@fastify/etag";
import helmet from "@fastify/helmet";
import fastifyPlugin from "fastify-plugin";

export default fastifyPlugin(async function registerResponseHeaders(app) {
  await app.register(helmet);
  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    // Takes about half the time of the default level, for a few percent more bytes.
    zlibOptions: { level: 3 },
    // Up to this size, a stream and the thread pool cost more than the compression.
    syncThreshold: 64 * 1024,
  });
});
