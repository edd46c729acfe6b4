export const LANGUAGES = ["en", "fr"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One value per language. */
export type Localized<Value = string> = Record<Language, Value>;
