import { randomUUID } from "node:crypto";
import {
  describeProblem,
  type EventInput,
  eventSchema,
  type FieldProblems,
  type IsoDate,
  normalizeProfile,
  type Problem,
  type Profile,
  profileSchema,
  validateInput,
} from "@jalon/contract";
import type { NewCorporation } from "../../corporations/create.ts";
import { buildEvent, findEventProblems } from "../../events/edits.ts";
import type { Field, FieldMessages, RowValues } from "../columns.ts";
import { ROW_MESSAGES } from "../messages.ts";
import { localizeText } from "../text.ts";
import type { ParsedCells } from "./merge-columns.ts";

/** Keeps a field's first problem: a cell that cannot be parsed is not also reported as missing. */
export function addProblem(problems: FieldMessages, field: Field, problem: Problem): void {
  if (problems.has(field)) return;
  const message = localizeText((language) => describeProblem(problem, language));
  problems.set(field, message);
}

function validateProfile({ values, problems }: ParsedCells, today: IsoDate): Profile | undefined {
  const result = validateInput(profileSchema, values, { today });
  if (!result.problems) return normalizeProfile(result.value);
  for (const [path, problem] of Object.entries(result.problems)) {
    const field = path.replace(/\[.*/, "") as Field;
    // The schema reports a missing year end twice, as a month and as a day.
    const isYearEndMissing = field.startsWith("fiscalYearEnd") && problem === "required";
    if (!isYearEndMissing) addProblem(problems, field, problem);
    else if (!problems.has("fiscalYearEndMonth")) addProblem(problems, "yearEnd", problem);
  }
  return undefined;
}

/** Year-end changes come first, because they decide which year ends a meeting can be for. */
function listEventInputs({ yearEndChanges, lastAnnualMeeting, meetingYearEnd }: RowValues): EventInput[] {
  const changes = [...new Set(yearEndChanges)].map((date): EventInput => ({ type: "fye_change", date }));
  if (lastAnnualMeeting === undefined) return changes;
  return [...changes, { type: "annual_meeting", date: lastAnnualMeeting, forYearEnd: meetingYearEnd }];
}

/** Adds the event to `corporation` under the rules of the event routes, or returns its problems. */
function addEvent(corporation: NewCorporation, input: EventInput, today: IsoDate): FieldProblems | undefined {
  const { problems } = validateInput(eventSchema, input, { today });
  if (problems) return problems;
  const event = buildEvent(randomUUID(), corporation.id, input);
  const eventProblems = findEventProblems(corporation, event);
  if (!eventProblems) corporation.events.push(event);
  return eventProblems;
}

/** Returns the corporation that `cells` describe, or undefined after adding to `cells.problems`. */
export function validateRow(cells: ParsedCells, today: IsoDate): NewCorporation | undefined {
  const { values, problems } = cells;
  const profile = validateProfile(cells, today);
  if (!profile) return undefined;
  const corporation: NewCorporation = {
    id: randomUUID(),
    profile,
    events: [],
    archived: values.archived ?? false,
  };
  for (const input of listEventInputs(values)) {
    const { date, forYearEnd } = addEvent(corporation, input, today) ?? {};
    if (date)
      addProblem(problems, input.type === "fye_change" ? "yearEndChanges" : "lastAnnualMeeting", date);
    if (forYearEnd) addProblem(problems, "meetingYearEnd", forYearEnd);
  }
  if (values.meetingYearEnd && !values.lastAnnualMeeting)
    addProblem(problems, "lastAnnualMeeting", "required");
  return problems.size === 0 ? corporation : undefined;
}

/** Flags the blanks that the form insists on, and the answers that have no effect. */
export function listWarnings(profile: Profile): FieldMessages {
  const { jurisdiction, headOffice, taxAccounts, gstPeriod } = profile;
  const hasSalesTax = taxAccounts.includes("GST_HST") || taxAccounts.includes("QST");
  const warnings: FieldMessages = new Map();
  if (jurisdiction === "CA_FED" && !headOffice) warnings.set("headOffice", ROW_MESSAGES.blankHeadOffice);
  if (hasSalesTax && !gstPeriod) warnings.set("gstPeriod", ROW_MESSAGES.blankGstPeriod);
  if (!hasSalesTax && gstPeriod) warnings.set("gstPeriod", ROW_MESSAGES.frequencyWithoutAccount);
  for (const field of ["payrollRemitter", "quebecPayroll"] as const) {
    if (profile[field] && !taxAccounts.includes("PAYROLL"))
      warnings.set(field, ROW_MESSAGES.frequencyWithoutAccount);
  }
  return warnings;
}
