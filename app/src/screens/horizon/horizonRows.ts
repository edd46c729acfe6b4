import { type Frequency, getHorizonEnd, groupBy, type IsoDate } from "@jalon/contract";
import { getIsoMonth, type IsoMonth } from "../../components/charts/horizonGeometry";
import type { ObligationWithRule } from "../../utils/obligationWithRule";

interface HorizonSections {
  /** Overdue, or due within the twelve months. */
  current: ObligationWithRule[];
  later: ObligationWithRule[];
  /** Done and past their due date, latest first. */
  history: ObligationWithRule[];
}

export interface HorizonRowData {
  obligation: ObligationWithRule;
  /** The rest of the series, when `obligation` is its next occurrence. */
  laterOccurrences: ObligationWithRule[];
  /** The row was revealed by expanding its series. */
  isNested: boolean;
}

export type SummaryFilter = "overdue" | "open" | "busiest";

export interface HorizonSummary extends Record<SummaryFilter, ObligationWithRule[]> {
  busiestMonth: IsoMonth | null;
}

const SERIES_FREQUENCIES: Frequency[] = ["monthly", "twice_monthly", "four_times_monthly"];

/** Neither done nor overdue. */
function isComingDue({ status }: ObligationWithRule): boolean {
  return status !== "done" && status !== "overdue";
}

/** A stated period shorter than a week is "due_soon" before it opens. */
function isOpenNow({ status, openDate }: ObligationWithRule, today: IsoDate): boolean {
  return (status === "open" || status === "due_soon") && (openDate === null || openDate <= today);
}

/** Splits `obligations`, which are sorted by due date. */
export function splitSections(obligations: ObligationWithRule[], today: IsoDate): HorizonSections {
  const endDate = getHorizonEnd(today);
  const sections = groupBy(obligations, ({ status, dueDate }): keyof HorizonSections => {
    if (status === "done" && dueDate < today) return "history";
    return dueDate > endDate ? "later" : "current";
  });
  return {
    current: sections.get("current") ?? [],
    later: sections.get("later") ?? [],
    history: (sections.get("history") ?? []).reverse(),
  };
}

/** Returns one row per obligation, except that a series is collapsed into its next occurrence until it is expanded. */
export function buildRows(
  obligations: ObligationWithRule[],
  expandedRuleCodes: readonly string[],
): HorizonRowData[] {
  const seriesByRuleCode = groupBy(
    obligations.filter(
      (obligation) => isComingDue(obligation) && SERIES_FREQUENCIES.includes(obligation.rule.frequency),
    ),
    (obligation) => obligation.ruleCode,
  );
  const seriesMembers = new Set([...seriesByRuleCode.values()].flat());

  return obligations.flatMap((obligation): HorizonRowData[] => {
    if (!seriesMembers.has(obligation)) return [{ obligation, laterOccurrences: [], isNested: false }];
    const series = seriesByRuleCode.get(obligation.ruleCode) ?? [];
    if (obligation !== series[0]) return [];
    const laterOccurrences = series.slice(1);
    const revealed = expandedRuleCodes.includes(obligation.ruleCode) ? laterOccurrences : [];
    return [
      { obligation, laterOccurrences, isNested: false },
      ...revealed.map((occurrence) => ({ obligation: occurrence, laterOccurrences: [], isNested: true })),
    ];
  });
}

function groupByDueMonth(obligations: ObligationWithRule[]): Map<IsoMonth, ObligationWithRule[]> {
  return groupBy(obligations.filter(isComingDue), ({ dueDate }) => getIsoMonth(dueDate));
}

/** Counts the deadlines of each month that are neither done nor overdue. */
export function countByMonth(obligations: ObligationWithRule[]): Map<IsoMonth, number> {
  return new Map([...groupByDueMonth(obligations)].map(([month, group]) => [month, group.length]));
}

/** Of equally busy months, the earliest is reported. */
export function summarizeHorizon(obligations: ObligationWithRule[], today: IsoDate): HorizonSummary {
  const monthGroups = [...groupByDueMonth(obligations)];
  const maxCount = Math.max(...monthGroups.map(([, group]) => group.length));
  const [busiestMonth, busiest] = monthGroups.find(([, group]) => group.length === maxCount) ?? [null, []];
  return {
    overdue: obligations.filter(({ status }) => status === "overdue"),
    open: obligations.filter((obligation) => isOpenNow(obligation, today)),
    busiest,
    busiestMonth,
  };
}
