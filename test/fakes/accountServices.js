export function createFakeAccountServices() {
  const items = new Map();
  return {
    // Resolves as if the user had signed in on the page.
    authSession: {
      requestAuthorization: async () => ({
        code: "code",
        codeVerifier: "verifier",
        redirectUri: "yanzhu://oauth",
      }),
    },
    secureStorage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      deleteItem: async (key) => void items.delete(key),
    },
  };
}
