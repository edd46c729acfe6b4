import { expect, test } from "vitest";
import { buildProfile } from "../../../test/support/profiles.ts";
import { SimulatedCalendar } from "../../../test/support/simulated-calendar.ts";

function delegateRules(calendar, delegatedRules) {
  calendar.applyEdit(() => ({ delegatedRules }));
}

test("an event deleted while the corporation is archived leaves no notice", () => {
  const calendar = new SimulatedCalendar(buildProfile());
  const eventId = calendar.saveEvent({ type: "director_change", date: "2026-12-01" });
  calendar.setArchived(true);
  calendar.deleteEvent(eventId);
  calendar.setArchived(false);
  expect(calendar.describeRows("fed.director-change")).toEqual([]);
});

test("a payroll closed while its rule was delegated leaves no question about later months", () => {
  const calendar = new SimulatedCalendar(buildProfile({ taxAccounts: ["CIT", "PAYROLL"] }));
  delegateRules(calendar, ["cra.payroll-regular"]);
  calendar.editProfile({ taxAccounts: ["CIT"] });
  calendar.advanceTo("2029-01-07");
  delegateRules(calendar, []);
  expect(calendar.describeRows("cra.payroll-regular")).toEqual([
    "2027-01-15 unconfirmed",
    "2027-02-15 unconfirmed",
  ]);
});

test("a remitter type changed after years in the archive keeps only the current remittances", () => {
  const calendar = new SimulatedCalendar(buildProfile({ taxAccounts: ["CIT", "PAYROLL"] }));
  calendar.setArchived(true);
  calendar.advanceTo("2030-01-07");
  calendar.editProfile({ payrollRemitter: "quarterly" });
  calendar.setArchived(false);
  expect(calendar.describeRows("cra.payroll-regular")).toEqual(["2030-01-15 open", "2030-02-15 upcoming"]);
});

test("a meeting recorded while its rule is delegated does not prompt for the last meeting", () => {
  const calendar = new SimulatedCalendar(buildProfile({ jurisdiction: "ON" }));
  calendar.saveEvent({ type: "annual_meeting", date: "2026-01-10" });
  delegateRules(calendar, ["on.annual-meeting"]);
  calendar.saveEvent({ type: "annual_meeting", date: "2027-01-06" });
  expect(calendar.stored.prompts).toEqual([]);
});

test("a delegated first meeting still prompts for its date once it is past", () => {
  const calendar = new SimulatedCalendar(
    buildProfile({ jurisdiction: "ON", incorporationDate: "2026-03-15" }),
  );
  delegateRules(calendar, ["on.first-annual-meeting"]);
  calendar.advanceTo("2027-09-16");
  expect(calendar.stored.prompts).toEqual([{ kind: "last_meeting" }]);
});

test("a payroll closed in January while the corporation is archived keeps that year's T4", () => {
  const calendar = new SimulatedCalendar(buildProfile({ taxAccounts: ["CIT", "PAYROLL"] }));
  calendar.setArchived(true);
  calendar.editProfile({ taxAccounts: ["CIT"] });
  calendar.setArchived(false);
  expect(calendar.describeRows("cra.t4")).toEqual(["2027-03-01 upcoming", "2028-02-29 upcoming"]);
});

test("restoring asks about every notice that fell due in the archive", () => {
  const calendar = new SimulatedCalendar(buildProfile());
  for (const date of ["2027-01-04", "2027-01-06"]) calendar.saveEvent({ type: "director_change", date });
  calendar.setArchived(true);
  calendar.advanceTo("2027-03-01");
  calendar.setArchived(false);
  expect(calendar.describeRows("fed.director-change")).toEqual([
    "2027-01-19 unconfirmed",
    "2027-01-21 unconfirmed",
  ]);
});
