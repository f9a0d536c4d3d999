import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

export function createNetworkService() {
  return {
    /** Calls `listener(hasNetwork)` with the current state and on each change. Returns `unsubscribe`. */
    watchConnection(listener) {
      // isInternetReachable is ignored: the server can be on a local network without internet access.
      const reportState = (state) => listener(state.isConnected !== false);
      const subscription = addNetworkStateListener(reportState);
      getNetworkStateAsync().then(reportState, () => listener(true));
      return () => subscription.remove();
    },
  };
}
