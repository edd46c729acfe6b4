import type { IsoDate } from "@jalon/contract";
import { addMonths } from "../../dates.ts";
import type { Facts } from "../../facts.ts";
import {
  AFTER_LATEST_MEETING,
  ANNIVERSARY,
  citeSection,
  citeTopic,
  countDays,
  countFrom,
  countMonths,
  defineRules,
  EACH_ANNIVERSARY,
  EACH_FISCAL_YEAR,
  hasNoMeeting,
  isIncorporatedIn,
  matchAll,
  NEXT_MEETING_YEAR_END,
  REGISTER_ENTRY_DATE,
  repeatOnEvent,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { ANNUAL_RETURN_TITLE } from "../shared/annual-returns.ts";
import {
  defineAnnualMeeting,
  defineFirstMeeting,
  FIFTEEN_MONTHS_FROM_LAST_MEETING,
  type MeetingTerms,
  RESOLUTION_NOTE,
} from "../shared/meetings.ts";
import {
  DIRECTOR_NOTICE_IN_15_DAYS,
  DIRECTOR_NOTICE_SUMMARY,
  OFFICE_NOTICE_IN_15_DAYS,
  OFFICE_NOTICE_SUMMARY,
} from "../shared/notices.ts";
import {
  ISC_REVIEW_EACH_YEAR,
  ISC_REVIEW_SUMMARY,
  ISC_UPDATE_IN_15_DAYS,
  ISC_UPDATE_SUMMARY,
} from "../shared/significant-control.ts";
import {
  ACT,
  ANNUAL_FILINGS_POLICY,
  ISC_FILING_SECTION,
  ISC_FILING_STATEMENT,
  REGISTRY,
} from "./federal-sources.ts";

const isFederal = isIncorporatedIn("CA_FED");

const ISC_REGISTER = {
  appliesTo: isFederal,
  inForce: { from: "2019-06-13" },
  ifMissed: { en: "A fine of up to $100,000.", fr: "Amende pouvant atteindre 100 000 $." },
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

const MEETINGS: MeetingTerms = {
  jurisdiction: "CA_FED",
  ifMissed: {
    en: "A court may order the meeting (s. 144(1)). Only a court can extend the time (s. 133(3)).",
    fr: "Un tribunal peut ordonner la tenue de l’assemblée (art. 144(1)). Seul un tribunal peut proroger le délai (art. 133(3)).",
  },
  note: RESOLUTION_NOTE,
  dateGrade: "A",
  sources: [
    citeSection(ACT, "133(1)", {
      grade: "A",
      summary: {
        en: "The directors have 18 months from incorporation to call the first annual meeting. Each later one is called within 15 months of the last and within six months of the financial year end.",
        fr: "Les administrateurs ont 18 mois, à partir de la constitution, pour convoquer la première assemblée annuelle. Chacune des suivantes l’est dans les 15 mois de la précédente et dans les six mois de la fin de l’exercice.",
      },
      passage: {
        en: { start: "The directors of a corporation shall", end: "financial year." },
        fr: { start: "Les administrateurs doivent", end: "chaque exercice." },
      },
    }),
  ],
};

const ANNUAL_MEETING: RuleEntry = {
  ...defineAnnualMeeting("fed.annual-meeting", MEETINGS),
  title: { en: "Annual meeting of shareholders", fr: "Assemblée annuelle des actionnaires" },
  due: [FIFTEEN_MONTHS_FROM_LAST_MEETING, countFrom(NEXT_MEETING_YEAR_END, countMonths(6, "same_day"))],
  assumes: ["leapYearEndsOn29"],
};

function getFirstMeetingDeadline({ profile }: Facts): IsoDate {
  return addMonths(profile.incorporationDate, 18, "same_day");
}

export const FEDERAL_RULES = defineRules(
  { jurisdiction: "CA_FED", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "fed.annual-return",
      title: ANNUAL_RETURN_TITLE,
      appliesTo: isFederal,
      schedule: EACH_ANNIVERSARY,
      opens: countFrom(ANNIVERSARY),
      due: [countFrom(ANNIVERSARY, countDays(60))],
      filedWith: {
        ...REGISTRY,
        channel: { en: "Online Filing Centre, Form 22", fr: "Centre de dépôt en ligne, formulaire 22" },
      },
      ifMissed: {
        en: "After a year in default the Director may dissolve the corporation on 120 days’ notice (s. 212). A certificate of existence may be refused (s. 263.1(2)).",
        fr: "Après un an de défaut, le directeur peut dissoudre la société sur préavis de 120 jours (art. 212). Un certificat d’existence peut être refusé (art. 263.1(2)).",
      },
      note: {
        en: "The yearly filing on individuals with significant control goes in with it; missing that carries a fine of up to $100,000.",
        fr: "Le dépôt annuel sur les particuliers ayant un contrôle important l’accompagne; l’omettre expose à une amende pouvant atteindre 100 000 $.",
      },
      dateGrade: "A",
      // Section 5 of the Regulations once held the 60 days. It was repealed on 2022-08-31 and must not be cited.
      sources: [
        citeSection(ACT, "263", {
          grade: "A",
          summary: {
            en: "Each corporation owes the Director an annual return. The Act leaves its form and its period to the Director.",
            fr: "Chaque société doit un rapport annuel au directeur. La Loi laisse à celui-ci le soin d’en fixer la forme et le délai.",
          },
          passage: {
            en: { start: "Every corporation shall", end: "Director fixes." },
            fr: { start: "La société envoie", end: "par lui." },
          },
        }),
        citeTopic(ANNUAL_FILINGS_POLICY, "deadline", {
          grade: "A",
          summary: {
            en: "Corporations Canada sets the period at 60 days from the anniversary date.",
            fr: "Corporations Canada fixe le délai à 60 jours à compter de la date anniversaire.",
          },
          passage: {
            en: { start: "The deadline for filing an annual return is", end: "anniversary date." },
            fr: { start: "Dans les soixante", end: "anniversaire de la société" },
          },
        }),
        ISC_FILING_SECTION,
        ISC_FILING_STATEMENT,
      ],
    },
    {
      ...defineFirstMeeting("fed.first-annual-meeting", MEETINGS),
      title: {
        en: "First annual meeting of shareholders",
        fr: "Première assemblée annuelle des actionnaires",
      },
    },
    ANNUAL_MEETING,
    // The year-end limit binds even when no meeting is recorded.
    {
      ...ANNUAL_MEETING,
      appliesTo: matchAll(isFederal, hasNoMeeting, (facts) => facts.today > getFirstMeetingDeadline(facts)),
      schedule: { ...EACH_FISCAL_YEAR, getLabel: AFTER_LATEST_MEETING.getLabel },
      isExempt: (facts, _occurrence, statutoryDate) => statutoryDate <= getFirstMeetingDeadline(facts),
    },
    {
      code: "fed.director-change",
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      appliesTo: isFederal,
      filedWith: {
        ...REGISTRY,
        channel: { en: "Online Filing Centre, Form 6", fr: "Centre de dépôt en ligne, formulaire 6" },
      },
      ifMissed: {
        en: "A court may order compliance (s. 113(2)). Dissolution is possible after a year (s. 212(1)).",
        fr: "Un tribunal peut ordonner à la société de s’y conformer (art. 113(2)). La dissolution est possible après un an (art. 212(1)).",
      },
      dateGrade: "A",
      sources: [
        citeSection(ACT, "113(1)", {
          grade: "A",
          summary: DIRECTOR_NOTICE_SUMMARY,
          passage: {
            en: { start: "A corporation shall, within", end: "file the notice." },
            fr: { start: "Dans les quinze jours suivant soit", end: "pour enregistrement." },
          },
        }),
      ],
    },
    {
      code: "fed.office-change",
      ...OFFICE_NOTICE_IN_15_DAYS,
      title: {
        en: "Notice of change of registered office address",
        fr: "Avis de changement d’adresse du siège social",
      },
      appliesTo: isFederal,
      filedWith: REGISTRY,
      ifMissed: {
        en: "Dissolution is possible after a year (s. 212(1)).",
        fr: "La dissolution est possible après un an (art. 212(1)).",
      },
      dateGrade: "A",
      sources: [
        citeSection(ACT, "19(4)", {
          grade: "A",
          summary: OFFICE_NOTICE_SUMMARY,
          passage: {
            en: { start: "A corporation shall send", end: "file it." },
            fr: { start: "La société envoie", end: "pour enregistrement." },
          },
        }),
      ],
    },
    {
      code: "fed.isc-review",
      ...ISC_REVIEW_EACH_YEAR,
      ...ISC_REGISTER,
      sources: [
        citeSection(ACT, "21.1(2)", {
          grade: "A",
          summary: ISC_REVIEW_SUMMARY,
          passage: {
            en: { start: "The corporation shall, at", end: "in the regulations." },
            fr: { start: "La société prend des mesures", end: "par règlement." },
          },
        }),
      ],
    },
    {
      code: "fed.isc-record-change",
      ...ISC_UPDATE_IN_15_DAYS,
      ...ISC_REGISTER,
      sources: [
        citeSection(ACT, "21.1(3)", {
          grade: "A",
          summary: ISC_UPDATE_SUMMARY,
          passage: {
            en: { start: "If the corporation becomes aware", end: "aware of it." },
            fr: { start: "La société inscrit", end: "ou autrement." },
          },
        }),
      ],
    },
    {
      code: "fed.isc-file-change",
      title: {
        en: "File a change in significant control",
        fr: "Dépôt d’un changement de contrôle important",
      },
      appliesTo: isFederal,
      inForce: { from: "2024-01-22" },
      schedule: repeatOnEvent("isc_register_change"),
      due: [countFrom(REGISTER_ENTRY_DATE, countDays(15))],
      filedWith: REGISTRY,
      ifMissed: {
        en: "A fine of up to $100,000, and dissolution after a year. A director or officer who knowingly allows it faces up to $1,000,000 and five years in prison (s. 21.4).",
        fr: "Amende pouvant atteindre 100 000 $ et dissolution possible après un an. L’administrateur ou le dirigeant qui le permet sciemment s’expose à un maximum de 1 000 000 $ et de cinq ans d’emprisonnement (art. 21.4).",
      },
      dateGrade: "A",
      sources: [ISC_FILING_SECTION],
    },
  ],
);
