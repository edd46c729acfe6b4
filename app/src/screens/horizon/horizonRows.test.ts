import { expect, test } from "@jest/globals";
import { buildRows, countByMonth, splitSections, summarizeHorizon } from "./horizonRows";

const TODAY = "2027-01-08";

function createReturn(dueDate, status = "upcoming", openDate = null) {
  return { ruleCode: "return", rule: { frequency: "yearly" }, dueDate, status, openDate };
}

function createRemittance(dueDate, status = "upcoming") {
  return { ruleCode: "remittance", rule: { frequency: "monthly" }, dueDate, status, openDate: null };
}

function getDueDates(obligations) {
  return obligations.map(({ dueDate }) => dueDate);
}

function getRowDates(rows) {
  return getDueDates(rows.map(({ obligation }) => obligation));
}

test("the horizon ends twelve months from today, inclusive", () => {
  const { current, later } = splitSections([createReturn("2028-01-08"), createReturn("2028-01-09")], TODAY);

  expect([getDueDates(current), getDueDates(later)]).toEqual([["2028-01-08"], ["2028-01-09"]]);
});

test("an overdue obligation stays on the horizon at any age", () => {
  expect(splitSections([createReturn("2021-05-14", "overdue")], TODAY).current).toHaveLength(1);
});

test("done obligations move to the history, latest first, once their due date has passed", () => {
  const obligations = ["2026-05-14", "2027-01-07", "2027-01-08"].map((date) => createReturn(date, "done"));

  expect(getDueDates(splitSections(obligations, TODAY).history)).toEqual(["2027-01-07", "2026-05-14"]);
});

const MIXED_OBLIGATIONS = [
  createRemittance("2027-01-15"),
  createReturn("2027-02-01"),
  createRemittance("2027-02-15"),
  createRemittance("2027-03-15"),
];

test("a monthly series collapses into its next occurrence", () => {
  const rows = buildRows(MIXED_OBLIGATIONS, []);

  expect(getRowDates(rows)).toEqual(["2027-01-15", "2027-02-01"]);
  expect(getDueDates(rows[0].laterOccurrences)).toEqual(["2027-02-15", "2027-03-15"]);
});

test("an expanded series lists its occurrences directly below the first", () => {
  const rows = buildRows(MIXED_OBLIGATIONS, ["remittance"]);

  expect(getRowDates(rows)).toEqual(["2027-01-15", "2027-02-15", "2027-03-15", "2027-02-01"]);
});

test.each(["overdue", "done"])("an occurrence that is %s does not hide the next one", (status) => {
  const obligations = [createRemittance("2026-12-15", status), createRemittance("2027-02-15")];

  expect(getRowDates(buildRows(obligations, []))).toEqual(["2026-12-15", "2027-02-15"]);
});

test("two occurrences of a yearly rule are separate rows", () => {
  expect(buildRows([createReturn("2027-06-30"), createReturn("2027-12-31")], [])).toHaveLength(2);
});

test("month counts exclude done and overdue obligations", () => {
  const obligations = [
    createReturn("2027-01-04", "overdue"),
    ...MIXED_OBLIGATIONS,
    createReturn("2027-03-31", "done"),
  ];

  expect(Object.fromEntries(countByMonth(obligations))).toEqual({ "2027-01": 1, "2027-02": 2, "2027-03": 1 });
});

test("the busiest month has the most deadlines", () => {
  expect(summarizeHorizon(MIXED_OBLIGATIONS, TODAY).busiestMonth).toBe("2027-02");
});

test("an empty horizon has no busiest month", () => {
  expect(summarizeHorizon([], TODAY).busiestMonth).toBeNull();
});

test("a due-soon obligation counts as open only from its opening day", () => {
  const obligations = [
    createReturn("2027-01-12", "due_soon", "2027-01-08"),
    createReturn("2027-01-13", "due_soon", "2027-01-09"),
  ];

  expect(getDueDates(summarizeHorizon(obligations, TODAY).open)).toEqual(["2027-01-12"]);
});
