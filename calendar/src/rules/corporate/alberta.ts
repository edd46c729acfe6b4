import type { Authority } from "@jalon/contract";
import {
  ANNIVERSARY_MONTH_END,
  citeSection,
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
import {
  ANNUAL_RETURN_TITLE,
  MONTH_AFTER_ANNIVERSARY_SUMMARY,
  NEW_WEST_PARTNERSHIP,
  repeatOnRegistration,
} from "../shared/annual-returns.ts";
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
  LASTING_DEFAULT,
  OFFICE_NOTICE_IN_15_DAYS,
  OFFICE_NOTICE_SUMMARY,
} from "../shared/notices.ts";

const ACT = defineEnglishInstrument({
  id: "ab.bca",
  kind: "statute",
  title: "Business Corporations Act",
  reference: "RSA 2000, c. B-9",
  url: "https://kings-printer.alberta.ca/documents/Acts/B09.pdf",
});

const REGULATION = defineEnglishInstrument({
  id: "ab.bca-regulation",
  kind: "regulation",
  title: "Business Corporations Regulation",
  reference: "Alta. Reg. 118/2000",
  url: "https://kings-printer.alberta.ca/documents/Regs/2000_118.pdf",
});

const CHANGE_NOTICES_PAGE = defineEnglishInstrument({
  id: "ab.change-notices-page",
  kind: "agency",
  title: "Change notices for corporations, cooperatives and organizations",
  reference: "Service Alberta",
  url: "http://www.servicealberta.ca/Responsibilities-change-notices.cfm",
});

const REGISTRY: Authority = {
  name: { en: "Alberta Corporate Registry", fr: "Registre des sociétés de l’Alberta" },
  channel: { en: "Through a registry agent", fr: "Par l’entremise d’un agent d’enregistrement" },
  url: repeatInBothLanguages(
    "https://www.alberta.ca/corporations-cooperatives-organizations-annual-returns.aspx",
  ),
};

const MEETINGS: MeetingTerms = {
  jurisdiction: "AB",
  ifMissed: COURT_ORDERED_MEETING,
  note: STATEMENTS_AGE_NOTE,
  dateGrade: "B",
  sources: [citeSection(ACT, "132(1)", { grade: "C", summary: MEETING_SUMMARY })],
};

const NOTICES = {
  appliesTo: isIncorporatedIn("AB"),
  filedWith: { ...REGISTRY, url: CHANGE_NOTICES_PAGE.url },
  ifMissed: LASTING_DEFAULT,
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

const NOTICE_STATEMENT = citeTopic(CHANGE_NOTICES_PAGE, "deadline", {
  grade: "A",
  summary: {
    en: "A new address or a change of directors is reported through a registry agent within 15 days.",
    fr: "Une nouvelle adresse ou un changement d’administrateurs se déclare dans les 15 jours, par un agent d’enregistrement.",
  },
  passage: { en: { start: "Alberta corporations need to provide", end: "they occur." } },
});

export const ALBERTA_RULES = defineRules(
  { jurisdiction: "AB", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "ab.annual-return",
      title: ANNUAL_RETURN_TITLE,
      appliesTo: isIncorporatedIn("AB"),
      schedule: EACH_ANNIVERSARY,
      due: [countFrom(ANNIVERSARY_MONTH_END, END_OF_NEXT_MONTH)],
      filedWith: REGISTRY,
      ifMissed: {
        en: "The corporation may be dissolved, about four months after it is listed in the Registrar’s Periodical.",
        fr: "La société peut être dissoute, environ quatre mois après son inscription au bulletin du registraire (Registrar’s Periodical).",
      },
      dateGrade: "B",
      sources: [citeSection(REGULATION, "24(1)", { grade: "B", summary: MONTH_AFTER_ANNIVERSARY_SUMMARY })],
    },
    defineFirstMeeting("ab.first-annual-meeting", MEETINGS),
    defineAnnualMeeting("ab.annual-meeting", MEETINGS),
    {
      code: "ab.director-change",
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      ...NOTICES,
      sources: [NOTICE_STATEMENT, citeSection(ACT, "113", { grade: "C", summary: DIRECTOR_NOTICE_SUMMARY })],
    },
    {
      code: "ab.office-change",
      ...OFFICE_NOTICE_IN_15_DAYS,
      ...NOTICES,
      title: { en: "Notice of change of address", fr: "Avis de changement d’adresse" },
      sources: [NOTICE_STATEMENT, citeSection(ACT, "20", { grade: "B", summary: OFFICE_NOTICE_SUMMARY })],
    },
    {
      code: "ab.extra-provincial-annual",
      title: { en: "Alberta extra-provincial annual return", fr: "Rapport annuel extraprovincial (Alberta)" },
      ...repeatOnRegistration("AB", NEW_WEST_PARTNERSHIP),
      due: [countFrom(ANNIVERSARY_MONTH_END, END_OF_NEXT_MONTH)],
      filedWith: REGISTRY,
      ifMissed: {
        en: "The Alberta registration may be cancelled.",
        fr: "L’enregistrement en Alberta peut être annulé.",
      },
      dateGrade: "B",
      sources: [
        citeSection(ACT, "292(1)", {
          grade: "B",
          summary: {
            en: "A corporation from elsewhere files yearly, by the end of the month after the anniversary month of its Alberta registration.",
            fr: "Une société constituée ailleurs produit un rapport chaque année, au plus tard à la fin du mois qui suit le mois anniversaire de son enregistrement en Alberta.",
          },
        }),
      ],
    },
  ],
);
