import type { Authority } from "@jalon/contract";
import {
  ANNIVERSARY,
  BILINGUAL,
  CHANGE_DATE,
  citeSection,
  citeTopic,
  countDays,
  countFrom,
  defineEnglishInstrument,
  defineRules,
  EACH_ANNIVERSARY,
  END_OF_NEXT_YEAR,
  END_OF_SAME_MONTH,
  getIncorporationDate,
  INCORPORATION,
  type Instrument,
  isExtraProvincialIn,
  isIncorporatedIn,
  isRegisteredIn,
  LAST_MEETING,
  matchAll,
  matchAny,
  matchNone,
  occurOnce,
  repeatInBothLanguages,
  repeatOnEvent,
  type RuleEntry,
  START_OF_SAME_MONTH,
} from "../../vocabulary/index.ts";
import {
  defineAnnualMeeting,
  defineFirstMeeting,
  EIGHTEEN_MONTHS_FROM_INCORPORATION,
  FIFTEEN_MONTHS_FROM_LAST_MEETING,
  type MeetingTerms,
} from "../shared/meetings.ts";
import { OFFICE_NOTICE_IN_15_DAYS } from "../shared/notices.ts";
import { ISC_REVIEW_EACH_YEAR, ISC_UPDATE_IN_15_DAYS } from "../shared/significant-control.ts";

const COMPANIES_ACT = defineEnglishInstrument({
  id: "ns.companies-act",
  kind: "statute",
  title: "Companies Act",
  reference: "RSNS 1989, c. 81",
  url: "https://nslegislature.ca/sites/default/files/legc/statutes/companies.pdf",
});

const REGISTRATION_ACT = defineEnglishInstrument({
  id: "ns.registration-act",
  kind: "statute",
  title: "Corporations Registration Act",
  reference: "RSNS 1989, c. 101",
  url: "https://nslegislature.ca/sites/default/files/legc/statutes/corporations%20registration.pdf",
});

const REGISTRY: Authority = {
  name: { en: "Registry of Joint Stock Companies", fr: "Registre des sociétés de capitaux" },
  channel: { en: "RJSC Connect, or on paper", fr: "RJSC Connect, ou sur papier" },
  url: repeatInBothLanguages("https://rjsc.novascotia.ca"),
};

const RENEWAL_PAGE: Instrument = {
  id: "ns.renewal-page",
  kind: "agency",
  title: {
    en: "Renew a business or non-profit registration",
    fr: "Renouvellement de l’enregistrement d’une société ou d’un organisme à but non lucratif",
  },
  reference: REGISTRY.name,
  url: {
    en: "https://novascotia.ca/renew-business-or-non-profit-registration-registry-joint-stock-companies",
    fr: "https://beta.novascotia.ca/fr/renouvellement-de-lenregistrement-dune-societe-ou-dun-organisme-non-lucratif-aupres-du-registre-des-societes-de-capitaux",
  },
  officialLanguages: BILINGUAL,
};

const DIRECTORS_PAGE: Instrument = {
  id: "ns.directors-page",
  kind: "agency",
  title: repeatInBothLanguages("Avis aux dirigeants et aux administrateurs d’une société constituée"),
  reference: REGISTRY.name,
  url: repeatInBothLanguages(
    "https://beta.novascotia.ca/fr/avis-aux-dirigeants-et-aux-administrateurs-dune-societe-constituee",
  ),
  officialLanguages: BILINGUAL,
};

