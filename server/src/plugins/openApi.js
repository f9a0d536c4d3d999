import swagger from "@fastify/swagger";
import fastifyPlugin from "fastify-plugin";

export default fastifyPlugin(async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Yanzhu API", version: "1.0.0" },
      components: { securitySchemes: { bearerAuth: { type: "http", scheme: "bearer" } } },
    },
    refResolver: { buildLocalReference: (schema) => schema.$id },
  });
});
