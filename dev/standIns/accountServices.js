import { maybeCompleteAuthSession } from "expo-web-browser";
import { createAuthSessionService } from "@/services/authSession";

export function createAccountStandIns() {
  // Sign-in runs in a popup, which is redirected to the preview and hands its URL to the opener.
  maybeCompleteAuthSession();
  const secureStorage = {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  };
  const authSession = {
    ...createAuthSessionService({ secureStorage, redirectUri: `${location.origin}/oauth` }),
    // The popup runs the app too, and must leave the code to its opener.
    watchLateAuthorizations: () => () => {},
  };
  return { authSession, secureStorage };
}
