export function createFakeAccountServices() {
  const items = new Map();
  return {
    secureStorage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      deleteItem: async (key) => void items.delete(key),
    },
  };
}
