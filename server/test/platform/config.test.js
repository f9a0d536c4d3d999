import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "../../src/config.js";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://yanzhu@localhost/yanzhu",
  PUBLIC_URL: "https://api.example.com/",
  COOKIE_SECRET: "x".repeat(32),
  SMTP_URL: "smtps://mail.example.com",
  MAIL_FROM: "hello@example.com",
  OPERATOR_EMAIL: "operator@example.com",
  STRIPE_SECRET_KEY: "sk_test_1",
  STRIPE_WEBHOOK_SECRET: "whsec_1",
  LESSON_ROOM_BASE_URL: "https://rooms.example.com",
};

test("names every missing setting", () => {
  for (const name of Object.keys(ENVIRONMENT)) {
    assert.throws(() => readConfig({}), new RegExp(name));
  }
});

test("defaults the port to 3000", () => {
  assert.equal(readConfig(ENVIRONMENT).port, 3000);
});

test("removes the trailing slash of PUBLIC_URL", () => {
  assert.equal(readConfig(ENVIRONMENT).publicUrl, "https://api.example.com");
});

test("rejects a PUBLIC_URL without HTTPS", () => {
  const environment = { ...ENVIRONMENT, PUBLIC_URL: "http://api.example.com" };

  assert.throws(() => readConfig(environment), /PUBLIC_URL/);
});
