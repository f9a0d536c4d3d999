import { createPageOptions, registerPageSupport } from "../../pages/support.js";

export default async function registerPrivacyPage(app) {
  await registerPageSupport(app);
  app.get("/privacy", createPageOptions(), (request, reply) =>
    reply.renderPage("privacy", { operatorEmail: app.config.operatorEmail }),
  );
}
