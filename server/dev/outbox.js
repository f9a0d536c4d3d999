import { fileURLToPath } from "node:url";
import { Eta } from "eta";

const eta = new Eta({ views: fileURLToPath(new URL(".", import.meta.url)) });

/** A mailer that stores its messages in memory. */
export function createOutbox() {
  const messages = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
    },
  };
}

/** Serves the outbox at /dev/outbox. Its links are relative, so they also work from a phone. */
export function registerOutboxPage(app, { messages }) {
  const options = { schema: { hide: true }, helmet: { contentSecurityPolicy: false } };
  app.get("/dev/outbox", options, (request, reply) =>
    reply
      .type("text/html; charset=utf-8")
      .send(eta.render("outbox", { messages, publicUrl: app.config.publicUrl })),
  );
}
