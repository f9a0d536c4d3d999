import { createSlice } from "@reduxjs/toolkit";
import { getQueueStatus, requeueRejectedWrites } from "@/database/syncRepository";
import { loadRecords } from "./recordsSlice";
import { selectUserId, switchUser } from "./sessionSlice";
import { showStorageFailure, showToast } from "./toastSlice";

const INITIAL_STATE = {
  isSyncing: false,
  /** @type {"success" | "failure" | null} */
  lastOutcome: null,
  pendingCount: 0,
  rejectedWrites: [],
};

/** The state of the current user's sync. The queue itself is in SQLite. */
export const syncSlice = createSlice({
  name: "sync",
  initialState: INITIAL_STATE,
  reducers: {
    updateSyncStatus: (state, action) => ({ ...state, ...action.payload }),
  },
  extraReducers: (builder) => builder.addCase(switchUser, () => INITIAL_STATE),
});

export const selectSyncStatus = syncSlice.selectSlice;

function updateStatusOf(userId, status) {
  return (dispatch, getState) => {
    if (userId === selectUserId(getState())) dispatch(syncSlice.actions.updateSyncStatus(status));
  };
}

export function loadQueueStatus() {
  return async (dispatch, getState, { database }) => {
    const userId = selectUserId(getState());
    if (userId) dispatch(updateStatusOf(userId, await getQueueStatus(database, userId)));
  };
}

/** Syncs the current user, and resolves to false when that must be retried. It never rejects. */
export function synchronizeRecords() {
  return async (dispatch, getState, { syncEngine }) => {
    const userId = selectUserId(getState());
    if (!userId) return true;
    const getRejectionCount = () => selectSyncStatus(getState()).rejectedWrites.length;
    const previousRejectionCount = getRejectionCount();

    dispatch(updateStatusOf(userId, { isSyncing: true }));
    let lastOutcome;
    try {
      const { changeCount, error } = await syncEngine.synchronizeUser(userId);
      if (changeCount > 0) await dispatch(loadRecords());
      await dispatch(loadQueueStatus());
      lastOutcome = error ? "failure" : "success";
    } catch {
      lastOutcome = "failure";
    }
    dispatch(updateStatusOf(userId, { isSyncing: false, lastOutcome }));

    if (getRejectionCount() > previousRejectionCount) {
      const message = "A change couldn’t be backed up. See Backup on the Me tab.";
      dispatch(showToast({ kind: "error", message }));
    }
    return lastOutcome === "success";
  };
}

function resolveRejectedWrites(resolveWrites) {
  return async (dispatch, getState, services) => {
    try {
      await resolveWrites(services, selectUserId(getState()));
      await Promise.all([dispatch(loadRecords()), dispatch(loadQueueStatus())]);
    } catch {
      dispatch(showStorageFailure());
    }
    await dispatch(synchronizeRecords());
  };
}

export const retryRejectedWrites = () =>
  resolveRejectedWrites(({ database }, userId) => requeueRejectedWrites(database, userId));

export const discardRejectedWrites = () =>
  resolveRejectedWrites(({ syncEngine }, userId) => syncEngine.discardRejectedWrites(userId));
