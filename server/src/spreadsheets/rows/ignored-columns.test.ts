import { expect } from "vitest";
import { test } from "../../../../test/support/api-fixtures.ts";
import { uploadFile } from "../../../../test/support/spreadsheets.ts";

/** Previews an Ontario corporation that has one extra column, and returns its warnings. */
async function listWarnings(account, heading, text) {
  const content = `Name,Province,Incorporated,Year end,${heading}\nAcme Inc.,ON,2019-03-15,Dec 31,${text}`;
  const { body } = await uploadFile(account, content, { query: { preview: "true" } });
  return body.rows[0].warnings;
}

test.for([
  ["Payroll Frequency", "Weekly"],
  ["HST due", "Quarterly"],
  ["Remise des DAS", "Mensuelle"],
  ["T5", "x"],
])("an ignored tax column %s warns that deadlines may be missing", async ([heading, text], { account }) => {
  expect(await listWarnings(account, heading, text)).toEqual([
    expect.stringContaining(`${heading} “${text}”: This column is not imported`),
  ]);
});

test("an ignored cell that calls a provincial corporation federal gives a warning", async ({ account }) => {
  expect(await listWarnings(account, "Type", "Federal")).toEqual([
    expect.stringContaining("Type “Federal”: The row is imported as a provincial or territorial corporation"),
  ]);
});

test.for([
  ["Phone", "416-555-0100"],
  ["Country", "Canada"],
  ["Payroll Frequency", ""],
  ["Payroll Frequency", "n/a"],
  ["T5", "No"],
])("an ignored column %s with '%s' gives no warning", async ([heading, text], { account }) => {
  expect(await listWarnings(account, heading, text)).toEqual([]);
});
