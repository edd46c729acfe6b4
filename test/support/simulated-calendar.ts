import { randomUUID } from "node:crypto";
import { applyEdit, reconcileStoredCalendar, rollCalendar } from "../../server/src/calendars/recalculate.ts";
import { toCorporationCalendar } from "../../server/src/calendars/responses.ts";
import { buildEvent, recordEvent, removeEvent } from "../../server/src/events/edits.ts";
import { updateObligation } from "../../server/src/obligations/update.ts";
import { TODAY } from "./profiles.ts";

/** Drives one corporation through the server's own recalculation, in memory. */
export class SimulatedCalendar {
  constructor(profile, events = [], today = TODAY) {
    this.today = today;
    const corporation = {
      id: randomUUID(),
      profile,
      events,
      archived: false,
      delegatedRules: [],
      obligations: [],
    };
    this.stored = reconcileStoredCalendar(
      { ...corporation, createdAt: new Date(0), updatedAt: new Date(0) },
      { today },
    );
  }

  applyEdit(edit) {
    const { after, changes } = applyEdit(this.stored, edit, this.today, new Date(0));
    this.stored = after;
    return changes;
  }

  advanceTo(today) {
    this.today = today;
    this.stored = rollCalendar(this.stored, today);
  }

  editProfile(overrides) {
    return this.applyEdit(({ profile }) => ({ profile: { ...profile, ...overrides } }));
  }

  setArchived(archived) {
    return this.applyEdit(() => ({ archived }));
  }

  /** Returns the event's id. */
  saveEvent({ id = randomUUID(), ...input }) {
    this.applyEdit((calendar) => recordEvent(calendar, buildEvent(id, calendar.id, input)));
    return id;
  }

  deleteEvent(eventId) {
    return this.applyEdit((calendar) => removeEvent(calendar, eventId));
  }

  updateObligation(obligationId, update) {
    return this.applyEdit((calendar, today) => updateObligation(calendar, obligationId, update, today));
  }

  /** Returns the rows that the API would show, unconfirmed ones included, by due date. */
  listRows(ruleCode) {
    const { obligations, unconfirmed } = toCorporationCalendar(this.stored, this.today);
    const rows = [...unconfirmed, ...obligations].sort((first, second) =>
      first.dueDate.localeCompare(second.dueDate),
    );
    return rows.filter((row) => ruleCode === undefined || row.ruleCode === ruleCode);
  }

  /** Returns "2027-06-30 upcoming" for each row of a rule. */
  describeRows(ruleCode) {
    return this.listRows(ruleCode).map((row) => `${row.dueDate} ${row.status}`);
  }

  findId(ruleCode, dueDate) {
    return this.listRows(ruleCode).find((row) => row.dueDate === dueDate).id;
  }
}
