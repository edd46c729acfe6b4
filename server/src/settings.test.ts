import { expect, test } from "vitest";
import { readSettings } from "./settings.ts";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://db.example/jalon",
  SMTP_URL: "smtps://mail.example",
  MAIL_FROM: "jalon@example.com",
  PUBLIC_URL: "https://jalon.example",
  SECRET_KEY: "k".repeat(32),
};

test.for(Object.keys(ENVIRONMENT))("a missing %s is named", (name) => {
  expect(() => readSettings({})).toThrow(`${name} is not set`);
});

test.for([
  ["PUBLIC_URL", "http://jalon.example"],
  ["SECRET_KEY", "k".repeat(31)],
  ["SMS_GATEWAY", "sms.example.ca"],
  ["TRUST_PROXY", "true"],
])("%s=%s is refused", ([name, value]) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});

test("no proxy is trusted by default", () => {
  expect(readSettings(ENVIRONMENT).trustedProxies).toEqual([]);
});

test("TRUST_PROXY lists addresses and ranges", () => {
  const { trustedProxies } = readSettings({ ...ENVIRONMENT, TRUST_PROXY: "::1, 10.0.0.0/8" });
  expect(trustedProxies).toEqual(["::1", "10.0.0.0/8"]);
});
