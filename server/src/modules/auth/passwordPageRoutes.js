import { runInTransaction } from "../../database/pool.js";
import {
  createFormOptions,
  createPageOptions,
  registerPageSupport,
  TOKEN_QUERY_SCHEMA,
} from "../../pages/support.js";
import { RATE_LIMITS } from "../../rateLimits/limits.js";
import { normalizeLogin, parseFields, parsePassword } from "../users/fields.js";
import { findUserById, listUsersByContact, updateUser } from "../users/repository.js";
import { sendPasswordResetMail } from "./accountMail.js";
import { createAuthorizationQuerySchema } from "./authorizationRequest.js";
import { consumeEmailToken, EMAIL_LINKS, getEmailToken } from "./emailTokens.js";
import { revokeUserGrants } from "./grants.js";
import { hashPassword, resetPasswordFailures } from "./passwords.js";

const PURPOSE = "password_reset";

/** Sets the password of the token's user, and signs that user out on every device. */
async function resetPassword(app, { token, password }) {
  const passwordHash = await hashPassword(password);
  const user = await runInTransaction(app.pool, async (client) => {
    const now = app.clock.getNow();
    const { userId } = await consumeEmailToken(client, { token, purpose: PURPOSE }, now);
    const updatedUser = await updateUser(client, userId, { passwordHash });
    await revokeUserGrants(client, updatedUser.authSubject);
    return updatedUser;
  });
  await resetPasswordFailures(app, user.login);
}

export default async function registerPasswordPages(app) {
  await registerPageSupport(app);
  // The deletion page links here without an authorization request.
  const querystring = { ...createAuthorizationQuerySchema(app.config), required: [] };

  async function renderResetForm(request, reply, errors) {
    const lookup = { token: request.query.token, purpose: PURPOSE };
    const { userId } = await getEmailToken(app.pool, lookup, app.clock.getNow());
    const user = await findUserById(app.pool, userId);
    return reply.renderPage("resetPassword", { user, errors });
  }

  app.get("/auth/forgot-password", createPageOptions({ querystring }), (request, reply) =>
    reply.renderPage("forgotPassword"),
  );

  app.post(
    "/auth/forgot-password",
    createFormOptions(app, {
      querystring,
      fieldNames: ["email"],
      rateLimit: RATE_LIMITS.mailFormsPerAddress,
    }),
    async (request, reply) => {
      const login = normalizeLogin(request.body.email);
      if (!login) {
        const errors = { email: "Enter your e-mail address or username." };
        return reply.code(422).renderPage("forgotPassword", { errors });
      }
      const users = await listUsersByContact(app.pool, login);
      if (users.length > 0) await sendPasswordResetMail(app, users);
      return reply.renderPage("resetLinkSent");
    },
  );

  app.get(
    EMAIL_LINKS[PURPOSE].path,
    createPageOptions({ querystring: TOKEN_QUERY_SCHEMA }),
    (request, reply) => renderResetForm(request, reply),
  );

  app.post(
    EMAIL_LINKS[PURPOSE].path,
    createFormOptions(app, { querystring: TOKEN_QUERY_SCHEMA, fieldNames: ["password"] }),
    async (request, reply) => {
      const { values, errors } = parseFields({ password: parsePassword }, request.body);
      if (errors) return renderResetForm(request, reply.code(422), errors);
      await resetPassword(app, { token: request.query.token, password: values.password });
      return reply.renderPage("notice", {
        title: "Password changed",
        text: "Go back to Yanzhu and sign in with your new password.",
      });
    },
  );
}
