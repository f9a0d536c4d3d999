import { hash, verify } from "@node-rs/argon2";
import { enforceRateLimit, resetCounter } from "../../rateLimits/counters.js";
import { RATE_LIMITS } from "../../rateLimits/limits.js";
import { normalizeLogin } from "../users/fields.js";
import { findUserByLogin } from "../users/repository.js";

/** Hashes with Argon2id (19 MiB, 2 passes). NFKC makes full-width input match its ASCII form. */
export function hashPassword(password) {
  return hash(password.normalize("NFKC"));
}

export function resetPasswordFailures(app, login) {
  return resetCounter(app, RATE_LIMITS.passwordFailuresPerAccount, login);
}

/**
 * Returns the user with this e-mail address or username and password, or null.
 * Throws a RateLimitError after too many failures for one login, whether or not it exists.
 */
export async function verifyCredentials(app, { login: rawLogin, password }) {
  const login = normalizeLogin(rawLogin);
  await enforceRateLimit(app, RATE_LIMITS.passwordFailuresPerAccount, login);
  const user = await findUserByLogin(app.pool, login);
  if (!user?.passwordHash) {
    // Takes as long as a verification, so that the response time does not reveal the login.
    await hashPassword(password);
    return null;
  }
  if (!(await verify(user.passwordHash, password.normalize("NFKC")))) return null;
  await resetPasswordFailures(app, login);
  return user;
}
