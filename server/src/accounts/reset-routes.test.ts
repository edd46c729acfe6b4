import { expect } from "vitest";
import {
  advanceClock,
  enrolSecondFactor,
  generateEmail,
  getLatestMail,
  getMailedResetUrl,
  logIn,
  NEW_PASSWORD,
  requestResetToken,
  sendConcurrently,
  WRONG_PASSWORD,
} from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";

const EXPIRED_LINK = {
  status: 400,
  body: { fields: { token: "This link has expired or was already used." } },
};

function postReset(server, token, password = NEW_PASSWORD) {
  return server.request("POST", "/auth/reset-password", { token, password });
}

/** Resets the password through the mailed link and returns the new credentials. */
async function resetPassword(server, { email }) {
  await postReset(server, await requestResetToken(server, email));
  return { email, password: NEW_PASSWORD };
}

test("the mailed link replaces the password", async ({ server, account }) => {
  const credentials = await resetPassword(server, account);
  expect((await logIn(server, credentials)).status).toBe(200);
  expect((await logIn(server, account)).status).toBe(401);
});

test("the link starts with PUBLIC_URL and holds the token in its fragment", async ({ server, account }) => {
  await server.request(
    "POST",
    "/auth/forgot-password",
    { email: account.email },
    { "x-forwarded-host": "other.example" },
  );
  expect(getMailedResetUrl(server, account.email).split("#")[0]).toBe(`${server.url}/reset-password`);
});

test("the mail is in the user's language", async ({ server }) => {
  const { email } = await server.createAccount({ language: "fr" });
  await requestResetToken(server, email);
  expect(getLatestMail(server, email).subject).toBe("Réinitialisez votre mot de passe Jalon");
});

test("a known and an unknown email get the same response", async ({ server, account }) => {
  for (const email of [account.email, generateEmail()]) {
    const { status, body } = await server.request("POST", "/auth/forgot-password", { email });
    expect({ status, body }).toEqual({ status: 200, body: {} });
  }
});

test("a link works once, also when it is used concurrently", async ({ server, account }) => {
  const token = await requestResetToken(server, account.email);
  expect(await sendConcurrently(3, () => postReset(server, token))).toEqual({ 200: 1, 400: 2 });
});

test("a link expires after an hour", async ({ server, account }) => {
  const token = await requestResetToken(server, account.email);
  advanceClock(server, 60);
  expect(await postReset(server, token)).toMatchObject(EXPIRED_LINK);
});

test("a refused password does not spend the link", async ({ server, account }) => {
  const token = await requestResetToken(server, account.email);
  expect((await postReset(server, token, "short")).status).toBe(400);
  expect((await postReset(server, token)).status).toBe(200);
});

test("a reset revokes the other links", async ({ server, account }) => {
  const earlierToken = await requestResetToken(server, account.email);
  await resetPassword(server, account);
  expect(await postReset(server, earlierToken)).toMatchObject(EXPIRED_LINK);
});

test("a reset ends every session", async ({ server, account }) => {
  await resetPassword(server, account);
  expect((await account.request("GET", "/me")).status).toBe(401);
});

test("a reset ends a sign-in that began with the old password", async ({ server, account }) => {
  const { recoveryCodes } = await enrolSecondFactor(server, account, "email");
  const { challengeId } = (await logIn(server, account)).body;
  await resetPassword(server, account);
  expect((await server.request("POST", "/auth/mfa", { challengeId, code: recoveryCodes[0] })).status).toBe(
    401,
  );
});

test("a reset does not bypass the second factor", async ({ server, account }) => {
  await enrolSecondFactor(server, account, "authenticator");
  const reset = await postReset(server, await requestResetToken(server, account.email));
  const login = await logIn(server, { email: account.email, password: NEW_PASSWORD });
  expect(reset.body).toEqual({});
  expect(login.body.mfaRequired).toBe(true);
});

test("a reset lifts the block on wrong passwords", async ({ server, account }) => {
  await sendConcurrently(10, () => logIn(server, { ...account, password: WRONG_PASSWORD }));
  expect((await logIn(server, await resetPassword(server, account))).status).toBe(200);
});
