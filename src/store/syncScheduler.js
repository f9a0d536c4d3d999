import { AppState } from "react-native";
import { selectIsOnline } from "./connectivitySlice";
import { refreshProfile } from "./profileThunks";
import { selectWriteCount } from "./recordsSlice";
import { selectUserId } from "./sessionSlice";
import { eraseDeletedAccounts, revokeEndedSessions } from "./sessionThunks";
import { loadQueueStatus, synchronizeRecords } from "./syncSlice";
import { watchSelector } from "./watchSelector";

const WRITE_DEBOUNCE_MS = 1000;
const FIRST_RETRY_DELAY_MS = 5000;
const POLL_INTERVAL_MS = 5 * 60 * 1000;

/**
 * Syncs at start, after a write, on reconnection, when the app enters or leaves the foreground, and
 * every 5 minutes. A failure is retried with exponential backoff. Returns `stop`.
 */
export function startSyncScheduler() {
  return (dispatch, getState) => {
    let timerId;
    let failureCount = 0;
    let isRunning = false;
    let isRunRequested = false;
    let isStopped = false;

    function scheduleSync(delayMs) {
      clearTimeout(timerId);
      if (!isStopped && selectUserId(getState())) timerId = setTimeout(runSync, delayMs);
    }

    async function runSync() {
      isRunRequested = isRunning;
      if (isRunning || !getState().connectivity.hasNetwork) return;
      isRunning = true;
      failureCount = (await dispatch(synchronizeRecords())) ? 0 : failureCount + 1;
      isRunning = false;

      if (isRunRequested) scheduleSync(0);
      else if (failureCount === 0) scheduleSync(POLL_INTERVAL_MS);
      else scheduleSync(Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS));
    }

    function handleQueueChange() {
      // A failing database is reported by the sync that follows.
      dispatch(loadQueueStatus()).catch(() => {});
      scheduleSync(WRITE_DEBOUNCE_MS);
    }

    function contactServer() {
      if (!selectIsOnline(getState())) return;
      dispatch(refreshProfile());
      dispatch(revokeEndedSessions());
      dispatch(eraseDeletedAccounts());
      runSync();
    }

    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") contactServer();
      if (appState === "background") runSync();
    });
    const stopFunctions = [
      () => appStateSubscription.remove(),
      dispatch(watchSelector(selectIsOnline, contactServer)),
      dispatch(watchSelector(selectUserId, handleQueueChange)),
      dispatch(watchSelector(selectWriteCount, handleQueueChange)),
    ];
    handleQueueChange();
    contactServer();

    return () => {
      isStopped = true;
      clearTimeout(timerId);
      stopFunctions.forEach((stopWatching) => stopWatching());
    };
  };
}
