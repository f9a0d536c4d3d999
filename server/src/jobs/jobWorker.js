import { setTimeout as sleep } from "node:timers/promises";
import { ConfigError } from "../config.js";
import { expireHold } from "../modules/bookings/holds.js";
import { reconcilePayment } from "../modules/payments/checkouts.js";
import { recordRefundFailure, settleRefund } from "../modules/payments/refunds.js";
import { QUEUES } from "./jobQueue.js";

const BATCH_SIZE = 5;
const POLL_INTERVAL_MS = 1000;

const JOB_HANDLERS = {
  [QUEUES.expireHold]: (app, { data }) => expireHold(app, data.bookingId),
  [QUEUES.reconcilePayment]: (app, { data }) => reconcilePayment(app, data.bookingId),
  [QUEUES.settleRefund]: (app, { data }) => settleRefund(app, data.bookingId),
  [QUEUES.recordRefundFailure]: (app, { data, output }) =>
    recordRefundFailure(app, data.bookingId, output.message ?? output.value.message),
  [QUEUES.sendMail]: (app, { data }) => app.mailer.sendMail(data),
};

async function runJob(app, job) {
  const { boss } = app.jobQueue;
  try {
    await JOB_HANDLERS[job.name](app, job);
  } catch (error) {
    app.log.warn({ err: error, queue: job.name, retryCount: job.retryCount }, "job failed");
    await boss.fail(job.name, job.id, { message: error.message });
    return;
  }
  // Deleted rather than archived, because mail jobs hold names and addresses.
  await boss.deleteJob(job.name, job.id);
}

/** Runs one batch of the queue's due jobs and returns the job count. Never rejects. */
export async function runJobBatch(app, queueName) {
  const options = { batchSize: BATCH_SIZE, includeMetadata: true };
  const jobs = await app.jobQueue.boss.fetch(queueName, options);
  const logError = (error) =>
    app.log.error({ err: error, queue: queueName }, "job result not stored; the job will rerun");
  await Promise.all(jobs.map((job) => runJob(app, job).catch(logError)));
  return jobs.length;
}

async function pollQueue(app, queueName, signal) {
  while (!signal.aborted) {
    const jobCount = await runJobBatch(app, queueName);
    // sleep rejects only when `signal` aborts, which also ends the loop.
    if (jobCount === 0) await sleep(POLL_INTERVAL_MS, null, { signal }).catch(() => {});
  }
}

/**
 * Polls every queue until the returned `stopJobWorker()` is called.
 * pg-boss 10's `work()` is not used: it fails a whole batch for one job, and does not await the
 * query that stores a result, so a database outage would end the process.
 */
export async function startJobWorker(app) {
  const { boss } = app.jobQueue;
  boss.on("error", (error) => app.log.error({ err: error }, "job maintenance failed"));
  if (!(await boss.isInstalled())) {
    throw new ConfigError('The database is not migrated: run "npm run migrate" in server/.');
  }
  await boss.start();
  const controller = new AbortController();
  const pollers = Object.values(QUEUES).map((name) => pollQueue(app, name, controller.signal));

  return async function stopJobWorker() {
    controller.abort();
    await Promise.all(pollers);
    await boss.stop({ graceful: false });
  };
}
