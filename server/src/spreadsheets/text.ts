import { foldText, type Language, type Localized } from "@jalon/contract";

const MAX_EXCERPT_LENGTH = 80;

export function localizeText(getText: (language: Language) => string): Localized {
  return { en: getText("en"), fr: getText("fr") };
}

export function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function quoteText(text: string, language: Language): string {
  return language === "fr" ? `«\u00a0${truncateText(text)}\u00a0»` : `“${truncateText(text)}”`;
}

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the same key for "Year-end", "year end" and "yearEnd". */
export function toLookupKey(text: string): string {
  return splitWords(text).join("");
}
