import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "../../src/config.js";
import { PRODUCTION_ENVIRONMENT as ENVIRONMENT } from "./productionEnvironment.js";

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

test("ignores white space around a value, and treats a blank value as unset", () => {
  const config = readConfig({ ...ENVIRONMENT, STRIPE_SECRET_KEY: " sk_test_1\r", PORT: "" });

  assert.deepEqual(config, readConfig(ENVIRONMENT));
});

test("names every invalid setting without printing its value", () => {
  const environment = { ...ENVIRONMENT, COOKIE_SECRET: "hunter2", PORT: "http" };

  assert.throws(
    () => readConfig(environment),
    ({ message }) => /PORT.*COOKIE_SECRET/.test(message) && !message.includes("hunter2"),
  );
});

test("accepts addresses, CIDR ranges and named ranges as proxies", () => {
  const config = readConfig({ ...ENVIRONMENT, TRUSTED_PROXIES: "10.0.0.0/8, ::1,loopback" });

  assert.deepEqual(config.trustedProxies, ["10.0.0.0/8", "::1", "loopback"]);
});

test("rejects a proxy that is not a bounded address range", () => {
  for (const value of ["true", "1", "proxy.example.com", "10.0.0.0/33", "0.0.0.0/0", "::1,"]) {
    assert.throws(() => readConfig({ ...ENVIRONMENT, TRUSTED_PROXIES: value }), /TRUSTED_PROXIES/);
  }
});

test("names a URL whose password is not percent-encoded", () => {
  const environment = { ...ENVIRONMENT, SMTP_URL: "smtps://user:a#b@mail.example.com" };

  assert.throws(() => readConfig(environment), /SMTP_URL must be a URL; percent-encode/);
});
