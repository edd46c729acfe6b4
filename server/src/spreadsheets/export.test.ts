import { parse } from "csv-parse/sync";
import { describe, expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import { findRow, listDueDates } from "../../../test/support/obligations.ts";
import { buildProfile } from "../../../test/support/profiles.ts";
import { listCorporations, uploadFile } from "../../../test/support/spreadsheets.ts";

const FULL_PROFILE = {
  legalName: 'Côté, "Fils"; associés inc.',
  jurisdiction: "CA_FED",
  incorporationDate: "2019-02-25",
  fiscalYearEndMonth: 2,
  fiscalYearEndDay: 28,
  taxAccounts: ["PAYROLL", "CIT", "QST", "GST_HST"],
  corpNumber: "0123456-7",
  businessNumber: "023456782",
  neq: "1171234567",
  headOffice: "QC",
  establishments: ["NL", "NT", "AB"],
  registrations: [
    { jurisdiction: "AB", date: "2021-05-01" },
    { jurisdiction: "BC", date: "2022-09-15" },
  ],
  anniversaryDate: "2020-07-01",
  firstYearEnd: "2020-02-28",
  leapYearEndsOn29: false,
  balanceDueMonths: 3,
  incomeTaxInstalments: "quarterly",
  quebecInstalments: "none",
  albertaInstalments: false,
  gstPeriod: "annual",
  gstCalendarYear: true,
  gstInstalments: true,
  payrollRemitter: "threshold_1",
  quebecPayroll: "twice_monthly",
  extras: ["DIVIDENDS", "T4A", "T5018", "T5018_FISCAL", "T1135", "ON_EHT", "CNESST"],
};

async function downloadFile(account, path, language = "en") {
  return (await account.request("GET", path, undefined, { "accept-language": language })).body;
}

async function downloadRecords(account, path) {
  return parse(await downloadFile(account, path), { columns: true });
}

/** Imports the export of `account` into a new account. Returns the first row's profile and its saved calendar. */
async function roundTripCorporation(server, account, language) {
  const targetAccount = await server.createAccount();
  const { body } = await uploadFile(
    targetAccount,
    await downloadFile(account, "/corporations/export", language),
  );
  expect(body).toMatchObject({ rows: [{ problems: [] }], ignoredColumns: [] });
  const [{ id }] = await listCorporations(targetAccount);
  return {
    profile: body.rows[0].corporation,
    calendar: await targetAccount.callApi("GET", `/corporations/${id}`),
  };
}

describe.for(["en", "fr"])("a corporation exported in %s", (language) => {
  test.for([
    ["every field answered", FULL_PROFILE],
    ["unanswered lists", {}],
    ["empty lists", { taxAccounts: [], establishments: [], registrations: [], extras: [] }],
    ["a period without its account", { gstPeriod: "monthly" }],
    ["a year end on the 1st", { fiscalYearEndDay: 1 }],
    ["a year end on the 25th", { fiscalYearEndDay: 25 }],
    ["a formula as its name", { legalName: "=1+1", corpNumber: "-5" }],
    ["an apostrophe before a formula", { legalName: "'=1+1" }],
    ["a line break in its name", { legalName: "Two\r\nLines" }],
  ])("imports unchanged with %s", async ([, overrides], { server, account }) => {
    await account.addCorporation(overrides);
    expect((await roundTripCorporation(server, account, language)).profile).toEqual(buildProfile(overrides));
  });
});

describe("the corporations export", () => {
  test("keeps the dates that follow a year-end change", async ({ server, account }) => {
    const { corporation } = await account.addCorporation();
    await account.callApi("POST", `/corporations/${corporation.id}/events`, {
      type: "fye_change",
      date: "2026-09-30",
    });
    const { calendar } = await roundTripCorporation(server, account);
    expect(listDueDates(calendar.obligations, "cra.t2-return")).toEqual(["2027-03-31"]);
  });

  test("keeps the last meeting and the year end that it was for", async ({ server, account }) => {
    const { corporation } = await account.addCorporation();
    const lastMeeting = { type: "annual_meeting", date: "2026-02-10", forYearEnd: "2024-12-31" };
    for (const meeting of [lastMeeting, { type: "annual_meeting", date: "2024-05-01" }])
      await account.callApi("POST", `/corporations/${corporation.id}/events`, meeting);
    expect((await roundTripCorporation(server, account)).calendar.events).toMatchObject([lastMeeting]);
  });

  test("keeps a corporation archived", async ({ server, account }) => {
    const { corporation } = await account.addCorporation();
    await account.callApi("PUT", `/corporations/${corporation.id}/archive`, { archived: true });
    const { calendar } = await roundTripCorporation(server, account);
    expect(calendar).toMatchObject({ corporation: { archived: true }, obligations: [] });
  });

  test("has the template's headings", async ({ account }) => {
    await account.addCorporation();
    const [headings] = parse(await downloadFile(account, "/corporations/export"));
    expect(parse(await downloadFile(account, "/corporations/template"))).toEqual([headings]);
  });
});

describe("the deadlines export", () => {
  test("gives a deadline's date, authority, status and note", async ({ account }) => {
    const { obligations } = await account.addCorporation();
    const { id } = findRow(obligations, "fed.annual-return");
    await account.callApi("PUT", `/obligations/${id}`, { done: true, notRequired: true, note: "@home" });
    const records = await downloadRecords(account, "/obligations/export");
    expect(records.find((record) => record["Due date"] === "2027-05-14")).toMatchObject({
      Corporation: "Maple Works Inc.",
      Where: "Corporations Canada",
      Status: "Not required",
      Note: "'@home",
    });
  });

  test("omits the pending deadlines of an archived corporation", async ({ account }) => {
    const { corporation } = await account.addCorporation();
    await account.callApi("PUT", `/corporations/${corporation.id}/archive`, { archived: true });
    expect(await downloadRecords(account, "/obligations/export")).toEqual([]);
  });
});

describe.for(["/corporations/export", "/obligations/export"])("%s", (path) => {
  test("starts with the byte-order mark that Excel needs to read UTF-8", async ({ server, account }) => {
    const response = await fetch(`${server.url}/api${path}`, {
      headers: { authorization: `Bearer ${account.token}` },
    });
    expect(Buffer.from(await response.arrayBuffer()).toString("hex", 0, 3)).toBe("efbbbf");
  });

  test("separates cells with semicolons in French", async ({ account }) => {
    expect(await downloadFile(account, path, "fr")).toContain(";Numéro d’entreprise;");
  });

  test("keeps a name that begins with = as text", async ({ account }) => {
    await account.addCorporation({ legalName: "=SUM(A1)" });
    const [, [name]] = parse(await downloadFile(account, path));
    expect(name).toBe("'=SUM(A1)");
  });

  test("holds nothing of another account", async ({ server, account }) => {
    await (await server.createAccount()).addCorporation();
    expect(await downloadRecords(account, path)).toEqual([]);
  });
});
