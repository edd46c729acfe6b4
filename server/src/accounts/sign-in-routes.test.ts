import { describe, expect } from "vitest";
import {
  advanceClock,
  enrolSecondFactor,
  generateAuthenticatorCode,
  generateEmail,
  getLatestMail,
  getMailedCode,
  getWrongCode,
  logIn,
  sendConcurrently,
  WRONG_PASSWORD,
} from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { createApiClient } from "../../../test/support/test-server.ts";
import { encryptText } from "./secrets.ts";

/** Logs in and answers the challenge with `code`, or else with the code that was mailed. */
async function logInWithCode(server, account, code) {
  const { challengeId } = (await logIn(server, account)).body;
  return server.request("POST", "/auth/mfa", {
    challengeId,
    code: code ?? getMailedCode(server, account.email),
  });
}

describe("password", () => {
  test("an email matches whatever its case and surrounding spaces", async ({ server, account }) => {
    const { body } = await logIn(server, { ...account, email: `  ${account.email.toUpperCase()} ` });
    expect(body.user.id).toBe(account.user.id);
  });

  test("a wrong password and an unknown email get the same response", async ({ server, account }) => {
    const expected = {
      status: 401,
      body: { code: "invalid_credentials", message: "Email or password incorrect" },
    };
    expect(await logIn(server, { ...account, password: WRONG_PASSWORD })).toMatchObject(expected);
    expect(await logIn(server, { ...account, email: generateEmail() })).toMatchObject(expected);
  });
});

describe("session", () => {
  test.for([
    [89, 200],
    [90, 401],
  ])("after %i days its token gets %i", async ([dayCount, expectedStatus], { server, account }) => {
    const { token } = (await logIn(server, account)).body;
    advanceClock(server, dayCount * 24 * 60);
    expect((await createApiClient(server.url, token)("GET", "/me")).status).toBe(expectedStatus);
  });

  test("signing out revokes that token only", async ({ server, account }) => {
    const otherDevice = createApiClient(server.url, (await logIn(server, account)).body.token);
    await account.callApi("POST", "/auth/logout");
    expect((await account.request("GET", "/me")).status).toBe(401);
    expect((await otherDevice("GET", "/me")).status).toBe(200);
  });
});

describe("mailed code", () => {
  test.beforeEach(async ({ server, account }) => {
    await enrolSecondFactor(server, account, "email");
  });

  test("the password alone gives a challenge and no token", async ({ server, account }) => {
    const { body } = await logIn(server, account);
    expect(body).toEqual({ mfaRequired: true, method: "email", challengeId: expect.any(String) });
  });

  test("it completes the sign-in", async ({ server, account }) => {
    const { body } = await logInWithCode(server, account);
    expect((await createApiClient(server.url, body.token)("GET", "/me")).body.user.id).toBe(account.user.id);
  });

  test("it is mailed in the user's language", async ({ server, account }) => {
    await account.callApi("PATCH", "/me", { language: "fr" });
    await logIn(server, account);
    expect(getLatestMail(server, account.email).subject).toBe("Votre code de connexion Jalon");
  });

  test("a wrong one is a 401", async ({ server, account }) => {
    const { challengeId } = (await logIn(server, account)).body;
    const code = getWrongCode(getMailedCode(server, account.email));
    const response = await server.request("POST", "/auth/mfa", { challengeId, code });
    expect(response).toMatchObject({ status: 401, body: { message: "Code incorrect or expired" } });
  });

  test("an enrolment's code does not sign in", async ({ server, account }) => {
    const { challengeId } = await account.callApi("POST", "/me/mfa", {
      method: "email",
      password: account.password,
    });
    const code = getMailedCode(server, account.email);
    expect((await server.request("POST", "/auth/mfa", { challengeId, code })).status).toBe(401);
  });
});

describe("authenticator code", () => {
  test("the test vector of RFC 6238 is accepted", async ({ server, account }) => {
    await enrolSecondFactor(server, account, "authenticator");
    const encryptedAuthenticatorKey = encryptText(
      server.settings.secretKey,
      "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ",
    );
    await server.db
      .updateTable("users")
      .set({ encryptedAuthenticatorKey })
      .where("id", "=", account.user.id)
      .execute();
    server.clock.setInstant("2033-05-18T03:33:20Z");
    expect((await logInWithCode(server, account, "279 037")).status).toBe(200);
  });

  test.for([
    [30, 200],
    [60, 401],
  ])("%i seconds late it gets %i", async ([seconds, expectedStatus], { server, account }) => {
    const { key } = await enrolSecondFactor(server, account, "authenticator");
    advanceClock(server, 5);
    const code = generateAuthenticatorCode(server, key);
    advanceClock(server, seconds / 60);
    expect((await logInWithCode(server, account, code)).status).toBe(expectedStatus);
  });

  test("it works once, also across concurrent challenges", async ({ server, account }) => {
    const { key } = await enrolSecondFactor(server, account, "authenticator");
    advanceClock(server, 1);
    const code = generateAuthenticatorCode(server, key);
    expect(await sendConcurrently(3, () => logInWithCode(server, account, code))).toEqual({ 200: 1, 401: 2 });
  });

  test("the one that confirmed the enrolment is spent", async ({ server, account }) => {
    const { key } = await enrolSecondFactor(server, account, "authenticator");
    expect((await logInWithCode(server, account, generateAuthenticatorCode(server, key))).status).toBe(401);
  });

  test("six multi-byte characters are a wrong code", async ({ server, account }) => {
    await enrolSecondFactor(server, account, "authenticator");
    expect((await logInWithCode(server, account, "éééééé")).status).toBe(401);
  });
});

describe("recovery code", () => {
  test("it works in lower case and with spaces", async ({ server, account }) => {
    const { recoveryCodes } = await enrolSecondFactor(server, account, "email");
    const code = recoveryCodes[3].toLowerCase().replaceAll("-", " ");
    expect((await logInWithCode(server, account, code)).status).toBe(200);
  });

  test("it works once, also across concurrent challenges", async ({ server, account }) => {
    const { recoveryCodes } = await enrolSecondFactor(server, account, "authenticator");
    const statusCounts = await sendConcurrently(3, () => logInWithCode(server, account, recoveryCodes[0]));
    expect(statusCounts).toEqual({ 200: 1, 401: 2 });
  });

  test("another user's is refused", async ({ server, account }) => {
    await enrolSecondFactor(server, account, "email");
    const { recoveryCodes } = await enrolSecondFactor(server, await server.createAccount(), "email");
    expect((await logInWithCode(server, account, recoveryCodes[0])).status).toBe(401);
  });
});
