import type { Authority } from "@jalon/contract";
import {
  ANNIVERSARY,
  BILINGUAL,
  citeSection,
  countFrom,
  defineRules,
  EACH_ANNIVERSARY,
  END_OF_NEXT_MONTH,
  type Instrument,
  isExtraProvincialIn,
  isIncorporatedIn,
  matchAll,
  matchNone,
  repeatInBothLanguages,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { ANNUAL_RETURN_TITLE, NEW_WEST_PARTNERSHIP } from "../shared/annual-returns.ts";
import {
  COURT_ORDERED_MEETING,
  defineAnnualMeeting,
  defineFirstMeeting,
  MEETING_SUMMARY,
  type MeetingTerms,
  STATEMENTS_AGE_NOTE,
} from "../shared/meetings.ts";
import {
  BUREAU_ENREGISTRE_TITLE,
  DIRECTOR_NOTICE_IN_15_DAYS,
  DIRECTOR_NOTICE_SUMMARY,
  LASTING_DEFAULT,
  OFFICE_NOTICE_IN_15_DAYS,
  OFFICE_NOTICE_SUMMARY,
} from "../shared/notices.ts";
import {
  ISC_OFFENCE,
  ISC_REVIEW_EACH_YEAR,
  ISC_REVIEW_SUMMARY,
  ISC_UPDATE_IN_15_DAYS,
  ISC_UPDATE_SUMMARY,
} from "../shared/significant-control.ts";

const ACT: Instrument = {
  id: "mb.corporations-act",
  kind: "statute",
  title: { en: "The Corporations Act", fr: "Loi sur les corporations" },
  reference: { en: "C.C.S.M. c. C225", fr: "C.P.L.M. c. C225" },
  url: {
    en: "https://web2.gov.mb.ca/laws/statutes/ccsm/c225.php?lang=en",
    fr: "https://web2.gov.mb.ca/laws/statutes/ccsm/c225.php?lang=fr",
  },
  officialLanguages: BILINGUAL,
};

const REGISTRY: Authority = {
  name: { en: "Manitoba Companies Office", fr: "Office des compagnies du Manitoba" },
  channel: { en: "Companies Online, or on paper", fr: "Companies Online, ou sur papier" },
  url: repeatInBothLanguages("https://companiesonline.gov.mb.ca"),
};

const ANNUAL_RETURN_SECTION = citeSection(ACT, "121(1)", {
  grade: "C",
  summary: {
    en: "A return is owed every year. The Act leaves the date to a regulation, reported to be the end of the month after the anniversary month.",
    fr: "Un rapport est exigé chaque année. La Loi en laisse la date à un règlement, qui la fixerait à la fin du mois suivant le mois anniversaire.",
  },
});

const MEETINGS: MeetingTerms = {
  jurisdiction: "MB",
  ifMissed: COURT_ORDERED_MEETING,
  note: STATEMENTS_AGE_NOTE,
  dateGrade: "C",
  sources: [citeSection(ACT, "127", { grade: "C", summary: MEETING_SUMMARY })],
};

const NOTICES = {
  appliesTo: isIncorporatedIn("MB"),
  filedWith: REGISTRY,
  ifMissed: LASTING_DEFAULT,
  dateGrade: "C",
} satisfies Partial<RuleEntry>;

const ISC_REGISTER = {
  appliesTo: isIncorporatedIn("MB"),
  inForce: { from: "2020-04-08" },
  ifMissed: ISC_OFFENCE,
  dateGrade: "C",
} satisfies Partial<RuleEntry>;

export const MANITOBA_RULES = defineRules(
  { jurisdiction: "MB", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "mb.annual-return",
      title: ANNUAL_RETURN_TITLE,
      appliesTo: isIncorporatedIn("MB"),
      schedule: EACH_ANNIVERSARY,
      due: [countFrom(ANNIVERSARY, END_OF_NEXT_MONTH)],
      filedWith: REGISTRY,
      ifMissed: {
        en: "The corporation is shown in default. After two years running the Director may dissolve it, on notice.",
        fr: "La corporation est inscrite en défaut. Après deux années de suite, le directeur peut la dissoudre sur préavis.",
      },
      note: {
        en: "Check this date against the notice from the Companies Office.",
        fr: "Vérifiez cette date sur l’avis de l’Office des compagnies.",
      },
      dateGrade: "B",
      sources: [ANNUAL_RETURN_SECTION],
    },
    defineFirstMeeting("mb.first-annual-meeting", MEETINGS),
    defineAnnualMeeting("mb.annual-meeting", MEETINGS),
    {
      code: "mb.director-change",
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      ...NOTICES,
      sources: [citeSection(ACT, "108(1)", { grade: "C", summary: DIRECTOR_NOTICE_SUMMARY })],
    },
    {
      code: "mb.office-change",
      ...OFFICE_NOTICE_IN_15_DAYS,
      ...NOTICES,
      title: BUREAU_ENREGISTRE_TITLE,
      sources: [citeSection(ACT, "19(4)", { grade: "C", summary: OFFICE_NOTICE_SUMMARY })],
    },
    {
      code: "mb.isc-review",
      ...ISC_REVIEW_EACH_YEAR,
      ...ISC_REGISTER,
      opens: undefined,
      sources: [citeSection(ACT, "21.1(2)", { grade: "C", summary: ISC_REVIEW_SUMMARY })],
    },
    {
      code: "mb.isc-update",
      ...ISC_UPDATE_IN_15_DAYS,
      ...ISC_REGISTER,
      sources: [citeSection(ACT, "21.1(3)", { grade: "C", summary: ISC_UPDATE_SUMMARY })],
    },
    {
      code: "mb.extra-provincial-annual-return",
      title: {
        en: "Manitoba extra-provincial annual return",
        fr: "Rapport annuel extraprovincial (Manitoba)",
      },
      appliesTo: matchAll(isExtraProvincialIn("MB"), matchNone(isIncorporatedIn(...NEW_WEST_PARTNERSHIP))),
      schedule: EACH_ANNIVERSARY,
      due: [countFrom(ANNIVERSARY, END_OF_NEXT_MONTH)],
      filedWith: REGISTRY,
      ifMissed: {
        en: "The registration may be cancelled after two years running.",
        fr: "L’enregistrement peut être annulé après deux années de suite.",
      },
      dateGrade: "C",
      sources: [ANNUAL_RETURN_SECTION],
    },
  ],
);
