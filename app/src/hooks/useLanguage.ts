import { type DateStyle, formatDate, type IsoDate, type Language } from "@jalon/contract";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Returns the interface language. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Returns `formatDate` bound to the interface language. */
export function useFormatDate(): (date: IsoDate, style?: Partial<DateStyle>) => string {
  const language = useLanguage();
  return useCallback((date, style) => formatDate(date, language, style), [language]);
}
