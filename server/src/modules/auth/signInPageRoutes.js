import { createFormOptions, createPageOptions, registerPageSupport } from "../../pages/support.js";
import { RateLimitError } from "../../rateLimits/counters.js";
import { RATE_LIMITS } from "../../rateLimits/limits.js";
import { isUnder16 } from "../users/age.js";
import { parseBirthYear, parseFields } from "../users/fields.js";
import { sendParentalConsentMail } from "./accountMail.js";
import { createAuthorizationQuerySchema } from "./authorizationRequest.js";
import { createOauthServer } from "./oauthServer.js";
import { verifyCredentials } from "./passwords.js";
import { signUp } from "./signUp.js";

const SIGN_UP_FIELDS = ["birthYear", "displayName", "email", "username", "parentEmail", "password"];

export default async function registerSignInPages(app) {
  await registerPageSupport(app);
  const oauthServer = createOauthServer(app);
  const querystring = createAuthorizationQuerySchema(app.config);

  async function redirectToApp(request, reply, user) {
    return reply.redirect(await oauthServer.authorizeUser(request, user), 302);
  }

  /** Repeats the consent e-mail, unless the parent has reached the per-recipient rate limit. */
  async function remindParent(user) {
    await sendParentalConsentMail(app, user).catch((error) => {
      if (!(error instanceof RateLimitError)) throw error;
    });
  }

  function parseBirthYearField(form) {
    return parseFields({ birthYear: (text) => parseBirthYear(text, app.clock.getNow()) }, form);
  }

  function renderAccountForm(reply, birthYear, errors) {
    const isChild = isUnder16(birthYear, app.clock.getNow());
    return reply.renderPage("signUp", { birthYear, isChild, errors });
  }

  app.get("/auth/authorize", createPageOptions({ querystring }), (request, reply) =>
    reply.renderPage("signIn"),
  );

  app.post(
    "/auth/authorize",
    createFormOptions(app, { querystring, fieldNames: ["email", "password"] }),
    async (request, reply) => {
      const { email, password } = request.body;
      const user = await verifyCredentials(app, { login: email, password });
      if (!user) return reply.code(401).renderPage("signIn", { hasWrongCredentials: true });
      if (!user.isAwaitingParent) return redirectToApp(request, reply, user);
      await remindParent(user);
      return reply.code(403).renderPage("awaitingParent", { user });
    },
  );

  app.get("/auth/birth-year", createPageOptions({ querystring }), (request, reply) =>
    reply.renderPage("birthYear"),
  );

  app.post(
    "/auth/birth-year",
    createFormOptions(app, { querystring, fieldNames: ["birthYear"] }),
    async (request, reply) => {
      const { values, errors } = parseBirthYearField(request.body);
      if (errors) return reply.code(422).renderPage("birthYear", { errors });
      return renderAccountForm(reply, values.birthYear);
    },
  );

  app.post(
    "/auth/sign-up",
    createFormOptions(app, {
      querystring,
      fieldNames: SIGN_UP_FIELDS,
      rateLimit: RATE_LIMITS.mailFormsPerAddress,
    }),
    async (request, reply) => {
      const { values, errors: yearErrors } = parseBirthYearField(request.body);
      if (yearErrors) return reply.code(422).renderPage("birthYear", { errors: yearErrors });
      const { user, errors, statusCode } = await signUp(app, { ...values, form: request.body });
      if (errors) return renderAccountForm(reply.code(statusCode ?? 422), values.birthYear, errors);
      if (user.isAwaitingParent) return reply.renderPage("awaitingParent", { user });
      return redirectToApp(request, reply, user);
    },
  );
}
