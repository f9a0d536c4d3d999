import { createAuthSessionService } from "@/services/authSession";

export function createAccountStandIns() {
  const secureStorage = {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  };
  const authSession = createAuthSessionService({
    secureStorage,
    redirectUri: `${location.origin}/oauth`,
  });
  return { authSession, secureStorage };
}
