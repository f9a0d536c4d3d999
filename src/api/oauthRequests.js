export const OAUTH_CLIENT_ID = "yanzhu-app";

function createFormRequest(url, fields) {
  return {
    url,
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    data: new URLSearchParams({ client_id: OAUTH_CLIENT_ID, ...fields }).toString(),
  };
}

export function createCodeExchangeRequest({ code, codeVerifier, redirectUri }) {
  return createFormRequest("/auth/token", {
    grant_type: "authorization_code",
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
}

export function createRefreshRequest(refreshToken) {
  return createFormRequest("/auth/refresh", {
    grant_type: "refresh_token",
    refresh_token: refreshToken,
  });
}

export function createRevocationRequest(token) {
  return createFormRequest("/auth/revoke", { token });
}

export function addBearerToken(request, accessToken) {
  return { ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } };
}
