import {
  citeSection,
  countBusinessDays,
  countFrom,
  defineRules,
  EACH_QUARTER_MONTH,
  hasAnswer,
  hasTaxAccount,
  matchAll,
  REMITTING_PERIOD_END,
  type RuleEntry,
} from "../../vocabulary/index.ts";
import { CRA, CRA_PAYMENT, getCraCalendar, INCOME_TAX_REGULATIONS } from "../shared/cra.ts";
import { PAYROLL_PERIODS, PAYROLL_SUMMARIES } from "../shared/tax-periods.ts";

const hasPayroll = hasTaxAccount("PAYROLL");

const REMITTANCE = {
  kind: "payment",
  getBusinessCalendar: getCraCalendar,
  assumes: ["payrollRemitter"],
  filedWith: CRA_PAYMENT,
  ifMissed: {
    en: "A penalty of 3% (1 to 3 days late), 5% (4 or 5), 7% (6 or 7) or 10%, and 20% for a knowing repeat in the year, plus interest (Income Tax Act s. 227(9)).",
    fr: "Pénalité de 3 % (1 à 3 jours de retard), 5 % (4 ou 5), 7 % (6 ou 7) ou 10 %, et de 20 % en cas de récidive délibérée dans l’année, plus des intérêts (Loi de l’impôt sur le revenu, art. 227(9)).",
  },
  note: {
    en: "Periods go by the day that wages are paid.",
    fr: "Les périodes suivent la date de versement de la paie.",
  },
  dateGrade: "A",
} satisfies Partial<RuleEntry>;

const ACCELERATED_SECTION = citeSection(INCOME_TAX_REGULATIONS, "108(1.1)", {
  grade: "A",
  summary: {
    en: `Threshold 1: ${PAYROLL_SUMMARIES.twiceMonthly.en} Threshold 2: ${PAYROLL_SUMMARIES.fourTimesMonthly.en}`,
    fr: `Seuil 1 – ${PAYROLL_SUMMARIES.twiceMonthly.fr} Seuil 2 – ${PAYROLL_SUMMARIES.fourTimesMonthly.fr}`,
  },
  passage: {
    en: { start: "Subject to subsection (1.11)", end: "last day of the month." },
    fr: { start: "Sous réserve du paragraphe (1.11)", end: "dernier jour du mois." },
  },
});

export const CRA_PAYROLL_RULES = defineRules(
  { jurisdiction: "CA_FED", category: "payroll", checkedOn: "2027-01-07" },
  [
    {
      code: "cra.payroll-regular",
      title: { en: "Monthly payroll remittance", fr: "Versement mensuel des retenues à la source" },
      appliesTo: matchAll(hasAnswer("payrollRemitter", "regular"), hasPayroll),
      ...PAYROLL_PERIODS.monthly,
      ...REMITTANCE,
      sources: [
        citeSection(INCOME_TAX_REGULATIONS, "108(1)", {
          grade: "A",
          summary: PAYROLL_SUMMARIES.monthly,
          passage: {
            en: { start: "Subject to subsections (1.1) to", end: "following month." },
            fr: { start: "Sous réserve des paragraphes (1.1) à", end: "mois suivant." },
          },
        }),
      ],
    },
    {
      code: "cra.payroll-quarterly",
      title: { en: "Quarterly payroll remittance", fr: "Versement trimestriel des retenues à la source" },
      appliesTo: matchAll(hasAnswer("payrollRemitter", "quarterly"), hasPayroll),
      ...PAYROLL_PERIODS.quarterly,
      ...REMITTANCE,
      sources: [
        citeSection(INCOME_TAX_REGULATIONS, "108(1.12)", {
          grade: "A",
          summary: PAYROLL_SUMMARIES.quarterly,
          passage: {
            en: { start: "If at any time", end: "following the particular year." },
            fr: { start: "Lorsque à un moment donné", end: "décembre de l’année donnée." },
          },
        }),
        citeSection(INCOME_TAX_REGULATIONS, "108(1.13)", {
          grade: "A",
          summary: {
            en: "An eligible new employer has the same quarterly dates.",
            fr: "Un nouvel employeur admissible a les mêmes échéances trimestrielles.",
          },
          passage: {
            en: { start: "If an employer is a new", end: "following the particular calendar year." },
            fr: { start: "Lorsqu’un employeur est un nouvel", end: "décembre de cette année." },
          },
        }),
      ],
    },
    {
      code: "cra.payroll-threshold-1",
      title: {
        en: "Accelerated payroll remittance, threshold 1",
        fr: "Versement accéléré des retenues, seuil 1",
      },
      appliesTo: matchAll(hasAnswer("payrollRemitter", "threshold_1"), hasPayroll),
      ...PAYROLL_PERIODS.twiceMonthly,
      ...REMITTANCE,
      sources: [ACCELERATED_SECTION],
    },
    {
      code: "cra.payroll-threshold-2",
      title: {
        en: "Accelerated payroll remittance, threshold 2",
        fr: "Versement accéléré des retenues, seuil 2",
      },
      appliesTo: matchAll(hasAnswer("payrollRemitter", "threshold_2"), hasPayroll),
      schedule: EACH_QUARTER_MONTH,
      due: [countFrom(REMITTING_PERIOD_END, countBusinessDays(3, getCraCalendar))],
      ...REMITTANCE,
      filedWith: {
        ...CRA,
        channel: {
          en: "At a financial institution, or to the CRA a day earlier",
          fr: "À une institution financière, ou à l’ARC un jour plus tôt",
        },
      },
      sources: [ACCELERATED_SECTION],
    },
  ],
);
