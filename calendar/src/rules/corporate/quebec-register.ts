import type { Authority, Localized } from "@jalon/contract";
import { getYear } from "../../dates.ts";
import type { Facts } from "../../facts.ts";
import {
  anchorAtEnd,
  BILINGUAL,
  CHANGE_DATE,
  citeSection,
  citeTopic,
  countDays,
  countFrom,
  countMonths,
  defineRules,
  EACH_FISCAL_YEAR,
  findRegistrationDate,
  FISCAL_YEAR_END,
  getIncorporationDate,
  hasEstablishmentIn,
  type Instrument,
  isIncorporatedIn,
  isRegisteredIn,
  matchAll,
  matchAny,
  matchNone,
  occurOnce,
  repeatInBothLanguages,
  repeatOnAnniversary,
  repeatOnEvent,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { defineQuebecInstrument } from "../shared/publishers.ts";
import { isBasedInQuebec, REVENU_QUEBEC } from "../shared/revenu-quebec.ts";

const PUBLICITY_ACT = defineQuebecInstrument({
  id: "qc.lpa",
  kind: "statute",
  chapter: "P-44.1",
  title: {
    en: "Act respecting the legal publicity of enterprises",
    fr: "Loi sur la publicité légale des entreprises",
  },
});

const REGULATION = defineQuebecInstrument({
  id: "qc.lpa-regulation",
  kind: "regulation",
  chapter: "P-44.1, r. 1",
  title: {
    en: "Regulation respecting the application of the Act respecting the legal publicity of enterprises",
    fr: "Règlement d’application de la Loi sur la publicité légale des entreprises",
  },
});

const REGISTRAR: Authority = {
  name: repeatInBothLanguages("Registraire des entreprises"),
  channel: { en: "Online, through Mon bureau", fr: "En ligne, dans Mon bureau" },
  url: repeatInBothLanguages("https://www.registreentreprises.gouv.qc.ca"),
};

const ANNUAL_FEE_PAGE: Instrument = {
  id: "qc.annual-fee-page",
  kind: "agency",
  title: { en: "Annual Registration Fee", fr: "Droits annuels d’immatriculation" },
  reference: REGISTRAR.name,
  url: {
    en: "https://www.registreentreprises.gouv.qc.ca/en/tarifs/droits_annuels.aspx",
    fr: "https://www.registreentreprises.gouv.qc.ca/fr/tarifs/droits_annuels.aspx",
  },
  officialLanguages: BILINGUAL,
};

const ANNUAL_FEE_PAGE_OF_2012: Instrument = { ...ANNUAL_FEE_PAGE, requiresWordingFile: true };

const isInRegister = matchAny(
  isBasedInQuebec,
  isRegisteredIn("QC"),
  ({ profile }) => profile.neq !== undefined,
);
const isCo17Filer = hasEstablishmentIn("QC");

/** Without a registration date, incorporation is the earliest that it can have been. */
function getRegistrationYear(facts: Facts): number {
  return getYear(findRegistrationDate(facts, "QC") ?? facts.profile.incorporationDate);
}

const ANNUAL_UPDATE_TITLE: Localized = {
  en: "Annual updating declaration",
  fr: "Déclaration de mise à jour annuelle",
};
const FINE: Localized = { en: "A fine of $1,000 to $10,000.", fr: "Amende de 1 000 $ à 10 000 $." };
const FILING_PERIOD_START = anchorAtEnd({
  en: "start of the filing period",
  fr: "début de la période de production",
});

const CURRENT_UPDATE = {
  appliesTo: isInRegister,
  due: [countFrom(CHANGE_DATE, countDays(30))],
  filedWith: REGISTRAR,
  ifMissed: FINE,
  dateGrade: "B",
  sources: [
    citeSection(PUBLICITY_ACT, "41", {
      grade: "B",
      summary: {
        en: "A registrant has 30 days to declare a change in the information on the register.",
        fr: "L’assujetti a 30 jours pour déclarer un changement aux informations inscrites au registre.",
      },
    }),
  ],
} satisfies Partial<RuleEntry>;

export const QUEBEC_REGISTER_RULES = defineRules(
  { jurisdiction: "QC", category: "corporate", checkedOn: "2027-01-07" },
  [
    {
      code: "qc.annual-update",
      title: ANNUAL_UPDATE_TITLE,
      appliesTo: matchAll(isCo17Filer, isInRegister),
      prompt: {
        when: matchAll(isCo17Filer, matchNone(isInRegister)),
        ask: { kind: "registration_date", jurisdiction: "QC" },
      },
      schedule: EACH_FISCAL_YEAR,
      isExempt: (facts, _occurrence, statutoryDate) => getYear(statutoryDate) <= getRegistrationYear(facts),
      opens: countFrom(FISCAL_YEAR_END, countDays(1)),
      due: [countFrom(FISCAL_YEAR_END, countMonths(6, "month_end"))],
      assumes: ["headOffice", "establishments", "firstYearEnd", "leapYearEndsOn29"],
      filedWith: REGISTRAR,
      ifMissed: {
        en: "A penalty from the first day late, and a fine of $1,000 to $10,000. After two missed in a row the registration may be cancelled, which dissolves a Québec corporation.",
        fr: "Pénalité dès le premier jour de retard et amende de 1 000 $ à 10 000 $. Après deux omissions consécutives, l’immatriculation peut être radiée d’office, ce qui dissout une société québécoise.",
      },
      note: {
        en: "Confirming on the CO-17 that the register is correct counts as filing. If the register is not correct, a declaration goes to the Registraire.",
        fr: "Confirmer dans la CO-17 que le registre est exact tient lieu de déclaration. Si le registre est inexact, une déclaration est transmise au Registraire.",
      },
      dateGrade: "A",
      sources: [
        citeSection(REGULATION, "3(1)", {
          pinpoint: { en: "s. 3(1)", fr: "art. 3, paragraphe 1°" },
          grade: "A",
          summary: {
            en: "For a legal person that files a Québec income tax return, the filing period is the six months that follow its year end.",
            fr: "Pour la personne morale qui produit une déclaration de revenus au Québec, la période de production couvre les six mois qui suivent la fin de son exercice.",
          },
          passage: {
            en: { start: "The period for filing a registrant’s", end: "6 months after that date;" },
          },
        }),
        citeTopic(ANNUAL_FEE_PAGE, "filing-period", {
          grade: "A",
          summary: {
            en: "The Registraire opens the period on the day after the fiscal year end, for six months.",
            fr: "Le Registraire ouvre la période le lendemain de la fin de l’exercice, pour six mois.",
          },
          passage: {
            en: {
              start: "The period for filing the annual updating declaration starts",
              end: "months later.",
            },
            fr: { start: "La période de production de cette", end: "après cette date." },
          },
        }),
      ],
    },
    {
      code: "qc.annual-update-no-co17",
      title: ANNUAL_UPDATE_TITLE,
      appliesTo: matchAll(isInRegister, matchNone(isCo17Filer)),
      schedule: repeatOnAnniversary((facts) => `${getRegistrationYear(facts)}-05-15`),
      opens: countFrom(FILING_PERIOD_START),
      due: [countFrom(FILING_PERIOD_START, countMonths(6, "same_day"))],
      filedWith: REGISTRAR,
      ifMissed: {
        en: "A fine of $1,000 to $10,000, and 5% of the unpaid fee plus 1% a full month, up to 12 (s. 88). After two missed in a row the registration may be cancelled.",
        fr: "Amende de 1 000 $ à 10 000 $, et 5 % des droits impayés plus 1 % par mois complet, jusqu’à 12 (art. 88). Après deux omissions consécutives, l’immatriculation peut être radiée d’office.",
      },
      note: {
        en: "For a registered corporation with no establishment in Québec, and so no CO-17 to file. The annual fee is paid with it.",
        fr: "Pour une société immatriculée sans établissement au Québec, donc sans CO-17 à produire. Les droits annuels se paient en même temps.",
      },
      dateGrade: "A",
      sources: [
        citeSection(REGULATION, "3(4)", {
          pinpoint: { en: "s. 3 (paragraph 4 applies)", fr: "art. 3 (le paragraphe 4° s’applique)" },
          grade: "A",
          summary: {
            en: "For a legal person with no Québec income tax return to file, the period runs from 15 May to 15 November.",
            fr: "Pour la personne morale qui n’a pas de déclaration de revenus à produire au Québec, la période va du 15 mai au 15 novembre.",
          },
          passage: { en: { start: "The period for filing a registrant’s", end: "15 November." } },
        }),
      ],
    },
    {
      code: "qc.annual-fee",
      kind: "payment",
      title: { en: "Annual registration fee", fr: "Droits annuels d’immatriculation" },
      appliesTo: matchAll(isCo17Filer, isInRegister),
      schedule: EACH_FISCAL_YEAR,
      isExempt: (facts, { end }) => getYear(end) < getRegistrationYear(facts) + 2,
      due: [countFrom(FISCAL_YEAR_END, countMonths(2, "month_end"))],
      assumes: ["headOffice", "establishments", "leapYearEndsOn29"],
      filedWith: {
        ...REVENU_QUEBEC,
        channel: { en: "Paid with the income tax balance", fr: "Payés avec le solde d’impôt" },
      },
      ifMissed: { en: "Interest is charged.", fr: "Des intérêts s’ajoutent." },
      dateGrade: "A",
      sources: [
        citeTopic(ANNUAL_FEE_PAGE_OF_2012, "payment", {
          grade: "A",
          summary: {
            en: "The fee is paid through the income tax return. The 2012 French edition of this page sets it at the end of the second month after the year end.",
            fr: "Les droits se paient avec la déclaration de revenus. L’édition de 2012 de cette page les rend exigibles à la fin du deuxième mois après l’exercice.",
          },
          passage: { fr: { start: "Les personnes morales dont", end: "avant cette date." } },
        }),
      ],
    },
    {
      code: "qc.initial-declaration",
      title: { en: "Initial declaration", fr: "Déclaration initiale" },
      appliesTo: isIncorporatedIn("QC"),
      schedule: occurOnce(getIncorporationDate),
      due: [countFrom(anchorAtEnd({ en: "registration date", fr: "date d’immatriculation" }), countDays(60))],
      filedWith: REGISTRAR,
      ifMissed: FINE,
      note: {
        en: "Not owed again if it went in with the articles.",
        fr: "Elle n’est plus exigée si elle accompagnait les statuts.",
      },
      dateGrade: "B",
      sources: [
        citeSection(PUBLICITY_ACT, "38", {
          grade: "B",
          summary: {
            en: "A new corporation has 60 days from its registration to file an initial declaration.",
            fr: "Une nouvelle société a 60 jours, à partir de son immatriculation, pour produire une déclaration initiale.",
          },
        }),
      ],
    },
    {
      code: "qc.director-change",
      title: {
        en: "Current updating declaration (directors)",
        fr: "Déclaration de mise à jour courante (administrateurs)",
      },
      ...CURRENT_UPDATE,
      schedule: repeatOnEvent("director_change"),
      note: {
        en: "A new director’s identity document goes with it.",
        fr: "Une pièce d’identité de tout nouvel administrateur l’accompagne.",
      },
    },
    {
      code: "qc.office-change",
      title: {
        en: "Current updating declaration (head office)",
        fr: "Déclaration de mise à jour courante (siège)",
      },
      ...CURRENT_UPDATE,
      schedule: repeatOnEvent("office_change"),
    },
    {
      code: "qc.beneficiary-change",
      title: {
        en: "Current updating declaration (ultimate beneficiaries)",
        fr: "Déclaration de mise à jour courante (bénéficiaires ultimes)",
      },
      ...CURRENT_UPDATE,
      inForce: { from: "2023-03-31" },
      schedule: repeatOnEvent("isc_register_change"),
    },
  ],
);
