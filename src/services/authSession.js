import { AuthRequest } from "expo-auth-session";
import { addEventListener, getLinkingURL } from "expo-linking";
import { OAUTH_CLIENT_ID } from "@/api/oauthRequests";

export const OAUTH_REDIRECT_URI = "yanzhu://oauth";

const STORAGE_KEY = "pendingAuthorization";

/**
 * On Android the sign-in page runs in its own task and outlives the prompt: the prompt ends when the
 * app returns to the foreground, or with the app's process. So the request's state and PKCE verifier
 * stay in `secureStorage`, where a late redirect finds them.
 */
export function createAuthSessionService({ secureStorage, redirectUri = OAUTH_REDIRECT_URI }) {
  let isPrompting = false;

  async function consumeLateRedirect(url) {
    if (isPrompting || !url?.startsWith(redirectUri)) return null;
    const pendingRequest = JSON.parse(await secureStorage.getItem(STORAGE_KEY));
    const { searchParams } = new URL(url);
    const code = searchParams.get("code");
    if (!code || pendingRequest?.state !== searchParams.get("state")) return null;
    await secureStorage.deleteItem(STORAGE_KEY);
    return { code, codeVerifier: pendingRequest.codeVerifier, redirectUri };
  }

  return {
    /** Opens the sign-in page. Resolves to the code and its PKCE verifier, or to null when closed. */
    async requestAuthorization(authorizationEndpoint) {
      const request = new AuthRequest({ clientId: OAUTH_CLIENT_ID, redirectUri });
      await request.makeAuthUrlAsync({ authorizationEndpoint });
      const { state, codeVerifier } = request;
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify({ state, codeVerifier }));

      isPrompting = true;
      // The page keeps no session, and an ephemeral one spares iOS users a consent alert.
      const result = await request
        .promptAsync({ authorizationEndpoint }, { preferEphemeralSession: true })
        .finally(() => (isPrompting = false));
      if (result.type === "error") throw result.error;
      if (result.type !== "success") return null;
      await secureStorage.deleteItem(STORAGE_KEY);
      return { code: result.params.code, codeVerifier, redirectUri };
    },

    /** Calls `onAuthorization` for a redirect that no prompt received. Returns `stop`. */
    watchLateAuthorizations(onAuthorization) {
      async function handleUrl(url) {
        // With unreadable storage the user stays a guest, and can sign in again.
        const authorization = await consumeLateRedirect(url).catch(() => null);
        if (authorization) onAuthorization(authorization);
      }

      handleUrl(getLinkingURL());
      const subscription = addEventListener("url", ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
