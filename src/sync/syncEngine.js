import {
  applyChanges,
  discardRejectedWrites,
  getRevision,
  listQueuedWrites,
  settleWrites,
} from "../database/syncRepository.js";
import { createTaskQueue } from "../helpers/taskQueue.js";
import { removeDuplicatePresets } from "./duplicatePresets.js";

const MAX_BATCH_SIZE = 200;
// The request's content was refused. Every other failure is retried later.
const REJECTION_STATUSES = [400, 413, 422];

/**
 * Replays a user's queued writes and pulls their changes.
 * `sendUserRequest(userId, request)` resolves to `{ data }` or `{ error }`.
 */
export function createSyncEngine({ database, sendUserRequest, batchSize = MAX_BATCH_SIZE }) {
  const enqueueRun = createTaskQueue();

  /** Resolves to the error that stopped the upload, or null when the queue is empty. */
  async function pushWrites(userId) {
    let limit = batchSize;
    for (;;) {
      const writes = await listQueuedWrites(database, { userId, limit });
      if (writes.length === 0) return null;

      const request = { url: "/me/records", method: "PUT", data: { writes } };
      const { data, error } = await sendUserRequest(userId, request);
      if (error && !REJECTION_STATUSES.includes(error.status)) return error;

      if (error && writes.length > 1) {
        // Bisects a refused batch until the write at fault travels alone.
        limit = Math.ceil(writes.length / 2);
      } else {
        const { writeId } = writes[0];
        const rejections = error ? [{ writeId, message: error.message }] : data.rejections;
        await settleWrites(database, { userId, writes, rejections });
        limit = batchSize;
      }
    }
  }

  async function pullChanges(userId) {
    let since = await getRevision(database, userId);
    let changeCount = 0;
    for (;;) {
      const request = { url: "/me/records", params: { since } };
      const { data, error } = await sendUserRequest(userId, request);
      if (error) return { changeCount, error };

      if (data.items.length > 0) await applyChanges(database, { userId, ...data });
      changeCount += data.items.length;
      since = data.revision;
      if (!data.hasMore) return { changeCount, error: null };
    }
  }

  // A pull skips records with a queued write, which is right only if the server has yet to apply
  // that write. So runs never overlap, and a pull starts only once every sent write is settled.
  async function pushThenPull(userId) {
    const error = await pushWrites(userId);
    return error ? { changeCount: 0, error } : pullChanges(userId);
  }

  async function runSynchronization(userId) {
    const { changeCount, error } = await pushThenPull(userId);
    const removalCount = error ? 0 : await removeDuplicatePresets(database, userId);
    if (removalCount === 0) return { changeCount, error };
    return { changeCount: changeCount + removalCount, error: await pushWrites(userId) };
  }

  return {
    /** Resolves to `{ changeCount, error }`, and rejects when the local database fails. */
    synchronizeUser: (userId) => enqueueRun(() => runSynchronization(userId)),
    discardRejectedWrites: (userId) => enqueueRun(() => discardRejectedWrites(database, userId)),
  };
}
