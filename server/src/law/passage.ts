import type { Locator } from "@jalon/calendar";

/** Characters allowed between a locator's start and end. It keeps a match from running on through the page. */
const MAX_GAP_LENGTH = 1500;

/** Copies of one text differ in these; the first character of each group stands for the others. */
const EQUIVALENT_CHARACTERS = ["'‘’", '"“”«»', "-‐‑–—"];

const IGNORED_CHARACTERS = /[\s•]/g;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B]/g;

/** Returns one trimmed line per paragraph. No-break spaces stay, since French punctuation relies on them. */
export function normalizeParagraphs(text: string): string {
  return text
    .normalize()
    .replace(INVISIBLE_CHARACTERS, "")
    .split("\n")
    .map((line) => line.replace(/\s{2,}|[^\S\u00A0\u202F]/g, " ").trim())
    .filter((line) => line !== "")
    .join("\n");
}

/** Replaces each quotation mark and dash by its ASCII form, so the length of `text` is unchanged. */
function foldPunctuation(text: string): string {
  return EQUIVALENT_CHARACTERS.reduce(
    (foldedText, group) => foldedText.replace(new RegExp(`[${group}]`, "g"), group.charAt(0)),
    text,
  );
}

function foldTypography(text: string): string {
  return foldPunctuation(text).replace(IGNORED_CHARACTERS, "");
}

/** Compares without regard to whitespace, bullets, or the style of quotation marks and dashes. */
export function isSameText(first: string, second: string): boolean {
  return foldTypography(first) === foldTypography(second);
}

/** Returns a pattern for `words` that allows any whitespace between two characters. */
function buildPattern(words: string): string {
  return [...foldTypography(words)]
    .map((character) => character.replace(/[$()*+.?[\\\]^{|}]/, "\\$&"))
    .join("\\s*");
}

/** Returns the passage of `text` that `locator` identifies; undefined if none does, or if two differing ones do. */
export function findPassage(text: string, { prefix = "", start, end }: Locator): string | undefined {
  const context = prefix && `(?<=${buildPattern(prefix)}\\s*)`;
  // The lookahead consumes nothing, so a second start inside the first match is found too.
  const pattern = `${context}(?=(${buildPattern(start)}.{0,${MAX_GAP_LENGTH}}?${buildPattern(end)}))`;
  const [passage, ...otherPassages] = Array.from(
    foldPunctuation(text).matchAll(new RegExp(pattern, "gs")),
    ({ index, 1: match = "" }) => text.slice(index, index + match.length),
  );
  return passage && otherPassages.every((other) => isSameText(other, passage)) ? passage : undefined;
}