const RENEWAL = {
  schedule: EACH_ANNIVERSARY,
  opens: countFrom(ANNIVERSARY, START_OF_SAME_MONTH),
  due: [countFrom(ANNIVERSARY, END_OF_SAME_MONTH)],
  filedWith: {
    ...REGISTRY,
    channel: { en: "RJSC Connect, “Renew My Registration”", fr: "RJSC Connect, « Renew My Registration »" },
  },
  ifMissed: {
    en: "The Registrar revokes the certificate of registration. While unregistered, the company risks a daily penalty and cannot sue in the province on its contracts there.",
    fr: "Le registraire révoque le certificat d’enregistrement. Tant qu’elle n’est pas enregistrée, la société s’expose à une pénalité quotidienne et ne peut faire valoir en justice ses contrats dans la province.",
  },
  sources: [
    citeTopic(RENEWAL_PAGE, "deadline", {
      grade: "A",
      summary: {
        en: "Registration is renewed every year, with the fee paid during the anniversary month.",
        fr: "L’enregistrement se renouvelle chaque année, et les droits se paient pendant le mois anniversaire.",
      },
      passage: {
        fr: {
          start: "Les sociétés et les organismes à but non lucratif doivent renouveler",
          end: "constitution ou enregistrement.",
        },
      },
    }),
    citeSection(REGISTRATION_ACT, "10", {
      grade: "C",
      summary: {
        en: "A registered corporation files a statement with the Registrar every year.",
        fr: "Une société enregistrée dépose chaque année une déclaration auprès du registraire.",
      },
    }),
  ],
} satisfies Partial<RuleEntry>;

const NOTICES = {
  appliesTo: isIncorporatedIn("NS"),
  filedWith: REGISTRY,
  ifMissed: { en: "A default penalty can apply.", fr: "Une pénalité pour défaut peut s’appliquer." },
} satisfies Partial<RuleEntry>;

const DIRECTORS_SECTION = citeSection(COMPANIES_ACT, "98", {
  grade: "C",
  summary: {
    en: "A company tells the Registrar who its directors and officers are, and of each change.",
    fr: "La société indique au registraire qui sont ses administrateurs et dirigeants, et lui signale tout changement.",
  },
});

const MEETINGS: MeetingTerms = {
  jurisdiction: "NS",
  ifMissed: {
    en: "A penalty can apply, and a member can ask the court to have the meeting called.",
    fr: "Une pénalité peut s’appliquer, et un membre peut demander au tribunal de faire convoquer l’assemblée.",
  },
  dateGrade: "C",
  sources: [
    citeSection(COMPANIES_ACT, "83(1)", {
      grade: "C",
      summary: {
        en: "A general meeting is held in every calendar year, at most 15 months after the one before.",
        fr: "Une assemblée générale a lieu chaque année civile, au plus 15 mois après la précédente.",
      },
    }),
  ],
};

const ISC_REGISTER = {
  appliesTo: isIncorporatedIn("NS"),
  inForce: { from: "2023-04-01" },
  ifMissed: {
    en: "An offence, with fines for the company, and fines or prison for directors, officers and shareholders.",
    fr: "Infraction passible d’une amende pour la société, et d’une amende ou d’emprisonnement pour les administrateurs, dirigeants et actionnaires.",
  },
  sources: [
    citeSection(COMPANIES_ACT, "46A", {
      grade: "C",
      summary: {
        en: "This section and those after it have a private company keep a significant-control register, review it every financial year and enter changes in it.",
        fr: "Cet article et les suivants obligent une société fermée à tenir un registre du contrôle important, à le réviser à chaque exercice et à y inscrire les changements.",
      },
    }),
  ],
} satisfies Partial<RuleEntry>;

