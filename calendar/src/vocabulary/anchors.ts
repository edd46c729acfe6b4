import type { IsoDate, Localized } from "@jalon/contract";
import { addDays, LAST_DAY, setDayOfMonth } from "../dates.ts";
import type { Facts } from "../facts.ts";
import { findFiscalYear, findYearEndOnOrAfter } from "../fiscal-calendar.ts";
import type { Occurrence } from "./schedules.ts";

/** The day that a limit is counted from. */
export interface Anchor {
  label: Localized;
  /** Returns undefined where the occurrence lacks this anchor, which disables the limit. */
  getDate: (occurrence: Occurrence, facts: Facts) => IsoDate | undefined;
}

/** Anchors on the anniversary or event itself, or on the last day of a period. */
export function anchorAtEnd(label: Localized): Anchor {
  return { label, getDate: ({ end }) => end };
}

export function anchorAtStart(label: Localized): Anchor {
  return { label, getDate: ({ start }) => start };
}

export const INCORPORATION = anchorAtEnd({ en: "incorporation date", fr: "date de constitution" });
export const ANNIVERSARY = anchorAtEnd({ en: "anniversary date", fr: "date anniversaire" });
export const REGISTRATION_ANNIVERSARY = anchorAtEnd({
  en: "anniversary of registration",
  fr: "anniversaire de l’enregistrement",
});
export const CHANGE_DATE = anchorAtEnd({ en: "date of the change", fr: "date du changement" });
export const AWARENESS_DATE = anchorAtEnd({
  en: "day the corporation learned of the change",
  fr: "date de la prise de connaissance du changement",
});
export const REGISTER_ENTRY_DATE = anchorAtEnd({
  en: "date of the register entry",
  fr: "date de l’inscription au registre",
});
export const FISCAL_YEAR_START = anchorAtStart({
  en: "first day of the financial year",
  fr: "premier jour de l’exercice",
});
export const FISCAL_YEAR_END = anchorAtEnd({ en: "fiscal year end", fr: "fin de l’exercice" });
export const TAX_YEAR_END = anchorAtEnd({ en: "tax year end", fr: "fin de l’année d’imposition" });
export const CALENDAR_YEAR_END = anchorAtEnd({ en: "calendar year end", fr: "fin de l’année civile" });
export const FISCAL_QUARTER_END = anchorAtEnd({
  en: "end of the fiscal quarter",
  fr: "fin du trimestre d’exercice",
});
export const REPORTING_PERIOD_END = anchorAtEnd({
  en: "end of the reporting period",
  fr: "fin de la période de déclaration",
});
export const REMITTING_PERIOD_END = anchorAtEnd({
  en: "end of the remitting period",
  fr: "fin de la période de versement",
});

export const ANNIVERSARY_MONTH_END: Anchor = {
  label: { en: "last day of the anniversary month", fr: "dernier jour du mois anniversaire" },
  getDate: ({ end }) => setDayOfMonth(end, LAST_DAY),
};

export const TAX_YEAR_START: Anchor = {
  label: { en: "start of the tax year", fr: "début de l’année d’imposition" },
  getDate: ({ end }, { fiscalCalendar }) => findFiscalYear(fiscalCalendar, end).start,
};

export const LAST_MEETING: Anchor = {
  label: { en: "last annual meeting", fr: "dernière assemblée annuelle" },
  getDate: ({ meeting }) => meeting?.date,
};

/** The year end after the one that the last meeting dealt with; with no meeting, the occurrence's own. */
export const NEXT_MEETING_YEAR_END: Anchor = {
  label: FISCAL_YEAR_END.label,
  getDate: ({ meeting, end }, { fiscalCalendar }) =>
    findYearEndOnOrAfter(fiscalCalendar, meeting?.yearEnd ? addDays(meeting.yearEnd, 1) : end),
};
