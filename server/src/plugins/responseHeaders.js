import compress from "@fastify/compress";
import etag from "@fastify/etag";
import helmet from "@fastify/helmet";
import fastifyPlugin from "fastify-plugin";

export default fastifyPlugin(async function registerResponseHeaders(app) {
  await app.register(helmet);
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
});
