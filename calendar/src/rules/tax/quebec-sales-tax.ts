import {
  citeSection,
  defineRules,
  hasAnswer,
  hasTaxAccount,
  matchAll,
  matchAny,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { defineQuebecInstrument } from "../shared/publishers.ts";
import {
  getRevenuQuebecCalendar,
  isBasedInQuebec,
  REVENU_QUEBEC,
  REVENU_QUEBEC_PAYMENT,
} from "../shared/revenu-quebec.ts";
import {
  hasSalesTaxInstalments,
  MID_MONTH_PERIODS_NOTE,
  SALES_TAX_ASSUMPTIONS,
  SALES_TAX_PERIODS,
} from "../shared/tax-periods.ts";
import { GST_INSTALMENT_SECTION, GST_RETURN_SECTION } from "./cra-sales-tax.ts";

const SALES_TAX_ACT = defineQuebecInstrument({
  id: "rq.qsta",
  kind: "statute",
  chapter: "T-0.1",
  title: { en: "Act respecting the Québec sales tax", fr: "Loi sur la taxe de vente du Québec" },
});

const isRegistrant = matchAny(hasTaxAccount("QST"), matchAll(hasTaxAccount("GST_HST"), isBasedInQuebec));

const RETURN = {
  getBusinessCalendar: getRevenuQuebecCalendar,
  assumes: SALES_TAX_ASSUMPTIONS,
  filedWith: {
    ...REVENU_QUEBEC,
    channel: {
      en: "My Account for businesses, form FPZ-500",
      fr: "Mon dossier pour les entreprises, formulaire FPZ-500",
    },
  },
  ifMissed: {
    en: "QST paid late draws 7% (up to 7 days), 11% (up to 14) or 15%, with interest. An unfiled QST return draws $25 a day, up to $2,500. The GST keeps its federal penalty.",
    fr: "La TVQ payée en retard entraîne 7 % (jusqu’à 7 jours), 11 % (jusqu’à 14) ou 15 %, avec intérêts. Une déclaration de TVQ non produite entraîne 25 $ par jour, jusqu’à 2 500 $. La TPS garde sa pénalité fédérale.",
  },
  note: {
    en: `A business based outside Québec files only QST here, and its GST/HST with the CRA. ${MID_MONTH_PERIODS_NOTE.en}`,
    fr: `Une entreprise établie hors du Québec ne déclare ici que la TVQ, et sa TPS/TVH à l’ARC. ${MID_MONTH_PERIODS_NOTE.fr}`,
  },
  dateGrade: "A",
  sources: [
    citeSection(SALES_TAX_ACT, "468", {
      grade: "A",
      summary: {
        en: "A corporation has three months after an annual period to file its QST return, and one month after any shorter period.",
        fr: "La société a trois mois après une période annuelle pour produire sa déclaration de TVQ, et un mois après toute période plus courte.",
      },
      passage: {
        en: { start: "Every registrant shall file", end: "end of the reporting period." },
        fr: { start: "Tout inscrit doit produire", end: "fin de la période de déclaration." },
      },
    }),
    GST_RETURN_SECTION,
  ],
} satisfies Partial<RuleEntry>;

export const QUEBEC_SALES_TAX_RULES = defineRules(
  { jurisdiction: "QC", category: "sales_tax", checkedOn: "2027-01-07" },
  [
    {
      code: "rq.sales-tax-annual",
      title: { en: "Annual GST/HST and QST return", fr: "Déclaration annuelle de la TPS/TVH et de la TVQ" },
      appliesTo: matchAll(hasAnswer("gstPeriod", "annual"), isRegistrant),
      ...SALES_TAX_PERIODS.annual,
      ...RETURN,
      assumes: [...SALES_TAX_ASSUMPTIONS, "gstInstalments", "firstYearEnd"],
    },
    {
      code: "rq.sales-tax-quarterly",
      title: {
        en: "Quarterly GST/HST and QST return",
        fr: "Déclaration trimestrielle de la TPS/TVH et de la TVQ",
      },
      appliesTo: matchAll(hasAnswer("gstPeriod", "quarterly"), isRegistrant),
      ...SALES_TAX_PERIODS.quarterly,
      ...RETURN,
    },
    {
      code: "rq.sales-tax-monthly",
      title: { en: "Monthly GST/HST and QST return", fr: "Déclaration mensuelle de la TPS/TVH et de la TVQ" },
      appliesTo: matchAll(hasAnswer("gstPeriod", "monthly"), isRegistrant),
      ...SALES_TAX_PERIODS.monthly,
      ...RETURN,
    },
    {
      code: "rq.sales-tax-instalment",
      title: { en: "GST and QST instalment", fr: "Acompte provisionnel de TPS et de TVQ" },
      appliesTo: matchAll(hasSalesTaxInstalments, isRegistrant),
      ...SALES_TAX_PERIODS.instalment,
      getBusinessCalendar: getRevenuQuebecCalendar,
      assumes: SALES_TAX_ASSUMPTIONS,
      filedWith: REVENU_QUEBEC_PAYMENT,
      ifMissed: {
        en: "Interest, and a possible penalty on QST.",
        fr: "Des intérêts, et une pénalité possible sur la TVQ.",
      },
      note: {
        en: "Owed when net tax is $3,000 or more both this year and last. Each tax is tested alone.",
        fr: "Exigé si la taxe nette atteint 3 000 $ pour l’année et pour la précédente. Chaque taxe est évaluée séparément.",
      },
      dateGrade: "A",
      sources: [
        citeSection(SALES_TAX_ACT, "458.0.1", {
          grade: "A",
          summary: {
            en: "An annual filer has one month after each fiscal quarter to pay a QST instalment.",
            fr: "Le déclarant annuel a un mois après chaque trimestre d’exercice pour verser un acompte de TVQ.",
          },
          passage: {
            en: { start: "Subject to the second paragraph, where the reporting", end: "with that section." },
          },
        }),
        GST_INSTALMENT_SECTION,
      ],
    },
  ],
);
