import { describe, expect, test } from "vitest";
import { buildProfile } from "../../../test/support/profiles.ts";
import { SimulatedCalendar } from "../../../test/support/simulated-calendar.ts";
import { NotFoundError } from "../http/errors.ts";

describe("marking a meeting done", () => {
  const MEETING = "fed.annual-meeting";

  function createCalendarInArrears() {
    const calendar = new SimulatedCalendar(buildProfile());
    calendar.saveEvent({ type: "annual_meeting", date: "2024-06-10" });
    return calendar;
  }

  function markHeld(calendar, dueDate, update) {
    calendar.updateObligation(calendar.findId(MEETING, dueDate), {
      done: true,
      filedDate: "2027-01-06",
      ...update,
    });
  }

  test("records one meeting for each year whose resolution is signed on the same day", () => {
    const calendar = createCalendarInArrears();
    markHeld(calendar, "2025-06-30", { forYearEnd: "2024-12-31" });
    markHeld(calendar, "2026-06-30", { forYearEnd: "2025-12-31" });
    expect(calendar.describeRows(MEETING)).toEqual([
      "2025-06-30 done",
      "2026-06-30 done",
      "2027-06-30 upcoming",
    ]);
  });

  test("keeps the year end when a later update omits it", () => {
    const calendar = createCalendarInArrears();
    markHeld(calendar, "2025-06-30", { forYearEnd: "2024-12-31" });
    markHeld(calendar, "2025-06-30", { note: "By resolution" });
    expect(calendar.describeRows(MEETING)).toEqual(["2025-06-30 done", "2026-06-30 overdue"]);
  });

  test("does not duplicate a recorded meeting when the update names its default year end", () => {
    const calendar = createCalendarInArrears();
    markHeld(calendar, "2025-06-30", { filedDate: "2024-06-10", forYearEnd: "2023-12-31" });
    expect(calendar.stored.events).toHaveLength(1);
  });
});

test("an update that acquires the lock after archiving is rejected", () => {
  const calendar = new SimulatedCalendar(buildProfile());
  const id = calendar.findId("cra.t2-return", "2027-06-30");
  calendar.setArchived(true);
  expect(() => calendar.updateObligation(id, { done: true })).toThrow(NotFoundError);
});
