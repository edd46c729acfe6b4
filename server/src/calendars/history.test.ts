import { collectFacts, deriveUpcomingDeadlines, getRule, isPending, RULE_DEFINITIONS } from "@jalon/calendar";
import { shiftDate } from "@jalon/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  eventLists,
  eventTypes,
  PROFILE_FIELDS,
  profiles,
  SEED,
  yearEnds,
} from "../../../test/support/arbitraries.ts";
import { TODAY } from "../../../test/support/profiles.ts";
import { SimulatedCalendar } from "../../../test/support/simulated-calendar.ts";

function generateAction(kind, fields) {
  return fc.record({ kind: fc.constant(kind), ...fields });
}

const profileEdits = fc.oneof(
  yearEnds,
  fc.oneof(...Object.entries(PROFILE_FIELDS).map(([field, values]) => fc.record({ [field]: values }))),
);

const actions = fc.oneof(
  generateAction("advance", { dayCount: fc.integer({ min: 1, max: 500 }) }),
  generateAction("edit", { overrides: profileEdits }),
  generateAction("archive", { archived: fc.boolean() }),
  generateAction("addEvent", { type: eventTypes, daysAgo: fc.nat(600) }),
  generateAction("moveEvent", { index: fc.nat(), daysAgo: fc.nat(600) }),
  generateAction("deleteEvent", { index: fc.nat() }),
  generateAction("markDone", { index: fc.nat() }),
);

/** Applies `action`, and returns the id of the event that it recorded, moved or deleted. */
function applyAction(calendar, { kind, ...action }) {
  const { events, profile } = calendar.stored;
  const event = events[action.index % events.length];
  const date = [shiftDate(calendar.today, -(action.daysAgo ?? 0)), profile.incorporationDate].sort()[1];
  const fileableRows = calendar
    .listRows()
    .filter((row) => row.status !== "done" && getRule(row.ruleCode).kind !== "meeting");
  const row = fileableRows[action.index % fileableRows.length];
  if (kind === "advance") calendar.advanceTo(shiftDate(calendar.today, action.dayCount));
  if (kind === "edit") calendar.editProfile(action.overrides);
  if (kind === "archive") calendar.setArchived(action.archived);
  if (kind === "markDone" && row) calendar.updateObligation(row.id, { done: true });
  if (kind === "addEvent") return calendar.saveEvent({ type: action.type, date });
  if (kind === "moveEvent" && event) return calendar.saveEvent({ ...event, date });
  if (kind === "deleteEvent" && event) calendar.deleteEvent(event.id);
  return kind === "deleteEvent" ? event?.id : undefined;
}

/** Runs random histories and calls `check` after each action. */
function assertAfterEachAction(check) {
  const property = fc.property(
    profiles,
    fc.array(actions, { minLength: 10, maxLength: 20 }),
    (profile, history) => {
      const calendar = new SimulatedCalendar(profile);
      for (const action of history) {
        const { stored: before, today: previousDay } = calendar;
        const eventId = applyAction(calendar, action);
        check({ before, after: calendar.stored, previousDay, today: calendar.today, eventId, calendar });
      }
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 100 });
}

function listOverdue({ obligations }, today) {
  return obligations.filter(
    (row) => !row.isDone && !row.isUnconfirmed && row.dueDate < (row.suspendedOn ?? today),
  );
}

/** Events are the only truth about meetings, and each event starts its own notices. */
function isGovernedByEvent(row, eventId) {
  return (
    eventId !== undefined &&
    (row.eventId === eventId || ["meeting", "statements"].includes(getRule(row.ruleCode).kind))
  );
}

/** Statements belong to a year end, whichever meeting they are counted from. */
function getFilingKey({ ruleCode, anchorDate, eventId, periodEnd }) {
  return `${ruleCode} ${getRule(ruleCode).kind === "statements" ? anchorDate : (eventId ?? periodEnd)}`;
}

describe("no history of edits, events, archiving and passing days", () => {
  test("loses or changes a done filing", () => {
    assertAfterEachAction(({ before, after, eventId }) => {
      const doneRows = before.obligations.filter((row) => row.isDone && row.completedByEventId !== eventId);
      expect(doneRows.filter((row) => !after.obligations.includes(row))).toEqual([]);
    });
  });

  test("doubles a filing", () => {
    assertAfterEachAction(({ after }) => {
      const rows = after.obligations.filter((row) => getRule(row.ruleCode).kind !== "meeting" || !row.isDone);
      const keys = rows.map(getFilingKey).sort();
      expect(keys.filter((key, index) => key === keys[index + 1])).toEqual([]);
    });
  });

  test("loses an overdue filing", () => {
    assertAfterEachAction(({ before, after, previousDay, eventId }) => {
      const owedIds = new Set(after.obligations.filter((row) => !row.isUnconfirmed).map((row) => row.id));
      expect(
        listOverdue(before, previousDay).filter(
          (row) => !owedIds.has(row.id) && !isGovernedByEvent(row, eventId),
        ),
      ).toEqual([]);
    });
  });

  test("makes a false overdue", () => {
    assertAfterEachAction(({ before, after, previousDay, today, eventId }) => {
      const knownIds = new Set(listOverdue(before, previousDay).map((row) => row.id));
      const newRows = listOverdue(after, today).filter(
        (row) => !knownIds.has(row.id) && !isGovernedByEvent(row, eventId),
      );
      expect(newRows.filter((row) => before.archived || row.dueDate < previousDay)).toEqual([]);
    });
  });

  test("leaves out a deadline that the engine derives", () => {
    assertAfterEachAction(({ after, today }) => {
      const deadlines = after.archived
        ? []
        : deriveUpcomingDeadlines(RULE_DEFINITIONS, collectFacts(after.profile, after.events, today));
      const pendingKeys = new Set(
        after.obligations.filter(isPending).map((row) => `${row.ruleCode} ${row.dueDate}`),
      );
      const missingCodes = deadlines
        .filter((deadline) => !pendingKeys.has(`${deadline.ruleCode} ${deadline.dueDate}`))
        .map((deadline) => deadline.ruleCode);
      const doneCodes = after.obligations.filter((row) => row.isDone).map((row) => row.ruleCode);
      const countCode = (codes, code) => codes.filter((candidate) => candidate === code).length;
      expect(
        missingCodes.filter((code) => countCode(missingCodes, code) > countCode(doneCodes, code)),
      ).toEqual([]);
    });
  });

  test("leaves anything for a second recalculation to change", () => {
    assertAfterEachAction(({ after, calendar }) => {
      calendar.editProfile({});
      expect(calendar.stored.obligations.filter((row) => !after.obligations.includes(row))).toEqual([]);
      expect(calendar.stored.obligations).toHaveLength(after.obligations.length);
    });
  });
});

test("rolling day by day for three years equals one jump", () => {
  const dayCount = 1096;
  const property = fc.property(profiles, eventLists, (profile, events) => {
    const [daily, jumping] = [new SimulatedCalendar(profile, events), new SimulatedCalendar(profile, events)];
    for (let offset = 1; offset <= dayCount; offset++) daily.advanceTo(shiftDate(TODAY, offset));
    jumping.advanceTo(shiftDate(TODAY, dayCount));
    const omitIds = ({ stored }) => [
      stored.prompts,
      stored.obligations.map(({ id, ...row }) => JSON.stringify(row)).sort(),
    ];
    expect(omitIds(daily)).toEqual(omitIds(jumping));
  });
  fc.assert(property, { seed: SEED, numRuns: 20 });
});
