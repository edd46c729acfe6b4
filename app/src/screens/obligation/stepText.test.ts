import { expect, test } from "@jest/globals";
import { i18n } from "../../locales/i18n";
import { describeStep } from "./stepText";

test.each([
  ["en", { kind: "anchor", anchorIndex: 1 }, "Start: year end"],
  ["en", { kind: "add_days", count: 60 }, "Add 60 days"],
  ["en", { kind: "add_days", count: -21 }, "Go back 21 days"],
  [
    "en",
    { kind: "add_months", count: 6, counting: "month_end" },
    "Add 6 months; a month end stays a month end",
  ],
  ["en", { kind: "end_of_month", monthsLater: 0 }, "Go to the last day of that month"],
  ["fr", { kind: "add_business_days", count: 3 }, "Ajouter 3 jours ouvrables"],
  ["fr", { kind: "day_of_month", day: 15, monthsLater: 1 }, "Aller au jour 15 du mois suivant"],
  ["fr", { kind: "earliest_limit" }, "Retenir la première de ces limites"],
])("in %s, the step %j reads %j", (language, step, expected) => {
  expect(describeStep(i18n.getFixedT(language), step, ["last meeting", "year end"])).toBe(expected);
});
