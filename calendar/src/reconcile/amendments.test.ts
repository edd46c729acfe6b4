import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { findRow, listDueDates } from "../../../test/support/obligations.ts";
import { buildProfile, TODAY } from "../../../test/support/profiles.ts";
import { RULE_DEFINITIONS } from "../rules/index.ts";
import { ANNIVERSARY, countDays, countFrom } from "../vocabulary/index.ts";
import { reconcileCalendar } from "./reconcile.ts";

const RULE_CODE = "fed.annual-return";
const original = RULE_DEFINITIONS.find((rule) => rule.code === RULE_CODE);
const amended = { ...original, version: 2, due: [countFrom(ANNIVERSARY, countDays(30))] };

function reconcileRows(rules, obligations = []) {
  const state = { profile: buildProfile(), events: [], archived: false, delegatedRules: [], obligations };
  return reconcileCalendar(state, { today: TODAY, createId: randomUUID, rules }).obligations;
}

test("an amended rule moves a pending obligation and keeps its id", () => {
  const rows = reconcileRows([original]);
  const { id } = findRow(rows, RULE_CODE, "2027-05-14");
  expect(reconcileRows([amended], rows).find((row) => row.id === id)).toMatchObject({
    dueDate: "2027-04-14",
    ruleVersion: 2,
  });
});

test("an amended rule leaves a done filing as it was", () => {
  const doneRows = reconcileRows([original]).map((row) => ({ ...row, isDone: true }));
  expect(listDueDates(reconcileRows([amended], doneRows), RULE_CODE)).toEqual([
    "2026-05-14",
    "2027-05-14",
    "2028-04-14",
  ]);
});

test("two versions of a rule each apply within their in-force dates", () => {
  const rules = [
    { ...original, inForce: { until: "2026-12-31" } },
    { ...amended, inForce: { from: "2027-01-01" } },
  ];
  expect(reconcileRows(rules)).toMatchObject([
    { dueDate: "2026-05-14", ruleVersion: 1 },
    { dueDate: "2027-04-14", ruleVersion: 2 },
  ]);
});
