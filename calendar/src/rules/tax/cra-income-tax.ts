import {
  BILINGUAL,
  citeSection,
  citeTopic,
  countBalanceDueMonths,
  countFrom,
  defineRules,
  EACH_FISCAL_MONTH,
  EACH_FISCAL_QUARTER,
  EACH_FISCAL_YEAR,
  END_OF_PERIOD,
  EVERY_CORPORATION,
  hasAnswer,
  hasExtra,
  type Instrument,
  repeatInBothLanguages,
  type RuleEntry,
  TAX_YEAR_END,
  TAX_YEAR_START,
} from "../../vocabulary/index.ts";
import { CRA, CRA_PAYMENT, getCraCalendar, INCOME_TAX_ACT } from "../shared/cra.ts";
import {
  INSTALMENT_SUMMARIES,
  isInFirstYear,
  isInFirstYearOrPartial,
  SIX_MONTHS_FROM_TAX_YEAR_END,
} from "../shared/tax-periods.ts";

const CORPORATIONS_URL =
  "https://www.canada.ca/en/revenue-agency/services/tax/businesses/topics/corporations";

const WHEN_TO_FILE_PAGE: Instrument = {
  id: "cra.when-to-file-page",
  kind: "agency",
  title: {
    en: "When to file your corporation income tax return",
    fr: "Guide T2 – Déclaration de revenus des sociétés",
  },
  reference: CRA.name,
  url: {
    en: `${CORPORATIONS_URL}/corporation-income-tax-return/when-file-your-corporation-income-tax-return.html`,
    fr: "https://www.canada.ca/fr/agence-revenu/services/formulaires-publications/publications/t4012/guide-t2-declaration-revenus-societes-avant-commencer.html",
  },
  officialLanguages: BILINGUAL,
};

const INSTALMENT_DATES_PAGE: Instrument = {
  id: "cra.instalment-dates-page",
  kind: "agency",
  title: repeatInBothLanguages("Instalment due dates"),
  reference: CRA.name,
  url: repeatInBothLanguages(
    `${CORPORATIONS_URL}/corporation-payments/paying-instalments/instalment-dates.html`,
  ),
  officialLanguages: BILINGUAL,
};

const PAYMENT_SECTION = citeSection(INCOME_TAX_ACT, "157(1)", {
  grade: "A",
  summary: {
    en: "A corporation pays an instalment as each month of its tax year ends, and the rest of its tax by its balance-due day.",
    fr: "La société verse un acompte à la fin de chaque mois de son année d’imposition, puis le reste de son impôt à la date d’exigibilité du solde.",
  },
  passage: {
    en: { start: "Subject to subsections (1.1) and (1.5)", end: "balance-due day for the year." },
    fr: { start: "Sous réserve des paragraphes (1.1) et (1.5)", end: "applicable pour l’année." },
  },
});

const BALANCE_DUE_DAY = citeSection(INCOME_TAX_ACT, "248(1)", {
  definition: { term: { en: "balance-due day", fr: "date d’exigibilité du solde" }, paragraph: "d" },
  grade: "A",
  summary: {
    en: "A corporation’s balance is due two months after its year end, or three for an eligible Canadian-controlled private corporation. Counted under the Interpretation Act, those months keep the day number.",
    fr: "Le solde d’une société est exigible deux mois après la fin de l’année, ou trois pour une société privée sous contrôle canadien admissible. Selon la Loi d’interprétation, ces mois se comptent de quantième à quantième.",
  },
  passage: {
    en: { start: "where the taxpayer is a corporation,", end: "in any other case;" },
    fr: { start: "si le contribuable est une société :", end: "dans les autres cas." },
  },
});

const INSTALMENT_STATEMENT = citeTopic(INSTALMENT_DATES_PAGE, "deadline", {
  grade: "A",
  summary: {
    en: "The CRA counts the months and quarters from the first day of the tax year.",
    fr: "L’ARC compte les mois et les trimestres à partir du premier jour de l’année d’imposition.",
  },
  passage: { en: { start: "Instalment payments are due on", end: "starting day of your tax year." } },
});

