import { DayOfWeek } from "@js-joda/core";
import { createBusinessCalendar, type Holiday } from "../../business-days.ts";
import {
  citeSection,
  citeTopic,
  countBalanceDueMonths,
  countFrom,
  defineEnglishInstrument,
  defineRules,
  EACH_FISCAL_MONTH,
  EACH_FISCAL_YEAR,
  END_OF_PERIOD,
  hasAnswer,
  hasEstablishmentIn,
  matchAll,
  repeatInBothLanguages,
  type RuleEntry,
  TAX_YEAR_END,
  TAX_YEAR_START,
} from "../../vocabulary/index.ts";
import { BOXING_DAY, COMMON_HOLIDAYS, FAMILY_DAY, REMEMBRANCE_DAY } from "../shared/holidays.ts";
import { INSTALMENT_SUMMARIES, SIX_MONTHS_FROM_TAX_YEAR_END } from "../shared/tax-periods.ts";

const ACT = defineEnglishInstrument({
  id: "ab.acta",
  kind: "statute",
  title: "Alberta Corporate Tax Act",
  reference: "RSA 2000, c. A-15",
  url: "https://kings-printer.alberta.ca/1266.cfm?page=A15.cfm&leg_type=Acts",
});

const IMPORTANT_DATES_PAGE = defineEnglishInstrument({
  id: "ab.tra-dates-page",
  kind: "agency",
  title: "Important Filing and Remittance Dates",
  reference: "Tax and Revenue Administration",
  url: "http://finance.alberta.ca/publications/tax_rebates/important_dates_corporate.html",
});

/** Interpretation Act s. 28: 27 December is a holiday when the 26th is a Sunday or a Monday. */
const OBSERVED_BOXING_DAY: Holiday = (year) => {
  const date = BOXING_DAY(year);
  return [DayOfWeek.SUNDAY, DayOfWeek.MONDAY].includes(date.dayOfWeek()) ? date.plusDays(1) : date;
};

const CALENDAR = createBusinessCalendar([
  ...COMMON_HOLIDAYS,
  FAMILY_DAY,
  REMEMBRANCE_DAY,
  BOXING_DAY,
  OBSERVED_BOXING_DAY,
]);

const ALBERTA_TAX = {
  appliesTo: hasEstablishmentIn("AB"),
  getBusinessCalendar: () => CALENDAR,
  filedWith: {
    name: { en: "Alberta Tax and Revenue Administration", fr: "Administration fiscale de l’Alberta (TRA)" },
    channel: { en: "Payment received by the due date", fr: "Paiement reçu au plus tard à l’échéance" },
    url: repeatInBothLanguages("https://www.alberta.ca/corporate-income-tax.aspx"),
  },
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

const PAYMENT = {
  ...ALBERTA_TAX,
  kind: "payment",
  ifMissed: { en: "Interest, compounded daily (s. 39).", fr: "Intérêts composés quotidiennement (art. 39)." },
} satisfies Partial<RuleEntry>;

const PAYMENT_SECTION = citeSection(ACT, "38", {
  grade: "A",
  summary: {
    en: "This section sets when instalments and the balance of Alberta tax are paid.",
    fr: "Cet article fixe le moment où se paient les acomptes et le solde de l’impôt de l’Alberta.",
  },
});

export const ALBERTA_INCOME_TAX_RULES = defineRules(
  { jurisdiction: "AB", category: "income_tax", checkedOn: "2027-01-07" },
  [
    {
      code: "ab.at1-return",
      title: {
        en: "Alberta corporate income tax return (AT1)",
        fr: "Déclaration de revenus des sociétés de l’Alberta (AT1)",
      },
      ...ALBERTA_TAX,
      ...SIX_MONTHS_FROM_TAX_YEAR_END,
      assumes: ["firstYearEnd", "leapYearEndsOn29"],
      filedWith: { ...ALBERTA_TAX.filedWith, channel: repeatInBothLanguages("Net File") },
      ifMissed: {
        en: "5% of the unpaid tax plus 1% a full month, up to 12 (s. 37).",
        fr: "5 % de l’impôt impayé plus 1 % par mois complet, jusqu’à 12 (art. 37).",
      },
      note: {
        en: "A Canadian-controlled private corporation established only in Alberta, with no taxable income, may be exempt on further conditions.",
        fr: "Une société privée sous contrôle canadien établie seulement en Alberta et sans revenu imposable peut en être dispensée, à d’autres conditions.",
      },
      sources: [
        citeTopic(IMPORTANT_DATES_PAGE, "return", {
          grade: "A",
          summary: {
            en: "The return is due six months after the taxation year ends.",
            fr: "La déclaration est exigible six mois après la fin de l’année d’imposition.",
          },
          passage: { en: { start: "Within 6 months from the end of a", end: "taxation year." } },
        }),
        citeSection(ACT, "36", {
          grade: "C",
          summary: {
            en: "A corporation with a permanent establishment in Alberta files a return for each taxation year.",
            fr: "La société qui a un établissement stable en Alberta produit une déclaration pour chaque année d’imposition.",
          },
        }),
      ],
    },
    {
      code: "ab.at1-balance",
      title: { en: "Alberta corporate tax balance", fr: "Solde de l’impôt des sociétés de l’Alberta" },
      ...PAYMENT,
      schedule: EACH_FISCAL_YEAR,
      due: [countFrom(TAX_YEAR_END, countBalanceDueMonths("month_end"))],
      assumes: ["balanceDueMonths", "albertaInstalments", "firstYearEnd", "leapYearEndsOn29"],
      sources: [
        citeTopic(IMPORTANT_DATES_PAGE, "balance", {
          grade: "A",
          summary: {
            en: "The balance is due two months after the year end, or three for an eligible Canadian-controlled private corporation.",
            fr: "Le solde est exigible deux mois après la fin de l’année, ou trois pour une société privée sous contrôle canadien admissible.",
          },
          passage: {
            en: { start: "CCPCs exempt from", end: "second month following the taxation year end." },
          },
        }),
        PAYMENT_SECTION,
      ],
    },
    {
      code: "ab.at1-instalment",
      title: {
        en: "Alberta corporate tax instalment",
        fr: "Acompte provisionnel de l’impôt des sociétés de l’Alberta",
      },
      ...PAYMENT,
      appliesTo: matchAll(hasAnswer("albertaInstalments", true), hasEstablishmentIn("AB")),
      schedule: EACH_FISCAL_MONTH,
      due: [countFrom(TAX_YEAR_START, END_OF_PERIOD)],
      assumes: ["albertaInstalments", "leapYearEndsOn29"],
      sources: [
        citeTopic(IMPORTANT_DATES_PAGE, "instalments", {
          grade: "A",
          summary: INSTALMENT_SUMMARIES.monthly,
          passage: { en: { start: "Instalment Payments:", end: "second month following the taxation year" } },
        }),
        PAYMENT_SECTION,
      ],
    },
  ],
);
