export function createFakeNetwork() {
  const listeners = new Set();
  const network = {
    isConnected: true,
    setIsConnected(isConnected) {
      network.isConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
    watchConnection(listener) {
      listeners.add(listener);
      listener(network.isConnected);
      return () => listeners.delete(listener);
    },
  };
  return network;
}
