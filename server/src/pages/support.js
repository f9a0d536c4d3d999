import { fileURLToPath } from "node:url";
import cookie from "@fastify/cookie";
import csrfProtection from "@fastify/csrf-protection";
import formbody from "@fastify/formbody";
import { Eta } from "eta";
import { createObjectSchema, createTextSchema } from "../http/schemas.js";
import { convertToApiError } from "../plugins/errors.js";
import { RATE_LIMITS } from "../rateLimits/limits.js";
import { describePageError } from "./errorText.js";

const FORM_FIELD_SCHEMA = { ...createTextSchema({ maxLength: 1000 }), default: "" };

export const TOKEN_QUERY_SCHEMA = {
  ...createObjectSchema({ token: createTextSchema({ maxLength: 100 }) }),
  additionalProperties: false,
};

// Eta escapes every `<%= %>` value.
const eta = new Eta({ views: fileURLToPath(new URL("templates", import.meta.url)), cache: true });

function createHelmetOptions({ oauthRedirectUris }) {
  const redirectSources = oauthRedirectUris
    .map((uri) => new URL(uri))
    .map(({ origin, protocol }) => (origin === "null" ? protocol : origin));
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers apply form-action to the redirect that follows a form as well.
        formAction: ["'self'", ...redirectSources],
      },
    },
    // An OAuth client that opens the page as a popup receives the result through its opener.
    crossOriginOpenerPolicy: { policy: "unsafe-none" },
  };
}

/** Templates also receive the submitted `form`, the validated `query` text and `getCsrfToken`. */
function renderPage(templateName, data = {}) {
  const html = eta.render(templateName, {
    ...data,
    errors: data.errors ?? {},
    form: this.request.body ?? {},
    query: new URLSearchParams(this.request.query).toString(),
    getCsrfToken: () => this.generateCsrf(),
  });
  return this.type("text/html; charset=utf-8").send(html);
}

function sendErrorPage(error, request, reply) {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500) request.log.error({ err: error }, "page request failed");
  const notice = { ...describePageError(apiError), isError: true };
  return reply.code(apiError.statusCode).renderPage("notice", notice);
}

/** Gives the routes of the plugin `app` forms, CSRF tokens, `reply.renderPage` and error pages. */
export async function registerPageSupport(app) {
  const isHttps = app.config.publicUrl.startsWith("https:");
  await app.register(formbody);
  await app.register(cookie, { secret: app.config.cookieSecret });
  await app.register(csrfProtection, {
    // The prefix stops a sibling subdomain from setting the cookie.
    cookieKey: isHttps ? "__Host-csrf" : "csrf",
    cookieOpts: { path: "/", httpOnly: true, sameSite: "lax", signed: true, secure: isHttps },
  });
  const helmetOptions = createHelmetOptions(app.config);
  app.addHook("onRequest", async (request, reply) => {
    await reply.helmet(helmetOptions);
    reply.header("cache-control", "no-store");
  });
  app.decorateReply("renderPage", renderPage);
  app.setErrorHandler(sendErrorPage);
}

/** Route options for a page, which the OpenAPI file omits. */
export function createPageOptions({ querystring = { type: "object" } } = {}) {
  return { schema: { hide: true, querystring } };
}

/** Route options for a form's target: CSRF check, rate limit, and each field as a bounded string. */
export function createFormOptions(
  app,
  { querystring, fieldNames = [], rateLimit = RATE_LIMITS.formsPerAddress },
) {
  const properties = Object.fromEntries(fieldNames.map((name) => [name, FORM_FIELD_SCHEMA]));
  return {
    schema: { ...createPageOptions({ querystring }).schema, body: { type: "object", properties } },
    config: { rateLimit },
    preValidation: app.csrfProtection,
  };
}
