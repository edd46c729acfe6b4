import { randomUUID } from "node:crypto";
import { test as baseTest, expect } from "vitest";
import { dropDatabase, ensureDatabase } from "../../../dev/postgres.ts";
import {
  buildEntry,
  buildProvision,
  buildStatute,
  runImportCommand,
  useLawDirectory,
} from "../../../test/support/law.ts";

const LARGE_ACT_LENGTH = 14_000_000;
const MAX_RSS_KILOBYTES = 1_000_000;
const PRINT_MAX_RSS =
  "data:text/javascript,process.on('exit',()=>console.log('maxRSS',process.resourceUsage().maxRSS))";

const test = baseTest.extend({
  /** Runs the command on `files`, against a database that has not been migrated. */
  runImport: async ({}, provide) => {
    const databaseName = `jalon_test_${randomUUID().replaceAll("-", "")}`;
    const environment = { DATABASE_URL: await ensureDatabase(databaseName) };
    await provide((files, nodeOptions) =>
      useLawDirectory(files, (directory) => runImportCommand(directory, environment, nodeOptions)),
    );
    await dropDatabase(databaseName);
  },
});

/** Returns an act with Justice Laws' density of elements and attributes, whose last section is 233.3. */
function buildLargeAct() {
  const paragraph = buildProvision(
    "Paragraph",
    "(a)",
    "the keeper’s share of the honey for the year, less the wax;",
  );
  const filler = buildProvision("Section", "1", "The levy is", paragraph.repeat(8)).replace(
    /<(Section|Paragraph|MarginalNote)>/g,
    '<$1 lims:inforce-start-date="2020-01-01" lims:fid="100001" lims:id="100001">',
  );
  const citedSection = buildProvision(
    "Section",
    "233.3",
    "",
    buildProvision("Subsection", "(3)", "Declare foreign hives."),
  );
  return buildStatute(filler.repeat(Math.ceil(LARGE_ACT_LENGTH / filler.length)) + citedSection);
}

test("the command migrates the database, shows progress and ends with the table", async ({ runImport }) => {
  const { exitCode, stdout } = await runImport({ "wording/CA_FED.json": [buildEntry()] });
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/^\[1\/1\] .*CA_FED\.json/);
  expect(stdout).toMatch(/Loaded +Unchanged +Changed +Repealed +Not found +Not read\n/);
  expect(stdout).toMatch(/Total +1 +0 +0 +0 +\d+ +0\n$/);
});

test("repealed text exits with 1 and names the rule", async ({ runImport }) => {
  const { exitCode, stdout } = await runImport({
    "wording/CA_FED.json": [buildEntry({ text: "Repealed." })],
  });
  expect(exitCode).toBe(1);
  expect(stdout).toContain(
    "Repealed, so not quoted\n  Canada Business Corporations Act, s. 263 [en]\n    Rules: fed.annual-return",
  );
});

test("a LAW_DIR with another layout is named in the error", async ({ runImport }) => {
  const { exitCode, stderr } = await runImport({ "CA_FED.json": [] });
  expect(exitCode).toBe(2);
  expect(stderr).toContain("LAW_DIR must contain justice-xml/ or wording/");
});

test("a missing DATABASE_URL is named in the error", async () => {
  const { exitCode, stderr } = await runImportCommand("unused", { DATABASE_URL: "" });
  expect(exitCode).toBe(2);
  expect(stderr).toContain("DATABASE_URL is not set");
});

test("an act of 14 million characters imports in both languages in under 1 GB", async ({ runImport }) => {
  const act = buildLargeAct();
  const files = { "justice-xml/eng/I-3.3.xml": act, "justice-xml/fra/I-3.3.xml": act };
  const { stdout } = await runImport(files, ["--import", PRINT_MAX_RSS]);
  expect(stdout).toMatch(/Total +2 /);
  expect(Number(stdout.match(/maxRSS (\d+)/)[1])).toBeLessThan(MAX_RSS_KILOBYTES);
});
