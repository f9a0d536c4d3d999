import { AuthRequest } from "expo-auth-session";
import { OAUTH_CLIENT_ID } from "@/api/oauthRequests";

export const OAUTH_REDIRECT_URI = "yanzhu://oauth";

export function createAuthSessionService(redirectUri = OAUTH_REDIRECT_URI) {
  return {
    /** Opens the sign-in page. Resolves to the code and its PKCE verifier, or to null when closed. */
    async requestAuthorization(authorizationEndpoint) {
      const request = new AuthRequest({ clientId: OAUTH_CLIENT_ID, redirectUri });
      // The page keeps no session, and an ephemeral one spares iOS users a consent alert.
      const result = await request.promptAsync(
        { authorizationEndpoint },
        { preferEphemeralSession: true },
      );
      if (result.type === "error") throw result.error;
      if (result.type !== "success") return null;
      return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
    },
  };
}
