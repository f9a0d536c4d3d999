const AUTHORIZATION = { code: "code", codeVerifier: "verifier", redirectUri: "yanzhu://oauth" };

export function createFakeAccountServices() {
  const items = new Map();
  const listeners = new Set();
  return {
    authSession: {
      // Resolves as if the user had signed in on the page.
      requestAuthorization: async () => AUTHORIZATION,
      watchLateAuthorizations(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      emitLateAuthorization: () => listeners.forEach((listener) => listener(AUTHORIZATION)),
    },
    secureStorage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      deleteItem: async (key) => void items.delete(key),
    },
  };
}
