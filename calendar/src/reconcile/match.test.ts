import { describe, expect, test } from "vitest";
import { buildProfile } from "../../../test/support/profiles.ts";
import { SimulatedCalendar } from "../../../test/support/simulated-calendar.ts";

function markDone(calendar, ruleCode, dueDate) {
  calendar.updateObligation(calendar.findId(ruleCode, dueDate), { done: true });
}

describe("a year-end change", () => {
  const GST = "cra.gst-quarterly";
  const QUARTERLY_GST = { taxAccounts: ["CIT", "GST_HST"], gstPeriod: "quarterly" };

  test("lists the next year's T2 when the T2 of the shortened year is already done", () => {
    const calendar = new SimulatedCalendar(buildProfile());
    markDone(calendar, "cra.t2-return", "2027-06-30");
    calendar.saveEvent({ type: "fye_change", date: "2026-06-30" });
    expect(calendar.describeRows("cra.t2-return")).toEqual([
      "2026-06-30 unconfirmed",
      "2027-06-30 done",
      "2027-12-31 upcoming",
    ]);
  });

  test("lists the next GST quarter when the shortened quarter is already done", () => {
    const calendar = new SimulatedCalendar(buildProfile(QUARTERLY_GST), [], "2027-04-20");
    markDone(calendar, GST, "2027-04-30");
    calendar.saveEvent({ type: "fye_change", date: "2027-01-31" });
    expect(calendar.describeRows(GST)).toContain("2027-05-31 upcoming");
  });

  test("recorded years later lists a T2 that ends near one done under the former year end", () => {
    const calendar = new SimulatedCalendar(buildProfile(), [], "2027-07-10");
    markDone(calendar, "cra.t2-return", "2027-06-30");
    calendar.saveEvent({ type: "fye_change", date: "2022-03-31" });
    expect(calendar.describeRows("cra.t2-return")).toContain("2027-10-01 upcoming");
  });

  test("does not double the short year's done T2 when it is redated", () => {
    const calendar = new SimulatedCalendar(buildProfile());
    const id = calendar.saveEvent({ type: "fye_change", date: "2026-09-30" });
    markDone(calendar, "cra.t2-return", "2027-03-31");
    calendar.saveEvent({ id, type: "fye_change", date: "2026-10-31" });
    expect(calendar.describeRows("cra.t2-return").slice(1)).toEqual([
      "2027-03-31 done",
      "2028-05-01 upcoming",
    ]);
  });

  test("does not double a done annual return whose anniversary is corrected afterwards", () => {
    const calendar = new SimulatedCalendar(buildProfile(), [], "2027-04-01");
    calendar.saveEvent({ type: "fye_change", date: "2022-03-31" });
    markDone(calendar, "fed.annual-return", "2027-05-14");
    expect(calendar.editProfile({ incorporationDate: "2019-03-31" })).not.toContainEqual(
      expect.objectContaining({ kind: "added" }),
    );
  });

  test("in the first year keeps past GST quarters and adds a return for the remainder", () => {
    const profile = buildProfile({ ...QUARTERLY_GST, incorporationDate: "2026-03-15" });
    const calendar = new SimulatedCalendar(profile, [], "2026-11-02");
    markDone(calendar, GST, "2026-11-02");
    calendar.saveEvent({ type: "fye_change", date: "2026-10-31" });
    expect(calendar.describeRows(GST).slice(0, 3)).toEqual([
      "2026-07-31 unconfirmed",
      "2026-11-02 done",
      "2026-11-30 open",
    ]);
  });
});

describe("a corrected year end", () => {
  const STATEMENTS = "on.financial-statements";
  const SEPTEMBER = { fiscalYearEndMonth: 9, fiscalYearEndDay: 30 };
  const DECEMBER = { fiscalYearEndMonth: 12, fiscalYearEndDay: 31 };

  function correctAfterNovemberMeeting(enteredYearEnd, correctedYearEnd) {
    const calendar = new SimulatedCalendar(buildProfile({ jurisdiction: "ON", ...enteredYearEnd }));
    calendar.saveEvent({ type: "annual_meeting", date: "2026-11-15" });
    calendar.editProfile(correctedYearEnd);
    return calendar.describeRows(STATEMENTS);
  }

  test("lists the statements of a year that now ends after the meeting", () => {
    expect(correctAfterNovemberMeeting(SEPTEMBER, DECEMBER)).toContain("2027-06-30 upcoming");
  });

  test("completes the statements of a year that now ends before the meeting", () => {
    expect(correctAfterNovemberMeeting(DECEMBER, SEPTEMBER).slice(1)).toEqual([
      "2027-03-30 done",
      "2028-03-30 upcoming",
    ]);
  });
});

describe("a done Québec statements row", () => {
  const STATEMENTS = "qc.annual-meeting-statements";

  function redateMeetingAfterStatements(...dates) {
    const calendar = new SimulatedCalendar(buildProfile({ jurisdiction: "QC" }));
    const id = calendar.saveEvent({ type: "annual_meeting", date: "2025-06-10" });
    markDone(calendar, STATEMENTS, "2026-06-30");
    for (const date of dates) calendar.saveEvent({ id, type: "annual_meeting", date });
    return calendar.describeRows(STATEMENTS);
  }

  test("is not doubled when its meeting is redated within the year", () => {
    expect(redateMeetingAfterStatements("2025-06-20")).toEqual(["2026-06-30 done"]);
  });

  test("does not match the next deadline when its meeting is redated by a year", () => {
    expect(redateMeetingAfterStatements("2026-06-10")).toEqual(["2026-06-30 done", "2027-06-30 upcoming"]);
  });

  test("is not doubled when the redating is reversed", () => {
    expect(redateMeetingAfterStatements("2026-06-10", "2025-06-10")).toEqual(["2026-06-30 done"]);
  });

  test("does not match the deadline of a second meeting on the same day", () => {
    const calendar = new SimulatedCalendar(buildProfile({ jurisdiction: "QC" }));
    for (const forYearEnd of ["2024-12-31", "2025-12-31"])
      calendar.saveEvent({ type: "annual_meeting", date: "2026-12-01", forYearEnd });
    expect(calendar.describeRows(STATEMENTS)).toEqual(["2026-06-30 done", "2027-06-30 upcoming"]);
  });
});
