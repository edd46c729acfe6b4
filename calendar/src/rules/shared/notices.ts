import type { Localized } from "@jalon/contract";
import { CHANGE_DATE, countDays, countFrom, repeatOnEvent, type RuleEntry } from "../../vocabulary/index.ts";

export const DIRECTOR_NOTICE_IN_15_DAYS = {
  title: { en: "Notice of change of directors", fr: "Avis de changement d’administrateurs" },
  schedule: repeatOnEvent("director_change"),
  due: [countFrom(CHANGE_DATE, countDays(15))],
} satisfies Partial<RuleEntry>;

export const OFFICE_NOTICE_IN_15_DAYS = {
  title: { en: "Notice of change of registered office", fr: "Avis de changement du siège social" },
  schedule: repeatOnEvent("office_change"),
  due: [countFrom(CHANGE_DATE, countDays(15))],
} satisfies Partial<RuleEntry>;

/** Manitoba, New Brunswick and Yukon call the registered office the "bureau enregistré". */
export const BUREAU_ENREGISTRE_TITLE: Localized = {
  en: OFFICE_NOTICE_IN_15_DAYS.title.en,
  fr: "Avis de changement du bureau enregistré",
};

export const DIRECTOR_NOTICE_SUMMARY: Localized = {
  en: "The corporation has 15 days to notify the registry of a change in its directors.",
  fr: "La société dispose de 15 jours pour aviser le registre d’un changement parmi ses administrateurs.",
};

export const OFFICE_NOTICE_SUMMARY: Localized = {
  en: "The corporation has 15 days to notify the registry of a new registered office address.",
  fr: "La société dispose de 15 jours pour aviser le registre de sa nouvelle adresse officielle.",
};

export const LASTING_DEFAULT: Localized = {
  en: "A default that lasts is a ground for dissolution.",
  fr: "Un défaut qui persiste est un motif de dissolution.",
};
