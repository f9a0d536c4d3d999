import { startConnectivityMonitor } from "./connectivityMonitor";
import { loadPreferences } from "./preferencesSlice";
import { loadSavedScores, startSavedScoreRefresh } from "./savedScoreThunks";
import { restoreSession, startSignInResumption } from "./sessionThunks";
import { startSyncScheduler } from "./syncScheduler";

/** Loads what the first screen needs from the phone's storage. It waits for no request. */
export function loadStoredState() {
  return async (dispatch) => {
    await dispatch(restoreSession());
    await Promise.all([dispatch(loadPreferences()), dispatch(loadSavedScores())]);
  };
}

/** Starts the tasks that run for as long as the app does, and returns a function that stops them. */
export function startBackgroundTasks() {
  return (dispatch) => {
    const stopFunctions = [
      dispatch(startConnectivityMonitor()),
      dispatch(startSavedScoreRefresh()),
      dispatch(startSyncScheduler()),
      dispatch(startSignInResumption()),
    ];
    return () => stopFunctions.forEach((stopTask) => stopTask());
  };
}
