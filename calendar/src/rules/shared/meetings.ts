import type { Authority, Grade, Jurisdiction, Localized } from "@jalon/contract";
import {
  AFTER_LATEST_MEETING,
  type Citation,
  countFrom,
  countMonths,
  EACH_FISCAL_YEAR,
  FISCAL_YEAR_END,
  getIncorporationDate,
  hasNoMeeting,
  INCORPORATION,
  isIncorporatedIn,
  LAST_MEETING,
  matchAll,
  occurOnce,
  type RuleEntry,
} from "../../vocabulary/index.ts";

export const OWN_RECORDS: Authority = {
  name: { en: "The corporation’s own records", fr: "Les livres de la société" },
  channel: { en: "Kept with the minute book", fr: "À conserver avec le livre des procès-verbaux" },
  url: null,
};

/** What the first and later meetings of one jurisdiction have in common. */
export interface MeetingTerms {
  jurisdiction: Jurisdiction;
  ifMissed: Localized;
  note?: Localized;
  dateGrade: Grade;
  sources: Citation[];
}

export const EIGHTEEN_MONTHS_FROM_INCORPORATION = countFrom(INCORPORATION, countMonths(18, "same_day"));
export const FIFTEEN_MONTHS_FROM_LAST_MEETING = countFrom(LAST_MEETING, countMonths(15, "same_day"));

/** Due 18 months after incorporation, until a meeting is recorded. */
export function defineFirstMeeting(code: string, { jurisdiction, ...terms }: MeetingTerms): RuleEntry {
  return {
    code,
    kind: "meeting",
    title: { en: "First annual meeting", fr: "Première assemblée annuelle" },
    appliesTo: matchAll(isIncorporatedIn(jurisdiction), hasNoMeeting),
    schedule: occurOnce(getIncorporationDate),
    due: [EIGHTEEN_MONTHS_FROM_INCORPORATION],
    promptWhenPast: { kind: "last_meeting" },
    filedWith: OWN_RECORDS,
    ...terms,
  };
}

/** Due 15 months after the latest recorded meeting. */
export function defineAnnualMeeting(code: string, { jurisdiction, ...terms }: MeetingTerms): RuleEntry {
  return {
    code,
    kind: "meeting",
    title: { en: "Annual meeting", fr: "Assemblée annuelle" },
    appliesTo: isIncorporatedIn(jurisdiction),
    schedule: AFTER_LATEST_MEETING,
    due: [FIFTEEN_MONTHS_FROM_LAST_MEETING],
    filedWith: OWN_RECORDS,
    ...terms,
  };
}

/**
 * The profile's `anniversaryDate` does not tell an amalgamation, which restarts the 18 months, from a
 * continuance, which does not. Counting from incorporation is never late.
 */
export const AMALGAMATION_NOTE: Localized = {
  en: "For an amalgamated corporation the 18 months run from the amalgamation, which gives a later date.",
  fr: "Pour une société issue d’une fusion, les 18 mois courent à partir de la fusion, ce qui donne une date plus tardive.",
};

/** Statements put to an annual meeting are at most six months old. */
export const FINANCIAL_STATEMENTS = {
  kind: "statements",
  title: { en: "Financial statements to shareholders", fr: "Présentation des états financiers" },
  schedule: EACH_FISCAL_YEAR,
  due: [countFrom(FISCAL_YEAR_END, countMonths(6, "same_day"))],
  assumes: ["firstYearEnd", "leapYearEndsOn29"],
  filedWith: OWN_RECORDS,
  note: {
    en: "This date is implied: the Act limits how old the statements put to the annual meeting may be.",
    fr: "Cette date est implicite : la loi limite l’ancienneté des états présentés à l’assemblée annuelle.",
  },
} satisfies Partial<RuleEntry>;

export const MEETING_SUMMARY: Localized = {
  en: "The first annual meeting falls within 18 months of the corporation’s creation, and each later one within 15 months of the one before.",
  fr: "La première assemblée annuelle a lieu dans les 18 mois de la création de la société, et chacune des suivantes dans les 15 mois de la précédente.",
};

export const STATEMENTS_SUMMARY: Localized = {
  en: "The financial statements put to an annual meeting cover a period that ended at most six months earlier.",
  fr: "Les états financiers présentés à l’assemblée annuelle portent sur une période terminée depuis six mois au plus.",
};

export const COURT_ORDERED_MEETING: Localized = {
  en: "A court may order the meeting to be held.",
  fr: "Un tribunal peut ordonner la tenue de l’assemblée.",
};

export const COURT_ORDERED_DISSOLUTION: Localized = {
  en: "After two years running without a meeting, the registrar or an interested person can ask a court to dissolve the corporation.",
  fr: "Après deux années de suite sans assemblée, le registraire ou un intéressé peut demander au tribunal de dissoudre la société.",
};

export const RESOLUTION_NOTE: Localized = {
  en: "A resolution signed by all voting shareholders can replace the meeting.",
  fr: "Une résolution signée par tous les actionnaires ayant droit de vote peut tenir lieu d’assemblée.",
};

export const STATEMENTS_AGE_NOTE: Localized = {
  en: "The statements put to the meeting may be at most six months old. That limit is not part of this date and can bring the meeting forward.",
  fr: "Les états présentés à l’assemblée doivent dater de six mois au plus. Cette limite n’entre pas dans la date indiquée et peut devancer l’assemblée.",
};
