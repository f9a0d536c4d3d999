import { sendApiQuery } from "@/api/baseQuery";
import { deleteCachedScore, upsertCachedScore } from "@/database/savedScoresRepository";
import { getScoreSummary } from "@/helpers/scoreSummary";
import {
  selectDownloads,
  selectTransfers,
  setDownloads,
  setSummaries,
  setTransfer,
  unsetDownload,
  unsetTransfer,
} from "./savedScoresSlice";
import {
  deleteUnusedScoreFiles,
  downloadScoreFiles,
  listScoreIdsWithFiles,
  StorageFullError,
} from "./scoreFiles";
import { showStorageFailure } from "./toastSlice";

/** The running file operation of each score id, as `{ controller, completion }`. A score has one at most. */
const runningOperations = new Map();

function runExclusively(scoreId, operation) {
  const controller = new AbortController();
  const completion = operation(controller.signal).finally(() => runningOperations.delete(scoreId));
  runningOperations.set(scoreId, { controller, completion });
  return completion;
}

function getFailureCode(error) {
  if (
    error instanceof StorageFullError ||
    /no space|disk is full|ENOSPC|out of space/i.test(error.message)
  ) {
    return "storage_full";
  }
  return error.code === "score_not_found" ? error.code : "connection_lost";
}

/** The row is written after every file is complete, so a score is either listed and whole, or absent. */
function transferScore(scoreId, { signal, onProgress }) {
  return async (dispatch, getState, services) => {
    const request = { url: `/scores/${encodeURIComponent(scoreId)}` };
    const { data: score, error } = await sendApiQuery(request, {
      signal,
      dispatch,
      getState,
      extra: services,
    });
    if (error) throw error;

    const cachedScore = {
      scoreId,
      ...(await downloadScoreFiles(services, score, { signal, onProgress })),
      scoreUpdatedAt: score.updatedAt,
      downloadedAt: services.clock.getNow().toISOString(),
    };
    const summary = getScoreSummary(score);
    await upsertCachedScore(services.database, { cachedScore, score, summary });
    dispatch(setSummaries([summary]));
    dispatch(setDownloads([cachedScore]));
  };
}

function deleteUnusedFiles(scoreId) {
  return (dispatch, getState, { files }) =>
    // A file that cannot be deleted now is deleted at the next start.
    deleteUnusedScoreFiles(files, scoreId, selectDownloads(getState())[scoreId]).catch(() => {});
}

/** Resolves to true when the score is stored. A failure stays in the score's transfer until a retry or cancel. */
export function downloadScore(summary) {
  const scoreId = summary.id;
  return async (dispatch, getState) => {
    const transfer = selectTransfers(getState())[scoreId];
    if (transfer && !transfer.failure) return false;
    const onProgress = (progress) => dispatch(setTransfer({ scoreId, progress }));
    dispatch(setSummaries([getScoreSummary(summary)]));
    onProgress(0);

    await runningOperations.get(scoreId)?.completion;
    return runExclusively(scoreId, async (signal) => {
      try {
        await dispatch(transferScore(scoreId, { signal, onProgress }));
        dispatch(unsetTransfer(scoreId));
        return true;
      } catch (error) {
        if (!signal.aborted) dispatch(setTransfer({ scoreId, failure: getFailureCode(error) }));
        return false;
      } finally {
        await dispatch(deleteUnusedFiles(scoreId));
      }
    });
  };
}

/** Replaces a download with the current version. After a failure the old copy stays, and the next refresh retries. */
export function updateDownload(scoreId) {
  return async (dispatch, getState) => {
    if (runningOperations.has(scoreId) || !selectDownloads(getState())[scoreId]) return;
    await runExclusively(scoreId, async (signal) => {
      await dispatch(transferScore(scoreId, { signal, onProgress: () => {} })).catch(() => {});
      await dispatch(deleteUnusedFiles(scoreId));
    });
  };
}

/** Stops a running transfer, or dismisses a failed one. */
export function cancelDownload(scoreId) {
  return async (dispatch) => {
    const operation = runningOperations.get(scoreId);
    operation?.controller.abort();
    await operation?.completion;
    dispatch(unsetTransfer(scoreId));
  };
}

export function removeDownload(scoreId) {
  return async (dispatch, getState, { database }) => {
    await dispatch(cancelDownload(scoreId));
    await runExclusively(scoreId, async () => {
      try {
        await deleteCachedScore(database, scoreId);
        dispatch(unsetDownload(scoreId));
        await dispatch(deleteUnusedFiles(scoreId));
      } catch {
        dispatch(showStorageFailure());
      }
    });
  };
}

/** Deletes the files that a killed app left behind. */
export function deleteAbandonedFiles() {
  return async (dispatch, getState, { files }) => {
    for (const scoreId of await listScoreIdsWithFiles(files)) {
      if (!runningOperations.has(scoreId))
        await runExclusively(scoreId, () => dispatch(deleteUnusedFiles(scoreId)));
    }
  };
}
