import {
  citeSection,
  defineRules,
  hasAnswer,
  hasTaxAccount,
  matchAll,
  matchNone,
  repeatInBothLanguages,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { CRA, CRA_PAYMENT, getCraCalendar } from "../shared/cra.ts";
import { defineFederalInstrument } from "../shared/publishers.ts";
import { isBasedInQuebec } from "../shared/revenu-quebec.ts";
import {
  hasSalesTaxInstalments,
  MID_MONTH_PERIODS_NOTE,
  SALES_TAX_ASSUMPTIONS,
  SALES_TAX_PERIODS,
} from "../shared/tax-periods.ts";

const EXCISE_TAX_ACT = defineFederalInstrument({
  id: "cra.eta",
  kind: "statute",
  title: { en: "Excise Tax Act", fr: "Loi sur la taxe d’accise" },
  reference: { en: "R.S.C. 1985, c. E-15", fr: "L.R.C. (1985), ch. E-15" },
  justiceLawsId: repeatInBothLanguages("E-15"),
});

export const GST_RETURN_SECTION = citeSection(EXCISE_TAX_ACT, "238(1)", {
  grade: "A",
  summary: {
    en: "A corporation has three months after an annual period to file its GST/HST return, and one month after any shorter period.",
    fr: "La société a trois mois après une période annuelle pour produire sa déclaration de TPS/TVH, et un mois après toute période plus courte.",
  },
  passage: {
    en: { start: "Every registrant shall", end: "of the registrant." },
    fr: { start: "L’inscrit doit présenter", end: "fin de la période de déclaration." },
  },
});

export const GST_INSTALMENT_SECTION = citeSection(EXCISE_TAX_ACT, "237(1)", {
  grade: "A",
  summary: {
    en: "An annual filer has one month after each fiscal quarter to pay a GST/HST instalment.",
    fr: "Le déclarant annuel a un mois après chaque trimestre d’exercice pour verser un acompte de TPS/TVH.",
  },
  passage: {
    en: { start: "Where the reporting period of a registrant", end: "subsection (5)." },
    fr: { start: "L’inscrit dont la période", end: "paragraphe (5)." },
  },
});

/** Revenu Québec administers the GST/HST of a business based in Québec. */
const isCraRegistrant = matchAll(hasTaxAccount("GST_HST"), matchNone(isBasedInQuebec));

const RETURN = {
  getBusinessCalendar: getCraCalendar,
  assumes: SALES_TAX_ASSUMPTIONS,
  filedWith: CRA,
  ifMissed: {
    en: "1% of the amount owing plus 0.25% a full month, up to 12 (s. 280.1), and interest.",
    fr: "1 % du montant dû plus 0,25 % par mois complet, jusqu’à 12 (art. 280.1), et des intérêts.",
  },
  dateGrade: "A",
  sources: [
    GST_RETURN_SECTION,
    citeSection(EXCISE_TAX_ACT, "228(2)", {
      grade: "A",
      summary: {
        en: "The net tax is payable on the day that the return is due.",
        fr: "La taxe nette est payable le jour où la déclaration est exigible.",
      },
      passage: {
        en: { prefix: "(2)", start: "Where the net tax", end: "to be filed." },
        fr: { start: "La personne est tenue de verser", end: "est à produire." },
      },
    }),
  ],
} satisfies Partial<RuleEntry>;

export const CRA_SALES_TAX_RULES = defineRules(
  { jurisdiction: "CA_FED", category: "sales_tax", checkedOn: "2027-01-07" },
  [
    {
      code: "cra.gst-annual",
      title: { en: "Annual GST/HST return and payment", fr: "Déclaration et paiement annuels de la TPS/TVH" },
      appliesTo: matchAll(hasAnswer("gstPeriod", "annual"), isCraRegistrant),
      ...SALES_TAX_PERIODS.annual,
      ...RETURN,
      assumes: [...SALES_TAX_ASSUMPTIONS, "gstInstalments", "firstYearEnd"],
    },
    {
      code: "cra.gst-quarterly",
      title: {
        en: "Quarterly GST/HST return and payment",
        fr: "Déclaration et paiement trimestriels de la TPS/TVH",
      },
      appliesTo: matchAll(hasAnswer("gstPeriod", "quarterly"), isCraRegistrant),
      ...SALES_TAX_PERIODS.quarterly,
      ...RETURN,
      note: MID_MONTH_PERIODS_NOTE,
    },
    {
      code: "cra.gst-monthly",
      title: {
        en: "Monthly GST/HST return and payment",
        fr: "Déclaration et paiement mensuels de la TPS/TVH",
      },
      appliesTo: matchAll(hasAnswer("gstPeriod", "monthly"), isCraRegistrant),
      ...SALES_TAX_PERIODS.monthly,
      ...RETURN,
      note: MID_MONTH_PERIODS_NOTE,
    },
    {
      code: "cra.gst-instalment",
      title: { en: "GST/HST instalment", fr: "Acompte provisionnel de TPS/TVH" },
      appliesTo: matchAll(hasSalesTaxInstalments, isCraRegistrant),
      ...SALES_TAX_PERIODS.instalment,
      getBusinessCalendar: getCraCalendar,
      assumes: SALES_TAX_ASSUMPTIONS,
      filedWith: CRA_PAYMENT,
      ifMissed: { en: "Interest is charged (s. 280(2)).", fr: "Des intérêts s’ajoutent (art. 280(2))." },
      note: {
        en: "Owed when net tax is $3,000 or more both last year and this year.",
        fr: "Exigé si la taxe nette atteint 3 000 $ pour l’année précédente comme pour l’année en cours.",
      },
      dateGrade: "A",
      sources: [GST_INSTALMENT_SECTION],
    },
  ],
);
