import { HOUR_MS, MINUTE_MS } from "../durations.js";

/** Every rate limit, as options for @fastify/rate-limit: at most `max` hits per `timeWindow` ms. */
export const RATE_LIMITS = {
  formsPerAddress: { name: "forms", max: 100, timeWindow: 10 * MINUTE_MS },
  mailFormsPerAddress: { name: "mail-forms", max: 40, timeWindow: HOUR_MS },
  tokenRequestsPerAddress: { name: "tokens", max: 600, timeWindow: 10 * MINUTE_MS },
  passwordFailuresPerAccount: { name: "passwords", max: 10, timeWindow: 15 * MINUTE_MS },
  mailsPerRecipient: { name: "mails", max: 5, timeWindow: HOUR_MS },
  writesPerUser: { name: "writes", max: 1200, timeWindow: MINUTE_MS },
};
