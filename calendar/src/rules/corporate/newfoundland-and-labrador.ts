import type { Authority } from "@jalon/contract";
import {
  citeSection,
  citeTopic,
  countFrom,
  defineEnglishInstrument,
  defineRules,
  EACH_ANNIVERSARY,
  END_OF_SAME_MONTH,
  isIncorporatedIn,
  REGISTRATION_ANNIVERSARY,
  repeatInBothLanguages,
  type RuleEntry,
  START_OF_SAME_MONTH,
} from "../../vocabulary/index.ts";
import { ANNUAL_RETURN_TITLE, repeatOnRegistration } from "../shared/annual-returns.ts";
import {
  COURT_ORDERED_DISSOLUTION,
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
  ISC_REVIEW_EACH_YEAR,
  ISC_REVIEW_SUMMARY,
  ISC_UPDATE_IN_15_DAYS,
  ISC_UPDATE_SUMMARY,
} from "../shared/significant-control.ts";

const ACT = defineEnglishInstrument({
  id: "nl.corporations-act",
  kind: "statute",
  title: "Corporations Act",
  reference: "RSNL 1990, c. C-36",
  url: "https://www.assembly.nl.ca/legislation/sr/statutes/c36.htm",
});

const ANNUAL_RETURNS_PAGE = defineEnglishInstrument({
  id: "nl.annual-returns-page",
  kind: "agency",
  title: "Annual Returns",
  reference: "Registry of Companies",
  url: "https://www.gov.nl.ca/gs/registries/companies/annual-returns/",
});

const REGISTRY: Authority = {
  name: {
    en: "Newfoundland and Labrador Registry of Companies",
    fr: "Registre des sociétés de Terre-Neuve-et-Labrador",
  },
  channel: {
    en: "Companies and Deeds Online (CADO), or on paper",
    fr: "Companies and Deeds Online (CADO), ou sur papier",
  },
  url: repeatInBothLanguages("https://cado.eservices.gov.nl.ca"),
};

const ANNUAL_RETURN_SECTION = citeSection(ACT, "408(1)", {
  grade: "A",
  summary: {
    en: "The Act names the first day of the anniversary month as the day to send the return.",
    fr: "La loi désigne le premier jour du mois anniversaire comme date d’envoi du rapport.",
  },
  passage: { en: { start: "A corporation shall in each year", end: "proper fees." } },
});

// The month-end date is the registry's and must not be attributed to the Act.
const DURING_ANNIVERSARY_MONTH = {
  opens: countFrom(REGISTRATION_ANNIVERSARY, START_OF_SAME_MONTH),
  due: [countFrom(REGISTRATION_ANNIVERSARY, END_OF_SAME_MONTH)],
  earlierDate: {
    limit: countFrom(REGISTRATION_ANNIVERSARY, START_OF_SAME_MONTH),
    source: ANNUAL_RETURN_SECTION,
  },
  filedWith: REGISTRY,
  dateGrade: "A",
  sources: [
    citeTopic(ANNUAL_RETURNS_PAGE, "deadline", {
      grade: "A",
      summary: {
        en: "The registry accepts the return until the anniversary month ends.",
        fr: "Le registre accepte le rapport jusqu’à la fin du mois anniversaire.",
      },
      passage: { en: { start: "To maintain its corporate status", end: "later, occurs." } },
    }),
    ANNUAL_RETURN_SECTION,
  ],
} satisfies Partial<RuleEntry>;

const MEETINGS: MeetingTerms = {
  jurisdiction: "NL",
  ifMissed: COURT_ORDERED_DISSOLUTION,
  note: STATEMENTS_AGE_NOTE,
  dateGrade: "C",
  sources: [citeSection(ACT, "217", { grade: "C", summary: MEETING_SUMMARY })],
};

