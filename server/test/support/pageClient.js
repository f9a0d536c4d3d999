import { createHash, randomBytes, randomInt } from "node:crypto";
import { createClient, TEST_PASSWORD } from "./clients.js";

const REDIRECT_URI = "yanzhu://oauth";

function createIpAddress() {
  return `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
}

export function postForm(app, url, fields, { remoteAddress = createIpAddress(), cookies } = {}) {
  return app.inject({
    method: "POST",
    url,
    remoteAddress,
    cookies,
    headers: { "content-type": "application/x-www-form-urlencoded" },
    payload: new URLSearchParams(fields).toString(),
  });
}

/** Submits `fields` to `url` with the CSRF cookie and token of a freshly opened page. */
export async function submitPageForm(app, url, fields = {}, { remoteAddress } = {}) {
  const page = await app.inject("/auth/forgot-password");
  const _csrf = page.body.match(/name="_csrf" value="([^"]+)"/)[1];
  const cookies = Object.fromEntries(page.cookies.map(({ name, value }) => [name, value]));
  return postForm(app, url, { ...fields, _csrf }, { cookies, remoteAddress });
}

/** Returns the query text of an authorization request, and its PKCE verifier. */
export function createAuthorizationRequest(overrides = {}) {
  const codeVerifier = randomBytes(32).toString("base64url");
  const query = new URLSearchParams({
    response_type: "code",
    client_id: "yanzhu-app",
    redirect_uri: REDIRECT_URI,
    state: "test-state",
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    code_challenge_method: "S256",
    ...overrides,
  });
  return { query: query.toString(), codeVerifier };
}

/** Submits a sign-in or sign-up form. `exchangeCode(overrides)` redeems the code that it yields. */
async function submitAuthorizationForm(app, path, fields, options) {
  const { query, codeVerifier } = createAuthorizationRequest();
  const response = await submitPageForm(app, `${path}?${query}`, fields, options);

  function exchangeCode(overrides) {
    return postForm(app, "/auth/token", {
      grant_type: "authorization_code",
      client_id: "yanzhu-app",
      redirect_uri: REDIRECT_URI,
      code: new URL(response.headers.location).searchParams.get("code"),
      code_verifier: codeVerifier,
      ...overrides,
    });
  }

  return { response, codeVerifier, exchangeCode };
}

export function submitSignIn(app, { email, password = TEST_PASSWORD }, options) {
  return submitAuthorizationForm(app, "/auth/authorize", { email, password }, options);
}

export function submitSignUp(app, fields) {
  const defaults = { displayName: "Test User", password: TEST_PASSWORD };
  return submitAuthorizationForm(app, "/auth/sign-up", { ...defaults, ...fields });
}

/** Signs in through the page, and returns a client with the issued `tokens`. */
export async function signIn(app, credentials) {
  const { exchangeCode } = await submitSignIn(app, credentials);
  const tokens = (await exchangeCode()).json();
  return { ...createClient(app, { authorization: `Bearer ${tokens.access_token}` }), tokens };
}

export function refreshTokens(app, refreshToken) {
  return postForm(app, "/auth/refresh", { refresh_token: refreshToken });
}

/** Returns the path and query of each link in the latest e-mail to `recipient`. */
export function getMailLinks(app, recipient) {
  const { text } = app.mailer.messages.findLast((message) => message.to === recipient);
  return text.match(/^http\S+$/gm).map((link) => link.slice(app.config.publicUrl.length));
}
