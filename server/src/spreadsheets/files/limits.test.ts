import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { XLSX_MEDIA_TYPE } from "@jalon/contract";
import { expect } from "vitest";
import { test } from "../../../../test/support/api-fixtures.ts";
import {
  buildClientList,
  buildWorkbook,
  editFirstSheet,
  HEADINGS,
  listCorporations,
  uploadFile,
} from "../../../../test/support/spreadsheets.ts";

const MEGABYTE = 2 ** 20;

async function buildEditedWorkbook(editXml) {
  const workbook = await buildWorkbook({
    Clients: [HEADINGS.split(","), ["Acme", "ON", "2019-03-15", "Dec"]],
  });
  return editFirstSheet(workbook, editXml);
}

function buildWorkbookWithRows(rowsXml) {
  return buildEditedWorkbook((xml) => xml.replace("</sheetData>", `${rowsXml}</sheetData>`));
}

/** Declares an unpacked size of 100 bytes in every local and central header of `archive`. */
function understateSizes(archive) {
  const sizeOffsetsBySignature = { "PK\x03\x04": 22, "PK\x01\x02": 24 };
  for (const [signature, sizeOffset] of Object.entries(sizeOffsetsBySignature)) {
    for (let index = archive.indexOf(signature); index !== -1; index = archive.indexOf(signature, index + 1))
      archive.writeUInt32LE(100, index + sizeOffset);
  }
  return archive;
}

function uploadWorkbook(account, workbook) {
  return uploadFile(account, workbook, { type: XLSX_MEDIA_TYPE });
}

test("reads 2,000 rows", async ({ account }) => {
  const { body } = await uploadFile(account, buildClientList(2_000), { query: { preview: "true" } });
  expect(body.rows.filter((row) => row.status === "new")).toHaveLength(2_000);
});

test.for([2_001, 30_000])("refuses %i rows", async (rowCount, { account }) => {
  const { status, body } = await uploadFile(account, buildClientList(rowCount));
  expect(status).toBe(413);
  expect(body.message).toContain("more than 2,000 rows");
});

test("refuses a list that would exceed the account's limit", async ({ account }) => {
  await account.addCorporation();
  const { status, body } = await uploadFile(account, buildClientList(2_000));
  expect(status).toBe(409);
  expect(body.message).toContain("Yours has 1, and this file would add 2,000");
  expect(await listCorporations(account)).toHaveLength(1);
});

test("refuses a file over 5 MB from its declared length", async ({ server, account }) => {
  // The body is never sent: the server closes the connection, which would race with an upload.
  const upload = request(`${server.url}/api/corporations/import`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${account.token}`,
      "content-type": "text/csv",
      "content-length": 5 * MEGABYTE + 1,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, "response");
  expect(await json(response)).toEqual({ code: "file_too_large", message: expect.stringContaining("5 MB") });
});

test.for([
  ["a million blank lines", `${buildClientList(1)}${"\n,".repeat(1_000_000)}`],
  ["100,000 columns", buildClientList(1).replace("\n", `${",x".repeat(100_000)}\n`)],
])("refuses a CSV file with %s", async ([, content], { account }) => {
  expect((await uploadFile(account, content)).body.code).toBe("range_too_large");
});

test("refuses a workbook that unpacks to more than 20 MB", async ({ account }) => {
  const { status, body } = await uploadWorkbook(
    account,
    await buildWorkbookWithRows(" ".repeat(21 * MEGABYTE)),
  );
  expect(status).toBe(413);
  expect(body.message).toContain("unpacks to more than 20 MB");
});

test("enforces the unpacked limit when the headers understate the sizes", async ({ account }) => {
  const workbook = understateSizes(await buildWorkbookWithRows(" ".repeat(21 * MEGABYTE)));
  expect((await uploadWorkbook(account, workbook)).body.code).toBe("workbook_too_large");
});

test.for([
  ['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', "range_too_large"],
  ['<row r="1048576"/>', "range_too_large"],
  ['<row r="1e12"/>', "invalid_workbook"],
  ['<row r="3"><c r="ZZZZZZZ3"><v>1</v></c></row>', "invalid_workbook"],
])("refuses a sheet with %s", async ([rowXml, code], { account }) => {
  expect((await uploadWorkbook(account, await buildWorkbookWithRows(rowXml))).body.code).toBe(code);
});

test("refuses a sheet with a million unnumbered rows", async ({ account }) => {
  const workbook = await buildWorkbookWithRows("<row/>".repeat(1_000_000));
  expect((await uploadWorkbook(account, workbook)).body.code).toBe("range_too_large");
});

test("ignores a huge declared dimension", async ({ account }) => {
  const workbook = await buildEditedWorkbook((xml) =>
    xml.replace("<sheetData", '<dimension ref="A1:XFD1048576"/><sheetData'),
  );
  expect((await uploadWorkbook(account, workbook)).body.rows).toMatchObject([{ line: 2, status: "new" }]);
});
