import { expect } from "vitest";
import {
  advanceClock,
  dumpDatabase,
  generateEmail,
  getLatestMail,
  getMailedCode,
  getWrongCode,
  logIn,
  NEW_PASSWORD,
  sendConcurrently,
} from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { createApiClient } from "../../../test/support/test-server.ts";

const INCORRECT_CODE = { status: 401, body: { code: "invalid_code", message: "Code incorrect or expired" } };

function postRegistration(server, body, headers) {
  return server.request("POST", "/auth/register", { password: NEW_PASSWORD, ...body }, headers);
}

async function startSignUp(server, email = generateEmail(), password = NEW_PASSWORD) {
  const { body } = await postRegistration(server, { email, password });
  return { email, password, challengeId: body.challengeId, code: getMailedCode(server, email) };
}

function verifySignUp(server, { challengeId, code }) {
  return server.request("POST", "/auth/verify", { challengeId, code });
}

function sendWrongCodes(server, signUp, count) {
  return sendConcurrently(count, () => verifySignUp(server, { ...signUp, code: getWrongCode(signUp.code) }));
}

test("the mailed code creates the account and signs it in", async ({ server }) => {
  const signUp = await startSignUp(server);
  const { body } = await verifySignUp(server, signUp);
  const response = await createApiClient(server.url, body.token)("GET", "/me");
  expect(response.body.user).toMatchObject({ email: signUp.email, mfaEnabled: false, language: "en" });
});

test("an unverified sign-up cannot sign in", async ({ server }) => {
  expect((await logIn(server, await startSignUp(server))).status).toBe(401);
});

test("the code is the mail's only six-digit number", async ({ server }) => {
  const { email, code } = await startSignUp(server, "123456.canada@example.com");
  const { subject, text } = getLatestMail(server, email);
  expect(`${subject} ${text}`.match(/\d{6}/g)).toEqual([code]);
});

test.for([
  ["the body", { language: "fr" }, { "accept-language": "en" }],
  ["Accept-Language", {}, { "accept-language": "fr-CA,en;q=0.5" }],
])("the mail takes its language from %s", async ([, body, headers], { server }) => {
  const email = generateEmail();
  await postRegistration(server, { email, ...body }, headers);
  expect(getLatestMail(server, email).subject).toBe("Confirmez votre compte Jalon");
});

test.for([
  [9, "Use at least 10 characters."],
  [10, undefined],
  [200, undefined],
  [201, "This is too long."],
])("a password of %i characters has the problem %s", async ([length, expected], { server }) => {
  const { body } = await postRegistration(server, { email: generateEmail(), password: "a".repeat(length) });
  expect(body.fields?.password).toBe(expected);
});

test("a password matches however its accents are composed", async ({ server }) => {
  const signUp = await startSignUp(server, generateEmail(), "société à numéro".normalize("NFD"));
  await verifySignUp(server, signUp);
  expect((await logIn(server, { ...signUp, password: signUp.password.normalize("NFC") })).status).toBe(200);
});

test("a code works once, also when it is sent concurrently", async ({ server }) => {
  const signUp = await startSignUp(server);
  expect(await sendConcurrently(4, () => verifySignUp(server, signUp))).toEqual({ 200: 1, 401: 3 });
});

test("a code expires after ten minutes", async ({ server }) => {
  const signUp = await startSignUp(server);
  advanceClock(server, 10);
  expect(await verifySignUp(server, signUp)).toMatchObject(INCORRECT_CODE);
});

test("a code works on the fifth attempt", async ({ server }) => {
  const signUp = await startSignUp(server);
  await sendWrongCodes(server, signUp, 4);
  expect((await verifySignUp(server, signUp)).status).toBe(200);
});

test("a code is refused on the sixth attempt", async ({ server }) => {
  const signUp = await startSignUp(server);
  await sendWrongCodes(server, signUp, 5);
  expect(await verifySignUp(server, signUp)).toMatchObject(INCORRECT_CODE);
});

test("an existing email gets a challenge id like any other", async ({ server, account }) => {
  const { status, body } = await postRegistration(server, { email: account.email });
  expect({ status, body }).toEqual({
    status: 200,
    body: { challengeId: expect.stringMatching(/^[\da-f-]{36}$/) },
  });
});

test("an existing email, in any case, gets a mail with no code", async ({ server, account }) => {
  await postRegistration(server, { email: ` ${account.email.toUpperCase()} ` });
  expect(getLatestMail(server, account.email)).toMatchObject({
    subject: "You already have a Jalon account",
    text: expect.not.stringMatching(/\d{6}/),
  });
});

test("signing up with an existing email leaves its password unchanged", async ({ server, account }) => {
  await postRegistration(server, { email: account.email });
  expect((await logIn(server, account)).status).toBe(200);
});

test("a stranger's unverified sign-up does not replace the owner's password", async ({ server }) => {
  const owner = await startSignUp(server);
  const stranger = await startSignUp(server, owner.email, "the stranger's password");
  await verifySignUp(server, owner);
  expect((await logIn(server, stranger)).status).toBe(401);
  expect((await logIn(server, owner)).status).toBe(200);
});

test("only the first of two sign-ups for one email can be verified", async ({ server }) => {
  const first = await startSignUp(server);
  const second = await startSignUp(server, first.email);
  await verifySignUp(server, first);
  expect(await verifySignUp(server, second)).toMatchObject(INCORRECT_CODE);
});

test("a pending sign-up stores its password as an Argon2id hash only", async ({ server }) => {
  const { password } = await startSignUp(server);
  const storedText = JSON.stringify((await dumpDatabase(server.db)).challenges);
  expect(storedText).toContain("$argon2id$v=19$m=19456,t=2,p=1$");
  expect(storedText).not.toContain(password);
});
