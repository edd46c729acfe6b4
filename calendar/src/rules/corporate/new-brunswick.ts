import type { Authority } from "@jalon/contract";
import {
  ANNIVERSARY,
  BILINGUAL,
  citeSection,
  citeTopic,
  countDays,
  countFrom,
  defineRules,
  EACH_ANNIVERSARY,
  END_OF_NEXT_MONTH,
  type Instrument,
  isExtraProvincialIn,
  isIncorporatedIn,
  isRegisteredIn,
  matchAll,
  REGISTRATION_ANNIVERSARY,
  repeatInBothLanguages,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import {
  ANNUAL_RETURN_TITLE,
  MONTH_AFTER_ANNIVERSARY_SUMMARY,
  repeatOnRegistration,
} from "../shared/annual-returns.ts";
import {
  AMALGAMATION_NOTE,
  COURT_ORDERED_MEETING,
  defineAnnualMeeting,
  defineFirstMeeting,
  FINANCIAL_STATEMENTS,
  MEETING_SUMMARY,
  type MeetingTerms,
  STATEMENTS_SUMMARY,
} from "../shared/meetings.ts";
import {
  BUREAU_ENREGISTRE_TITLE,
  DIRECTOR_NOTICE_IN_15_DAYS,
  DIRECTOR_NOTICE_SUMMARY,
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
  id: "nb.bca",
  kind: "statute",
  title: { en: "Business Corporations Act", fr: "Loi sur les sociétés par actions" },
  reference: { en: "S.N.B. 1981, c. B-9.1", fr: "LN-B 1981, ch. B-9.1" },
  url: { en: "https://laws.gnb.ca/en/document/cs/B-9.1", fr: "https://lois.gnb.ca/fr/document/lc/B-9.1" },
  officialLanguages: BILINGUAL,
};

const REGISTRY: Authority = {
  name: {
    en: "Service New Brunswick, Corporate Registry",
    fr: "Service Nouveau-Brunswick, Registre corporatif",
  },
  channel: { en: "Online or on paper", fr: "En ligne ou sur papier" },
  url: repeatInBothLanguages("https://www2.snb.ca/content/snb/en/sites/corporate-registry.html"),
};

const ANNUAL_RETURN_PAGE: Instrument = {
  id: "nb.annual-return-page",
  kind: "agency",
  title: repeatInBothLanguages("Annual Return"),
  reference: REGISTRY.name,
  url: repeatInBothLanguages(
    "https://www2.snb.ca/content/snb/en/sites/corporate-registry/annual-return.html",
  ),
  officialLanguages: BILINGUAL,
};

const REGISTRY_DEADLINE = citeTopic(ANNUAL_RETURN_PAGE, "deadline", {
  grade: "A",
  summary: {
    en: "The registry’s own page allows only 30 days from the anniversary date.",
    fr: "La page du registre n’accorde que 30 jours à compter de la date anniversaire.",
  },
  passage: { en: { start: "The deadline for filing an annual return is", end: "anniversary date." } },
});

const MEETINGS: MeetingTerms = {
  jurisdiction: "NB",
  ifMissed: COURT_ORDERED_MEETING,
  dateGrade: "B",
  sources: [citeSection(ACT, "85(1)", { grade: "B", summary: MEETING_SUMMARY })],
};

const NOTICES = {
  appliesTo: isIncorporatedIn("NB"),
  filedWith: REGISTRY,
  ifMissed: {
    en: "It is a ground for dissolution (s. 139(1)).",
    fr: "C’est un motif de dissolution (art. 139(1)).",
  },
} satisfies Partial<RuleEntry>;

const ISC_REGISTER = {
  appliesTo: isIncorporatedIn("NB"),
  inForce: { from: "2022-06-10" },
  ifMissed: ISC_OFFENCE,
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

export const NEW_BRUNSWICK_RULES = defineRules(
  { jurisdiction: "NB", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "nb.annual-return",
      title: ANNUAL_RETURN_TITLE,
      appliesTo: isIncorporatedIn("NB"),
      schedule: EACH_ANNIVERSARY,
      due: [countFrom(ANNIVERSARY, END_OF_NEXT_MONTH)],
      earlierDate: { limit: countFrom(ANNIVERSARY, countDays(30)), source: REGISTRY_DEADLINE },
      filedWith: {
        ...REGISTRY,
        channel: { en: "Form 24.3, online or on paper", fr: "Formule 24.3, en ligne ou sur papier" },
      },
      ifMissed: {
        en: "The public record shows the filings as not current. The Director may dissolve the corporation 60 days after a notice in The Royal Gazette (s. 139).",
        fr: "Le registre public indique que les dépôts ne sont pas à jour. Le Directeur peut dissoudre la société 60 jours après un avis dans la Gazette royale (art. 139).",
      },
      dateGrade: "B",
      sources: [
        citeSection(ACT, "187", {
          grade: "A",
          summary: {
            en: "This section requires the annual return. A law firm quotes it as setting the end of the month that follows the anniversary month.",
            fr: "Cet article exige le rapport annuel. Selon la citation qu’en fait un cabinet d’avocats, il en fixe l’échéance à la fin du mois qui suit le mois anniversaire.",
          },
        }),
        REGISTRY_DEADLINE,
      ],
    },
    { ...defineFirstMeeting("nb.first-annual-meeting", MEETINGS), note: AMALGAMATION_NOTE },
    defineAnnualMeeting("nb.annual-meeting", MEETINGS),
    {
      code: "nb.financial-statements",
      ...FINANCIAL_STATEMENTS,
      appliesTo: isIncorporatedIn("NB"),
      ifMissed: {
        en: "The section names no penalty, and none has been confirmed.",
        fr: "L’article ne prévoit pas de sanction, et aucune n’a été confirmée.",
      },
      dateGrade: "A",
      sources: [
        citeSection(ACT, "100(1)(a)", {
          grade: "A",
          summary: STATEMENTS_SUMMARY,
          passage: {
            en: { start: "The directors of a corporation shall place", end: "preceding financial year;" },
          },
        }),
      ],
    },
    {
      code: "nb.director-change",
      ...DIRECTOR_NOTICE_IN_15_DAYS,
      ...NOTICES,
      dateGrade: "C",
      sources: [citeSection(ACT, "71(1)", { grade: "C", summary: DIRECTOR_NOTICE_SUMMARY })],
    },
    {
      code: "nb.office-change",
      ...OFFICE_NOTICE_IN_15_DAYS,
      ...NOTICES,
      title: BUREAU_ENREGISTRE_TITLE,
      dateGrade: "A",
      sources: [
        citeSection(ACT, "17(4)", {
          grade: "A",
          summary: OFFICE_NOTICE_SUMMARY,
          passage: {
            en: {
              start: "A corporation shall file with the Director, within",
              end: "provided by the Director.",
            },
          },
        }),
      ],
    },
    {
      code: "nb.isc-review",
      ...ISC_REVIEW_EACH_YEAR,
      ...ISC_REGISTER,
      sources: [
        citeSection(ACT, "99.3(2)", {
          grade: "A",
          summary: ISC_REVIEW_SUMMARY,
          passage: { en: { start: "At least once during", end: "up-to-date." } },
        }),
      ],
    },
    {
      code: "nb.isc-update",
      ...ISC_UPDATE_IN_15_DAYS,
      ...ISC_REGISTER,
      sources: [
        citeSection(ACT, "99.3(3)", {
          grade: "A",
          summary: ISC_UPDATE_SUMMARY,
          passage: { en: { start: "When a corporation becomes aware", end: "aware of it." } },
        }),
      ],
    },
    {
      code: "nb.extra-provincial-annual-return",
      title: {
        en: "New Brunswick extra-provincial annual return",
        fr: "Rapport annuel extraprovincial (Nouveau-Brunswick)",
      },
      ...repeatOnRegistration("NB", ["NS"]),
      // A Nova Scotia company need not register, so it is not prompted; one that did register files.
      appliesTo: matchAll(isRegisteredIn("NB"), isExtraProvincialIn("NB")),
      due: [countFrom(REGISTRATION_ANNIVERSARY, END_OF_NEXT_MONTH)],
      filedWith: REGISTRY,
      ifMissed: {
        en: "The registration may be cancelled 30 days after a notice in The Royal Gazette (s. 201).",
        fr: "L’enregistrement peut être annulé 30 jours après un avis dans la Gazette royale (art. 201).",
      },
      note: {
        en: "A corporation can elect its month of incorporation instead; this date assumes that it has not.",
        fr: "Une société peut choisir plutôt le mois de sa constitution; cette date suppose qu’elle ne l’a pas fait.",
      },
      dateGrade: "A",
      sources: [
        citeSection(ACT, "209(1)", {
          grade: "A",
          summary: MONTH_AFTER_ANNIVERSARY_SUMMARY,
          passage: {
            en: { start: "A registered extra-provincial corporation shall, annually", end: "file it." },
          },
        }),
      ],
    },
  ],
);
