import {
  type Extra,
  type GstPeriod,
  type InstalmentFrequency,
  type Jurisdiction,
  JURISDICTION_NAMES,
  type PayrollRemitter,
  type Province,
  PROVINCES,
  type QuebecPayrollFrequency,
  type TaxAccount,
} from "@jalon/contract";
import { Vocabulary } from "./vocabulary.ts";

const PROVINCE_ALIASES: Record<Province, string> = {
  AB: "Alta., Alb.",
  BC: "C.-B.",
  MB: "Man.",
  NB: "N. Brunswick",
  NL: "Nfld., NF, Newfoundland, Newfoundland & Labrador, Nfld. & Lab., T.-N., T.-N.-L., Terre-Neuve",
  NS: "N.-É.",
  NT: "N.W.T., T.N.-O.",
  NU: "Nun., Nvt.",
  ON: "Ont., OBCA",
  PE: "P.E.I., Î.-P.-É.",
  QC: "Que., P.Q., QBCA, LSAQ",
  SK: "Sask.",
  YT: "YK, Yuk., Yn, Yukon Territory",
};

export const PROVINCE_TERMS = new Vocabulary<Province>(
  PROVINCES.map((value) => ({
    value,
    ...JURISDICTION_NAMES[value],
    aliases: `CA-${value}, ${PROVINCE_ALIASES[value]}`,
  })),
);

export const JURISDICTION_TERMS = new Vocabulary<Jurisdiction>([
  {
    value: "CA_FED",
    ...JURISDICTION_NAMES.CA_FED,
    aliases: "Fed, Fédérale, Canada, Corporations Canada, CBCA, LCSA",
  },
  ...PROVINCE_TERMS.terms,
]);

export const BOOLEAN_TERMS = new Vocabulary<boolean>([
  { value: true, en: "Yes", fr: "Oui", aliases: "Y, X, 1, Vrai" },
  {
    value: false,
    en: "No",
    fr: "Non",
    aliases: "N, 0, Faux, None, Aucun, Aucune, Exempt, Not registered, Non inscrit, Non inscrite",
  },
]);

export const TAX_ACCOUNT_TERMS = new Vocabulary<TaxAccount>([
  {
    value: "CIT",
    en: "Corporate income tax",
    fr: "Impôt des sociétés",
    aliases: "T2, RC, Income tax, Corporate tax, Corp tax, Impôt, Impôts, Impôt sur le revenu",
  },
  { value: "GST_HST", en: "GST/HST", fr: "TPS/TVH", aliases: "GST, HST, TPS, TVH, RT" },
  { value: "QST", en: "QST", fr: "TVQ" },
  {
    value: "PAYROLL",
    en: "Payroll",
    fr: "Paie",
    aliases: "RP, Source deductions, Paye, DAS, RAS, Retenues à la source",
  },
]);

export const EXTRA_TERMS = new Vocabulary<Extra>([
  { value: "DIVIDENDS", en: "Dividends", fr: "Dividendes", aliases: "T5, Dividend, Dividende" },
  { value: "T4A", en: "T4A", fr: "T4A" },
  { value: "T5018", en: "T5018", fr: "T5018", aliases: "T5018 calendar year, T5018 année civile" },
  { value: "T5018_FISCAL", en: "T5018 fiscal year", fr: "T5018 exercice" },
  { value: "T1135", en: "T1135", fr: "T1135" },
  {
    value: "ON_EHT",
    en: "Ontario EHT",
    fr: "ISE Ontario",
    aliases: "EHT, ISE, Employer health tax, Ontario employer health tax",
  },
  { value: "CNESST", en: "CNESST", fr: "CNESST" },
]);

const MONTHLY = {
  value: "monthly",
  en: "Monthly",
  fr: "Mensuel",
  aliases: "M, Month, Mthly, Mensuelle, Mensuels, Mensuellement, Mois, Chaque mois",
} as const;

const QUARTERLY = {
  value: "quarterly",
  en: "Quarterly",
  fr: "Trimestriel",
  aliases:
    "Q, Qtr, Qtrly, Quarter, Trim., Trimestre, Trimestrielle, Trimestriels, Trimestriellement, Chaque trimestre",
} as const;

const ANNUAL = {
  value: "annual",
  en: "Annual",
  fr: "Annuel",
  aliases: "A, Annually, Yearly, Annuelle, Annuellement, Chaque année",
} as const;

export const GST_PERIOD_TERMS = new Vocabulary<GstPeriod>([ANNUAL, QUARTERLY, MONTHLY]);

export const INSTALMENT_TERMS = new Vocabulary<InstalmentFrequency>([
  { value: "none", en: "None", fr: "Aucun", aliases: "No, Non" },
  MONTHLY,
  QUARTERLY,
]);

// "Weekly" and "twice a month" are left out: in a payroll column they usually say how often staff are paid.
export const REMITTER_TERMS = new Vocabulary<PayrollRemitter>([
  {
    value: "regular",
    en: "Regular",
    fr: "Régulier",
    aliases: "Monthly, Monthly (regular), Mensuel, Mensuelle",
  },
  QUARTERLY,
  { value: "threshold_1", en: "Threshold 1", fr: "Seuil 1", aliases: "Accelerated threshold 1" },
  { value: "threshold_2", en: "Threshold 2", fr: "Seuil 2", aliases: "Accelerated threshold 2" },
]);

export const QUEBEC_PAYROLL_TERMS = new Vocabulary<QuebecPayrollFrequency>([
  MONTHLY,
  QUARTERLY,
  ANNUAL,
  {
    value: "twice_monthly",
    en: "Twice a month",
    fr: "Deux fois par mois",
    aliases: "Semi-monthly, Bimensuel, Bimensuelle",
  },
  { value: "weekly", en: "Weekly", fr: "Hebdomadaire", aliases: "Chaque semaine" },
]);

export const BALANCE_DUE_TERMS = new Vocabulary<2 | 3>([
  { value: 2, en: "2 months", fr: "2 mois" },
  { value: 3, en: "3 months", fr: "3 mois" },
]);
