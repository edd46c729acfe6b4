import { expect, test } from "vitest";
import { buildProfile, TODAY } from "../../../test/support/profiles.ts";
import { evaluateLine } from "../evaluate-line.ts";
import { RULES } from "../library.ts";

const tables = Object.values(import.meta.glob("../../../test/rule-examples/*.examples.ts", { eager: true }));
const examples = tables.flatMap(({ jurisdiction, examples }) =>
  examples.map(([ruleCode, input, expected]) => [ruleCode, { jurisdiction, ...input }, expected]),
);

test.for(examples)("%s for %j", ([ruleCode, { events, today, ...overrides }, expected]) => {
  const { obligations, error } = evaluateLine(
    JSON.stringify({ corporation: buildProfile(overrides), events, today }),
    TODAY,
  );
  expect(error).toBeUndefined();
  const expectedSeries = [expected]
    .flat()
    .map((item) => (typeof item === "string" ? { dueDate: item } : item));
  const series = obligations.filter((obligation) => obligation.ruleCode === ruleCode);
  expect(series.slice(0, Math.max(expectedSeries.length, 1))).toMatchObject(expectedSeries);
});

test("every rule has an example with a date, and every example has a rule", () => {
  const datedExamples = examples.filter(([, , expected]) => [expected].flat().length > 0);
  expect(new Set(datedExamples.map(([ruleCode]) => ruleCode))).toEqual(
    new Set(RULES.map((rule) => rule.code)),
  );
});
