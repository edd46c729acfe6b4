import { readFile } from "node:fs/promises";
import { RULE_DEFINITIONS } from "@jalon/calendar";
import { check, resolveConfig } from "prettier";
import { expect, test } from "vitest";
import { describeFormula } from "./formula.ts";
import { generateRuleDocs } from "./rule-docs.ts";

const documents = await generateRuleDocs();

test("the generated docs are current", async () => {
  for (const { path, content } of documents)
    expect(await readFile(path, "utf8"), `${path} is stale; run npm run docs:rules`).toBe(content);
});

test("the generated docs pass Prettier's check", async () => {
  for (const { path, content } of documents)
    expect(await check(content, { ...(await resolveConfig(path)), filepath: path }), path).toBe(true);
});

test.each([
  ["fed.annual-return", "Yearly. Opens: anniversary date. Due: anniversary date + 60 days."],
  ["cra.t2-return", "Yearly. Due: tax year end + 6 months (month end). Moves off a weekend or holiday."],
  [
    "ns.annual-meeting",
    "Yearly. Due: the earlier of last annual meeting + 15 months (same day) and 31 December of the year after the last annual meeting.",
  ],
])("the formula of %s reads: %s", (code, expectedFormula) => {
  expect(describeFormula(RULE_DEFINITIONS.find((definition) => definition.code === code))).toBe(
    expectedFormula,
  );
});
