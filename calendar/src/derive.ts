import { getHorizonEnd, type IsoDate } from "@jalon/contract";
import { addDays, compareDates, getLaterDate, memoize } from "./dates.ts";
import { computeDeadline, type Deadline } from "./deadline.ts";
import type { Facts } from "./facts.ts";
import type { FiniteSchedule, RecurringSchedule, RuleDefinition } from "./vocabulary/index.ts";

/** Inclusive bounds on due dates. */
export interface DateRange {
  from: IsoDate;
  through: IsoDate;
  /** How many deadlines after `through` are included. A series with none in the range gives at least one. */
  extraCount: number;
}

/**
 * Upper bounds on the days from the end of an occurrence to its due date, which tell how far back a
 * series is searched. A property test holds every rule to them.
 */
export const MAX_LAG_DAYS = { yearly: 195, shorter: 40 };

function deriveFiniteSeries(rule: RuleDefinition, schedule: FiniteSchedule, facts: Facts): Deadline[] {
  const { from, until } = rule.inForce ?? {};
  const deadlines: Deadline[] = [];
  for (const occurrence of schedule.listOccurrences(facts)) {
    if ((from && occurrence.end < from) || (until && occurrence.end > until)) continue;
    const deadline = computeDeadline(rule, facts, occurrence);
    if (!rule.isExempt?.(facts, occurrence, deadline.statutoryDate)) deadlines.push(deadline);
  }
  return deadlines;
}

function deriveRecurringSeries(
  rule: RuleDefinition,
  schedule: RecurringSchedule,
  facts: Facts,
  range: DateRange,
): Deadline[] {
  const { from, until } = rule.inForce ?? {};
  const lagDays = schedule.frequency === "yearly" ? MAX_LAG_DAYS.yearly : MAX_LAG_DAYS.shorter;
  const searchStart = addDays(range.from, -lagDays);
  const deadlines: Deadline[] = [];
  let searchDate = from ? getLaterDate(searchStart, from) : searchStart;
  let extraCount = 0;
  for (;;) {
    const occurrence = schedule.findOccurrence(facts, searchDate);
    const hasEnoughExtras = deadlines.length > 0 && extraCount >= range.extraCount;
    if ((until && occurrence.end > until) || (hasEnoughExtras && occurrence.end > range.through)) break;
    searchDate = addDays(occurrence.end, 1);
    const deadline = computeDeadline(rule, facts, occurrence);
    if (deadline.dueDate < range.from || rule.isExempt?.(facts, occurrence, deadline.statutoryDate)) continue;
    if (deadline.dueDate > range.through) {
      if (hasEnoughExtras) break;
      extraCount++;
    }
    deadlines.push(deadline);
  }
  return deadlines;
}

/**
 * Returns the deadlines of an applicable `rule`, ascending. A recurring rule gives those in `range`;
 * any other rule gives all that it has.
 */
export function deriveSeries(rule: RuleDefinition, facts: Facts, range: DateRange): Deadline[] {
  const { schedule } = rule;
  return "findOccurrence" in schedule
    ? deriveRecurringSeries(rule, schedule, facts, range)
    : deriveFiniteSeries(rule, schedule, facts);
}

export function compareDeadlines(first: Deadline, second: Deadline): number {
  return compareDates(first.dueDate, second.dueDate);
}

const getCachedHorizonEnd = memoize(getHorizonEnd);

/** Returns what is due within twelve months, and each rule's next deadline where that is later, ascending. */
export function deriveUpcomingDeadlines(rules: readonly RuleDefinition[], facts: Facts): Deadline[] {
  const range = { from: facts.today, through: getCachedHorizonEnd(facts.today), extraCount: 0 };
  const deadlines: Deadline[] = [];
  for (const rule of rules) {
    if (!rule.appliesTo(facts)) continue;
    for (const deadline of deriveSeries(rule, facts, range)) {
      const isFirstOfRule = deadlines.at(-1)?.ruleCode !== rule.code;
      if (deadline.dueDate >= range.from && (deadline.dueDate <= range.through || isFirstOfRule))
        deadlines.push(deadline);
    }
  }
  return deadlines.sort(compareDeadlines);
}
