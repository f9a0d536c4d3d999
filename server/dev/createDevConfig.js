/** Returns the configuration for development and tests, in the shape of `readConfig()`. */
export function createDevConfig(overrides = {}) {
  return {
    logger: false,
    trustedProxies: false,
    publicUrl: "http://localhost:3000",
    cookieSecret: "development-cookie-secret-0123456789",
    oauthRedirectUris: ["yanzhu://oauth"],
    mailFrom: "Yanzhu <hello@yanzhu.example>",
    operatorEmail: "operator@yanzhu.example",
    stripeSecretKey: "sk_test_development",
    stripeWebhookSecret: "whsec_development",
    lessonRoomBaseUrl: "https://rooms.yanzhu.example",
    ...overrides,
  };
}
