import { expect, test } from "vitest";
import { computeStatus } from "./status.ts";

test.for([
  ["2027-03-14", "upcoming"],
  ["2027-03-15", "open"],
  ["2027-05-06", "open"],
  ["2027-05-07", "due_soon"],
  ["2027-05-14", "due_soon"],
  ["2027-05-15", "overdue"],
])("a period from 15 March to 14 May, seen on %s, is %s", ([today, expected]) => {
  expect(computeStatus({ openDate: "2027-03-15", dueDate: "2027-05-14" }, today)).toBe(expected);
});

test.for([
  ["2027-05-30", "upcoming"],
  ["2027-05-31", "open"],
])("a measured deadline of 30 June, seen on %s, is %s", ([today, expected]) => {
  expect(computeStatus({ openDate: null, dueDate: "2027-06-30" }, today)).toBe(expected);
});

test.for(["done", "unconfirmed"])("%s does not change as days pass", (status) => {
  expect(computeStatus({ openDate: null, dueDate: "2027-06-30", status }, "2028-01-01")).toBe(status);
});
