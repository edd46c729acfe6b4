import { expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import { findRow } from "../../../test/support/obligations.ts";
import { rollCalendars } from "./roll.ts";

test.beforeEach(({ server }) => server.db.deleteFrom("corporations").execute());

test("catches up after two years of downtime", async ({ server, account }) => {
  const { corporation } = await account.addCorporation();
  server.clock.setDate("2029-01-07");
  await rollCalendars(server.dependencies);
  const { obligations } = await account.callApi("GET", `/corporations/${corporation.id}`);
  expect(obligations.filter((row) => row.ruleCode === "fed.annual-return")).toMatchObject([
    { dueDate: "2027-05-14", status: "overdue" },
    { dueDate: "2028-05-14", status: "overdue" },
    { dueDate: "2029-05-14", status: "upcoming" },
  ]);
});

test("touches only a corporation whose calendar changes that day", async ({ server, account }) => {
  await account.addCorporation();
  await account.addCorporation({ taxAccounts: ["CIT", "PAYROLL"] });
  // December 2027's remittance is due on Monday 2028-01-17.
  server.clock.setDate("2027-01-16");
  expect(await rollCalendars(server.dependencies)).toBe(0);
  server.clock.setDate("2027-01-17");
  expect(await rollCalendars(server.dependencies)).toBe(1);
});

test("updates an obligation that an earlier release of the rules dated", async ({ server, account }) => {
  const { obligations } = await account.addCorporation();
  const { id } = findRow(obligations, "fed.annual-return");
  await server.db
    .updateTable("obligations")
    .set({ dueDate: "2027-06-13", ruleVersion: 0 })
    .where("id", "=", id)
    .execute();
  await server.db.updateTable("corporations").set({ libraryVersion: "earlier" }).execute();
  await rollCalendars(server.dependencies);
  expect((await account.callApi("GET", `/obligations/${id}`)).obligation).toMatchObject({
    dueDate: "2027-05-14",
    ruleVersion: 1,
  });
});