const NOTICES = {
  appliesTo: isIncorporatedIn("NL"),
  filedWith: REGISTRY,
  ifMissed: {
    en: "It is a ground for dissolution by the registrar (s. 341(1)).",
    fr: "C’est un motif de dissolution par le registraire (art. 341(1)).",
  },
} satisfies Partial<RuleEntry>;

const ISC_REGISTER = {
  appliesTo: isIncorporatedIn("NL"),
  inForce: { from: "2022-04-01" },
  ifMissed: {
    en: "A fine of up to $5,000 (s. 45.2(6)). A director or officer who knowingly lets the register go unkept faces up to $200,000 and six months in prison (s. 503.1).",
    fr: "Amende pouvant atteindre 5 000 $ (art. 45.2(6)). L’administrateur ou le dirigeant qui permet sciemment que le registre ne soit pas tenu s’expose à un maximum de 200 000 $ et de six mois d’emprisonnement (art. 503.1).",
  },
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

export const NEWFOUNDLAND_AND_LABRADOR_RULES = defineRules(
  { jurisdiction: "NL", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "nl.annual-return",
      title: ANNUAL_RETURN_TITLE,
      appliesTo: isIncorporatedIn("NL"),
      schedule: EACH_ANNIVERSARY,
      ...DURING_ANNIVERSARY_MONTH,
      ifMissed: {
        en: "The corporation is marked not in good standing. The registrar can strike it off (s. 408(3)) or dissolve it on 120 days’ notice (s. 341).",
        fr: "La société n’est plus en règle. Le registraire peut la radier (art. 408(3)) ou la dissoudre sur préavis de 120 jours (art. 341).",
      },
    },
    defineFirstMeeting("nl.first-annual-meeting", MEETINGS),
    defineAnnualMeeting("nl.annual-meeting", MEETINGS),
    {
      code: "nl.director-change",
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      ...NOTICES,
      dateGrade: "A",
      sources: [
        citeSection(ACT, "183(1)", {
          grade: "A",
          summary: DIRECTOR_NOTICE_SUMMARY,
          passage: { en: { start: "Within 15 days after a change is made among", end: "file the notice." } },
        }),
      ],
    },
    {
      code: "nl.office-change",
      ...OFFICE_NOTICE_IN_15_DAYS,
      ...NOTICES,
      dateGrade: "C",
      sources: [citeSection(ACT, "34", { grade: "C", summary: OFFICE_NOTICE_SUMMARY })],
    },
    {
      code: "nl.isc-review",
      ...ISC_REVIEW_EACH_YEAR,
      ...ISC_REGISTER,
      sources: [
        citeSection(ACT, "45.2(2)", {
          grade: "A",
          summary: ISC_REVIEW_SUMMARY,
          passage: { en: { start: "At least once during", end: "up-to-date." } },
        }),
      ],
    },
    {
      code: "nl.isc-change",
      ...ISC_UPDATE_IN_15_DAYS,
      ...ISC_REGISTER,
      ifMissed: {
        en: "A fine of up to $5,000 (s. 45.2(6)).",
        fr: "Amende pouvant atteindre 5 000 $ (art. 45.2(6)).",
      },
      sources: [
        citeSection(ACT, "45.2(3)", {
          grade: "A",
          summary: ISC_UPDATE_SUMMARY,
          passage: { en: { start: "Where a corporation becomes aware", end: "aware of it." } },
        }),
      ],
    },
    {
      code: "nl.extra-provincial-return",
      title: {
        en: "Newfoundland and Labrador extra-provincial annual return",
        fr: "Rapport annuel extraprovincial (Terre-Neuve-et-Labrador)",
      },
      ...repeatOnRegistration("NL", []),
      ...DURING_ANNIVERSARY_MONTH,
      ifMissed: {
        en: "The registrar can strike off a company in default, unless it is federal (s. 408(3)).",
        fr: "Le registraire peut radier une société en défaut, sauf si elle est de régime fédéral (art. 408(3)).",
      },
    },
  ],
);
