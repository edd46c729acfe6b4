import { describe, expect, test } from "vitest";
import { buildProfile } from "../../../test/support/profiles.ts";
import { SimulatedCalendar } from "../../../test/support/simulated-calendar.ts";

const T2 = "cra.t2-return";
const REMITTANCE = "cra.payroll-regular";
const PAYROLL = { taxAccounts: ["CIT", "PAYROLL"] };

function createCalendar(overrides) {
  return new SimulatedCalendar(buildProfile(overrides));
}

describe("a profile edit", () => {
  test("does not double a done T2 when 31 December is corrected to 31 January", () => {
    const calendar = createCalendar();
    calendar.updateObligation(calendar.findId(T2, "2027-06-30"), { done: true });
    calendar.editProfile({ fiscalYearEndMonth: 1 });
    expect(calendar.describeRows(T2)).toEqual([
      "2026-07-31 unconfirmed",
      "2027-06-30 done",
      "2028-07-31 upcoming",
    ]);
  });

  test("asks about a deadline that it moves into the past", () => {
    const calendar = createCalendar();
    const id = calendar.findId("cra.tax-balance", "2027-03-01");
    calendar.editProfile({ fiscalYearEndMonth: 10 });
    expect(calendar.listRows("cra.tax-balance")).toMatchObject([
      { id, dueDate: "2026-12-31", status: "unconfirmed" },
      { dueDate: "2027-12-31" },
    ]);
  });

  test("keeps the T4 of a payroll closed in June, and asks about it", () => {
    const calendar = createCalendar(PAYROLL);
    calendar.advanceTo("2027-06-20");
    calendar.editProfile({ taxAccounts: ["CIT"] });
    expect(calendar.listRows("cra.t4").at(-1)).toMatchObject({
      dueDate: "2028-02-29",
      orphanState: "unanswered",
    });
  });

  test("keeps the T4 of a payroll closed in January, which is beyond the horizon", () => {
    const calendar = createCalendar(PAYROLL);
    calendar.advanceTo("2027-01-29");
    calendar.editProfile({ taxAccounts: ["CIT"] });
    expect(calendar.listRows("cra.t4").map((row) => row.dueDate)).toEqual(["2027-03-01", "2028-02-29"]);
  });

  test("removes the remittances of months that had not begun when payroll closed", () => {
    const calendar = createCalendar(PAYROLL);
    calendar.editProfile({ taxAccounts: ["CIT"] });
    expect(calendar.describeRows(REMITTANCE)).toEqual(["2027-01-15 open", "2027-02-15 upcoming"]);
  });

  test("withdraws the question when the edit is reversed", () => {
    const calendar = createCalendar(PAYROLL);
    calendar.editProfile({ taxAccounts: ["CIT"] });
    calendar.editProfile(PAYROLL);
    expect(calendar.listRows().filter((row) => row.orphanState)).toEqual([]);
  });
});

test("the next occurrence is listed as soon as the one before it is done", () => {
  const calendar = createCalendar();
  calendar.updateObligation(calendar.findId("fed.annual-return", "2027-05-14"), { done: true });
  expect(calendar.describeRows("fed.annual-return").at(-1)).toBe("2028-05-14 upcoming");
});

test("a year-end change keeps earlier years and gives the short year its own return", () => {
  const calendar = createCalendar();
  calendar.advanceTo("2027-07-05");
  calendar.saveEvent({ type: "fye_change", date: "2027-06-30" });
  expect(calendar.describeRows(T2)).toEqual([
    "2026-06-30 unconfirmed",
    "2027-06-30 overdue",
    "2027-12-31 upcoming",
  ]);
});

describe("restoring an archived corporation", () => {
  function restoreAfterFourMonths() {
    const calendar = createCalendar(PAYROLL);
    calendar.advanceTo("2027-01-20");
    calendar.setArchived(true);
    calendar.advanceTo("2027-05-20");
    calendar.setArchived(false);
    return calendar.describeRows(REMITTANCE);
  }

  test("keeps what was overdue before", () => {
    expect(restoreAfterFourMonths().filter((row) => row.endsWith("overdue"))).toEqual(["2027-01-15 overdue"]);
  });

  test("asks about the latest deadline that passed meanwhile", () => {
    expect(restoreAfterFourMonths().filter((row) => row.endsWith("unconfirmed"))).toEqual([
      "2026-12-15 unconfirmed",
      "2027-05-17 unconfirmed",
    ]);
  });
});

describe("a notice", () => {
  const NOTICE = "fed.director-change";

  test("is overdue at once when a just-recorded event puts it in the past", () => {
    const calendar = createCalendar();
    calendar.saveEvent({ type: "director_change", date: "2026-12-01" });
    expect(calendar.describeRows(NOTICE)).toEqual(["2026-12-16 overdue"]);
  });

  test("keeps its id when its event is redated", () => {
    const calendar = createCalendar();
    const eventId = calendar.saveEvent({ type: "director_change", date: "2026-12-01" });
    const id = calendar.findId(NOTICE, "2026-12-16");
    calendar.saveEvent({ id: eventId, type: "director_change", date: "2027-01-04" });
    expect(calendar.listRows(NOTICE)).toMatchObject([{ id, dueDate: "2027-01-19", status: "open" }]);
  });

  test("goes when its event is deleted", () => {
    const calendar = createCalendar();
    calendar.deleteEvent(calendar.saveEvent({ type: "director_change", date: "2026-12-01" }));
    expect(calendar.listRows(NOTICE)).toEqual([]);
  });

  test("stays done when its event is deleted and entered again", () => {
    const calendar = createCalendar();
    const eventId = calendar.saveEvent({ type: "director_change", date: "2027-01-04" });
    calendar.updateObligation(calendar.findId(NOTICE, "2027-01-19"), { done: true });
    calendar.deleteEvent(eventId);
    calendar.saveEvent({ type: "director_change", date: "2027-01-04" });
    expect(calendar.describeRows(NOTICE)).toEqual(["2027-01-19 done"]);
  });
});

test("a series that starts beyond the horizon keeps rolling", () => {
  const calendar = createCalendar({
    incorporationDate: "2027-01-07",
    fiscalYearEndMonth: 10,
    incomeTaxInstalments: "quarterly",
  });
  calendar.advanceTo("2027-05-01");
  expect(calendar.describeRows("cra.tax-instalment-quarterly")).toEqual([
    "2028-01-31 upcoming",
    "2028-05-01 upcoming",
  ]);
});
