import { expect } from "vitest";
import {
  advanceClock,
  generateEmail,
  logIn,
  NEW_PASSWORD,
  requestResetToken,
} from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { purgeExpiredRows } from "./purge.ts";

async function listTablesAfterPurge(server) {
  await purgeExpiredRows(server.dependencies);
  const nonEmptyTables = [];
  for (const table of ["sessions", "passwordResets", "throttleCounters", "challenges"]) {
    if (await server.db.selectFrom(table).selectAll().executeTakeFirst()) nonEmptyTables.push(table);
  }
  return nonEmptyTables;
}

test("each kind of row is purged once it has expired, and not before", async ({ server, account }) => {
  await account.callApi("POST", "/auth/logout");
  await logIn(server, account);
  await requestResetToken(server, account.email);
  await server.request("POST", "/auth/register", { email: generateEmail(), password: NEW_PASSWORD });

  expect(await listTablesAfterPurge(server)).toEqual([
    "sessions",
    "passwordResets",
    "throttleCounters",
    "challenges",
  ]);
  advanceClock(server, 60);
  expect(await listTablesAfterPurge(server)).toEqual(["sessions"]);
  advanceClock(server, 90 * 24 * 60);
  expect(await listTablesAfterPurge(server)).toEqual([]);
});
