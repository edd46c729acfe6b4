import { execFileSync } from "node:child_process";
import fc from "fast-check";
import { expect, test } from "vitest";
import { profiles, SEED } from "../../test/support/arbitraries.ts";
import { findRow } from "../../test/support/obligations.ts";
import { buildProfile, TODAY } from "../../test/support/profiles.ts";

function runCalendar(lines, timeZone = "UTC") {
  const options = {
    input: lines.join("\n"),
    env: { ...process.env, TZ: timeZone },
    encoding: "utf8",
    maxBuffer: 2 ** 26,
  };
  return execFileSync("npm", ["run", "-s", "calendar"], options)
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

test("gives one line for each input line and goes on after an error", () => {
  const results = runCalendar([
    "{not json",
    JSON.stringify({ corporation: buildProfile({ fiscalYearEndMonth: 2 }) }),
    JSON.stringify({ corporation: buildProfile({ firstYearEnd: "2018-12-31" }) }),
    JSON.stringify({ corporation: buildProfile(), today: TODAY }),
  ]);
  expect(results.map((result) => result.error)).toEqual([
    expect.stringContaining("not valid JSON"),
    "corporation.fiscalYearEndDay: That month has no such day.",
    "corporation.firstYearEnd: The date cannot be before incorporation.",
    undefined,
  ]);
  expect(findRow(results[3].obligations, "fed.annual-return")).toMatchObject({
    dueDate: "2027-05-14",
    status: "upcoming",
  });
});

test("gives the same results from UTC-12 to UTC+14", () => {
  const lines = fc
    .sample(profiles, { seed: SEED, numRuns: 50 })
    .map((corporation) => JSON.stringify({ corporation, today: TODAY }));
  const expected = runCalendar(lines);
  expect(expected.filter((result) => result.error)).toEqual([]);
  for (const timeZone of ["Etc/GMT+12", "America/Toronto", "Pacific/Kiritimati"])
    expect(runCalendar(lines, timeZone)).toEqual(expected);
});
