import { type IsoDate, splitDate } from "./date.ts";
import type { Language, Localized } from "./language.ts";

type MonthStyle = "short" | "long";

export interface DateStyle {
  month: MonthStyle;
  hasYear: boolean;
}

// Intl abbreviates differently in Hermes, browsers and Node, and has no French "1er".
const MONTH_NAMES: Localized<Record<MonthStyle, string[]>> = {
  en: {
    short: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" "),
    long: "January February March April May June July August September October November December".split(" "),
  },
  fr: {
    short: "janv. févr. mars avr. mai juin juill. août sept. oct. nov. déc.".split(" "),
    long: "janvier février mars avril mai juin juillet août septembre octobre novembre décembre".split(" "),
  },
};

/** Returns the name of `month` (1 to 12). */
export function formatMonth(month: number, language: Language, style: MonthStyle): string {
  const monthName = MONTH_NAMES[language][style][month - 1];
  if (monthName === undefined)
    throw new RangeError(`month must be an integer from 1 to 12, received ${month}`);
  return monthName;
}

/** Returns "15 Mar" or "1er août". */
export function formatMonthDay(month: number, day: number, language: Language, style: MonthStyle): string {
  const dayText = language === "fr" && day === 1 ? "1er" : String(day);
  return `${dayText} ${formatMonth(month, language, style)}`;
}

/** Returns "15 Mar 2027" by default. */
export function formatDate(date: IsoDate, language: Language, style: Partial<DateStyle> = {}): string {
  const { month: monthStyle = "short", hasYear = true } = style;
  const { year, month, day } = splitDate(date);
  const monthDay = formatMonthDay(month, day, language, monthStyle);
  return hasYear ? `${monthDay} ${year}` : monthDay;
}

/** Formats an obligation's `periodLabel`: an ISO 8601 year, month, date or interval of dates. */
export function formatPeriodLabel(periodLabel: string, language: Language): string {
  const [start = "", end] = periodLabel.split("/");
  const { year, month } = splitDate(start);
  if (end !== undefined) {
    const hasYear = year !== splitDate(end).year;
    return `${formatDate(start, language, { hasYear })} – ${formatDate(end, language)}`;
  }
  if (start.length === "YYYY".length) return start;
  if (start.length === "YYYY-MM".length) return `${formatMonth(month, language, "long")} ${year}`;
  return formatDate(start, language);
}
