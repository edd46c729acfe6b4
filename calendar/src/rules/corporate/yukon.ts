import {
  ANNIVERSARY_MONTH_END,
  BILINGUAL,
  citeSection,
  citeTopic,
  countFrom,
  defineRules,
  EACH_ANNIVERSARY,
  END_OF_NEXT_MONTH,
  type Instrument,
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
} from "../shared/meetings.ts";
import {
  BUREAU_ENREGISTRE_TITLE,
  DIRECTOR_NOTICE_IN_15_DAYS,
  DIRECTOR_NOTICE_SUMMARY,
  LASTING_DEFAULT,
  OFFICE_NOTICE_IN_15_DAYS,
} from "../shared/notices.ts";
import {
  ISC_OFFENCE,
  ISC_REVIEW_MEASURED_FROM_YEAR_START,
  ISC_REVIEW_SUMMARY,
  ISC_UPDATE_IN_15_DAYS,
  ISC_UPDATE_SUMMARY,
} from "../shared/significant-control.ts";

// No Yukon deadline was read in an official source, and only s. 22 is a confirmed section number.
const ACT: Instrument = {
  id: "yt.bca",
  kind: "statute",
  title: { en: "Business Corporations Act", fr: "Loi sur les sociétés par actions" },
  reference: { en: "RSY 2002, c. 20", fr: "LRY 2002, ch. 20" },
  url: repeatInBothLanguages("https://laws.yukon.ca"),
  officialLanguages: BILINGUAL,
};

const REGISTRY_FILING = {
  appliesTo: isIncorporatedIn("YT"),
  filedWith: {
    name: { en: "Yukon Corporate Affairs", fr: "Registraire des sociétés par actions du Yukon" },
    channel: {
      en: "Yukon Corporate Online Registry (YCOR), or on paper",
      fr: "Registre électronique des entreprises du Yukon, ou sur papier",
    },
    url: repeatInBothLanguages("https://ycor-reey.gov.yk.ca"),
  },
  ifMissed: LASTING_DEFAULT,
  dateGrade: "C",
} satisfies Partial<RuleEntry>;

const MEETINGS: MeetingTerms = {
  jurisdiction: "YT",
  ifMissed: COURT_ORDERED_MEETING,
  dateGrade: "C",
  sources: [citeTopic(ACT, "meetings", { grade: "C", summary: MEETING_SUMMARY })],
};

const ISC_REGISTER = {
  appliesTo: isIncorporatedIn("YT"),
  inForce: { from: "2025-06-01" },
  ifMissed: ISC_OFFENCE,
  note: {
    en: "It is unconfirmed that Yukon’s register is in force. The period is taken from the federal Act.",
    fr: "L’entrée en vigueur de ce registre au Yukon n’est pas confirmée. Le délai est repris de la loi fédérale.",
  },
  dateGrade: "C",
} satisfies Partial<RuleEntry>;

export const YUKON_RULES = defineRules(
  { jurisdiction: "YT", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "yt.annual-return",
      title: ANNUAL_RETURN_TITLE,
      ...REGISTRY_FILING,
      schedule: EACH_ANNIVERSARY,
      due: [countFrom(ANNIVERSARY_MONTH_END, END_OF_NEXT_MONTH)],
      ifMissed: {
        en: "The registrar may give notice and dissolve the corporation.",
        fr: "Le registraire peut dissoudre la société par actions sur préavis.",
      },
      sources: [citeTopic(ACT, "annual-return", { grade: "C", summary: MONTH_AFTER_ANNIVERSARY_SUMMARY })],
    },
    defineFirstMeeting("yt.first-annual-meeting", MEETINGS),
    defineAnnualMeeting("yt.annual-meeting", MEETINGS),
    {
      code: "yt.director-change",
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      ...REGISTRY_FILING,
      sources: [citeTopic(ACT, "director-change", { grade: "C", summary: DIRECTOR_NOTICE_SUMMARY })],
    },
    {
      code: "yt.office-change",
      ...OFFICE_NOTICE_IN_15_DAYS,
      ...REGISTRY_FILING,
      title: BUREAU_ENREGISTRE_TITLE,
      sources: [
        citeSection(ACT, "22", {
          grade: "A",
          summary: {
            en: "This section deals with the registered office. Only its heading was read, so the 15 days for the notice is unconfirmed.",
            fr: "Cet article porte sur le bureau enregistré. Seul son intitulé a été lu; le délai de 15 jours pour l’avis n’est donc pas confirmé.",
          },
        }),
      ],
    },
    {
      code: "yt.isc-review",
      ...ISC_REVIEW_MEASURED_FROM_YEAR_START,
      ...ISC_REGISTER,
      sources: [citeTopic(ACT, "isc-review", { grade: "C", summary: ISC_REVIEW_SUMMARY })],
    },
    {
      code: "yt.isc-update",
      ...ISC_UPDATE_IN_15_DAYS,
      ...ISC_REGISTER,
      sources: [citeTopic(ACT, "isc-update", { grade: "C", summary: ISC_UPDATE_SUMMARY })],
    },
  ],
);
