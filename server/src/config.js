import envSchema from "env-schema";

const HTTPS_URL = { type: "string", pattern: "^https://[^\\s/]+" };
const NON_EMPTY_TEXT = { type: "string", minLength: 1 };

const SETTING_SCHEMAS = {
  DATABASE_URL: { type: "string", pattern: "^postgres(ql)?://" },
  DATABASE_POOL_SIZE: { type: "integer", minimum: 2, maximum: 200, default: 10 },
  HOST: { ...NON_EMPTY_TEXT, default: "0.0.0.0" },
  PORT: { type: "integer", minimum: 0, maximum: 65535, default: 3000 },
  LOG_LEVEL: { enum: ["fatal", "error", "warn", "info", "debug", "silent"], default: "info" },
  TRUSTED_PROXIES: { type: "string", default: "" },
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

/** Validates the named environment variables. A setting without a default is required. */
export function readSettings(settingNames, environment = process.env) {
  const properties = Object.fromEntries(settingNames.map((name) => [name, SETTING_SCHEMAS[name]]));
  const missingNames = settingNames.filter(
    (name) => !("default" in properties[name]) && !environment[name],
  );
  if (missingNames.length > 0) {
    throw new ConfigError(
      `Missing settings: set the environment variables ${missingNames.join(", ")}`,
    );
  }
  try {
    return envSchema({
      schema: { type: "object", properties },
      data: environment,
      env: false,
    });
  } catch (error) {
    throw new ConfigError(`Invalid settings: ${error.message}`);
  }
}

/** Returns the production configuration, or throws a ConfigError that names the missing or invalid settings. */
export function readConfig(environment = process.env) {
  const settings = readSettings(Object.keys(SETTING_SCHEMAS), environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    logger: { level: settings.LOG_LEVEL },
    trustedProxies: settings.TRUSTED_PROXIES || false,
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
