import { createHmac } from "node:crypto";
import { addDuration } from "../durations.js";
import { ApiError } from "../http/ApiError.js";

export class RateLimitError extends ApiError {
  constructor(retryAfterMs) {
    const retryAfterSec = Math.ceil(retryAfterMs / 1000);
    super(429, "rate_limited", `Rate limit exceeded; retry in ${retryAfterSec} s`);
    this.retryAfterSec = retryAfterSec;
  }
}

/** Keys are IP and e-mail addresses, so only a keyed hash is stored. */
function hashKey(app, limit, key) {
  return createHmac("sha256", app.config.cookieSecret).update(`${limit.name}:${key}`).digest();
}

/** Counts one hit in the fixed window of `key`, and returns the window's count and remaining time. */
export async function incrementCounter(app, limit, key) {
  const now = app.clock.getNow();
  const { rows } = await app.pool.query(
    `INSERT INTO rate_limit_counters AS counter (key_hash, hit_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       hit_count = CASE WHEN counter.expires_at > $2 THEN counter.hit_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
     RETURNING hit_count, expires_at`,
    [hashKey(app, limit, key), now, addDuration(now, limit.timeWindow)],
  );
  return { hitCount: rows[0].hit_count, remainingMs: rows[0].expires_at - now };
}

/** Counts one hit, and throws a RateLimitError when `key` has exceeded `limit`. */
export async function enforceRateLimit(app, limit, key) {
  const { hitCount, remainingMs } = await incrementCounter(app, limit, key);
  if (hitCount > limit.max) throw new RateLimitError(remainingMs);
}

export async function resetCounter(app, limit, key) {
  await app.pool.query("DELETE FROM rate_limit_counters WHERE key_hash = $1", [
    hashKey(app, limit, key),
  ]);
}
