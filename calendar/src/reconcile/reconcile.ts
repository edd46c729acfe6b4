import type { IsoDate, Profile, Prompt } from "@jalon/contract";
import { addDays, compareDates, getLaterDate } from "../dates.ts";
import { collectFacts, type Facts } from "../facts.ts";
import { listPrompts } from "../prompts.ts";
import { RULE_DEFINITIONS } from "../rules/index.ts";
import type { RuleDefinition } from "../vocabulary/index.ts";
import { applyMeetingEvent } from "./meetings.ts";
import { reconcileSeries, suspendSeries } from "./reconcile-series.ts";
import { collectSeries, listBegunDeadlines, type Series } from "./series.ts";
import { type CalendarState, trackDeadline, type TrackedObligation } from "./tracked-obligation.ts";

export interface ReconcileOptions {
  today: IsoDate;
  createId: () => string;
  /** When only time has passed, the day of the last reconciliation: deadlines missed since then are overdue. */
  trackedSince?: IsoDate;
  /** The event that was just recorded, edited or deleted. */
  changedEventId?: string;
  /** The profile that was just replaced. */
  previousProfile?: Profile;
  rules?: readonly RuleDefinition[];
}

export interface Reconciliation {
  /** By due date. A row that did not change is the same object as in the input. */
  obligations: TrackedObligation[];
  prompts: Prompt[];
  /** The first day on which the passing of time changes the result; null if it never does. */
  nextRollDate: IsoDate | null;
}

function compareObligations(first: TrackedObligation, second: TrackedObligation): number {
  return compareDates(first.dueDate, second.dueDate) || first.ruleCode.localeCompare(second.ruleCode);
}

/** A meeting closed as not required leaves no meeting to count the next one from. */
function lacksPendingMeeting(allSeries: Series[], delegatedRules: readonly string[]): boolean {
  const meetingRows = allSeries
    .filter((series) => series.kind === "meeting" && series.deadlines.length > 0)
    .filter((series) => !delegatedRules.includes(series.ruleCode))
    .flatMap((series) => series.rows);
  return meetingRows.length > 0 && meetingRows.every((row) => row.isDone);
}

function collectPrompts(
  state: CalendarState,
  rules: readonly RuleDefinition[],
  facts: Facts,
  allSeries: Series[],
): Prompt[] {
  if (state.archived) return [];
  const prompts = listPrompts(rules, facts);
  const isMeetingAsked = prompts.some((prompt) => prompt.kind === "last_meeting");
  return !isMeetingAsked && lacksPendingMeeting(allSeries, state.delegatedRules)
    ? [...prompts, { kind: "last_meeting" }]
    : prompts;
}

/** Brings stored obligations in line with what the rules derive from the profile and events. */
export function reconcileCalendar(state: CalendarState, options: ReconcileOptions): Reconciliation {
  const {
    today,
    createId,
    trackedSince = today,
    changedEventId,
    previousProfile,
    rules = RULE_DEFINITIONS,
  } = options;
  const facts = collectFacts(state.profile, state.events, today);
  const allSeries = collectSeries(rules, facts, state.obligations);
  const context = { facts, trackedSince, changedEventId, createId };
  const rollDates: IsoDate[] = [];
  for (const series of allSeries) {
    if (changedEventId !== undefined) series.rows = applyMeetingEvent(series, facts, changedEventId);
    // Prompts and other rules can depend on a one-off deadline having passed.
    const oneOffDate = series.frequency === "once" ? series.deadlines[0]?.dueDate : undefined;
    if (oneOffDate && oneOffDate >= today) rollDates.push(addDays(oneOffDate, 1));
    if (previousProfile && series.deadlines.length === 0) {
      const deadlines = listBegunDeadlines(series, rules, collectFacts(previousProfile, state.events, today));
      series.rows = [
        ...series.rows,
        ...deadlines.map((deadline) => trackDeadline(deadline, createId(), false)),
      ];
    }
    if (state.archived || state.delegatedRules.includes(series.ruleCode)) {
      series.rows = suspendSeries(series, context);
      continue;
    }
    const { rows, nextRollDate } = reconcileSeries(series, context);
    series.rows = rows;
    if (nextRollDate) rollDates.push(nextRollDate);
  }
  const [firstRollDate] = rollDates.sort();
  return {
    obligations: allSeries.flatMap((series) => series.rows).sort(compareObligations),
    prompts: collectPrompts(state, rules, facts, allSeries),
    nextRollDate: firstRollDate && !state.archived ? getLaterDate(firstRollDate, addDays(today, 1)) : null,
  };
}
