/** Every required setting, with a valid value. */
export const PRODUCTION_ENVIRONMENT = {
  DATABASE_URL: "postgres://yanzhu@localhost/yanzhu",
  TRUSTED_PROXIES: "loopback",
  PUBLIC_URL: "https://api.example.com/",
  COOKIE_SECRET: "x".repeat(32),
  SMTP_URL: "smtps://mail.example.com",
  MAIL_FROM: "hello@example.com",
  OPERATOR_EMAIL: "operator@example.com",
  STRIPE_SECRET_KEY: "sk_test_1",
  STRIPE_WEBHOOK_SECRET: "whsec_1",
  LESSON_ROOM_BASE_URL: "https://rooms.example.com",
};