export const NOVA_SCOTIA_RULES = defineRules(
  { jurisdiction: "NS", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "ns.annual-statement",
      title: {
        en: "Annual statement and registration renewal",
        fr: "Déclaration annuelle et renouvellement de l’enregistrement",
      },
      appliesTo: isIncorporatedIn("NS"),
      ...RENEWAL,
      dateGrade: "A",
    },
    {
      code: "ns.initial-directors",
      title: {
        en: "First notice of directors and officers",
        fr: "Premier avis des administrateurs et dirigeants",
      },
      ...NOTICES,
      schedule: occurOnce(getIncorporationDate),
      due: [countFrom(INCORPORATION, countDays(14))],
      note: {
        en: "This notice normally goes in with the incorporation papers.",
        fr: "Cet avis accompagne normalement les documents de constitution.",
      },
      dateGrade: "A",
      sources: [
        citeTopic(DIRECTORS_PAGE, "first-notice", {
          grade: "A",
          summary: {
            en: "A new company has 14 days to list its permanent directors and officers with the registry.",
            fr: "Une nouvelle société a 14 jours pour remettre au registre la liste de ses administrateurs et dirigeants permanents.",
          },
          passage: { fr: { start: "Votre entreprise doit nommer", end: "date de constitution." } },
        }),
        DIRECTORS_SECTION,
      ],
    },
    {
      code: "ns.director-change",
      title: {
        en: "Notice of change of directors or officers",
        fr: "Avis de changement d’administrateurs ou de dirigeants",
      },
      ...NOTICES,
      schedule: repeatOnEvent("director_change"),
      due: [countFrom(CHANGE_DATE, countDays(14))],
      dateGrade: "A",
      sources: [
        citeTopic(DIRECTORS_PAGE, "change", {
          grade: "A",
          summary: {
            en: "A company has 14 days to report a change of directors or officers.",
            fr: "La société a 14 jours pour déclarer un changement d’administrateurs ou de dirigeants.",
          },
          passage: { fr: { start: "Vous devez informer le Registre", end: "ces changements." } },
        }),
        DIRECTORS_SECTION,
      ],
    },
    {
      code: "ns.office-change",
      title: OFFICE_NOTICE_IN_15_DAYS.title,
      ...NOTICES,
      schedule: repeatOnEvent("office_change"),
      due: [countFrom(CHANGE_DATE, countDays(28))],
      dateGrade: "C",
      sources: [
        citeSection(COMPANIES_ACT, "79", {
          grade: "C",
          summary: {
            en: "A company has 28 days to report a change of registered office.",
            fr: "La société a 28 jours pour déclarer un changement de siège social.",
          },
        }),
      ],
    },
    {
      ...defineFirstMeeting("ns.first-annual-meeting", MEETINGS),
      title: { en: "First general meeting", fr: "Première assemblée générale" },
      due: [EIGHTEEN_MONTHS_FROM_INCORPORATION, countFrom(INCORPORATION, END_OF_NEXT_YEAR)],
      note: {
        en: "The 18 months is thought to come from the default articles, which a company can replace.",
        fr: "Le délai de 18 mois proviendrait des statuts types, qu’une société peut remplacer.",
      },
    },
    {
      ...defineAnnualMeeting("ns.annual-meeting", MEETINGS),
      title: { en: "Annual general meeting", fr: "Assemblée générale annuelle" },
      due: [FIFTEEN_MONTHS_FROM_LAST_MEETING, countFrom(LAST_MEETING, END_OF_NEXT_YEAR)],
    },
    { code: "ns.isc-review", ...ISC_REVIEW_EACH_YEAR, ...ISC_REGISTER, dateGrade: "B" },
    { code: "ns.isc-change", ...ISC_UPDATE_IN_15_DAYS, ...ISC_REGISTER, dateGrade: "C" },
    {
      code: "ns.extra-provincial-renewal",
      title: {
        en: "Nova Scotia extra-provincial registration renewal",
        fr: "Renouvellement de l’enregistrement extraprovincial (Nouvelle-Écosse)",
      },
      appliesTo: matchAll(
        isExtraProvincialIn("NS"),
        matchAny(isRegisteredIn("NS"), matchNone(isIncorporatedIn("NB"))),
      ),
      ...RENEWAL,
      note: {
        en: "The month is believed to be that of incorporation, not of registration in Nova Scotia.",
        fr: "Le mois retenu serait celui de la constitution, et non celui de l’enregistrement en Nouvelle-Écosse.",
      },
      dateGrade: "C",
    },
  ],
);
