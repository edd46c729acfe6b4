import { sql } from "kysely";
import { describe, expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import { listDueDates } from "../../../test/support/obligations.ts";
import {
  buildClientList,
  HEADINGS,
  listCorporations,
  uploadFile,
} from "../../../test/support/spreadsheets.ts";

const ACME = "Acme Inc.,ON,2019-03-15,Dec 31";

async function importLines(account, lines, options) {
  return (await uploadFile(account, lines.join("\n"), options)).body;
}

function listStatuses({ rows }) {
  return rows.map((row) => row.status);
}

describe("saving", () => {
  test("a preview reports the row and saves nothing", async ({ account }) => {
    const { rows } = await importLines(account, [HEADINGS, ACME], { query: { preview: "true" } });
    expect(rows).toMatchObject([{ line: 2, problems: [], warnings: [] }]);
    expect(rows[0].corporation).toEqual({
      legalName: "Acme Inc.",
      jurisdiction: "ON",
      incorporationDate: "2019-03-15",
      fiscalYearEndMonth: 12,
      fiscalYearEndDay: 31,
      taxAccounts: ["CIT"],
    });
    expect(await listCorporations(account)).toEqual([]);
  });

  test("a mistyped preview value is refused instead of saving", async ({ account }) => {
    const body = await importLines(account, [HEADINGS, ACME], { query: { preview: "1" } });
    expect(body.fields).toHaveProperty("preview");
    expect(await listCorporations(account)).toEqual([]);
  });

  test("saves the valid rows only", async ({ account }) => {
    await importLines(account, [HEADINGS, "Bad Ltd.,Ohio,2019-03-15,Dec 31", ACME]);
    expect(await listCorporations(account)).toMatchObject([{ legalName: "Acme Inc." }]);
  });

  test("a failure on the last row saves nothing", async ({ server, account }) => {
    await sql`alter table corporations add check (profile->>'legalName' <> 'Rejected Inc.')`.execute(
      server.db,
    );
    const { status } = await uploadFile(
      account,
      `${buildClientList(60)}\nRejected Inc.,ON,2019-03-15,Dec 31`,
    );
    expect(status).toBe(500);
    expect(await listCorporations(account)).toEqual([]);
  });

  test("the last annual meeting sets the next one", async ({ account }) => {
    await importLines(account, [`${HEADINGS},Last AGM`, "Acme Inc.,Fed,2019-03-15,Dec 31,2026-02-10"]);
    const [{ id }] = await listCorporations(account);
    const { obligations } = await account.callApi("GET", `/corporations/${id}`);
    expect(listDueDates(obligations, "fed.annual-meeting")).toEqual(["2027-05-10"]);
  });
});

describe("problems", () => {
  test.for([
    [",ON,2019-03-15,Dec 31", "Name: This is required."],
    ["Acme,ON,2019-03-15,", "Year end: This is required."],
    ["Acme,ON,2030-03-15,Dec 31", "Incorporated “2030-03-15”: The date cannot be in the future."],
    [`${ACME},12345678`, "BN “12345678”: A business number has 9 digits."],
    [`${ACME},,2018-01-01`, "AGM “2018-01-01”: The date cannot be before incorporation."],
    [`${ACME},,2027-06-01`, "AGM “2027-06-01”: The date cannot be in the future."],
    ["A\0B,ON,2019-03-15,Dec 31", "Name “A\0B”: This contains a character that cannot be saved."],
  ])("names the column and value in %j", async ([line, problem], { account }) => {
    const { rows } = await importLines(account, [`${HEADINGS},BN,AGM`, line]);
    expect(rows[0].problems).toEqual([problem]);
    expect(rows[0].corporation).toBeUndefined();
  });

  test("are in the request's language", async ({ account }) => {
    const { rows } = await importLines(account, [`${HEADINGS},NEQ`, `${ACME},117`], { language: "fr-CA" });
    expect(rows[0].problems[0]).toMatch(/^NEQ «\s117\s»\s: Le NEQ compte 10 chiffres\.$/);
  });

  test("an unquoted comma does not cut a name short", async ({ account }) => {
    const { rows } = await importLines(account, [
      "Province,Incorporated,FYE,Name",
      "ON,2019-03-15,Dec,Acme, Inc.",
    ]);
    expect(rows[0].problems[0]).toContain("Column 5 “Inc.”: The row has more cells than there are headings.");
  });
});

describe("warnings", () => {
  test.for([
    ["Acme,Fed,2019-03-15,Dec 31", "Head office: Not given"],
    [`${ACME},GST`, "GST period: Not given"],
    [`${ACME},Payroll,Monthly`, "GST period “Monthly”: This adds no deadline"],
  ])("flags %s and saves it", async ([line, warning], { account }) => {
    const { rows } = await importLines(account, [`${HEADINGS},Tax accounts,GST period`, line]);
    expect(rows[0]).toMatchObject({ problems: [], warnings: [expect.stringContaining(warning)] });
    expect(await listCorporations(account)).toHaveLength(1);
  });
});

describe("columns", () => {
  test("reads the API's field names", async ({ account }) => {
    const { rows } = await importLines(account, [
      "legalName,jurisdiction,incorporationDate,fiscalYearEndMonth,fiscalYearEndDay,taxAccounts",
      "Acme,CA_FED,2019-03-15,6,15,CIT;GST_HST",
    ]);
    expect(rows[0].corporation).toMatchObject({
      fiscalYearEndMonth: 6,
      fiscalYearEndDay: 15,
      taxAccounts: ["CIT", "GST_HST"],
    });
  });

  test("lists the columns that it ignores", async ({ account }) => {
    const body = await importLines(account, [`${HEADINGS},Phone,,`, `${ACME},555-0100,call first,`]);
    expect(body.ignoredColumns).toEqual(["Phone", "Column 6"]);
  });

  test("prefers the more specific of two headings for one field", async ({ account }) => {
    const body = await importLines(account, [
      `Province,${HEADINGS},Legal name`,
      "BC,Joe,Fed,2019-03-15,Dec,Acme Inc.",
    ]);
    expect(body.rows[0].corporation).toMatchObject({ legalName: "Acme Inc.", jurisdiction: "CA_FED" });
    expect(body.ignoredColumns).toEqual(["Province", "Name"]);
  });

  test.for([
    ["GST,Payroll", "Quarterly,Yes", { taxAccounts: ["CIT", "GST_HST", "PAYROLL"], gstPeriod: "quarterly" }],
    ["TPS/TVQ,Paie", "oui,non", { taxAccounts: ["CIT", "GST_HST", "QST"] }],
    ["GST period,Remitter type", "Monthly,Quarterly", { taxAccounts: ["CIT", "GST_HST", "PAYROLL"] }],
    ["GST period,Payroll", "n/a,-", { taxAccounts: ["CIT"] }],
  ])("derives the tax accounts from %s", async ([headings, cells, expected], { account }) => {
    const { rows } = await importLines(account, [`${HEADINGS},${headings}`, `${ACME},${cells}`]);
    expect(rows[0].corporation).toMatchObject(expected);
  });

  test.for([
    ["Tax accounts,Payroll", "Payroll,No"],
    ["GST,GST period", "Monthly,Annual"],
    ["Year end month", "June"],
  ])("reports a contradiction with %s", async ([headings, cells], { account }) => {
    const { rows } = await importLines(account, [`${HEADINGS},${headings}`, `${ACME},${cells}`]);
    expect(rows[0].problems).toEqual([expect.stringContaining("gives a different answer")]);
  });

  test.for(["123456782 RC0001", "12345 6782", "123 456 782 RC 0001"])(
    "stores the business number %s as nine digits",
    async (text, { account }) => {
      await importLines(account, [`${HEADINGS},BN`, `${ACME},${text}`]);
      expect(await listCorporations(account)).toMatchObject([{ businessNumber: "123456782" }]);
    },
  );
});

describe("date order", () => {
  const buildLines = (...dates) => [
    HEADINGS,
    ...dates.map((date, index) => `Client ${index},ON,${date},Dec`),
  ];
  const listDates = ({ rows }) => rows.map((row) => row.corporation?.incorporationDate);

  test.for([
    ["31/12/2012", "2014-01-02"],
    ["12/31/2012", "2014-02-01"],
  ])("a later row with %s settles 02/01/2014", async ([otherDate, expected], { account }) => {
    const body = await importLines(account, buildLines("02/01/2014", otherDate));
    expect(listDates(body)).toEqual([expected, "2012-12-31"]);
  });

  test("asks when no row settles it", async ({ account }) => {
    const body = await importLines(account, buildLines("02/01/2014", "2012-12-31", "31 Dec 2012"));
    expect(body.rows[0].problems[0]).toContain("no row settles the order of day and month");
    expect(body.dateQuestions).toEqual([
      {
        field: "incorporationDate",
        heading: "Incorporated",
        example: "02/01/2014",
        choices: [
          { order: "day_first", label: "2 January 2014" },
          { order: "month_first", label: "1 February 2014" },
        ],
      },
    ]);
  });

  test("does not ask when every order gives the same dates", async ({ account }) => {
    const body = await importLines(account, buildLines("05/05/2014"));
    expect(body.dateQuestions).toEqual([]);
    expect(listDates(body)).toEqual(["2014-05-05"]);
  });

  test("a query parameter answers the question", async ({ account }) => {
    const body = await importLines(account, buildLines("14/02/01"), {
      query: { incorporationDate: "year_first" },
    });
    expect(listDates(body)).toEqual(["2014-02-01"]);
  });

  test.for([{}, { incorporationDate: "day_first" }])(
    "never guesses in a column whose rows contradict each other, given %j",
    async (query, { account }) => {
      const body = await importLines(account, buildLines("02/01/2014", "31/12/2012", "12/31/2012"), {
        query,
      });
      expect(listDates(body)).toEqual([undefined, "2012-12-31", "2012-12-31"]);
      expect(body.rows[0].problems[0]).toContain("mixes different orders");
    },
  );

  test("one column does not settle another", async ({ account }) => {
    const body = await importLines(account, [`${HEADINGS},AGM`, "Acme,ON,31/12/2012,Dec,02/01/2026"]);
    expect(body.dateQuestions).toMatchObject([{ field: "lastAnnualMeeting" }]);
  });
});

describe("duplicates", () => {
  test("importing a list again adds nothing", async ({ account }) => {
    await importLines(account, [HEADINGS, ACME]);
    const { rows } = await importLines(account, [HEADINGS, ACME]);
    expect(rows[0]).toMatchObject({
      status: "duplicate",
      warnings: [expect.stringContaining("already in your account")],
    });
    expect(await listCorporations(account)).toHaveLength(1);
  });

  test("two concurrent imports add each client once", async ({ account }) => {
    await Promise.all([uploadFile(account, buildClientList(10)), uploadFile(account, buildClientList(10))]);
    expect(await listCorporations(account)).toHaveLength(10);
  });

  test("another account's corporation is not a duplicate", async ({ server, account }) => {
    await importLines(await server.createAccount(), [HEADINGS, ACME]);
    expect(listStatuses(await importLines(account, [HEADINGS, ACME]))).toEqual(["new"]);
  });

  test.for([
    ["the name in other case, accents and spacing", "CAFE  ETOILE INC,QC,2019-03-15,Dec,", "duplicate"],
    ["the same number in another jurisdiction", "Café Étoile inc.,Fed,2019-03-15,Dec,123456782", "duplicate"],
    ["the same name in another jurisdiction", "Café Étoile inc.,ON,2019-03-15,Dec,", "new"],
    ["the same name with another number", "Café Étoile inc.,QC,2019-03-15,Dec,987654321", "new"],
    ["the same number with another name", "Boréal inc.,QC,2019-03-15,Dec,123456782", "invalid"],
    ["the same name with another incorporation date", "Café Étoile inc.,QC,2001-01-01,Dec,", "invalid"],
  ])("a second row with %s", async ([, line, status], { account }) => {
    const body = await importLines(account, [
      `${HEADINGS},BN`,
      "Café Étoile inc.,QC,2019-03-15,Dec,123456782",
      line,
    ]);
    expect(listStatuses(body)).toEqual(["new", status]);
  });
});
