import type {
  AssumedField,
  Authority,
  Category,
  Grade,
  IsoDate,
  Jurisdiction,
  Localized,
  Prompt,
  RuleKind,
} from "@jalon/contract";
import type { BusinessCalendar } from "../business-days.ts";
import type { Facts } from "../facts.ts";
import type { Citation } from "./citations.ts";
import type { Condition } from "./conditions.ts";
import type { Limit } from "./offsets.ts";
import type { Occurrence, Schedule } from "./schedules.ts";

/** A rule as its author writes it. Several entries may share a code if no occurrence falls under two of them. */
export interface RuleEntry {
  code: string;
  /** Raised with each change to the rule's dates or scope. Default: 1. */
  version?: number;
  /** Default: "filing". */
  kind?: RuleKind;
  /** Default: the rule set's. */
  category?: Category;
  title: Localized;
  appliesTo: Condition;
  /** Inclusive bounds on the last day of an occurrence. */
  inForce?: { from?: IsoDate; until?: IsoDate };
  schedule: Schedule;
  isExempt?: (facts: Facts, occurrence: Occurrence, statutoryDate: IsoDate) => boolean;
  /** The opening day that a source states. Without one the obligation is "measured". */
  opens?: Limit;
  /** The earliest limit gives the statutory date. */
  due: Limit[];
  /** Set only where the authority itself says that a date moves off a weekend or holiday. */
  getBusinessCalendar?: (facts: Facts) => BusinessCalendar;
  /** A second official source's date, shown whenever it is the earlier one. */
  earlierDate?: { limit: Limit; source: Citation };
  /** Profile fields whose defaults affect the obligation. */
  assumes?: AssumedField[];
  /** Asked of every corporation, whether or not `appliesTo` matches. */
  prompt?: { when: Condition; ask: Prompt };
  /** Asked once the deadline of a one-off rule has passed. */
  promptWhenPast?: Prompt;
  filedWith: Authority;
  ifMissed: Localized;
  note?: Localized;
  dateGrade: Grade;
  sources: Citation[];
}

export interface RuleSet {
  jurisdiction: Jurisdiction;
  category: Category;
  checkedOn: IsoDate;
}

export interface RuleDefinition extends RuleEntry, RuleSet {
  version: number;
  kind: RuleKind;
  category: Category;
}

export function defineRules(ruleSet: RuleSet, entries: RuleEntry[]): RuleDefinition[] {
  return entries.map((entry) => ({ version: 1, kind: "filing", ...ruleSet, ...entry }));
}
