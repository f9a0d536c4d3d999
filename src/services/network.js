import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";
import { AppState } from "react-native";

export function createNetworkService() {
  return {
    /** Calls `listener(hasNetwork)` with the current state and on each change. Returns `unsubscribe`. */
    watchConnection(listener) {
      // Android sets isConnected to false on a transport that it cannot name, such as USB, and
      // isInternetReachable to false on a local network that can hold the server.
      const reportState = (state) => listener(state.type !== NetworkStateType.NONE);
      const readState = () => getNetworkStateAsync().then(reportState, () => listener(true));

      const networkSubscription = addNetworkStateListener(reportState);
      // Android reports no network to an app that it restricts in the background, and sends no
      // event when the restriction ends.
      const appStateSubscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active") readState();
      });
      readState();

      return () => {
        networkSubscription.remove();
        appStateSubscription.remove();
      };
    },
  };
}
