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
  ["PUBLIC_URL", "https://jalon.example/app"],
  ["SMTP_URL", "smtp://"],
  ["SMTP_URL", "smtp://user:pass/word@mail.example"],
  ["SMTP_URL", "smtp://user:12/word@mail.example"],
  ["SMTP_URL", "smtp://user:#word@mail.example"],
  ["MAIL_FROM", "Jalon"],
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

test.for([
  "smtp://127.0.0.1:2525",
  "smtp://[::1]:25/",
  "smtps://jalon@example.com:password@mail.example:465",
  "smtp://user:pass%2Fword@mail.example:587?requireTLS=true",
])("SMTP_URL=%s is accepted", (smtpUrl) => {
  expect(readSettings({ ...ENVIRONMENT, SMTP_URL: smtpUrl })).toMatchObject({ smtpUrl });
});

test.for([
  ["https://Jalon.example:443/", "https://jalon.example"],
  ["http://localhost:3000/", "http://localhost:3000"],
])("PUBLIC_URL=%s has the origin %s", ([publicUrl, expected]) => {
  expect(readSettings({ ...ENVIRONMENT, PUBLIC_URL: publicUrl }).publicUrl).toBe(expected);
});

test.for(["HOST", "PORT", "LOG_LEVEL", "SMS_GATEWAY"])("an empty %s takes its default", (name) => {
  expect(readSettings({ ...ENVIRONMENT, [name]: "" })).toEqual(readSettings(ENVIRONMENT));
});
