// Hermes has no Intl.PluralRules, which i18next needs for French, where 0 is singular.
import "intl-pluralrules";
import { type Language, LANGUAGES } from "@jalon/contract";
import { getLocales, type Locale } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { LanguagePreference } from "../store/preferencesSlice";
import * as en from "./en";
import * as fr from "./fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: { ...en } },
  fr: { translation: { ...fr } },
};

/** Each language is named in itself, whatever the interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", fr: "Français" };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** For the "device" `preference`, returns the first supported language in `deviceLocales`, else English. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLocales: Pick<Locale, "languageCode">[],
): Language {
  if (preference !== "device") return preference;
  return deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? "en";
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: resolveLanguage("device", getLocales()),
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export function getCurrentLanguage(): Language {
  return i18n.language as Language;
}
