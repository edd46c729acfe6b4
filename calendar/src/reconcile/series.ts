import { type Frequency, getHorizonEnd, groupBy, type IsoDate, type RuleKind } from "@jalon/contract";
import { addDays, getEarlierDate, getLaterDate } from "../dates.ts";
import type { Deadline } from "../deadline.ts";
import { compareDeadlines, type DateRange, deriveSeries } from "../derive.ts";
import type { Facts } from "../facts.ts";
import type { RuleDefinition } from "../vocabulary/index.ts";
import { HALF_PERIOD_DAYS, matchObligations } from "./match.ts";
import type { TrackedObligation } from "./tracked-obligation.ts";

/** The stored rows of one rule, and what the rule derives now. */
export interface Series {
  ruleCode: string;
  kind: RuleKind;
  frequency: Frequency;
  rows: TrackedObligation[];
  /** Ascending; empty when the rule no longer applies. */
  deadlines: Deadline[];
}

/** Covers the horizon, any row done in advance, and two periods before today or the oldest open row. */
function getDerivationRange({ rows, frequency }: Series, today: IsoDate): DateRange {
  const halfPeriod = HALF_PERIOD_DAYS[frequency] + 1;
  let from = today;
  let through = getHorizonEnd(today);
  for (const row of rows) {
    if (row.isDone) through = getLaterDate(through, addDays(row.dueDate, halfPeriod));
    else from = getEarlierDate(from, row.dueDate);
  }
  // The first deadline beyond may be listed under "Later"; the second then tells when to roll next.
  return { from: addDays(from, -4 * halfPeriod), through, extraCount: 2 };
}

/** Returns one series for each rule that applies or has stored rows. */
export function collectSeries(
  rules: readonly RuleDefinition[],
  facts: Facts,
  rows: readonly TrackedObligation[],
): Series[] {
  const rowsByRule = groupBy(rows, (row) => row.ruleCode);
  const seriesByRule = new Map<string, Series>();
  for (const rule of rules) {
    const isApplicable = rule.appliesTo(facts);
    if (!isApplicable && !rowsByRule.has(rule.code)) continue;
    const series = seriesByRule.get(rule.code) ?? {
      ruleCode: rule.code,
      kind: rule.kind,
      frequency: rule.schedule.frequency,
      rows: rowsByRule.get(rule.code) ?? [],
      deadlines: [],
    };
    seriesByRule.set(rule.code, series);
    if (!isApplicable) continue;
    const deadlines = deriveSeries(rule, facts, getDerivationRange(series, facts.today));
    series.deadlines = series.deadlines.concat(deadlines).sort(compareDeadlines);
  }
  const unknownCode = [...rowsByRule.keys()].find((code) => !seriesByRule.has(code));
  if (unknownCode)
    throw new Error(`Stored obligations use the rule code "${unknownCode}", which the library lacks`);
  return [...seriesByRule.values()];
}

/**
 * For a rule that has just ceased to apply, returns the deadlines that have no row yet although their period
 * has begun: a payroll closed in January owes a T4 that is more than twelve months away.
 */
export function listBegunDeadlines(
  series: Series,
  rules: readonly RuleDefinition[],
  previousFacts: Facts,
): Deadline[] {
  const definitions = rules.filter((rule) => rule.code === series.ruleCode);
  const deadlines = collectSeries(definitions, previousFacts, series.rows).flatMap(
    (previous) => previous.deadlines,
  );
  const matches = matchObligations(series.rows, deadlines, series.frequency, previousFacts.fiscalCalendar);
  const { today } = previousFacts;
  return deadlines.filter(
    (deadline) => !matches.has(deadline) && deadline.periodStart <= today && deadline.dueDate >= today,
  );
}
