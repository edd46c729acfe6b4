import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import { findRow, listDueDates } from "../../../test/support/obligations.ts";
import { buildProfile } from "../../../test/support/profiles.ts";

describe("POST /corporations", () => {
  test("derives the federal annual return", async ({ account }) => {
    const { obligations } = await account.addCorporation();
    expect(findRow(obligations, "fed.annual-return")).toMatchObject({
      openKind: "stated",
      openDate: "2027-03-15",
      dueDate: "2027-05-14",
      status: "upcoming",
    });
  });

  test("asks about past deadlines instead of calling them overdue", async ({ account }) => {
    const { corporation, obligations, unconfirmed } = await account.addCorporation();
    expect(obligations.filter((row) => row.status === "overdue")).toEqual([]);
    expect(unconfirmed.map((row) => `${row.dueDate} ${row.ruleCode}`)).toEqual([
      "2026-03-02 cra.tax-balance",
      "2026-05-14 fed.annual-return",
      "2026-06-30 cra.t2-return",
      "2026-06-30 fed.annual-meeting",
      "2026-12-31 fed.isc-review",
    ]);
    expect(corporation.unconfirmedCount).toBe(5);
  });

  test("stores numbers typed as printed as their digits", async ({ account }) => {
    const { corporation } = await account.addCorporation({
      businessNumber: "12345 6782 RC0001",
      neq: "1171-234-567",
    });
    expect(corporation).toMatchObject({ businessNumber: "123456782", neq: "1171234567" });
  });

  test("saves once when a request with a client id is repeated", async ({ account }) => {
    const id = randomUUID();
    await Promise.all([account.addCorporation({ id }), account.addCorporation({ id })]);
    expect((await account.callApi("GET", "/corporations")).corporations).toHaveLength(1);
  });

  test("does not overwrite another user's corporation through a client id", async ({ server, account }) => {
    const { corporation } = await account.addCorporation();
    const otherAccount = await server.createAccount();
    const { status } = await otherAccount.request(
      "POST",
      "/corporations",
      buildProfile({ id: corporation.id, legalName: "Other" }),
    );
    expect(status).toBe(404);
    expect((await account.callApi("GET", `/corporations/${corporation.id}`)).corporation).toEqual(
      corporation,
    );
  });

  test.for([
    [{ incorporationDate: "2027-01-08" }, { incorporationDate: "The date cannot be in the future." }],
    [{ fiscalYearEndMonth: 2, fiscalYearEndDay: 31 }, { fiscalYearEndDay: "That month has no such day." }],
    [
      { fiscalYearEndMonth: 2, fiscalYearEndDay: 29 },
      { fiscalYearEndDay: expect.stringContaining("Enter 28") },
    ],
    [{ businessNumber: "12345678" }, { businessNumber: "A business number has 9 digits." }],
    [{ legalName: "  " }, { legalName: "This is required." }],
    [{ firstYearEnd: "2020-03-15" }, { firstYearEnd: expect.stringContaining("on the fiscal year end") }],
    [{ firstYearEnd: "2020-12-31" }, { firstYearEnd: expect.stringContaining("53 weeks") }],
    [
      { registrations: [{ jurisdiction: "AB", date: "2018-01-01" }] },
      { "registrations[0].date": "The date cannot be before incorporation." },
    ],
  ])("rejects %j and names the field", async ([overrides, fields], { account }) => {
    const { status, body } = await account.request("POST", "/corporations", buildProfile(overrides));
    expect({ status, fields: body.fields }).toEqual({ status: 400, fields });
  });
});

