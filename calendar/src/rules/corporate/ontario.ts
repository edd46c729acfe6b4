import type { Localized } from "@jalon/contract";
import {
  anchorAtEnd,
  BILINGUAL,
  citeSection,
  countDays,
  countFrom,
  countMonths,
  defineRules,
  EACH_FISCAL_YEAR,
  FISCAL_YEAR_END,
  getAnniversaryDate,
  type Instrument,
  isExtraProvincialIn,
  isIncorporatedIn,
  matchAny,
  occurOnce,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { ANNUAL_RETURN_TITLE } from "../shared/annual-returns.ts";
import {
  defineAnnualMeeting,
  defineFirstMeeting,
  FINANCIAL_STATEMENTS,
  type MeetingTerms,
  RESOLUTION_NOTE,
  STATEMENTS_SUMMARY,
} from "../shared/meetings.ts";
import { DIRECTOR_NOTICE_IN_15_DAYS, OFFICE_NOTICE_IN_15_DAYS } from "../shared/notices.ts";
import { defineOntarioStatute, ONTARIO_CREDIT } from "../shared/publishers.ts";
import {
  ISC_REVIEW_EACH_YEAR,
  ISC_REVIEW_SUMMARY,
  ISC_UPDATE_IN_15_DAYS,
  ISC_UPDATE_SUMMARY,
} from "../shared/significant-control.ts";

const CORPORATIONS_ACT = defineOntarioStatute({
  id: "on.bca",
  eLawsId: "90b16",
  chapter: "B.16",
  title: { en: "Business Corporations Act", fr: "Loi sur les sociétés par actions" },
});

const INFORMATION_ACT = defineOntarioStatute({
  id: "on.cia",
  eLawsId: "90c39",
  chapter: "C.39",
  title: {
    en: "Corporations Information Act",
    fr: "Loi sur les renseignements exigés des personnes morales",
  },
});

const REGULATION: Instrument = {
  id: "on.cia-regulation",
  kind: "regulation",
  title: {
    en: "General (Corporations Information Act)",
    fr: "Dispositions générales (Loi sur les renseignements exigés des personnes morales)",
  },
  reference: { en: "O. Reg. 400/21", fr: "Règl. de l’Ont. 400/21" },
  url: {
    en: "https://www.ontario.ca/laws/regulation/210400",
    fr: "https://www.ontario.ca/fr/lois/reglement/210400",
  },
  officialLanguages: BILINGUAL,
  credit: ONTARIO_CREDIT,
};

const REGISTRY_FILING = {
  appliesTo: isIncorporatedIn("ON"),
  filedWith: {
    name: { en: "Ontario Business Registry", fr: "Registre des entreprises de l’Ontario" },
    channel: {
      en: "Online with the company key, or through an intermediary",
      fr: "En ligne avec la clé de l’entreprise, ou par un intermédiaire",
    },
    url: {
      en: "https://www.ontario.ca/page/ontario-business-registry",
      fr: "https://www.ontario.ca/fr/page/registre-des-entreprises-de-lontario",
    },
  },
  ifMissed: {
    en: "A fine of up to $25,000, or $2,000 for a director or officer. The corporation needs leave to sue in Ontario, and an Ontario one may be dissolved 90 days after a notice.",
    fr: "Amende pouvant atteindre 25 000 $, ou 2 000 $ pour un administrateur ou un dirigeant. La société ne peut agir en justice en Ontario sans autorisation et, si elle est ontarienne, peut être dissoute 90 jours après un avis.",
  },
} satisfies Partial<RuleEntry>;

const NOTICE_OF_CHANGE = {
  ...REGISTRY_FILING,
  appliesTo: matchAny(isIncorporatedIn("ON"), isExtraProvincialIn("ON")),
  note: {
    en: "Owed when information already on file in Ontario changes, also by a corporation from elsewhere. A straight re-election is not a change.",
    fr: "Exigé quand un renseignement déjà déposé en Ontario change, même pour une société constituée ailleurs. Une simple réélection n’est pas un changement.",
  },
  dateGrade: "A",
  sources: [
    citeSection(INFORMATION_ACT, "4(1)", {
      grade: "A",
      summary: {
        en: "A corporation has 15 days to report any change in the information that it has filed.",
        fr: "La personne morale a 15 jours pour déclarer toute modification des renseignements qu’elle a déposés.",
      },
      passage: { en: { start: "Subject to subsections (2.1), (3)", end: "takes place." } },
    }),
  ],
} satisfies Partial<RuleEntry>;

const GENERAL_OFFENCE: Localized = {
  en: "Without reasonable cause it is an offence: up to $25,000 for a corporation, and $2,000 or a year in prison, or both, for an individual (s. 258).",
  fr: "Sans motif raisonnable, c’est une infraction : jusqu’à 25 000 $ pour une société, et 2 000 $ ou un an d’emprisonnement, ou les deux, pour un particulier (art. 258).",
};

const MEETINGS: MeetingTerms = {
  jurisdiction: "ON",
  ifMissed: GENERAL_OFFENCE,
  note: RESOLUTION_NOTE,
  dateGrade: "A",
  sources: [
    citeSection(CORPORATIONS_ACT, "94(1)", {
      grade: "A",
      summary: {
        en: "The directors have 18 months from the corporation’s creation to call the first annual meeting, and 15 months from each meeting to call the next.",
        fr: "Les administrateurs ont 18 mois, à partir de la création de la société, pour convoquer la première assemblée annuelle, puis 15 mois après chacune pour convoquer la suivante.",
      },
      passage: {
        en: {
          start: "Subject to subsection 104 (1), the directors",
          end: "special meeting of shareholders.",
        },
      },
    }),
  ],
};

const ISC_REGISTER = {
  appliesTo: isIncorporatedIn("ON"),
  inForce: { from: "2023-01-01" },
  ifMissed: {
    en: "A fine of up to $5,000. A director or officer who knowingly allows it faces up to $200,000 and six months in prison (s. 258.1).",
    fr: "Amende pouvant atteindre 5 000 $. L’administrateur ou le dirigeant qui le permet sciemment s’expose à un maximum de 200 000 $ et de six mois d’emprisonnement (art. 258.1).",
  },
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

export const ONTARIO_RULES = defineRules(
  { jurisdiction: "ON", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "on.annual-return",
      title: ANNUAL_RETURN_TITLE,
      ...REGISTRY_FILING,
      schedule: EACH_FISCAL_YEAR,
      due: [countFrom(FISCAL_YEAR_END, countMonths(6, "month_end"))],
      assumes: ["firstYearEnd", "leapYearEndsOn29"],
      dateGrade: "B",
      sources: [
        citeSection(INFORMATION_ACT, "3.1(1)", {
          grade: "A",
          summary: {
            en: "A corporation owes the Minister a return every year. The Act leaves the date to the regulations.",
            fr: "La personne morale doit un rapport au ministre chaque année. La Loi en laisse la date aux règlements.",
          },
          passage: { en: { start: "Every corporation, other than a corporation", end: "prescribed time." } },
        }),
        citeSection(REGULATION, "3", {
          grade: "B",
          summary: {
            en: "The annual return is due six months after the fiscal year end.",
            fr: "Le rapport annuel est exigible six mois après la fin de l’exercice.",
          },
        }),
      ],
    },
    {
      code: "on.initial-return",
      title: { en: "Initial return", fr: "Rapport initial" },
      ...REGISTRY_FILING,
      schedule: occurOnce(getAnniversaryDate),
      due: [
        countFrom(
          anchorAtEnd({
            en: "date of incorporation, amalgamation or continuance",
            fr: "date de constitution, de fusion ou de maintien",
          }),
          countDays(60),
        ),
      ],
      dateGrade: "A",
      sources: [
        citeSection(INFORMATION_ACT, "2(2)", {
          grade: "A",
          summary: {
            en: "A corporation has 60 days from its incorporation, amalgamation or continuance to file an initial return.",
            fr: "La personne morale a 60 jours, à partir de sa constitution, de sa fusion ou de son maintien, pour déposer un rapport initial.",
          },
          passage: { en: { start: "Subject to subsection (3), the initial", end: "of the corporation." } },
        }),
      ],
    },
    defineFirstMeeting("on.first-annual-meeting", MEETINGS),
    defineAnnualMeeting("on.annual-meeting", MEETINGS),
    {
      code: "on.financial-statements",
      ...FINANCIAL_STATEMENTS,
      appliesTo: isIncorporatedIn("ON"),
      ifMissed: GENERAL_OFFENCE,
      dateGrade: "A",
      sources: [
        citeSection(CORPORATIONS_ACT, "154(1)(a)", {
          grade: "A",
          summary: STATEMENTS_SUMMARY,
          passage: { en: { start: "The directors shall place before each", end: "annual meeting;" } },
        }),
      ],
    },
    {
      code: "on.director-change",
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      ...NOTICE_OF_CHANGE,
      title: {
        en: "Ontario notice of change (directors)",
        fr: "Avis de modification en Ontario (administrateurs)",
      },
    },
    {
      code: "on.office-change",
      ...OFFICE_NOTICE_IN_15_DAYS,
      ...NOTICE_OF_CHANGE,
      title: {
        en: "Ontario notice of change (registered office)",
        fr: "Avis de modification en Ontario (siège social)",
      },
    },
    {
      code: "on.isc-review",
      ...ISC_REVIEW_EACH_YEAR,
      ...ISC_REGISTER,
      sources: [
        citeSection(CORPORATIONS_ACT, "140.2(3)", {
          grade: "A",
          summary: ISC_REVIEW_SUMMARY,
          passage: { en: { start: "At least once during", end: "up to date." } },
        }),
      ],
    },
    {
      code: "on.isc-update",
      ...ISC_UPDATE_IN_15_DAYS,
      ...ISC_REGISTER,
      sources: [
        citeSection(CORPORATIONS_ACT, "140.2(4)", {
          grade: "A",
          summary: ISC_UPDATE_SUMMARY,
          passage: { en: { start: "If the corporation becomes aware", end: "aware of it." } },
        }),
      ],
    },
  ],
);
