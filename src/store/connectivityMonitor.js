import { AppState } from "react-native";
import { api } from "@/api/api";
import { selectIsOnline, setHasNetwork } from "./connectivitySlice";
import { watchSelector } from "./watchSelector";

const PROBE_INTERVAL_MS = 10_000;

/** Asks the server whether it is ready. The base query records the outcome in the connectivity slice. */
export function probeServer() {
  return api.endpoints.getReadiness.initiate(undefined, { subscribe: false, forceRefetch: true });
}

/** Tracks the network, probes an unreachable server, and refetches queries on reconnection. Returns `stop`. */
export function startConnectivityMonitor() {
  return (dispatch, getState, { network }) => {
    function probeIfUnreachable() {
      const { hasNetwork, isServerReachable } = getState().connectivity;
      if (hasNetwork && !isServerReachable) dispatch(probeServer());
    }

    const intervalId = setInterval(probeIfUnreachable, PROBE_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener("change", probeIfUnreachable);
    const stopWatchingOnline = dispatch(
      watchSelector(selectIsOnline, (isOnline) => {
        dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
      }),
    );
    const stopWatchingNetwork = network.watchConnection((hasNetwork) => {
      dispatch(setHasNetwork(hasNetwork));
      probeIfUnreachable();
    });

    return () => {
      clearInterval(intervalId);
      appStateSubscription.remove();
      stopWatchingOnline();
      stopWatchingNetwork();
    };
  };
}
