import {
  anchorAtStart,
  citeSection,
  citeTopic,
  countFrom,
  countMonths,
  defineRules,
  EACH_FISCAL_MONTH,
  EACH_FISCAL_QUARTER,
  EACH_FISCAL_YEAR,
  END_OF_PERIOD,
  hasAnswer,
  hasEstablishmentIn,
  matchAll,
  type RuleEntry,
  TAX_YEAR_END,
} from "../../vocabulary/index.ts";
import { defineQuebecInstrument } from "../shared/publishers.ts";
import { defineRevenuQuebecPage, REVENU_QUEBEC, REVENU_QUEBEC_PAYMENT } from "../shared/revenu-quebec.ts";
import {
  INSTALMENT_SUMMARIES,
  isInFirstYear,
  isInFirstYearOrPartial,
  SIX_MONTHS_FROM_TAX_YEAR_END,
} from "../shared/tax-periods.ts";

const TAXATION_ACT = defineQuebecInstrument({
  id: "rq.ta",
  kind: "statute",
  chapter: "I-3",
  title: { en: "Taxation Act", fr: "Loi sur les impôts" },
});

// The page dates from 2021 and restates the ordinary deadlines.
const FAQ_PAGE = defineRevenuQuebecPage(
  "rq.business-faq-page",
  { en: "COVID-19: FAQ for Businesses", fr: "COVID-19 – Foire aux questions pour les entreprises" },
  {
    en: "/en/coronavirus-disease-covid-19/faq-for-businesses/",
    fr: "/fr/maladie-a-coronavirus-covid-19/faq-pour-les-entreprises/",
  },
);

const DEADLINES_STATEMENT = citeTopic(FAQ_PAGE, "deadlines", {
  grade: "A",
  summary: {
    en: "From its year end, a corporation ordinarily has six months to file and two months to pay.",
    fr: "À partir de la fin de son année, une société a normalement six mois pour produire et deux mois pour payer.",
  },
  passage: {
    en: { start: "The income tax return can be filed up", end: "end of the taxation year." },
    fr: { start: "À la fin de son année d’imposition, une", end: "à Revenu Québec." },
  },
});

const isTaxable = hasEstablishmentIn("QC");

// Revenu Québec states no weekend rule for these dates, so none of them moves.
const YEARLY = {
  appliesTo: isTaxable,
  assumes: ["headOffice", "establishments", "firstYearEnd", "leapYearEndsOn29"],
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

const INSTALMENT = {
  kind: "payment",
  due: [
    countFrom(
      anchorAtStart({ en: "start of the instalment period", fr: "début de la période de l’acompte" }),
      END_OF_PERIOD,
    ),
  ],
  assumes: ["quebecInstalments", "establishments", "leapYearEndsOn29"],
  filedWith: REVENU_QUEBEC_PAYMENT,
  ifMissed: {
    en: "Interest, with further interest on a large shortfall.",
    fr: "Des intérêts, et un intérêt additionnel si l’insuffisance est importante.",
  },
  note: {
    en: "Owed when Québec tax is above $3,000 both this year and last, and never in a first year.",
    fr: "Exigé si l’impôt du Québec dépasse 3 000 $ pour l’année et pour la précédente, et jamais la première année.",
  },
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

export const QUEBEC_INCOME_TAX_RULES = defineRules(
  { jurisdiction: "QC", category: "income_tax", checkedOn: "2027-01-07" },
  [
    {
      code: "rq.co17-return",
      title: {
        en: "Corporation income tax return (CO-17)",
        fr: "Déclaration de revenus des sociétés (CO-17)",
      },
      ...YEARLY,
      ...SIX_MONTHS_FROM_TAX_YEAR_END,
      filedWith: {
        ...REVENU_QUEBEC,
        channel: {
          en: "ImpôtNet Québec, from authorized software",
          fr: "ImpôtNet Québec, avec un logiciel autorisé",
        },
      },
      ifMissed: {
        en: "5% of the unpaid tax plus 1% a full month, up to 12.",
        fr: "5 % de l’impôt impayé plus 1 % par mois complet, jusqu’à 12.",
      },
      sources: [
        DEADLINES_STATEMENT,
        citeSection(TAXATION_ACT, "1000", {
          grade: "A",
          summary: {
            en: "A corporation owes the Minister a return for every taxation year.",
            fr: "La société doit une déclaration au ministre pour chaque année d’imposition.",
          },
        }),
      ],
    },
    {
      code: "rq.co17-balance",
      kind: "payment",
      title: { en: "Balance of Québec income tax", fr: "Solde d’impôt du Québec" },
      ...YEARLY,
      assumes: [...YEARLY.assumes, "quebecInstalments"],
      schedule: EACH_FISCAL_YEAR,
      due: [countFrom(TAX_YEAR_END, countMonths(2, "month_end"))],
      filedWith: REVENU_QUEBEC_PAYMENT,
      ifMissed: { en: "Interest is charged.", fr: "Des intérêts s’ajoutent." },
      note: {
        en: "Revenu Québec states no third month for a small private corporation. A payment counts when it is received.",
        fr: "Revenu Québec ne prévoit pas de troisième mois pour une petite société privée. Un paiement compte à sa réception.",
      },
      sources: [DEADLINES_STATEMENT],
    },
    {
      code: "rq.co17-instalment-monthly",
      title: {
        en: "Monthly Québec income tax instalment",
        fr: "Acompte provisionnel mensuel d’impôt du Québec",
      },
      appliesTo: matchAll(hasAnswer("quebecInstalments", "monthly"), isTaxable),
      schedule: EACH_FISCAL_MONTH,
      isExempt: isInFirstYearOrPartial,
      ...INSTALMENT,
      sources: [
        citeSection(TAXATION_ACT, "1027(a)(i)", {
          pinpoint: {
            en: "s. 1027, first paragraph, subparagraph a, i",
            fr: "art. 1027, premier alinéa, paragraphe a, i",
          },
          grade: "A",
          summary: INSTALMENT_SUMMARIES.monthly,
          passage: {
            en: { start: "Subject to section 1027.0.3, every", end: "manner, for the year," },
            fr: { start: "Sous réserve de l’article 1027.0.3, toute", end: "prescrite, pour l’année;" },
          },
        }),
      ],
    },
    {
      code: "rq.co17-instalment-quarterly",
      title: {
        en: "Quarterly Québec income tax instalment",
        fr: "Acompte provisionnel trimestriel d’impôt du Québec",
      },
      appliesTo: matchAll(hasAnswer("quebecInstalments", "quarterly"), isTaxable),
      schedule: EACH_FISCAL_QUARTER,
      isExempt: isInFirstYear,
      ...INSTALMENT,
      sources: [
        citeSection(TAXATION_ACT, "1027(a)(iii)", {
          pinpoint: {
            en: "s. 1027, first paragraph, subparagraph a, iii",
            fr: "art. 1027, premier alinéa, paragraphe a, iii",
          },
          grade: "A",
          summary: INSTALMENT_SUMMARIES.quarterly,
          passage: {
            en: { start: "if the corporation is a qualified Canadian-controlled", end: "in subparagraph i," },
            fr: {
              start: "si la société est une société privée sous contrôle canadien admissible",
              end: "sous-paragraphe i;",
            },
          },
        }),
      ],
    },
  ],
);
