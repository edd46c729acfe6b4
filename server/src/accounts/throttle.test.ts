import { describe, expect } from "vitest";
import {
  advanceClock,
  enrolSecondFactor,
  generateEmail,
  logIn,
  NEW_PASSWORD,
  sendConcurrently,
  WRONG_PASSWORD,
} from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { createServer } from "../server.ts";
import { createThrottle } from "./throttle.ts";

test.beforeEach(async ({ server }) => {
  await server.db.deleteFrom("throttleCounters").execute();
});

function sendWrongPasswords(server, email, count) {
  return sendConcurrently(count, () => logIn(server, { email, password: WRONG_PASSWORD }));
}

/** Sends each wrong code to a new challenge. */
function sendWrongCodes(server, account, count) {
  return sendConcurrently(count, async () => {
    const { challengeId } = (await logIn(server, account)).body;
    return server.request("POST", "/auth/mfa", { challengeId, code: "0" });
  });
}

/** Counts failed sign-ins from `ip`, each for another email, without the cost of hashing passwords. */
function recordNetworkFailures(server, ip, count) {
  const recordFailure = () =>
    createThrottle(server.dependencies, { ip }, "sign_in", generateEmail()).runAttempt(() => false);
  return Promise.all(Array.from({ length: count }, recordFailure));
}

/** Logs in through a second server on the same database, from 127.0.0.1, and returns the status. */
async function logInOnSecondServer(server, { email, password }, { trustedProxies = [], headers } = {}) {
  const secondServer = createServer({
    ...server.dependencies,
    settings: { ...server.settings, trustedProxies },
  });
  const response = await secondServer.inject({
    method: "POST",
    url: "/api/auth/login",
    body: { email, password },
    headers,
  });
  await secondServer.close();
  return response.statusCode;
}

describe("wrong passwords for one email", () => {
  test("exactly ten concurrent ones are answered", async ({ server, account }) => {
    expect(await sendWrongPasswords(server, account.email, 25)).toEqual({ 401: 10, 429: 15 });
  });

  test("an unknown email has the same limit", async ({ server }) => {
    expect(await sendWrongPasswords(server, generateEmail(), 12)).toEqual({ 401: 10, 429: 2 });
  });

  test("ten block the right password, with the remaining time in Retry-After", async ({
    server,
    account,
  }) => {
    await sendWrongPasswords(server, account.email.toUpperCase(), 10);
    advanceClock(server, 5);
    const { status, headers, body } = await logIn(server, account);
    expect([status, body.code, headers.get("retry-after")]).toEqual([429, "throttled", "600"]);
  });

  test("a correct attempt is refused if the limit was reached while it ran", async ({ server, account }) => {
    const throttle = createThrottle(server.dependencies, { ip: "127.0.0.1" }, "sign_in", account.email);
    const attempt = throttle.runAttempt(async () => {
      await sendWrongPasswords(server, account.email, 10);
      return true;
    });
    await expect(attempt).rejects.toMatchObject({ statusCode: 429 });
  });

  test("the block ends after 15 minutes", async ({ server, account }) => {
    await sendWrongPasswords(server, account.email, 10);
    advanceClock(server, 15);
    expect((await logIn(server, account)).status).toBe(200);
  });

  test("the block holds on another server with the same database", async ({ server, account }) => {
    await sendWrongPasswords(server, account.email, 10);
    expect(await logInOnSecondServer(server, account)).toBe(429);
  });

  test("other accounts are not blocked", async ({ server, account }) => {
    await sendWrongPasswords(server, generateEmail(), 10);
    expect((await logIn(server, account)).status).toBe(200);
  });

  test("successful sign-ins do not count", async ({ server, account }) => {
    expect(await sendConcurrently(15, () => logIn(server, account))).toEqual({ 200: 15 });
  });

  test("a signed-in user has ten guesses too", async ({ account }) => {
    const guessPassword = () => account.request("DELETE", "/me", { password: WRONG_PASSWORD });
    expect(await sendConcurrently(12, guessPassword)).toEqual({ 400: 10, 429: 2 });
  });
});

describe("wrong codes for one account", () => {
  test("new challenges give no more than ten guesses", async ({ server, account }) => {
    await enrolSecondFactor(server, account, "authenticator");
    expect(await sendWrongCodes(server, account, 12)).toEqual({ 401: 10, 429: 2 });
  });

  test("a day allows thirty guesses", async ({ server, account }) => {
    await enrolSecondFactor(server, account, "authenticator");
    for (let hour = 0; hour < 3; hour++) {
      expect(await sendWrongCodes(server, account, 10)).toEqual({ 401: 10 });
      advanceClock(server, 60);
    }
    expect(await sendWrongCodes(server, account, 1)).toEqual({ 429: 1 });
  });
});

describe("mail to one address", () => {
  test.for(["/auth/register", "/auth/forgot-password"])("%s sends ten an hour", async (path, { server }) => {
    const body = { email: generateEmail(), password: NEW_PASSWORD };
    expect(await sendConcurrently(12, () => server.request("POST", path, body))).toEqual({ 200: 10, 429: 2 });
  });

  test("twenty codes are sent an hour, the enrolment's included", async ({ server, account }) => {
    await enrolSecondFactor(server, account, "email");
    expect(await sendConcurrently(20, () => logIn(server, account))).toEqual({ 200: 19, 429: 1 });
  });
});

describe("failures from one network", () => {
  test.for([
    [299, 200],
    [300, 429],
  ])("after %i, a sign-in gets %i", async ([count, expectedStatus], { server, account }) => {
    await recordNetworkFailures(server, "127.0.0.1", count);
    expect((await logIn(server, account)).status).toBe(expectedStatus);
  });

  test("X-Forwarded-For is ignored by default", async ({ server, account }) => {
    await recordNetworkFailures(server, "127.0.0.1", 300);
    expect((await logIn(server, account, { "x-forwarded-for": "203.0.113.9" })).status).toBe(429);
  });

  test("behind a trusted proxy, the client is the address that the proxy appended", async ({
    server,
    account,
  }) => {
    await recordNetworkFailures(server, "203.0.113.9", 300);
    const logInFrom = (addresses) =>
      logInOnSecondServer(server, account, {
        trustedProxies: ["127.0.0.0/8"],
        headers: { "x-forwarded-for": addresses },
      });
    expect(await logInFrom("198.51.100.1, 203.0.113.9")).toBe(429);
    expect(await logInFrom("203.0.113.9, 198.51.100.1")).toBe(200);
  });
});
