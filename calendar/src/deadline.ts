import type { Explanation, IsoDate, Step } from "@jalon/contract";
import { listAssumptions } from "./assumptions.ts";
import { getEarlierDate, isWeekend } from "./dates.ts";
import type { Facts } from "./facts.ts";
import type { Limit, Occurrence, RuleDefinition } from "./vocabulary/index.ts";

/** The dates of one occurrence of a rule. */
export interface Deadline {
  ruleCode: string;
  ruleVersion: number;
  /** The event that started the count, if any. */
  eventId: string | null;
  /** The day from which the duty is owed. */
  periodStart: IsoDate;
  /** Identifies the occurrence within its series; instalments of one year share their `anchorDate`. */
  periodEnd: IsoDate;
  periodLabel: string;
  anchorDate: IsoDate;
  openDate: IsoDate | null;
  statutoryDate: IsoDate;
  dueDate: IsoDate;
  earlierDate: IsoDate | null;
  explanation: Explanation;
}

interface BindingLimit {
  anchorIndex: number;
  anchorDate: IsoDate;
  date: IsoDate;
  steps: Step[];
}

function evaluateLimit(limit: Limit | undefined, facts: Facts, occurrence: Occurrence): IsoDate | null {
  const anchorDate = limit?.anchor.getDate(occurrence, facts);
  if (anchorDate === undefined) return null;
  return limit?.offset?.(anchorDate, facts, occurrence).date ?? anchorDate;
}

/** Evaluates each limit of `rule` and returns the earliest, with the steps of all of them. */
function findBindingLimit(rule: RuleDefinition, facts: Facts, occurrence: Occurrence): BindingLimit {
  const steps: Step[] = [];
  let earliest: BindingLimit | undefined;
  let limitCount = 0;
  for (const [anchorIndex, { anchor, offset }] of rule.due.entries()) {
    const anchorDate = anchor.getDate(occurrence, facts);
    if (anchorDate === undefined) continue;
    limitCount++;
    steps.push({ kind: "anchor", anchorIndex, date: anchorDate });
    const step = offset?.(anchorDate, facts, occurrence);
    if (step) steps.push(step);
    const date = step?.date ?? anchorDate;
    if (!earliest || date < earliest.date) earliest = { anchorIndex, anchorDate, date, steps };
  }
  if (!earliest)
    throw new Error(`Rule ${rule.code} has no anchor for the occurrence ending ${occurrence.end}`);
  if (limitCount > 1) steps.push({ kind: "earliest_limit", date: earliest.date });
  return earliest;
}

export function computeDeadline(rule: RuleDefinition, facts: Facts, occurrence: Occurrence): Deadline {
  const { anchorIndex, anchorDate, date: statutoryDate, steps } = findBindingLimit(rule, facts, occurrence);
  const dueDate = rule.getBusinessCalendar?.(facts).findBusinessDayOnOrAfter(statutoryDate) ?? statutoryDate;
  if (dueDate !== statutoryDate) {
    steps.push({
      kind: "next_business_day",
      reason: isWeekend(statutoryDate) ? "weekend" : "holiday",
      date: dueDate,
    });
  }
  const openDate = evaluateLimit(rule.opens, facts, occurrence);
  const secondDate = evaluateLimit(rule.earlierDate?.limit, facts, occurrence);
  return {
    ruleCode: rule.code,
    ruleVersion: rule.version,
    eventId: occurrence.eventId ?? null,
    periodStart: openDate === null ? occurrence.start : getEarlierDate(occurrence.start, openDate),
    periodEnd: occurrence.end,
    periodLabel: rule.schedule.getLabel(occurrence, statutoryDate),
    anchorDate,
    openDate,
    statutoryDate,
    dueDate,
    earlierDate: secondDate !== null && secondDate < statutoryDate ? secondDate : null,
    explanation: { anchorIndex, steps, assumptions: listAssumptions(rule.assumes ?? [], facts, occurrence) },
  };
}

const COMPARED_FIELDS = [
  "ruleVersion",
  "eventId",
  "periodStart",
  "periodEnd",
  "periodLabel",
  "anchorDate",
  "openDate",
  "statutoryDate",
  "dueDate",
  "earlierDate",
] as const;

export function isSameDeadline(first: Deadline, second: Deadline): boolean {
  return (
    COMPARED_FIELDS.every((field) => first[field] === second[field]) &&
    JSON.stringify(first.explanation) === JSON.stringify(second.explanation)
  );
}