describe("PUT /corporations/:id", () => {
  test("keeps an obligation's id when its date moves", async ({ account }) => {
    const { corporation, obligations } = await account.addCorporation();
    const { changes } = await account.callApi("PUT", `/corporations/${corporation.id}`, {
      ...corporation,
      incorporationDate: "2019-04-01",
    });
    expect(changes).toContainEqual({
      kind: "moved",
      obligationId: findRow(obligations, "fed.annual-return").id,
      ruleCode: "fed.annual-return",
      previousDueDate: "2027-05-14",
      dueDate: "2027-05-31",
    });
  });

  test("leaves exactly the calendar of the last of twenty simultaneous edits", async ({ account }) => {
    const { corporation } = await account.addCorporation();
    const path = `/corporations/${corporation.id}`;
    const edits = Array.from({ length: 20 }, (_, index) => ({
      fiscalYearEndMonth: (index % 12) + 1,
      fiscalYearEndDay: index + 1,
    }));
    await Promise.all(edits.map((edit) => account.callApi("PUT", path, buildProfile(edit))));

    const edited = await account.callApi("GET", path);
    const expected = await account.addCorporation({ ...edited.corporation, id: undefined });
    const omitIds = (rows) => rows.map(({ id, corporationId, ...row }) => row);
    expect(omitIds(edited.obligations)).toEqual(omitIds(expected.obligations));
    expect(omitIds(edited.unconfirmed)).toEqual(omitIds(expected.unconfirmed));
  });
});

test("GET /corporations gives each next obligation with its status as of today", async ({
  server,
  account,
}) => {
  await account.addCorporation();
  server.clock.setDate("2027-03-02");
  const { corporations } = await account.callApi("GET", "/corporations");
  expect(corporations[0].nextObligation).toMatchObject({
    ruleCode: "cra.tax-balance",
    dueDate: "2027-03-01",
    status: "overdue",
  });
});

test("DELETE /corporations/:id removes its obligations and events", async ({ server, account }) => {
  const { corporation } = await account.addCorporation();
  await account.callApi("POST", `/corporations/${corporation.id}/events`, {
    type: "director_change",
    date: "2027-01-04",
  });
  await account.callApi("DELETE", `/corporations/${corporation.id}`);
  for (const table of ["events", "obligations"]) {
    expect(
      await server.db.selectFrom(table).select("id").where("corporationId", "=", corporation.id).execute(),
    ).toEqual([]);
  }
});

test("an archived corporation leaves Upcoming and keeps its done filings", async ({ account }) => {
  const { corporation, obligations } = await account.addCorporation({ taxAccounts: ["CIT", "PAYROLL"] });
  await account.callApi("PUT", `/obligations/${findRow(obligations, "cra.t4").id}`, { done: true });
  const archived = await account.callApi("PUT", `/corporations/${corporation.id}/archive`, {
    archived: true,
  });
  expect(archived.obligations).toMatchObject([{ ruleCode: "cra.t4", status: "done" }]);
  expect((await account.callApi("GET", "/upcoming")).obligations).toEqual([]);
});

test("a rule that someone else handles returns with the same ids when that is undone", async ({
  account,
}) => {
  const { corporation, obligations } = await account.addCorporation();
  const path = `/corporations/${corporation.id}/rules/cra.t2-return`;
  expect(
    listDueDates((await account.callApi("PUT", path, { delegated: true })).obligations, "cra.t2-return"),
  ).toEqual([]);
  expect((await account.callApi("PUT", path, { delegated: false })).obligations).toEqual(obligations);
});

test("POST /corporations/preview offers both lawful first year ends and saves nothing", async ({
  account,
}) => {
  const preview = await account.callApi(
    "POST",
    "/corporations/preview",
    buildProfile({ incorporationDate: "2026-03-28", fiscalYearEndMonth: 3 }),
  );
  expect(preview.firstYearEndChoices).toEqual(["2026-03-31", "2027-03-31"]);
  expect(preview.nextDeadlines.map((deadline) => deadline.dueDate)).toEqual([
    "2027-03-31",
    "2027-05-27",
    "2027-05-31",
  ]);
  expect((await account.callApi("GET", "/corporations")).corporations).toEqual([]);
});
