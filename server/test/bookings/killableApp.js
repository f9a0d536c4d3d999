import { buildApp } from "../../src/app.js";

const PROCESSOR_METHODS = [
  "createCheckout",
  "getCheckout",
  "closeCheckout",
  "createRefund",
  "listRefunds",
];

function isWrite({ command, rowCount }) {
  return command !== "SELECT" && rowCount > 0;
}

/**
 * Builds a second instance on the database of `app`. After `killSwitch.killAfter(stepCount)`, it
 * completes that many steps, loses the last one's result and reaches nothing further. A step is a
 * commit, a write outside a transaction, a processor request or an e-mail.
 */
export async function buildKillableApp(app) {
  let remainingStepCount = Infinity;
  const killSwitch = {
    killAfter: (stepCount) => (remainingStepCount = stepCount),
    get isKilled() {
      return remainingStepCount <= 0;
    },
  };

  function assertAlive() {
    if (killSwitch.isKilled) throw new Error("The instance was killed");
  }

  function guardCall(call, isStep = () => true) {
    return async (...parameters) => {
      assertAlive();
      const result = await call(...parameters);
      if (isStep(result)) remainingStepCount -= 1;
      assertAlive();
      return result;
    };
  }

  const pool = {
    waitingCount: 0,
    query: guardCall(app.pool.query.bind(app.pool), isWrite),
    async connect() {
      const client = await app.pool.connect();
      const query = guardCall(client.query.bind(client), ({ command }) => command === "COMMIT");
      return { query, release: client.release };
    },
  };
  const paymentProcessor = { ...app.paymentProcessor };
  for (const name of PROCESSOR_METHODS) paymentProcessor[name] = guardCall(paymentProcessor[name]);
  const mailer = { sendMail: guardCall(app.mailer.sendMail) };

  const { config, clock } = app;
  const killableApp = await buildApp({ config, clock, pool, paymentProcessor, mailer });
  return { killableApp, killSwitch };
}
