import { isIP } from "node:net";
import envSchema from "env-schema";

const HTTPS_URL = { type: "string", pattern: "^https://[^\\s/?#]+[^\\s?#]*$" };
const NON_EMPTY_TEXT = { type: "string", minLength: 1 };
const NAMED_PROXY_RANGES = ["loopback", "linklocal", "uniquelocal"];

const SETTING_SCHEMAS = {
  DATABASE_URL: { type: "string", pattern: "^postgres(ql)?://" },
  DATABASE_POOL_SIZE: { type: "integer", minimum: 2, maximum: 200, default: 10 },
  DATABASE_STATEMENT_TIMEOUT_MS: { type: "integer", minimum: 100, maximum: 600_000, default: 5000 },
  HOST: { ...NON_EMPTY_TEXT, default: "0.0.0.0" },
  PORT: { type: "integer", minimum: 0, maximum: 65535, default: 3000 },
  LOG_LEVEL: { enum: ["fatal", "error", "warn", "info", "debug", "silent"], default: "info" },
  // Required: without it, every client shares the HTTPS proxy's address and its rate limits.
  TRUSTED_PROXIES: NON_EMPTY_TEXT,
  PUBLIC_URL: HTTPS_URL,
  COOKIE_SECRET: { type: "string", minLength: 32 },
  SMTP_URL: { type: "string", pattern: "^smtps?://" },
  MAIL_FROM: NON_EMPTY_TEXT,
  OPERATOR_EMAIL: { type: "string", pattern: "^\\S+@\\S+$" },
  STRIPE_SECRET_KEY: NON_EMPTY_TEXT,
  STRIPE_WEBHOOK_SECRET: NON_EMPTY_TEXT,
  LESSON_ROOM_BASE_URL: HTTPS_URL,
};

export class ConfigError extends Error {}

/** Validates the named environment variables. A blank one is unset, and required without a default. */
export function readSettings(settingNames, environment = process.env) {
  const properties = Object.fromEntries(settingNames.map((name) => [name, SETTING_SCHEMAS[name]]));
  const data = Object.fromEntries(
    settingNames.map((name) => [name, environment[name]?.trim()]).filter(([, value]) => value),
  );
  const missingNames = settingNames.filter(
    (name) => !("default" in properties[name] || data[name]),
  );
  if (missingNames.length > 0) {
    throw new ConfigError(
      `Missing settings: set the environment variables ${missingNames.join(", ")}`,
    );
  }
  const malformedNames = settingNames.filter(
    (name) => name.endsWith("_URL") && !URL.canParse(data[name]),
  );
  if (malformedNames.length > 0) {
    throw new ConfigError(
      `Invalid settings: ${malformedNames.join(", ")} must be a URL; percent-encode / ? and # in a password`,
    );
  }
  try {
    return envSchema({ schema: { type: "object", properties }, data, env: false });
  } catch (error) {
    throw new ConfigError(`Invalid settings: ${error.message.replaceAll("env/", "")}`);
  }
}

function isProxyRange(text) {
  const [, address, prefixLength = 1] = text.match(/^([^/]*)(?:\/(\d+))?$/) ?? [];
  const maxPrefixLength = { 4: 32, 6: 128 }[isIP(address)];
  return NAMED_PROXY_RANGES.includes(text) || (prefixLength > 0 && prefixLength <= maxPrefixLength);
}

function parseTrustedProxies(text) {
  const ranges = text.split(",").map((range) => range.trim());
  if (ranges.every(isProxyRange)) return ranges;
  throw new ConfigError(
    `Invalid settings: TRUSTED_PROXIES must list IP addresses, CIDR ranges or ${NAMED_PROXY_RANGES.join(", ")}, received ${text}`,
  );
}

/** Returns the production configuration, or throws a ConfigError that names the missing or invalid settings. */
export function readConfig(environment = process.env) {
  const settings = readSettings(Object.keys(SETTING_SCHEMAS), environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    statementTimeoutMs: settings.DATABASE_STATEMENT_TIMEOUT_MS,
    host: settings.HOST,
    port: settings.PORT,
    logger: { level: settings.LOG_LEVEL },
    trustedProxies: parseTrustedProxies(settings.TRUSTED_PROXIES),
    publicUrl: removeTrailingSlash(settings.PUBLIC_URL),
    cookieSecret: settings.COOKIE_SECRET,
    oauthRedirectUris: ["yanzhu://oauth"],
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    operatorEmail: settings.OPERATOR_EMAIL,
    stripeSecretKey: settings.STRIPE_SECRET_KEY,
    stripeWebhookSecret: settings.STRIPE_WEBHOOK_SECRET,
    lessonRoomBaseUrl: removeTrailingSlash(settings.LESSON_ROOM_BASE_URL),
  };
}

function removeTrailingSlash(url) {
  return url.replace(/\/+$/, "");
}
