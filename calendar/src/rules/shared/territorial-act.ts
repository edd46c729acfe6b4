import type { Authority, Grade, IsoDate, Localized } from "@jalon/contract";
import { addMonths, LAST_DAY, setDayOfMonth } from "../../dates.ts";
import {
  ANNIVERSARY,
  type Citation,
  citeSection,
  countFrom,
  EACH_ANNIVERSARY,
  END_OF_NEXT_MONTH,
  findRegistrationDate,
  type Instrument,
  isExtraProvincialIn,
  isIncorporatedIn,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { ANNUAL_RETURN_TITLE, MONTH_AFTER_ANNIVERSARY_SUMMARY } from "./annual-returns.ts";
import {
  AMALGAMATION_NOTE,
  COURT_ORDERED_DISSOLUTION,
  defineAnnualMeeting,
  defineFirstMeeting,
  MEETING_SUMMARY,
  type MeetingTerms,
  RESOLUTION_NOTE,
} from "./meetings.ts";
import {
  DIRECTOR_NOTICE_IN_15_DAYS,
  DIRECTOR_NOTICE_SUMMARY,
  OFFICE_NOTICE_IN_15_DAYS,
  OFFICE_NOTICE_SUMMARY,
} from "./notices.ts";

interface Territory {
  jurisdiction: "NT" | "NU";
  act: Instrument;
  registry: Authority;
  grade: Grade;
  extraTerritorialTitle: Localized;
  /** By section. Each territory amends its own Act, so neither's wording stands for the other's. */
  passages?: Record<string, Citation["passage"]>;
}

/** Section 292(4): no return falls due in the month of registration or the six months after it. */
function isWithinGracePeriod(registrationDate: IsoDate | undefined, statutoryDate: IsoDate): boolean {
  return (
    registrationDate !== undefined &&
    statutoryDate <= setDayOfMonth(addMonths(registrationDate, 6, "same_day"), LAST_DAY)
  );
}

/** Nunavut inherited the Northwest Territories' Act in 1999, with the same deadlines and section numbers. */
export function defineTerritorialRules({
  jurisdiction,
  act,
  registry,
  grade,
  extraTerritorialTitle,
  passages,
}: Territory): RuleEntry[] {
  const prefix = jurisdiction.toLowerCase();
  const citeAct = (section: string, summary: Localized): Citation =>
    citeSection(act, section, { grade, summary, passage: passages?.[section] });
  const registryFiling = { appliesTo: isIncorporatedIn(jurisdiction), filedWith: registry, dateGrade: grade };
  const annualReturn = {
    ...registryFiling,
    schedule: EACH_ANNIVERSARY,
    due: [countFrom(ANNIVERSARY, END_OF_NEXT_MONTH)],
  };
  const notice = {
    ...registryFiling,
    ifMissed: {
      en: "A year’s delay is a ground for dissolution (s. 214(1)).",
      fr: "Un retard d’un an est un motif de dissolution (art. 214(1)).",
    },
  };
  const meetings: MeetingTerms = {
    jurisdiction,
    ifMissed: COURT_ORDERED_DISSOLUTION,
    note: RESOLUTION_NOTE,
    dateGrade: grade,
    sources: [citeAct("134(1)", MEETING_SUMMARY)],
  };
  return [
    {
      code: `${prefix}.annual-return`,
      title: ANNUAL_RETURN_TITLE,
      ...annualReturn,
      ifMissed: {
        en: "Once the return is a year late, the Registrar can dissolve the corporation on 60 days’ notice (s. 214). The general offence carries a fine of up to $10,000.",
        fr: "Après un an de retard, le registraire peut dissoudre la société sur préavis de 60 jours (art. 214). L’infraction générale expose à une amende pouvant atteindre 10 000 $.",
      },
      sources: [citeAct("270(2)", MONTH_AFTER_ANNIVERSARY_SUMMARY)],
    },
    { ...defineFirstMeeting(`${prefix}.first-annual-meeting`, meetings), note: AMALGAMATION_NOTE },
    defineAnnualMeeting(`${prefix}.annual-meeting`, meetings),
    {
      code: `${prefix}.director-change`,
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      ...notice,
      sources: [citeAct("114(1)", DIRECTOR_NOTICE_SUMMARY)],
    },
    {
      code: `${prefix}.office-change`,
      ...OFFICE_NOTICE_IN_15_DAYS,
      ...notice,
      sources: [citeAct("19(5)", OFFICE_NOTICE_SUMMARY)],
    },
    {
      code: `${prefix}.extra-provincial-return`,
      title: extraTerritorialTitle,
      ...annualReturn,
      appliesTo: isExtraProvincialIn(jurisdiction),
      isExempt: (facts, _occurrence, statutoryDate) =>
        isWithinGracePeriod(findRegistrationDate(facts, jurisdiction), statutoryDate),
      ifMissed: {
        en: "After a year’s delay the Registrar can cancel the registration (s. 294).",
        fr: "Après un an de retard, le registraire peut annuler l’enregistrement (art. 294).",
      },
      sources: [
        citeAct("292(2)", {
          en: "A corporation from elsewhere files yearly, by the end of the month after the month in which it was incorporated or amalgamated.",
          fr: "Une société constituée ailleurs produit un rapport chaque année, au plus tard à la fin du mois qui suit celui de sa constitution ou de sa fusion.",
        }),
      ],
    },
  ];
}
