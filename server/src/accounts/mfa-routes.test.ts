import { Secret } from "otpauth";
import { expect } from "vitest";
import {
  dumpDatabase,
  enrolSecondFactor,
  getMailedCode,
  getWrongCode,
  logIn,
} from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { startTestServer } from "../../../test/support/test-server.ts";

function startEnrolment(account, body) {
  return account.request("POST", "/me/mfa", { password: account.password, ...body });
}

test("the second factor stays off until a code confirms it", async ({ server, account }) => {
  await startEnrolment(account, { method: "authenticator" });
  expect((await logIn(server, account)).body.user.mfaEnabled).toBe(false);
});

test("the old method stays on until a code confirms the new one", async ({ server, account }) => {
  await enrolSecondFactor(server, account, "email");
  await startEnrolment(account, { method: "authenticator" });
  expect((await logIn(server, account)).body.method).toBe("email");
});

test("a wrong confirmation code is a field error, not a 401", async ({ server, account }) => {
  const { challengeId } = (await startEnrolment(account, { method: "email" })).body;
  const code = getWrongCode(getMailedCode(server, account.email));
  const response = await account.request("POST", "/me/mfa/confirm", { challengeId, code });
  expect(response).toMatchObject({ status: 400, body: { fields: { code: "Code incorrect or expired" } } });
});

test("enrolment issues ten distinct recovery codes", async ({ server, account }) => {
  const { recoveryCodes } = await enrolSecondFactor(server, account, "email");
  expect(new Set(recoveryCodes).size).toBe(10);
  expect((await account.callApi("GET", "/me/mfa")).recoveryCodeCount).toBe(10);
});

test.for([
  ["(514) 555-0101", "5145550101"],
  ["+1 514 555 0102", "5145550102"],
  ["1.514.555.0103", "5145550103"],
])("a text to %s goes to the gateway for %s", async ([phone, digits], { server, account }) => {
  const { challengeId } = (await startEnrolment(account, { method: "sms", phone })).body;
  const code = getMailedCode(server, `${digits}@sms.example.com`);
  const { user } = await account.callApi("POST", "/me/mfa/confirm", { challengeId, code });
  expect(user.mfaMethod).toBe("sms");
});

test.for([undefined, "555-0101", "+33 1 23 45 67 89", "5145550101@other.example"])(
  "the phone number %s is refused",
  async (phone, { account }) => {
    const { body } = await startEnrolment(account, { method: "sms", phone });
    expect(body.fields).toEqual({ phone: "Enter a 10-digit phone number." });
  },
);

test("text messages are not offered without a gateway", async ({ onTestFinished }) => {
  const server = await startTestServer({ environment: { SMS_GATEWAY: undefined } });
  onTestFinished(server.stop);
  const account = await server.createAccount();
  expect((await account.callApi("GET", "/me/mfa")).availableMethods).toEqual(["authenticator", "email"]);
  expect((await startEnrolment(account, { method: "sms", phone: "5145550101" })).status).toBe(400);
});

test("the database holds no readable authenticator key, recovery code or token", async ({
  server,
  account,
}) => {
  const { key, recoveryCodes } = await enrolSecondFactor(server, account, "authenticator");
  const storedText = JSON.stringify(await dumpDatabase(server.db));
  expect(storedText).not.toContain(Secret.fromBase32(key).hex.toLowerCase());
  for (const secret of [key, recoveryCodes[0], recoveryCodes[0].replaceAll("-", ""), account.token]) {
    expect(storedText).not.toContain(secret);
    expect(storedText).not.toContain(Buffer.from(secret).toString("hex"));
  }
});

test("new recovery codes replace the old ones", async ({ server, account }) => {
  const previous = await enrolSecondFactor(server, account, "email");
  const current = await account.callApi("POST", "/me/mfa/recovery-codes", { password: account.password });
  const { challengeId } = (await logIn(server, account)).body;
  const submitCode = (code) => server.request("POST", "/auth/mfa", { challengeId, code });
  expect((await submitCode(previous.recoveryCodes[0])).status).toBe(401);
  expect((await submitCode(current.recoveryCodes[0])).status).toBe(200);
});

test("turning the second factor off lets the password alone sign in", async ({ server, account }) => {
  await enrolSecondFactor(server, account, "authenticator");
  await account.callApi("DELETE", "/me/mfa", { password: account.password });
  expect((await logIn(server, account)).body).toHaveProperty("token");
});