const INSTALMENT = {
  kind: "payment",
  due: [countFrom(TAX_YEAR_START, END_OF_PERIOD)],
  getBusinessCalendar: getCraCalendar,
  assumes: ["leapYearEndsOn29"],
  filedWith: CRA_PAYMENT,
  ifMissed: {
    en: "Instalment interest, and a penalty once that interest passes $1,000.",
    fr: "Intérêts sur acomptes provisionnels, et pénalité lorsqu’ils dépassent 1 000 $.",
  },
  note: {
    en: "None is owed in the first tax year, or if tax is $3,000 or less for this year or last.",
    fr: "Aucun acompte n’est exigé la première année, ni si l’impôt de l’année ou de la précédente est de 3 000 $ ou moins.",
  },
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

export const CRA_INCOME_TAX_RULES = defineRules(
  { jurisdiction: "CA_FED", category: "income_tax", checkedOn: "2027-01-07" },
  [
    {
      code: "cra.t2-return",
      title: { en: "T2 Corporation Income Tax Return", fr: "T2 – Déclaration de revenus des sociétés" },
      appliesTo: EVERY_CORPORATION,
      ...SIX_MONTHS_FROM_TAX_YEAR_END,
      getBusinessCalendar: getCraCalendar,
      assumes: ["firstYearEnd", "leapYearEndsOn29"],
      filedWith: {
        ...CRA,
        channel: {
          en: "Electronically, from certified software",
          fr: "Par voie électronique, avec un logiciel homologué",
        },
      },
      ifMissed: {
        en: "5% of the unpaid tax plus 1% a full month, up to 12 (s. 162(1)). For a repeat after a demand, 10% plus 2% a month, up to 20.",
        fr: "5 % de l’impôt impayé plus 1 % par mois complet, jusqu’à 12 (art. 162(1)). En cas de récidive après une mise en demeure, 10 % plus 2 % par mois, jusqu’à 20.",
      },
      note: {
        en: "Owed every year, even by a corporation that is inactive or owes nothing.",
        fr: "Exigée chaque année, même d’une société inactive ou sans impôt à payer.",
      },
      dateGrade: "A",
      sources: [
        citeSection(INCOME_TAX_ACT, "150(1)(a)(i)(A)", {
          grade: "A",
          summary: {
            en: "A resident corporation has six months from the end of each tax year to file its return.",
            fr: "Une société résidente a six mois, à partir de la fin de chaque année d’imposition, pour produire sa déclaration.",
          },
          passage: {
            en: { start: "Subject to subsection (1.1), a return", end: "resident in Canada," },
            fr: { start: "Sous réserve du paragraphe (1.1), une", end: "réside au Canada," },
          },
        }),
        citeTopic(WHEN_TO_FILE_PAGE, "month-end", {
          grade: "A",
          summary: {
            en: "The CRA counts from month end to month end, and otherwise to the same day number.",
            fr: "L’ARC compte de fin de mois à fin de mois, et sinon de quantième à quantième.",
          },
          passage: {
            en: {
              start: "When the corporation’s tax year ends",
              end: "same day of the sixth month after the end of the tax year.",
            },
            fr: {
              start: "Si, par exemple, votre année d’imposition se termine le dernier",
              end: "même jour du sixième mois suivant la fin de votre année d’imposition.",
            },
          },
        }),
      ],
    },
    {
      code: "cra.tax-balance",
      kind: "payment",
      title: { en: "Balance of corporate income tax", fr: "Solde d’impôt de la société" },
      appliesTo: EVERY_CORPORATION,
      schedule: EACH_FISCAL_YEAR,
      due: [countFrom(TAX_YEAR_END, countBalanceDueMonths("month_end"))],
      earlierDate: {
        limit: countFrom(TAX_YEAR_END, countBalanceDueMonths("same_day")),
        source: BALANCE_DUE_DAY,
      },
      getBusinessCalendar: getCraCalendar,
      assumes: ["balanceDueMonths", "incomeTaxInstalments", "firstYearEnd", "leapYearEndsOn29"],
      filedWith: CRA_PAYMENT,
      ifMissed: {
        en: "Interest at the prescribed rate, compounded daily.",
        fr: "Intérêts au taux prescrit, composés quotidiennement.",
      },
      note: {
        en: "Applies when tax is still owing for the year.",
        fr: "S’applique s’il reste de l’impôt à payer pour l’année.",
      },
      // The month-end count rests on secondary sources.
      dateGrade: "B",
      sources: [BALANCE_DUE_DAY, PAYMENT_SECTION],
    },
    {
      code: "cra.tax-instalment-monthly",
      title: { en: "Monthly income tax instalment", fr: "Acompte provisionnel mensuel" },
      appliesTo: hasAnswer("incomeTaxInstalments", "monthly"),
      schedule: EACH_FISCAL_MONTH,
      isExempt: isInFirstYearOrPartial,
      ...INSTALMENT,
      sources: [PAYMENT_SECTION, INSTALMENT_STATEMENT],
    },
    {
      code: "cra.tax-instalment-quarterly",
      title: { en: "Quarterly income tax instalment", fr: "Acompte provisionnel trimestriel" },
      appliesTo: hasAnswer("incomeTaxInstalments", "quarterly"),
      schedule: EACH_FISCAL_QUARTER,
      isExempt: isInFirstYear,
      ...INSTALMENT,
      sources: [
        citeSection(INCOME_TAX_ACT, "157(1.1)(a)(i)", {
          grade: "A",
          summary: INSTALMENT_SUMMARIES.quarterly,
          passage: {
            en: { start: "A small-CCPC may", end: "VI.1 for the taxation year," },
            fr: { start: "Une petite société privée sous contrôle canadien peut", end: "période restante," },
          },
        }),
        INSTALMENT_STATEMENT,
      ],
    },
    {
      code: "cra.t1135",
      title: {
        en: "T1135 Foreign Income Verification Statement",
        fr: "T1135 – Bilan de vérification du revenu étranger",
      },
      appliesTo: hasExtra("T1135"),
      ...SIX_MONTHS_FROM_TAX_YEAR_END,
      getBusinessCalendar: getCraCalendar,
      assumes: ["firstYearEnd", "leapYearEndsOn29"],
      filedWith: {
        ...CRA,
        channel: { en: "Form T1135, due with the T2", fr: "Formulaire T1135, exigible avec la T2" },
      },
      ifMissed: {
        en: "$25 a day, from $100 to $2,500 (s. 162(7)).",
        fr: "25 $ par jour, de 100 $ à 2 500 $ (art. 162(7)).",
      },
      dateGrade: "A",
      sources: [
        citeSection(INCOME_TAX_ACT, "233.3(3)", {
          grade: "A",
          summary: {
            en: "A corporation whose specified foreign property cost over $100,000 reports it by the day its income tax return is due.",
            fr: "La société dont les biens étrangers déterminés ont coûté plus de 100 000 $ les déclare au plus tard à l’échéance de sa déclaration de revenus.",
          },
          passage: {
            en: { start: "A reporting entity for", end: "date for the year." },
            fr: { start: "Un déclarant pour une année", end: "applicable pour l’année." },
          },
        }),
      ],
    },
  ],
);
