import { expect } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import {
  buildEntry,
  buildProvision,
  buildStatute,
  importFiles,
  listStoredTexts,
} from "../../../test/support/law.ts";
import { getExitCode } from "./report.ts";

const ACT_PATH = "justice-xml/eng/C-44.xml";
const WORDING_PATH = "wording/CA_FED.json";
const TEXT = "Count the keeper’s hives in June.";

function buildActFiles(text, sectionNumber = "263") {
  return { [ACT_PATH]: buildStatute(buildProvision("Section", sectionNumber, text)) };
}

/** Imports `files` and returns what became of section 263 in English. */
async function importSection(db, files) {
  const report = await importFiles(db, files);
  const { outcome } = report.outcomes.find(
    ({ target }) => target.source.id === "fed.cbca:263" && target.language === "en",
  );
  return { outcome, exitCode: getExitCode(report), storedTexts: await listStoredTexts(db) };
}

test.beforeEach(async ({ server }) => {
  await server.db.deleteFrom("wording").execute();
});

test("a first import loads the passage, and others that are not found do not fail it", async ({ server }) => {
  expect(await importSection(server.db, buildActFiles(TEXT))).toEqual({
    outcome: "loaded",
    exitCode: 0,
    storedTexts: [TEXT],
  });
});

test("the XML takes precedence over a wording file", async ({ server }) => {
  await importFiles(server.db, { ...buildActFiles(TEXT), [WORDING_PATH]: [buildEntry()] });
  expect(await listStoredTexts(server.db)).toEqual([TEXT]);
});

test("a wording file does not bring back a section that the XML repeals", async ({ server }) => {
  const files = { ...buildActFiles("<Repealed>[Repealed]</Repealed>"), [WORDING_PATH]: [buildEntry()] };
  expect(await importSection(server.db, files)).toEqual({
    outcome: "repealed",
    exitCode: 1,
    storedTexts: [],
  });
});

test.for([
  ["the same text", buildActFiles(TEXT), "unchanged", 0, [TEXT]],
  [
    "other quotation marks",
    buildActFiles("Count the keeper's hives in June."),
    "unchanged",
    0,
    ["Count the keeper's hives in June."],
  ],
  ["an amendment", buildActFiles("Count them in May."), "changed", 1, ["Count them in May."]],
  ["a repeal", buildActFiles("<Repealed>[Repealed]</Repealed>"), "repealed", 1, []],
  ["an act without the section", buildActFiles(TEXT, "264"), "removed", 1, []],
  ["truncated XML", { [ACT_PATH]: "<Statute><Body>" }, "unreadable", 2, [TEXT]],
  ["a directory that lacks the act", { [WORDING_PATH]: [] }, "not_found", 0, [TEXT]],
])("after an import from XML: %s", async ([, files, outcome, exitCode, storedTexts], { server }) => {
  await importFiles(server.db, buildActFiles(TEXT));
  expect(await importSection(server.db, files)).toEqual({ outcome, exitCode, storedTexts });
});

test.for([
  ["the entry is removed", { [WORDING_PATH]: [] }, 1, []],
  ["the file is missing", { "wording/AB.json": [] }, 0, [TEXT]],
  ["the file is invalid JSON", { [WORDING_PATH]: "[{" }, 2, [TEXT]],
  [
    "the file is not UTF-8",
    { [WORDING_PATH]: Buffer.from(JSON.stringify([buildEntry({ text: "Été." })]), "latin1") },
    2,
    [TEXT],
  ],
])("after an import from a wording file: %s", async ([, files, exitCode, storedTexts], { server }) => {
  await importFiles(server.db, { [WORDING_PATH]: [buildEntry({ text: TEXT })] });
  expect(await importSection(server.db, files)).toMatchObject({ exitCode, storedTexts });
});

test("a broken file does not stop the others from loading", async ({ server }) => {
  await importFiles(server.db, { "wording/AB.json": "{", [WORDING_PATH]: [buildEntry({ text: TEXT })] });
  expect(await listStoredTexts(server.db)).toEqual([TEXT]);
});

test("of two imports at once, one loads and the other finds no change", async ({ server }) => {
  const results = await Promise.all([1, 2].map(() => importSection(server.db, buildActFiles(TEXT))));
  expect(results.map(({ outcome }) => outcome).sort()).toEqual(["loaded", "unchanged"]);
});
