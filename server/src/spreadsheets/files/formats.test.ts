import { XLSX_MEDIA_TYPE } from "@jalon/contract";
import { describe, expect } from "vitest";
import { test } from "../../../../test/support/api-fixtures.ts";
import {
  buildWorkbook,
  editFirstSheet,
  HEADINGS,
  uploadFile,
} from "../../../../test/support/spreadsheets.ts";

const LINES = [
  `${HEADINGS},BN,Payroll`,
  "Érable & Fils inc.,QC,2014-01-02,Dec 31,123456782,Yes",
  "Maple Works Ltd.,Ont.,2012-12-31,June,,No",
];
const CLEAN_FILE = LINES.join("\n");

const EXPECTED_PROFILES = [
  {
    legalName: "Érable & Fils inc.",
    jurisdiction: "QC",
    incorporationDate: "2014-01-02",
    fiscalYearEndMonth: 12,
    fiscalYearEndDay: 31,
    businessNumber: "123456782",
    taxAccounts: ["CIT", "PAYROLL"],
  },
  {
    legalName: "Maple Works Ltd.",
    jurisdiction: "ON",
    incorporationDate: "2012-12-31",
    fiscalYearEndMonth: 6,
    fiscalYearEndDay: 30,
    taxAccounts: ["CIT"],
  },
];

async function previewFile(account, content, type) {
  return (await uploadFile(account, content, { type, query: { preview: "true" } })).body;
}

function listProfiles({ rows }) {
  return rows.map((row) => row.corporation);
}

describe("CSV", () => {
  test.for([
    ["no change", CLEAN_FILE],
    ["semicolons", CLEAN_FILE.replaceAll(",", ";")],
    ["tabs", CLEAN_FILE.replaceAll(",", "\t")],
    ["pipes", CLEAN_FILE.replaceAll(",", "|")],
    ["padded cells", CLEAN_FILE.replaceAll(",", " ,\u00a0")],
    ["quoted cells", LINES.map((line) => `"${line.replaceAll(",", '", "')}"`).join("\n")],
    ["trailing separators", `${LINES.join(",,\n")},,,`],
    ["CRLF", `${LINES.join("\r\n")}\r\n`],
    ["CR", LINES.join("\r")],
    ["mixed line ends", `${LINES[0]}\r\n${LINES[1]}\n${LINES[2]}\r`],
    ["a byte-order mark", `\ufeff${CLEAN_FILE}`],
    ["upper-case headings", CLEAN_FILE.replace(LINES[0], LINES[0].toUpperCase())],
    ["decomposed accents", CLEAN_FILE.normalize("NFD")],
    ["title rows", `Clients, by name, 2026\nCompany;Smith CPA\n\n${CLEAN_FILE.replaceAll(",", ";")}`],
    ["a separator declaration", `sep=;\n${CLEAN_FILE.replaceAll(",", ";")}`],
    ["empty rows", `\n${LINES.join("\n\n,,,,,\n \n")}\n\n`],
    [
      "French headings in another order, semicolons and rewritten dates",
      `Paie;Fin d'exercice;Date de constitution;NE;Province;Dénomination sociale
      VRAI;31-déc;02/01/2014;123 456 782;Québec;Érable & Fils inc.
      FAUX;30-juin;31/12/2012;;Ontario;Maple Works Ltd.`,
    ],
  ])("gives the same corporations with %s", async ([, content], { account }) => {
    expect(listProfiles(await previewFile(account, content))).toEqual(EXPECTED_PROFILES);
  });

  test("accepts a charset parameter", async ({ account }) => {
    expect(listProfiles(await previewFile(account, CLEAN_FILE, "text/csv; charset=utf-8"))).toEqual(
      EXPECTED_PROFILES,
    );
  });

  test("numbers each row by the line on which it starts", async ({ account }) => {
    const lines = ["Clients", "", `${LINES[0]},Notes`, `${LINES[1]},"two`, 'lines"', "", LINES[2]];
    const { rows } = await previewFile(account, lines.join("\r\n"));
    expect(rows.map((row) => row.line)).toEqual([4, 7]);
  });

  test.for([
    ["Windows-1252", Buffer.from(CLEAN_FILE, "latin1")],
    ["UTF-16", Buffer.from(`\ufeff${CLEAN_FILE}`, "utf16le")],
    ["UTF-16 without a byte-order mark", Buffer.from(`${LINES[0]}\n${LINES[2]}`, "utf16le")],
  ])("refuses %s and says how to save the file", async ([, content], { account }) => {
    expect(await previewFile(account, content)).toEqual({
      code: "not_utf8",
      message: expect.stringContaining("Save As, then “CSV UTF-8”"),
    });
  });

  test.for([
    ["an empty file", "", "lists no corporations"],
    ["headings alone", LINES[0], "lists no corporations"],
    ["no headings", LINES[1], "No column was found for “Legal name”, “Jurisdiction”"],
    [
      "an unknown heading for a required column",
      CLEAN_FILE.replace("Year end", "Closing"),
      "for “Fiscal year end”.",
    ],
    ["a repeated heading", CLEAN_FILE.replace("BN", "Name"), "Two columns have the heading “Name”"],
    ["an unclosed quotation mark", CLEAN_FILE.replace("Érable", '"Érable'), "Line 2 has a quotation mark"],
  ])("names the cause for %s", async ([, content, cause], { account }) => {
    const { status, body } = await uploadFile(account, content);
    expect(status).toBe(400);
    expect(body.message).toContain(cause);
  });
});

