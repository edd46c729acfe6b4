import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { describe, expect, vi } from "vitest";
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
import { selectCorporationsForUpdate } from "../calendars/queries.ts";

function changePassword(account) {
  return account.callApi("PUT", "/me/password", { password: account.password, newPassword: NEW_PASSWORD });
}

async function hasBlockedQuery(db) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
  return rows.length > 0;
}

/** Gives `account` a corporation, an event, a device, a second factor, a challenge and a reset link. */
async function populateAccount(server, account) {
  const { corporation } = await account.addCorporation();
  await account.callApi("POST", `/corporations/${corporation.id}/events`, {
    type: "director_change",
    date: "2027-01-05",
    note: "A new director",
  });
  await account.callApi("POST", "/devices", {
    pushToken: randomUUID(),
    platform: "ios",
    endpointId: randomUUID(),
  });
  await enrolSecondFactor(server, account, "authenticator");
  await logIn(server, account);
  await requestResetToken(server, account.email);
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

  test("revokes a sign-in whose code was still being sent", async ({ server, account }) => {
    const { recoveryCodes } = await enrolSecondFactor(server, account, "email");
    vi.spyOn(server.mailer, "send").mockImplementationOnce(() => changePassword(account));
    const { challengeId } = (await logIn(server, account)).body;
    const response = await server.request("POST", "/auth/mfa", { challengeId, code: recoveryCodes[0] });
    expect(response.status).toBe(401);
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
    await populateAccount(server, account);
    expect(await account.callApi("GET", "/me/data")).toMatchObject({
      account: { email: account.email, reminderLeadDays: [30, 7, 1], devices: [{ platform: "ios" }] },
      corporations: [
        {
          profile: { legalName: "Maple Works Inc." },
          events: [{ note: "A new director" }],
          obligations: expect.arrayContaining([expect.objectContaining({ dueDate: "2027-05-14" })]),
          reminders: expect.arrayContaining([
            expect.objectContaining({ sendAt: "2027-05-13T12:00:00.000Z" }),
          ]),
        },
      ],
    });
  });

  test("holds every corporation when they span several batches", async ({ account }) => {
    for (let index = 0; index < 51; index++) await account.addCorporation();
    expect((await account.callApi("GET", "/me/data")).corporations).toHaveLength(51);
  });

  test("covers every table that refers to a user's data", async ({ server, account }) => {
    await account.addCorporation();
    const data = await account.callApi("GET", "/me/data");
    const omittedTables = (await server.db.introspection.getTables())
      .filter(({ columns }) => columns.some(({ name }) => /^(user|corporation|obligation)Id$/.test(name)))
      .map(({ name }) => name)
      .filter((name) => !(name in { ...data, ...data.account, ...data.corporations[0] }));
    expect(omittedTables).toEqual(["passwordResets"]);
  });

  test("has no token, key or hash", async ({ server, account }) => {
    await populateAccount(server, account);
    expect(JSON.stringify(await account.callApi("GET", "/me/data"))).not.toMatch(
      /(token|hash|hashes|key)":/i,
    );
  });

  test("has nothing of another user", async ({ server, account }) => {
    await populateAccount(server, await server.createAccount());
    expect(await account.callApi("GET", "/me/data")).toMatchObject({
      account: { sessions: [expect.anything()], devices: [] },
      corporations: [],
    });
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

test("deleting an account does not deadlock with a batch of its corporations", async ({
  server,
  account,
}) => {
  const [lowerId, higherId] = [randomUUID(), randomUUID()].sort();
  await account.addCorporation({ id: higherId });
  await account.addCorporation({ id: lowerId });
  let deletion;
  await server.db.transaction().execute(async (transaction) => {
    await selectCorporationsForUpdate(transaction).where("id", "=", lowerId).execute();
    deletion = account.request("DELETE", "/me", { password: account.password });
    await vi.waitUntil(() => hasBlockedQuery(server.db), { timeout: 30_000 });
    await selectCorporationsForUpdate(transaction).where("id", "=", higherId).execute();
  });
  expect((await deletion).status).toBe(200);
});
