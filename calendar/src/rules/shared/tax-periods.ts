import type { AssumedField, Localized } from "@jalon/contract";
import type { Facts } from "../../facts.ts";
import { findYearEndBefore } from "../../fiscal-calendar.ts";
import {
  CALENDAR_YEAR_END,
  type CalendarSelector,
  countDays,
  countFrom,
  countMonths,
  EACH_CALENDAR_MONTH,
  EACH_CALENDAR_QUARTER,
  EACH_CALENDAR_YEAR,
  EACH_FISCAL_YEAR,
  EACH_HALF_MONTH,
  FIFTEENTH_OF_NEXT_MONTH,
  FISCAL_QUARTER_END,
  getCivilCalendar,
  hasAnswer,
  matchAll,
  moveToEndOfMonth,
  type Occurrence,
  REMITTING_PERIOD_END,
  repeatMonthly,
  repeatQuarterly,
  repeatYearly,
  REPORTING_PERIOD_END,
  type RuleEntry,
  TAX_YEAR_END,
} from "../../vocabulary/index.ts";

export function isInFirstYear({ fiscalCalendar }: Facts, { end }: Occurrence): boolean {
  return findYearEndBefore(fiscalCalendar, end) === undefined;
}

/** Monthly instalments fall due at the end of whole months only; a leftover part of a quarter does count. */
export function isInFirstYearOrPartial(facts: Facts, occurrence: Occurrence): boolean {
  return occurrence.isPartial === true || isInFirstYear(facts, occurrence);
}

export const SIX_MONTHS_FROM_TAX_YEAR_END = {
  schedule: EACH_FISCAL_YEAR,
  due: [countFrom(TAX_YEAR_END, countMonths(6, "month_end"))],
} satisfies Partial<RuleEntry>;

export const END_OF_NEXT_FEBRUARY = {
  schedule: EACH_CALENDAR_YEAR,
  due: [countFrom(CALENDAR_YEAR_END, moveToEndOfMonth(2))],
} satisfies Partial<RuleEntry>;

export const FEBRUARY_RETURNS_SUMMARY: Localized = {
  en: "A calendar year’s information returns are due when the following February ends.",
  fr: "Les déclarations de renseignements d’une année civile sont exigibles à la fin du mois de février suivant.",
};

/** The sales tax year is the tax year unless the calendar year was elected: Excise Tax Act ss. 123(1), 244. */
const getSalesTaxCalendar: CalendarSelector = (facts) =>
  facts.profile.gstCalendarYear ? getCivilCalendar(facts) : facts.fiscalCalendar;

const ONE_MONTH_FROM_PERIOD_END = countFrom(REPORTING_PERIOD_END, countMonths(1, "month_end"));

/** GST/HST and QST share their periods and deadlines. */
export const SALES_TAX_PERIODS = {
  annual: {
    schedule: repeatYearly(getSalesTaxCalendar),
    due: [countFrom(REPORTING_PERIOD_END, countMonths(3, "month_end"))],
  },
  quarterly: { schedule: repeatQuarterly(getSalesTaxCalendar), due: [ONE_MONTH_FROM_PERIOD_END] },
  monthly: { schedule: repeatMonthly(getSalesTaxCalendar), due: [ONE_MONTH_FROM_PERIOD_END] },
  instalment: {
    kind: "payment",
    schedule: repeatQuarterly(getSalesTaxCalendar),
    isExempt: (facts, { end }) => findYearEndBefore(getSalesTaxCalendar(facts), end) === undefined,
    due: [countFrom(FISCAL_QUARTER_END, countMonths(1, "month_end"))],
  },
} satisfies Record<string, Partial<RuleEntry>>;

export const SALES_TAX_ASSUMPTIONS: AssumedField[] = [
  "headOffice",
  "gstPeriod",
  "gstCalendarYear",
  "leapYearEndsOn29",
];

export const hasSalesTaxInstalments = matchAll(
  hasAnswer("gstInstalments", true),
  hasAnswer("gstPeriod", "annual"),
);

export const MID_MONTH_PERIODS_NOTE: Localized = {
  en: "A nil return is filed too. With a year end in mid-month the agency may have assigned other period ends; confirm them on its notice.",
  fr: "Une déclaration à zéro doit aussi être produite. Si l’exercice se termine en cours de mois, l’administration peut avoir attribué d’autres fins de période; confirmez-les sur son avis.",
};

/** The CRA and Revenu Québec share these remitting periods and deadlines. */
export const PAYROLL_PERIODS = {
  monthly: { schedule: EACH_CALENDAR_MONTH, due: [countFrom(REMITTING_PERIOD_END, FIFTEENTH_OF_NEXT_MONTH)] },
  quarterly: {
    schedule: EACH_CALENDAR_QUARTER,
    due: [countFrom(REMITTING_PERIOD_END, FIFTEENTH_OF_NEXT_MONTH)],
  },
  // Ten days from the 15th is the 25th, and from the month's end the 10th.
  twiceMonthly: { schedule: EACH_HALF_MONTH, due: [countFrom(REMITTING_PERIOD_END, countDays(10))] },
} satisfies Record<string, Partial<RuleEntry>>;

export const PAYROLL_SUMMARIES = {
  monthly: {
    en: "Amounts withheld from one month’s pay are remitted by the 15th of the next month.",
    fr: "Les sommes retenues sur la paie d’un mois se versent au plus tard le 15 du mois suivant.",
  },
  quarterly: {
    en: "An eligible small employer remits for each calendar quarter by 15 April, 15 July, 15 October and 15 January.",
    fr: "Un petit employeur admissible verse les retenues de chaque trimestre civil au plus tard les 15 avril, 15 juillet, 15 octobre et 15 janvier.",
  },
  twiceMonthly: {
    en: "Withholdings on pay from the 1st to the 15th are due on the 25th, and those for the rest of the month on the 10th of the next.",
    fr: "Les retenues sur la paie du 1er au 15 sont exigibles le 25, et celles du reste du mois, le 10 du mois suivant.",
  },
  fourTimesMonthly: {
    en: "Withholdings are due three business days after each of the 7th, 14th, 21st and last day of the month.",
    fr: "Les retenues sont exigibles trois jours ouvrables après le 7, le 14, le 21 et le dernier jour du mois.",
  },
} satisfies Record<string, Localized>;

export const INSTALMENT_SUMMARIES = {
  monthly: {
    en: "An instalment falls due as each month of the tax year ends.",
    fr: "Un acompte est exigible à la fin de chaque mois de l’année d’imposition.",
  },
  quarterly: {
    en: "For an eligible small Canadian-controlled private corporation, an instalment falls due as each quarter of the tax year ends.",
    fr: "Pour une petite société privée sous contrôle canadien admissible, un acompte est exigible à la fin de chaque trimestre de l’année d’imposition.",
  },
} satisfies Record<string, Localized>;