describe("XLSX", () => {
  const ROWS = [
    ["Clients of 2026"],
    [],
    LINES[0].split(","),
    ["Érable & Fils inc.", "QC", new Date("2014-01-02"), new Date("2025-12-31"), 123456782, true],
    ["Maple Works Ltd.", "Ont.", new Date("2012-12-31"), "June", null, false],
  ];

  test("reads date, number and boolean cells", async ({ account }) => {
    const body = await previewFile(account, await buildWorkbook({ Clients: ROWS }), XLSX_MEDIA_TYPE);
    expect(listProfiles(body)).toEqual(EXPECTED_PROFILES);
    expect(body.rows.map((row) => row.line)).toEqual([4, 5]);
  });

  test("reads the first sheet that has the headings and names the others", async ({ account }) => {
    const workbook = await buildWorkbook({ Notes: [["Read me"]], Clients: ROWS, Former: ROWS.slice(0, 4) });
    const body = await previewFile(account, workbook, XLSX_MEDIA_TYPE);
    expect(listProfiles(body)).toEqual(EXPECTED_PROFILES);
    expect(body.ignoredSheets).toEqual(["Notes", "Former"]);
  });

  test("reports a formula error instead of reading it as blank", async ({ account }) => {
    const workbook = editFirstSheet(await buildWorkbook({ Clients: ROWS }), (xml) =>
      xml.replace(/<c r="F4".*?<\/c>/, '<c r="F4" t="e"><v>#REF!</v></c>'),
    );
    const { rows } = await previewFile(account, workbook, XLSX_MEDIA_TYPE);
    expect(rows[0].problems).toEqual([expect.stringContaining("Payroll “#REF!”")]);
  });

  test("refuses text that is sent as a workbook", async ({ account }) => {
    expect((await previewFile(account, CLEAN_FILE, XLSX_MEDIA_TYPE)).code).toBe("invalid_workbook");
  });

  test("refuses a truncated workbook", async ({ account }) => {
    const workbook = await buildWorkbook({ Clients: ROWS });
    const body = await previewFile(account, workbook.subarray(0, workbook.length / 2), XLSX_MEDIA_TYPE);
    expect(body.code).toBe("invalid_workbook");
  });
});

test("refuses another media type", async ({ account }) => {
  expect((await previewFile(account, CLEAN_FILE, "application/pdf")).code).toBe("unsupported_file_type");
});
