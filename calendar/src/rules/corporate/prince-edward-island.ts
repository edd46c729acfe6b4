import type { Authority } from "@jalon/contract";
import {
  ANNIVERSARY,
  citeTopic,
  countDays,
  countFrom,
  countMonths,
  defineEnglishInstrument,
  defineRules,
  EACH_ANNIVERSARY,
  isIncorporatedIn,
  NEXT_MEETING_YEAR_END,
  repeatInBothLanguages,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { ANNUAL_RETURN_TITLE } from "../shared/annual-returns.ts";
import {
  defineAnnualMeeting,
  defineFirstMeeting,
  FIFTEEN_MONTHS_FROM_LAST_MEETING,
  MEETING_SUMMARY,
  type MeetingTerms,
} from "../shared/meetings.ts";
import {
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

// No section number of this Act is confirmed, so none is cited.
const ACT = defineEnglishInstrument({
  id: "pe.bca",
  kind: "statute",
  title: "Business Corporations Act",
  reference: "RSPEI 1988, c. B-6.01",
  url: "https://www.princeedwardisland.ca/en/legislation",
});

const REGULATIONS = defineEnglishInstrument({
  id: "pe.bca-regulations",
  kind: "regulation",
  title: "Business Corporations Regulations",
  reference: "EC2019-133",
  url: "https://www.princeedwardisland.ca/sites/default/files/legislation/b06-01-1-business_corporations_act_business_corporations_regulations.pdf",
});

const REGISTRY: Authority = {
  name: { en: "PEI Director of Corporations", fr: "Directeur des sociétés de l’Î.-P.-É." },
  channel: {
    en: "Online Corporate and Business Names Registry (OCBR)",
    fr: "Registre en ligne des sociétés et des noms commerciaux (OCBR)",
  },
  url: repeatInBothLanguages("https://ocbr.princeedwardisland.ca/ocbr/"),
};

const MEETINGS: MeetingTerms = {
  jurisdiction: "PE",
  ifMissed: {
    en: "A court can order a meeting, and can dissolve the corporation after two years running without one.",
    fr: "Un tribunal peut ordonner une assemblée, et dissoudre la société après deux années de suite sans assemblée.",
  },
  dateGrade: "C",
  sources: [citeTopic(ACT, "meetings", { grade: "C", summary: MEETING_SUMMARY })],
};

const NOTICES = {
  appliesTo: isIncorporatedIn("PE"),
  filedWith: REGISTRY,
  ifMissed: LASTING_DEFAULT,
  dateGrade: "C",
} satisfies Partial<RuleEntry>;

const ISC_REGISTER = {
  appliesTo: isIncorporatedIn("PE"),
  inForce: { from: "2020-09-01" },
  ifMissed: ISC_OFFENCE,
} satisfies Partial<RuleEntry>;

export const PRINCE_EDWARD_ISLAND_RULES = defineRules(
  { jurisdiction: "PE", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "pe.annual-return",
      title: ANNUAL_RETURN_TITLE,
      appliesTo: isIncorporatedIn("PE"),
      schedule: EACH_ANNIVERSARY,
      due: [countFrom(ANNIVERSARY, countDays(60))],
      filedWith: REGISTRY,
      ifMissed: {
        en: "The corporation is in default and can be dissolved after notice.",
        fr: "La société est en défaut et peut être dissoute sur préavis.",
      },
      note: {
        en: "Confirm this date with the registry. For a company formed before 3 May 2019, or amalgamated, the registry may hold another anniversary.",
        fr: "Confirmez cette date auprès du registre. Pour une société créée avant le 3 mai 2019 ou issue d’une fusion, le registre peut retenir un autre anniversaire.",
      },
      dateGrade: "B",
      sources: [
        citeTopic(REGULATIONS, "annual-return", {
          grade: "B",
          summary: {
            en: "The annual return is due 60 days after the anniversary date.",
            fr: "Le rapport annuel est exigible 60 jours après la date anniversaire.",
          },
        }),
      ],
    },
    defineFirstMeeting("pe.first-annual-meeting", MEETINGS),
    {
      ...defineAnnualMeeting("pe.annual-meeting", MEETINGS),
      due: [FIFTEEN_MONTHS_FROM_LAST_MEETING, countFrom(NEXT_MEETING_YEAR_END, countMonths(6, "same_day"))],
      assumes: ["leapYearEndsOn29"],
      note: {
        en: "It is unconfirmed whether this Act has the federal limit of six months from the year end. The limit is applied because it can only bring the date forward.",
        fr: "Il n’est pas confirmé que cette loi reprenne la limite fédérale de six mois après la fin de l’exercice. Elle est appliquée parce qu’elle ne peut que devancer la date.",
      },
    },
    {
      code: "pe.director-change",
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      ...NOTICES,
      sources: [citeTopic(ACT, "director-change", { grade: "C", summary: DIRECTOR_NOTICE_SUMMARY })],
    },
    {
      code: "pe.office-change",
      ...OFFICE_NOTICE_IN_15_DAYS,
      ...NOTICES,
      sources: [citeTopic(ACT, "office-change", { grade: "C", summary: OFFICE_NOTICE_SUMMARY })],
    },
    {
      code: "pe.isc-review",
      ...ISC_REVIEW_EACH_YEAR,
      ...ISC_REGISTER,
      dateGrade: "B",
      note: { en: "Confirm this date with the registry.", fr: "Confirmez cette date auprès du registre." },
      sources: [citeTopic(ACT, "isc-review", { grade: "B", summary: ISC_REVIEW_SUMMARY })],
    },
    {
      code: "pe.isc-change",
      ...ISC_UPDATE_IN_15_DAYS,
      ...ISC_REGISTER,
      dateGrade: "C",
      sources: [citeTopic(ACT, "isc-change", { grade: "C", summary: ISC_UPDATE_SUMMARY })],
    },
  ],
);
