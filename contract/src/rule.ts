import type { IsoDate } from "./date.ts";
import type { Jurisdiction } from "./jurisdiction.ts";
import type { Language, Localized } from "./language.ts";

export const CATEGORIES = ["corporate", "income_tax", "sales_tax", "payroll"] as const;
export type Category = (typeof CATEGORIES)[number];

/** A "meeting" is done only through an `annual_meeting` event, which also completes that year's "statements". */
export type RuleKind = "filing" | "payment" | "record" | "meeting" | "statements";

export type Frequency =
  "once" | "per_event" | "yearly" | "quarterly" | "monthly" | "twice_monthly" | "four_times_monthly";

/** How far a fact was checked: against the official text (A), a secondary source (B), or not at all (C). */
export type Grade = "A" | "B" | "C";

/** Official text loaded by `npm run law:import`. */
export interface Wording {
  /** One line per paragraph. */
  text: string;
  /** Address of the copy that was read, which may be a mirror; null if it was not recorded. */
  copyUrl: string | null;
  /** The date of that copy as `YYYY-MM-DD`, or its year alone. */
  copyDate: string | null;
  /** The date to which the publisher states that the text is current. */
  currentTo: IsoDate | null;
}

export interface Source {
  /** Identifies the passage across the library; rules that cite the same passage share it. */
  id: string;
  kind: "statute" | "regulation" | "agency";
  /** Title of the act, regulation or page. An instrument with no official French keeps its English title. */
  instrument: Localized;
  /** Chapter reference ("R.S.C. 1985, c. C-44"), or the publisher of an agency statement. */
  reference: Localized;
  /** "s. 263" and "art. 263"; null where no section is known. */
  pinpoint: Localized | null;
  /** Grade of the citation itself, which can differ from the rule's `dateGrade`. */
  grade: Grade;
  url: Localized;
  officialLanguages: Language[];
  summary: Localized;
  /** The attribution that the publisher requires beside a quotation. */
  credit: Localized | null;
  wording: Partial<Localized<Wording>>;
}

/** Returns "Canada Business Corporations Act, s. 263". */
export function formatCitation({ instrument, pinpoint }: Source, language: Language): string {
  return pinpoint ? `${instrument[language]}, ${pinpoint[language]}` : instrument[language];
}

export interface Authority {
  name: Localized;
  channel: Localized;
  /** The filing page; null for a duty met in the corporation's own records. */
  url: Localized | null;
}

export interface Rule {
  code: string;
  version: number;
  jurisdiction: Jurisdiction;
  category: Category;
  kind: RuleKind;
  frequency: Frequency;
  title: Localized;
  /** One lower-case label per limit. */
  anchorLabels: Localized[];
  authority: Authority;
  consequence: Localized;
  /** A further fact about the duty's scope, such as an exemption. */
  note: Localized | null;
  dateGrade: Grade;
  checkedOn: IsoDate;
  sources: Source[];
  /** The source that gives an obligation's `earlierDate`. */
  earlierDateSourceId: string | null;
}

/** A duty that the calendar does not compute, listed under "Not covered". */
export interface Exclusion {
  code: string;
  description: Localized;
}
