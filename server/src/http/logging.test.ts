import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import {
  enrolSecondFactor,
  generateEmail,
  getMailedCode,
  logIn,
  NEW_PASSWORD,
  requestResetToken,
} from "../../../test/support/accounts.ts";
import { startTestServer } from "../../../test/support/test-server.ts";

let server;
let account;
let logText = "";

beforeAll(async () => {
  // Pino writes through process.stdout, not to its file descriptor, when `write` has been replaced.
  vi.spyOn(process.stdout, "write").mockImplementation((line) => {
    logText += line;
    return true;
  });
  server = await startTestServer({ environment: { LOG_LEVEL: "debug" } });
});

beforeEach(async () => {
  account = await server.createAccount();
  logText = "";
});

afterAll(async () => {
  await server.stop();
  vi.restoreAllMocks();
});

/** Matches whole words only, since a timestamp can contain any six digits. */
function expectNotLogged(secrets) {
  expect(logText).toContain("incoming request");
  for (const secret of secrets) expect(logText).not.toMatch(new RegExp(`(?<!\\w)${secret}(?!\\w)`));
}

test("signing up logs no email, password, code or token", async () => {
  const email = generateEmail();
  const { challengeId } = (await server.request("POST", "/auth/register", { email, password: NEW_PASSWORD }))
    .body;
  const code = getMailedCode(server, email);
  const { token } = (await server.request("POST", "/auth/verify", { challengeId, code })).body;
  expectNotLogged([email, NEW_PASSWORD, challengeId, code, token]);
});

test("enrolling and signing in log no key, recovery code or token", async () => {
  const { key, recoveryCodes } = await enrolSecondFactor(server, account, "authenticator");
  const { challengeId } = (await logIn(server, account)).body;
  const { token } = (await server.request("POST", "/auth/mfa", { challengeId, code: recoveryCodes[0] })).body;
  expectNotLogged([account.password, account.token, key, ...recoveryCodes, token]);
});

test("a reset logs no token or password", async () => {
  const token = await requestResetToken(server, account.email);
  await server.request("POST", "/auth/reset-password", { token, password: NEW_PASSWORD });
  expectNotLogged([token, NEW_PASSWORD]);
});

test("invalid JSON is not logged", async () => {
  await server.request("POST", "/auth/login", `{"password": ${NEW_PASSWORD}`, {
    "content-type": "application/json",
  });
  expectNotLogged([NEW_PASSWORD]);
});

test.for([
  ["GET", "/feeds/TOKEN.ics", 200],
  ["GET", "/feeds/TOKEN", 200],
  ["PROPFIND", "/feeds/TOKEN.ics", 404],
  ["GET", "/feeds/TOKEN/unknown", 404],
  ["GET", "/api/unknown?token=TOKEN", 404],
  ["GET", "/feeds/TOKEN%E0.ics", 400],
])("%s %s is a %i that logs no feed token", async ([method, path, expectedStatus]) => {
  const { feedToken } = account.user;
  const response = await fetch(server.url + path.replace("TOKEN", feedToken), { method });
  await response.text();
  expect(response.status).toBe(expectedStatus);
  expectNotLogged([feedToken]);
});

test("a 500 logs its stack and no feed token", async () => {
  const selectSpy = vi.spyOn(server.db, "selectFrom").mockImplementation(() => {
    throw Object.assign(new Error("Query failed"), { detail: account.user.feedToken });
  });
  onTestFinished(() => selectSpy.mockRestore());
  expect((await fetch(`${server.url}/feeds/${account.user.feedToken}.ics`)).status).toBe(500);
  expect(logText).toContain("Query failed");
  expectNotLogged([account.user.feedToken]);
});

test("a mail server's refusal is logged without the message that it quotes", async () => {
  vi.spyOn(server.mailer, "send").mockImplementationOnce(async ({ text }) => {
    throw Object.assign(new Error(`554 Refused: ${text}`), { code: "EMESSAGE" });
  });
  await server.request("POST", "/auth/forgot-password", { email: account.email });
  expect(logText).toContain("EMESSAGE");
  expect(logText).not.toContain("#token=");
});
