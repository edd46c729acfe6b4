import { expect, test } from "vitest";
import { buildProfile } from "../../../test/support/profiles.ts";
import { SimulatedCalendar } from "../../../test/support/simulated-calendar.ts";

function createCalendar(overrides, ...meetingDates) {
  const calendar = new SimulatedCalendar(buildProfile(overrides));
  for (const date of meetingDates) calendar.saveEvent({ id: date, type: "annual_meeting", date });
  return calendar;
}

const ONTARIO = { jurisdiction: "ON" };

test("a later meeting completes the pending deadline and sets the next", () => {
  const calendar = createCalendar(ONTARIO, "2025-12-10", "2026-12-01");
  expect(calendar.describeRows("on.annual-meeting")).toEqual(["2027-03-10 done", "2028-03-01 upcoming"]);
});

test("an earlier meeting recorded afterwards completes nothing", () => {
  const calendar = createCalendar(ONTARIO, "2026-06-10", "2025-06-01");
  expect(calendar.describeRows("on.annual-meeting")).toEqual(["2027-09-10 upcoming"]);
});

test("redating the latest meeting moves the deadline instead of completing it", () => {
  const calendar = createCalendar(ONTARIO, "2026-06-10");
  calendar.saveEvent({ id: "2026-06-10", type: "annual_meeting", date: "2026-09-30" });
  expect(calendar.describeRows("on.annual-meeting")).toEqual(["2027-12-30 upcoming"]);
});

test("redating the latest meeting to before the previous one reopens the deadline", () => {
  const calendar = createCalendar(ONTARIO, "2026-06-10", "2026-12-01");
  calendar.saveEvent({ id: "2026-12-01", type: "annual_meeting", date: "2025-12-01" });
  expect(calendar.describeRows("on.annual-meeting")).toEqual(["2027-09-10 upcoming"]);
});

test("last year's federal meeting answers last year's question and leaves this year's deadline", () => {
  const calendar = createCalendar({}, "2026-06-15");
  expect(calendar.describeRows("fed.annual-meeting")).toEqual(["2026-06-30 done", "2027-06-30 upcoming"]);
});

test("a federal meeting that brings the deadline forward moves the same row", () => {
  const calendar = createCalendar({});
  const id = calendar.findId("fed.annual-meeting", "2027-06-30");
  calendar.saveEvent({ type: "annual_meeting", date: "2026-02-10" });
  expect(calendar.listRows("fed.annual-meeting").at(-1)).toMatchObject({
    id,
    dueDate: "2027-05-10",
    status: "upcoming",
  });
});

test("a meeting for an earlier year end counts the year-end limit from the one after that", () => {
  const calendar = createCalendar({});
  calendar.saveEvent({ type: "annual_meeting", date: "2027-01-06", forYearEnd: "2025-12-31" });
  expect(calendar.describeRows("fed.annual-meeting").at(-1)).toBe("2027-06-30 upcoming");
});

test("a first meeting is complete even when the next deadline falls earlier", () => {
  const calendar = createCalendar({ incorporationDate: "2026-03-15" }, "2026-10-01");
  expect(calendar.describeRows("fed.first-annual-meeting")).toEqual(["2027-09-15 done"]);
  expect(calendar.describeRows("fed.annual-meeting")).toEqual(["2027-06-30 upcoming"]);
});

test("a meeting recorded long ago makes the next one overdue at once", () => {
  expect(createCalendar(ONTARIO, "2024-06-10").describeRows("on.annual-meeting")).toEqual([
    "2025-09-10 overdue",
  ]);
});

test("a meeting completes the financial statements of its year only", () => {
  const calendar = createCalendar(ONTARIO, "2026-06-10");
  expect(calendar.describeRows("on.financial-statements")).toEqual([
    "2026-06-30 done",
    "2027-06-30 upcoming",
  ]);
});

test("a Québec meeting completes the statements row that the previous meeting started", () => {
  const calendar = createCalendar({ jurisdiction: "QC" }, "2026-06-10", "2027-01-06");
  expect(calendar.describeRows("qc.annual-meeting-statements")).toEqual([
    "2027-06-30 done",
    "2028-06-30 upcoming",
  ]);
});

test.for(["CA_FED", "ON", "QC"])("deleting a meeting restores the %s calendar as it was", (jurisdiction) => {
  const calendar = createCalendar({ jurisdiction }, "2026-06-10");
  const expected = calendar.listRows();
  calendar.deleteEvent(calendar.saveEvent({ type: "annual_meeting", date: "2027-01-06" }));
  expect(calendar.listRows()).toEqual(expected);
});

test("deleting a mistaken old federal meeting leaves nothing overdue", () => {
  const calendar = createCalendar({}, "2024-06-10");
  calendar.deleteEvent("2024-06-10");
  expect(calendar.describeRows("fed.annual-meeting")).toEqual([
    "2026-06-30 unconfirmed",
    "2027-06-30 upcoming",
  ]);
});

test("a meeting closed as not required prompts for the next meeting's date", () => {
  const calendar = createCalendar(ONTARIO, "2026-06-10");
  calendar.updateObligation(calendar.findId("on.annual-meeting", "2027-09-10"), {
    done: true,
    notRequired: true,
  });
  expect(calendar.stored.prompts).toEqual([{ kind: "last_meeting" }]);
});
