import { QUEUES } from "../../src/jobs/jobQueue.js";
import { runJobBatch } from "../../src/jobs/jobWorker.js";

/** Runs jobs until none is due, including those that the jobs enqueue. */
export async function runDueJobs(app) {
  let jobCount;
  do {
    jobCount = 0;
    for (const queueName of Object.values(QUEUES)) jobCount += await runJobBatch(app, queueName);
  } while (jobCount > 0);
}

/** pg-boss reads the database's clock, so this moves the jobs' timestamps back instead. */
export async function advanceJobClock(app, durationMs) {
  await app.pool.query(
    `UPDATE pgboss.job
     SET start_after = start_after - $1::interval, started_on = started_on - $1::interval`,
    [`${durationMs} milliseconds`],
  );
  await app.jobQueue.boss.expire();
}

/** Advances the test clock and the job queue's clock, then runs the jobs that became due. */
export async function advanceTime(app, durationMs) {
  app.clock.advanceBy(durationMs);
  await advanceJobClock(app, durationMs);
  await runDueJobs(app);
}
