import { describe, expect, test } from "vitest";
import { buildProfile } from "../../../test/support/profiles.ts";
import { SimulatedCalendar } from "../../../test/support/simulated-calendar.ts";

describe("editing only the note of an event", () => {
  test("does not make the deadline of an imported meeting overdue", () => {
    const meeting = { id: "imported", type: "annual_meeting", date: "2025-06-10", forYearEnd: null };
    const calendar = new SimulatedCalendar(buildProfile({ jurisdiction: "ON" }), [meeting]);
    calendar.saveEvent({ ...meeting, note: "By resolution" });
    expect(calendar.describeRows("on.annual-meeting")).toEqual(["2026-09-10 unconfirmed"]);
  });

  test("keeps a notice that is owed to a former jurisdiction", () => {
    const change = { id: "change", type: "director_change", date: "2026-12-01" };
    const calendar = new SimulatedCalendar(buildProfile());
    calendar.saveEvent(change);
    calendar.editProfile({ jurisdiction: "BC" });
    calendar.saveEvent({ ...change, note: "Resignation" });
    expect(calendar.describeRows("fed.director-change")).toEqual(["2026-12-16 overdue"]);
  });
});
