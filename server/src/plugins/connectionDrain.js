import fastifyPlugin from "fastify-plugin";

/**
 * Closes a persistent connection after the response that is in progress at shutdown. Otherwise
 * `app.close()` waits until the proxy drops that connection.
 */
export default fastifyPlugin(async function registerConnectionDrain(app) {
  let isClosing = false;
  app.addHook("preClose", async () => {
    isClosing = true;
  });
  app.addHook("onSend", async (request, reply) => {
    if (isClosing) reply.header("connection", "close");
  });
});
