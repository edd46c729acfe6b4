import type { Language, Source, Wording } from "@jalon/contract";

type SourceContent =
  ({ kind: "quotation" } & Wording) | { kind: "summary"; text: string; reason: "notOfficial" | "notLoaded" };

const TRUNCATED_LENGTH = 320;

/** Truncation that hides fewer characters than this is not worth a tap. */
const MIN_HIDDEN_LENGTH = 120;

/** Returns the imported wording in `language`, or else the summary and why there is no wording. */
export function getSourceContent(source: Source, language: Language): SourceContent {
  const wording = source.wording[language];
  if (wording) return { kind: "quotation", ...wording };
  const reason = source.officialLanguages.includes(language) ? "notLoaded" : "notOfficial";
  return { kind: "summary", text: source.summary[language], reason };
}

/** Returns the start of a long `text`, cut between words and ending in "[…]"; null if `text` is short. */
export function truncateText(text: string): string | null {
  if (text.length < TRUNCATED_LENGTH + MIN_HIDDEN_LENGTH) return null;
  return `${text.slice(0, TRUNCATED_LENGTH).replace(/\s+\S*$/, "")} […]`;
}

/** Prevents a line break between "s." or "art." and the number after it. */
export function bindSectionNumber(citation: string): string {
  return citation.replace(/\b(s|art)\. (?=\d)/, "$1.\u00A0");
}
