import { maybeCompleteAuthSession } from "expo-web-browser";
import { createAuthSessionService } from "@/services/authSession";

export function createAccountStandIns() {
  // Sign-in runs in a popup, which is redirected to the preview and hands its URL to the opener.
  maybeCompleteAuthSession();
  return {
    authSession: createAuthSessionService(`${location.origin}/oauth`),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
  };
}
