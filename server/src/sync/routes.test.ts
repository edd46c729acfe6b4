import { randomUUID } from "node:crypto";
import { SYNC_CALENDAR_COUNT } from "@jalon/contract";
import { expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import { buildProfile } from "../../../test/support/profiles.ts";
import { createCorporations } from "../corporations/create.ts";

async function syncAgainAfter(account, change) {
  const { obligations } = await account.addCorporation();
  const { headers } = await account.request("GET", "/sync");
  await change(obligations[0]);
  return account.request("GET", "/sync", undefined, { "if-none-match": headers.get("etag") });
}

test("an unchanged sync sends no body", async ({ account }) => {
  expect(await syncAgainAfter(account, () => undefined)).toMatchObject({ status: 304, body: "" });
});

test("a filing marked done changes the sync", async ({ account }) => {
  expect(
    (await syncAgainAfter(account, ({ id }) => account.callApi("PUT", `/obligations/${id}`, { done: true })))
      .status,
  ).toBe(200);
});

test("a deleted corporation changes the sync", async ({ account }) => {
  expect(
    (
      await syncAgainAfter(account, ({ corporationId }) =>
        account.callApi("DELETE", `/corporations/${corporationId}`),
      )
    ).status,
  ).toBe(200);
});

test("a new day changes the sync", async ({ server, account }) => {
  expect((await syncAgainAfter(account, () => server.clock.setDate("2027-01-08"))).status).toBe(200);
});

test("the calendars sent in full are those with the nearest deadlines", async ({ server, account }) => {
  const { corporation: furthest } = await account.addCorporation();
  const profile = buildProfile({ taxAccounts: ["CIT", "PAYROLL"], payrollRemitter: "quarterly" });
  const nearer = Array.from({ length: SYNC_CALENDAR_COUNT }, () => ({
    id: randomUUID(),
    profile,
    events: [],
  }));
  await createCorporations(server.db, account.user.id, nearer, server.clock.now());

  const { corporations, calendars } = await account.callApi("GET", "/sync");
  expect(corporations.at(-1).id).toBe(furthest.id);
  expect(new Set(calendars.map(({ corporation }) => corporation.id))).toEqual(
    new Set(nearer.map(({ id }) => id)),
  );
});
