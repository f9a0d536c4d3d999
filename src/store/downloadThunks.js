import { sendApiQuery } from "@/api/baseQuery";
import { createScoreRequest } from "@/api/scoresApi";
import { deleteCachedScore, upsertCachedScore } from "@/database/savedScoresRepository";
import { getScoreSummary } from "@/helpers/scoreSummary";
import { createOperationQueue } from "./operationQueue";
import {
  selectDownload,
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
  hasFreeSpace,
  listScoreIdsWithFiles,
  StorageFullError,
} from "./scoreFiles";
import { showStorageFailure } from "./toastSlice";

// Keyed by score id, so that no operation deletes the files that another is writing.
const { enqueueOperation, abortOperations } = createOperationQueue();

/** Native error messages are localised, so a full disk is recognised by its free space. */
async function getFailureCode(error, files) {
  if (error instanceof StorageFullError || !(await hasFreeSpace(files))) return "storage_full";
  if (error.code === "score_not_found") return error.code;
  return error.status && !error.isUnreachable ? "server_error" : "connection_lost";
}

/** The row is written after every file is complete, so a score is either listed and whole, or absent. */
function transferScore(scoreId, { signal, onProgress }) {
  return async (dispatch, getState, services) => {
    const queryContext = { signal, dispatch, getState, extra: services };
    const { data: score, error } = await sendApiQuery(createScoreRequest(scoreId), queryContext);
    if (error) throw error;

    const cachedScore = {
      scoreId,
      ...(await downloadScoreFiles(services, score, { signal, onProgress })),
      scoreUpdatedAt: score.updatedAt,
      downloadedAt:
        selectDownload(getState(), scoreId)?.downloadedAt ?? services.clock.getNow().toISOString(),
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
    deleteUnusedScoreFiles(files, scoreId, selectDownload(getState(), scoreId)).catch(() => {});
}

/**
 * Resolves to "stored", "failed", "cancelled", or "duplicate" when the score is downloading already.
 * A failure stays in the score's transfer until a retry or a cancellation.
 */
export function downloadScore(summary) {
  const scoreId = summary.id;
  return async (dispatch, getState, { files }) => {
    const transfer = selectTransfers(getState())[scoreId];
    if (transfer && !transfer.failure) return "duplicate";
    dispatch(setSummaries([getScoreSummary(summary)]));
    dispatch(setTransfer({ scoreId, progress: 0 }));

    return enqueueOperation(scoreId, async (signal) => {
      // After a cancellation the transfer is absent, or belongs to a later download.
      const dispatchUnlessAborted = (action) => signal.aborted || dispatch(action);
      const onProgress = (progress) => dispatchUnlessAborted(setTransfer({ scoreId, progress }));
      try {
        await dispatch(transferScore(scoreId, { signal, onProgress }));
        dispatchUnlessAborted(unsetTransfer(scoreId));
        return "stored";
      } catch (error) {
        const failure = await getFailureCode(error, files);
        dispatchUnlessAborted(setTransfer({ scoreId, failure }));
        return signal.aborted ? "cancelled" : "failed";
      } finally {
        await dispatch(deleteUnusedFiles(scoreId));
      }
    });
  };
}

/** Replaces a download that differs from `summary`. After a failure the old copy stays, and the next refresh retries. */
export function updateDownload({ id: scoreId, updatedAt }) {
  return (dispatch, getState) =>
    enqueueOperation(scoreId, async (signal) => {
      const download = selectDownload(getState(), scoreId);
      if (!download || download.scoreUpdatedAt === updatedAt) return;
      await dispatch(transferScore(scoreId, { signal, onProgress: () => {} })).catch(() => {});
      await dispatch(deleteUnusedFiles(scoreId));
    });
}

/** Stops a running or waiting transfer, or dismisses a failed one. */
export function cancelDownload(scoreId) {
  return (dispatch) => {
    abortOperations(scoreId);
    dispatch(unsetTransfer(scoreId));
  };
}

export function removeDownload(scoreId) {
  return (dispatch, getState, { database }) => {
    dispatch(cancelDownload(scoreId));
    return enqueueOperation(scoreId, async () => {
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
      await enqueueOperation(scoreId, () => dispatch(deleteUnusedFiles(scoreId)));
    }
  };
}
