import PgBoss from "pg-boss";

export const QUEUES = {
  expireHold: "expire-hold",
  reconcilePayment: "reconcile-payment",
  settleRefund: "settle-refund",
  recordRefundFailure: "record-refund-failure",
  sendMail: "send-mail",
};

// pg-boss doubles the delay after each failure: 12 retries span 11 to 23 hours.
const DEFAULT_JOB_OPTIONS = {
  retryLimit: 12,
  retryDelay: 10,
  retryBackoff: true,
  expireInSeconds: 120,
};
const JOB_OPTIONS_BY_QUEUE = {
  // 18 retries span 15 to 30 days, because only this job finds a charge whose webhook was lost.
  [QUEUES.reconcilePayment]: { retryLimit: 18, retentionDays: 45 },
  [QUEUES.settleRefund]: { deadLetter: QUEUES.recordRefundFailure },
};

function adaptClient(client) {
  return { executeSql: (text, values) => client.query(text, values) };
}

function createBoss(client, options) {
  return new PgBoss({ db: adaptClient(client), schedule: false, ...options });
}

/** Creates or upgrades pg-boss's schema and creates the missing queues. */
export async function installJobQueues(pool) {
  const client = await pool.connect();
  try {
    // Concurrent createQueue calls deadlock on the partitioned job table.
    await client.query("SELECT pg_advisory_lock(hashtext('install-job-queues'))");
    const boss = createBoss(client, { migrate: true, supervise: false });
    await boss.start();
    for (const queueName of Object.values(QUEUES)) await boss.createQueue(queueName);
    await boss.stop({ graceful: false });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

export function createJobQueue(pool) {
  const boss = createBoss(pool, { migrate: false, maintenanceIntervalSeconds: 60 });
  return {
    boss,
    /** Inserts the job through `client`, so it commits or rolls back with that transaction. */
    async enqueueJob(client, queueName, data, { delayMs = 0 } = {}) {
      const jobId = await boss.send(queueName, data, {
        ...DEFAULT_JOB_OPTIONS,
        ...JOB_OPTIONS_BY_QUEUE[queueName],
        startAfter: Math.ceil(delayMs / 1000),
        db: adaptClient(client),
      });
      if (!jobId) throw new Error(`Queue ${queueName} does not exist: run "npm run migrate"`);
    },
  };
}
