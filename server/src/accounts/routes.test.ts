import { describe, expect } from "vitest";
import {
  dumpDatabase,
  enrolSecondFactor,
  logIn,
  NEW_PASSWORD,
  requestResetToken,
  WRONG_PASSWORD,
} from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { createApiClient } from "../../../test/support/test-server.ts";

function changePassword(account) {
  return account.callApi("PUT", "/me/password", { password: account.password, newPassword: NEW_PASSWORD });
}

/** Gives `account` a row in every table that belongs to users. */
async function populateAccount(server, account) {
  const { corporation } = await account.addCorporation();
  await account.callApi("POST", `/corporations/${corporation.id}/events`, {
    type: "director_change",
    date: "2027-01-05",
    note: "A new director",
  });
  await enrolSecondFactor(server, account, "authenticator");
  await logIn(server, account);
  await requestResetToken(server, account.email);
  return corporation;
}

test.for([
  ["PUT", "/me/password", { newPassword: NEW_PASSWORD }],
  ["POST", "/me/mfa", { method: "authenticator" }],
  ["POST", "/me/mfa/recovery-codes", {}],
  ["DELETE", "/me/mfa", {}],
  ["DELETE", "/me", {}],
])("%s %s refuses a wrong password with a field error", async ([method, path, body], { server, account }) => {
  await enrolSecondFactor(server, account, "email");
  const rowsBefore = await dumpDatabase(server.db);
  const response = await account.request(method, path, { ...body, password: WRONG_PASSWORD });
  expect(response).toMatchObject({ status: 400, body: { fields: { password: "Password incorrect" } } });
  expect(await dumpDatabase(server.db)).toEqual(rowsBefore);
});

describe("changing the password", () => {
  test("replaces the old one", async ({ server, account }) => {
    await changePassword(account);
    expect((await logIn(server, account)).status).toBe(401);
    expect((await logIn(server, { ...account, password: NEW_PASSWORD })).status).toBe(200);
  });

  test("revokes every token and issues a new one", async ({ server, account }) => {
    const otherToken = (await logIn(server, account)).body.token;
    const { token } = await changePassword(account);
    expect((await account.request("GET", "/me")).status).toBe(401);
    expect((await createApiClient(server.url, otherToken)("GET", "/me")).status).toBe(401);
    expect((await createApiClient(server.url, token)("GET", "/me")).status).toBe(200);
  });
});

describe("the data download", () => {
  test("holds the user's settings, corporations, events and obligations", async ({ server, account }) => {
    const corporation = await populateAccount(server, account);
    expect(await account.callApi("GET", "/me/data")).toMatchObject({
      user: { email: account.email, mfaMethod: "authenticator", reminderLeadDays: [30, 7, 1] },
      corporations: [{ profile: { legalName: "Maple Works Inc." } }],
      events: [{ note: "A new director" }],
      obligations: expect.arrayContaining([
        expect.objectContaining({ corporationId: corporation.id, dueDate: "2027-05-14" }),
      ]),
    });
  });

  test("covers every table that refers to a user's data", async ({ server, account }) => {
    const data = await account.callApi("GET", "/me/data");
    const omittedTables = (await server.db.introspection.getTables())
      .filter(({ columns }) => columns.some(({ name }) => /^(user|corporation|obligation)Id$/.test(name)))
      .map(({ name }) => name)
      .filter((name) => !(name in data));
    expect(omittedTables).toEqual(["passwordResets"]);
  });

  test("has no token, key or hash", async ({ server, account }) => {
    await populateAccount(server, account);
    expect(JSON.stringify(await account.callApi("GET", "/me/data"))).not.toMatch(
      /(token|hash|hashes|Key)":/i,
    );
  });

  test("has nothing of another user", async ({ server, account }) => {
    await populateAccount(server, await server.createAccount());
    const { user, sessions, ...tables } = await account.callApi("GET", "/me/data");
    expect(sessions).toHaveLength(1);
    expect(Object.values(tables).flat()).toEqual([]);
  });
});

test("deleting an account removes all of its rows and no others", async ({ server, account }) => {
  await populateAccount(server, account);
  const rowsBefore = await dumpDatabase(server.db);
  const deletedAccount = await server.createAccount();
  await populateAccount(server, deletedAccount);
  await deletedAccount.callApi("DELETE", "/me", { password: deletedAccount.password });
  expect(await dumpDatabase(server.db)).toEqual(rowsBefore);
});
