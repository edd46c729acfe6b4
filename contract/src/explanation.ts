import type { IsoDate } from "./date.ts";

/** "same_day" keeps the day number (30 November + 6 = 30 May); "month_end" keeps a month end (31 May). */
export type MonthCounting = "same_day" | "month_end";

/** An operation that the engine applied; `date` is its result. Each limit starts with an "anchor" step. */
export type Step = { date: IsoDate } & (
  | { kind: "anchor"; /** Index into `Rule.anchorLabels`. */ anchorIndex: number }
  | { kind: "add_days"; count: number }
  | { kind: "add_business_days"; count: number }
  | { kind: "add_months"; count: number; counting: MonthCounting }
  /** The last day of the month `monthsLater` months on; 0 is the same month. */
  | { kind: "end_of_month"; monthsLater: number }
  /** Day `day` of the month `monthsLater` months on; 0 is the same month. */
  | { kind: "day_of_month"; day: number; monthsLater: number }
  /** 31 December of the following calendar year. */
  | { kind: "end_of_next_year" }
  /** The last day of the instalment month or quarter, or of the fiscal year, that the obligation covers. */
  | { kind: "end_of_period" }
  /** The earliest of the preceding limits. */
  | { kind: "earliest_limit" }
  /** The move from the statutory date to the next business day. */
  | { kind: "next_business_day"; reason: "weekend" | "holiday" }
);

export type AssumedField =
  | "headOffice"
  | "establishments"
  | "firstYearEnd"
  | "leapYearEndsOn29"
  | "balanceDueMonths"
  | "incomeTaxInstalments"
  | "quebecInstalments"
  | "albertaInstalments"
  | "gstPeriod"
  | "gstCalendarYear"
  | "gstInstalments"
  | "payrollRemitter"
  | "quebecPayroll"
  | "extras";

/** An unanswered profile field whose default the obligation depends on. */
export interface Assumption {
  field: AssumedField;
  /** The default used. For a list field, the assumed member ("QC", "CNESST"); null for an unknown head office. */
  value: string | number | boolean | null;
}

export interface Explanation {
  /** Index into `Rule.anchorLabels` of the anchor that gave the date. */
  anchorIndex: number;
  steps: Step[];
  assumptions: Assumption[];
}
