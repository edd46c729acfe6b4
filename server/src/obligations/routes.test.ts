import { describe, expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import { findRow, listDueDates } from "../../../test/support/obligations.ts";

async function createObligationPath(account, ruleCode) {
  const { obligations } = await account.addCorporation();
  return `/obligations/${findRow(obligations, ruleCode).id}`;
}

describe("PUT /obligations/:id", () => {
  test("marks a filing done today by default, with its note", async ({ account }) => {
    const { obligation } = await account.callApi(
      "PUT",
      await createObligationPath(account, "cra.t2-return"),
      { done: true, note: "No. 4471" },
    );
    expect(obligation).toMatchObject({ status: "done", filedDate: "2027-01-07", note: "No. 4471" });
  });

  test("undo restores the status that the dates give", async ({ account }) => {
    const path = await createObligationPath(account, "fed.isc-review");
    await account.callApi("PUT", path, { done: true });
    expect((await account.callApi("PUT", path, { done: false })).obligation).toMatchObject({
      status: "open",
      filedDate: null,
    });
  });

  test("not required closes a row without a filed date", async ({ account }) => {
    const { obligation } = await account.callApi(
      "PUT",
      await createObligationPath(account, "cra.tax-balance"),
      { done: true, notRequired: true },
    );
    expect(obligation).toMatchObject({ status: "done", notRequired: true, filedDate: null });
  });

  test("a meeting has no default date", async ({ account }) => {
    const { body } = await account.request("PUT", await createObligationPath(account, "fed.annual-meeting"), {
      done: true,
    });
    expect(body.fields).toEqual({ filedDate: "This is required." });
  });

  test("marking a meeting done records the event, and undo deletes it", async ({ account }) => {
    const path = await createObligationPath(account, "fed.annual-meeting");
    const { obligation } = await account.callApi("PUT", path, { done: true, filedDate: "2027-01-05" });
    const listEvents = async () =>
      (await account.callApi("GET", `/corporations/${obligation.corporationId}`)).events;
    expect(await listEvents()).toMatchObject([{ type: "annual_meeting", date: "2027-01-05" }]);
    await account.callApi("PUT", path, { done: false });
    expect(await listEvents()).toEqual([]);
  });
});

describe("POST /obligations/batch", () => {
  async function applyAction(account, action, rows) {
    const result = await account.callApi("POST", "/obligations/batch", {
      action,
      ids: rows.map((row) => row.id),
    });
    return { ...result, ...(await account.callApi("GET", `/corporations/${rows[0].corporationId}`)) };
  }

  test("not filed makes a row overdue and asks about the period before", async ({ account }) => {
    const created = await account.addCorporation();
    const { obligations, unconfirmed } = await applyAction(account, "not_filed", [
      findRow(created.unconfirmed, "fed.annual-return"),
    ]);
    expect(findRow(obligations, "fed.annual-return")).toMatchObject({
      dueDate: "2026-05-14",
      status: "overdue",
    });
    expect(listDueDates(unconfirmed, "fed.annual-return")).toEqual(["2025-05-14"]);
  });

  test("all filed skips the meeting", async ({ account }) => {
    const { unconfirmed, skippedIds } = await applyAction(
      account,
      "filed",
      (await account.addCorporation()).unconfirmed,
    );
    expect(unconfirmed).toMatchObject([{ id: skippedIds[0], ruleCode: "fed.annual-meeting" }]);
  });

  test("undoing all filed asks the questions again", async ({ account }) => {
    const created = await account.addCorporation();
    await applyAction(account, "filed", created.unconfirmed);
    expect((await applyAction(account, "undo", created.unconfirmed)).unconfirmed).toEqual(
      created.unconfirmed,
    );
  });

  test("done skips a row that is already done, so that undoing the batch leaves it alone", async ({
    account,
  }) => {
    const [doneRow, openRow] = (await account.addCorporation()).obligations;
    await account.callApi("PUT", `/obligations/${doneRow.id}`, { done: true, note: "No. 4471" });
    expect(await applyAction(account, "done", [doneRow, openRow])).toMatchObject({
      updatedIds: [openRow.id],
      skippedIds: [doneRow.id],
    });
  });

  async function closePayroll(account) {
    const { corporation } = await account.addCorporation({ taxAccounts: ["CIT", "PAYROLL"] });
    return account.callApi("PUT", `/corporations/${corporation.id}`, {
      ...corporation,
      taxAccounts: ["CIT"],
    });
  }

  test("still owed keeps a row and ends the question", async ({ account }) => {
    const { obligations } = await applyAction(
      account,
      "still_owed",
      (await closePayroll(account)).obligations,
    );
    expect(findRow(obligations, "cra.t4").orphanState).toBe("still_owed");
  });

  test("remove deletes only the rows that the profile no longer derives", async ({ account }) => {
    const { obligations } = await applyAction(account, "remove", (await closePayroll(account)).obligations);
    expect(obligations.map((row) => row.ruleCode)).toEqual([
      "cra.tax-balance",
      "fed.annual-return",
      "cra.t2-return",
      "fed.annual-meeting",
      "fed.isc-review",
    ]);
  });

  test("leaves another user's row alone when it is listed with one's own", async ({ server, account }) => {
    const [ownRow] = (await account.addCorporation()).obligations;
    const [otherRow] = (await (await server.createAccount()).addCorporation()).obligations;
    expect(await applyAction(account, "done", [ownRow, otherRow])).toMatchObject({
      updatedIds: [ownRow.id],
      skippedIds: [otherRow.id],
    });
  });
});

describe("GET /upcoming", () => {
  test.for([
    ["", ["2027-01-15"]],
    ["?days=60", ["2027-01-15", "2027-02-15", "2027-03-01", "2027-03-01"]],
  ])("lists the window of %j", async ([query, expected], { account }) => {
    await account.addCorporation({ taxAccounts: ["CIT", "PAYROLL"] });
    expect((await account.callApi("GET", `/upcoming${query}`)).obligations.map((row) => row.dueDate)).toEqual(
      expected,
    );
  });

  test("turns a row overdue at midnight in Toronto", async ({ server, account }) => {
    await account.addCorporation({ taxAccounts: ["CIT", "PAYROLL"] });
    const getFirstStatus = async () => (await account.callApi("GET", "/upcoming")).obligations[0].status;
    server.clock.setInstant("2027-01-16T04:59:59Z");
    expect(await getFirstStatus()).toBe("due_soon");
    server.clock.setInstant("2027-01-16T05:00:00Z");
    expect(await getFirstStatus()).toBe("overdue");
  });
});
