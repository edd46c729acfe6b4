import {
  ANNIVERSARY_MONTH_END,
  citeTopic,
  countFrom,
  defineEnglishInstrument,
  defineRules,
  EACH_ANNIVERSARY,
  END_OF_NEXT_MONTH,
  isIncorporatedIn,
  repeatInBothLanguages,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { ANNUAL_RETURN_TITLE, MONTH_AFTER_ANNIVERSARY_SUMMARY } from "../shared/annual-returns.ts";
import {
  COURT_ORDERED_MEETING,
  defineAnnualMeeting,
  defineFirstMeeting,
  MEETING_SUMMARY,
  type MeetingTerms,
  STATEMENTS_AGE_NOTE,
} from "../shared/meetings.ts";
import {
  DIRECTOR_NOTICE_IN_15_DAYS,
  DIRECTOR_NOTICE_SUMMARY,
  OFFICE_NOTICE_IN_15_DAYS,
  OFFICE_NOTICE_SUMMARY,
} from "../shared/notices.ts";
import {
  ISC_OFFENCE,
  ISC_REVIEW_MEASURED_FROM_YEAR_START,
  ISC_REVIEW_SUMMARY,
  ISC_UPDATE_IN_15_DAYS,
  ISC_UPDATE_SUMMARY,
} from "../shared/significant-control.ts";

// The 2021 Act's section numbers are unconfirmed, and the former Act's must not be shown as current law.
const ACT = defineEnglishInstrument({
  id: "sk.bca",
  kind: "statute",
  title: "The Business Corporations Act, 2021",
  reference: "SS 2021, c. 6",
  url: "https://publications.saskatchewan.ca",
});

// The registry no longer publishes the sheet; the link is to its present page on the same duties.
const REQUIREMENTS_SHEET = defineEnglishInstrument({
  id: "sk.requirements-sheet",
  kind: "agency",
  title: "General Administrative Requirements (Rev. 06/15)",
  reference: "Saskatchewan Corporate Registry, 2015",
  url: "https://www.saskregistries.ca/corporateregistry/maintainandamendyourbusinessinformation/maintainingabusinesscorporation",
  requiresWordingFile: true,
});

const REGISTRY_FILING = {
  appliesTo: isIncorporatedIn("SK"),
  filedWith: {
    name: { en: "Saskatchewan Corporate Registry", fr: "Registre des sociétés de la Saskatchewan" },
    channel: {
      en: "Online, through Information Services Corporation",
      fr: "En ligne, auprès d’Information Services Corporation",
    },
    url: repeatInBothLanguages("https://corporateregistry.isc.ca"),
  },
  note: {
    en: "The period was read in a 2015 registry sheet, issued under the Act that was replaced in 2023. That it carried over is unconfirmed.",
    fr: "Le délai provient d’une fiche du registre de 2015, publiée sous la loi remplacée en 2023. Son maintien n’est pas confirmé.",
  },
  dateGrade: "C",
} satisfies Partial<RuleEntry>;

const NOTICES = {
  ...REGISTRY_FILING,
  ifMissed: {
    en: "It is a ground for striking the corporation off the register.",
    fr: "C’est un motif de radiation du registre.",
  },
} satisfies Partial<RuleEntry>;

const MEETINGS: MeetingTerms = {
  jurisdiction: "SK",
  ifMissed: COURT_ORDERED_MEETING,
  note: STATEMENTS_AGE_NOTE,
  dateGrade: "B",
  sources: [citeTopic(ACT, "meetings", { grade: "B", summary: MEETING_SUMMARY })],
};

const ISC_REGISTER = {
  appliesTo: isIncorporatedIn("SK"),
  inForce: { from: "2023-03-12" },
  ifMissed: ISC_OFFENCE,
  dateGrade: "C",
} satisfies Partial<RuleEntry>;

export const SASKATCHEWAN_RULES = defineRules(
  { jurisdiction: "SK", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "sk.annual-return",
      title: ANNUAL_RETURN_TITLE,
      ...REGISTRY_FILING,
      schedule: EACH_ANNIVERSARY,
      due: [countFrom(ANNIVERSARY_MONTH_END, END_OF_NEXT_MONTH)],
      ifMissed: {
        en: "A final notice follows in two weeks, and the corporation is struck off the register if it has not filed 30 days after that. A late return costs more.",
        fr: "Un dernier avis suit après deux semaines, et la société est radiée du registre si elle n’a rien déposé 30 jours plus tard. Un rapport tardif coûte plus cher.",
      },
      sources: [
        citeTopic(REQUIREMENTS_SHEET, "annual-return", {
          grade: "A",
          summary: MONTH_AFTER_ANNIVERSARY_SUMMARY,
          passage: { en: { start: "Every corporation incorporated", end: "year of incorporation." } },
        }),
        citeTopic(ACT, "annual-return", {
          grade: "C",
          summary: {
            en: "The Act and its regulations call for a return every year.",
            fr: "La loi et ses règlements exigent un rapport chaque année.",
          },
        }),
      ],
    },
    defineFirstMeeting("sk.first-annual-meeting", MEETINGS),
    defineAnnualMeeting("sk.annual-meeting", MEETINGS),
    {
      code: "sk.director-change",
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      ...NOTICES,
      sources: [
        citeTopic(REQUIREMENTS_SHEET, "director-change", {
          grade: "A",
          summary: DIRECTOR_NOTICE_SUMMARY,
          passage: { en: { start: "(b) file a notice", end: "its directors." } },
        }),
        citeTopic(ACT, "director-change", { grade: "C", summary: DIRECTOR_NOTICE_SUMMARY }),
      ],
    },
    {
      code: "sk.office-change",
      ...OFFICE_NOTICE_IN_15_DAYS,
      ...NOTICES,
      sources: [
        citeTopic(REQUIREMENTS_SHEET, "office-change", {
          grade: "A",
          summary: OFFICE_NOTICE_SUMMARY,
          passage: { en: { start: "(c) file a notice", end: "its registered office." } },
        }),
        citeTopic(ACT, "office-change", { grade: "C", summary: OFFICE_NOTICE_SUMMARY }),
      ],
    },
    {
      code: "sk.isc-review",
      ...ISC_REVIEW_MEASURED_FROM_YEAR_START,
      ...ISC_REGISTER,
      sources: [citeTopic(ACT, "isc-review", { grade: "C", summary: ISC_REVIEW_SUMMARY })],
    },
    {
      code: "sk.isc-update",
      ...ISC_UPDATE_IN_15_DAYS,
      ...ISC_REGISTER,
      sources: [citeTopic(ACT, "isc-update", { grade: "C", summary: ISC_UPDATE_SUMMARY })],
    },
  ],
);
