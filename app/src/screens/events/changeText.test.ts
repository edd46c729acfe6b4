import { expect, test } from "@jest/globals";
import { i18n } from "../../locales/i18n";
import { describeChanges } from "./changeText";

function describeInEnglish(changes) {
  return describeChanges(i18n.getFixedT("en"), "en", changes, "2027-01-08", (ruleCode) => ruleCode);
}

test("a moved deadline gives both dates", () => {
  const change = { kind: "moved", ruleCode: "T2", dueDate: "2027-12-31", previousDueDate: "2027-06-30" };

  expect(describeInEnglish([change])).toEqual(["Moved: T2, from 30 Jun 2027 to 31 Dec 2027"]);
});

test("changes of one kind to one rule share a line that names the next deadline", () => {
  const changes = ["2027-03-15", "2027-01-15", "2026-12-15"].map((dueDate) => ({
    kind: "added",
    ruleCode: "Payroll",
    dueDate,
  }));

  expect(describeInEnglish(changes)).toEqual(["New: Payroll, due 15 Jan 2027 (and 2 more)"]);
});
