import { AppState } from "react-native";
import { MAX_IDS_PER_REQUEST, scoresApi } from "@/api/scoresApi";
import {
  listCachedScores,
  listScoreSummaries,
  upsertScoreSummaries,
} from "@/database/savedScoresRepository";
import { getScoreSummary } from "@/helpers/scoreSummary";
import { selectIsOnline } from "./connectivitySlice";
import { deleteAbandonedFiles, updateDownload } from "./downloadThunks";
import { removeRecord, saveRecord } from "./recordsSlice";
import {
  selectFavourites,
  selectSavedScoreIds,
  selectSummaries,
  setDownloads,
  setSummaries,
} from "./savedScoresSlice";
import { showStorageFailure } from "./toastSlice";
import { watchSelector } from "./watchSelector";

export function loadSavedScores() {
  return async (dispatch, getState, { database }) => {
    dispatch(setSummaries(await listScoreSummaries(database)));
    dispatch(setDownloads(await listCachedScores(database)));
  };
}

function saveSummaries(summaries) {
  return async (dispatch, getState, { database }) => {
    await upsertScoreSummaries(database, summaries);
    dispatch(setSummaries(summaries));
  };
}

/** A favourite's summary is stored with it, so that it is listed offline. */
export function toggleFavourite(score) {
  return async (dispatch, getState, { clock }) => {
    const record = { type: "favourite", id: score.id };
    if (selectFavourites(getState())[score.id]) return dispatch(removeRecord(record));
    try {
      await dispatch(saveSummaries([getScoreSummary(score)]));
    } catch {
      return dispatch(showStorageFailure());
    }
    return dispatch(saveRecord({ ...record, data: { createdAt: clock.getNow().toISOString() } }));
  };
}

/** Stores the current summaries of `scoreIds` and updates their downloads. A withdrawn score is left as it is. */
function refreshScores(scoreIds) {
  return async (dispatch, getState) => {
    for (let start = 0; start < scoreIds.length; start += MAX_IDS_PER_REQUEST) {
      const batch = scoreIds.slice(start, start + MAX_IDS_PER_REQUEST);
      const options = { subscribe: false, forceRefetch: true };
      const summaries = await dispatch(
        scoresApi.endpoints.getScoreSummaries.initiate(batch, options),
      ).unwrap();

      const storedSummaries = selectSummaries(getState());
      const changedSummaries = summaries.filter(
        ({ id, updatedAt }) => storedSummaries[id]?.updatedAt !== updatedAt,
      );
      if (changedSummaries.length > 0) await dispatch(saveSummaries(changedSummaries));

      for (const summary of summaries) await dispatch(updateDownload(summary));
    }
  };
}

/** Refreshes saved scores at start, on reconnection, on returning to the app, and when sync adds a favourite. */
export function startSavedScoreRefresh() {
  return (dispatch, getState) => {
    function refreshIfOnline(scoreIds) {
      // After a failure the stored copies stay in use until the next refresh.
      if (selectIsOnline(getState())) dispatch(refreshScores(scoreIds)).catch(() => {});
    }
    const refreshAll = () => refreshIfOnline(selectSavedScoreIds(getState()));
    const refreshMissing = (scoreIds) =>
      refreshIfOnline(scoreIds.filter((id) => !selectSummaries(getState())[id]));

    dispatch(deleteAbandonedFiles()).then(refreshAll, refreshAll);
    const stopWatchingOnline = dispatch(watchSelector(selectIsOnline, refreshAll));
    const stopWatchingIds = dispatch(watchSelector(selectSavedScoreIds, refreshMissing));
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") refreshAll();
    });

    return () => {
      stopWatchingOnline();
      stopWatchingIds();
      subscription.remove();
    };
  };
}
