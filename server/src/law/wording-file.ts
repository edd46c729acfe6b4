import { isIsoDate, LANGUAGES } from "@jalon/contract";
import { array, type InferType, object, string } from "yup";
import { findPassage, isSameText, normalizeParagraphs } from "./passage.ts";
import type { Finding, Target } from "./targets.ts";

const entrySchema = object({
  instrument: string().required(),
  pinpoint: string().defined(),
  rule: string().required(),
  lang: string().oneOf(LANGUAGES).required(),
  kind: string().oneOf(["statute", "regulation", "agency"]).required(),
  url: string()
    .required()
    .test("url", "${path} must be an http or https URL", (url) => /^https?:/.test(url) && URL.canParse(url)),
  text: string().required().matches(/\S/, "${path} must not be blank"),
  note: string(),
  currentTo: string().test(
    "date",
    "${path} must be a date as YYYY-MM-DD",
    (date) => date === undefined || isIsoDate(date),
  ),
});

const fileSchema = array(entrySchema.required())
  .required()
  .typeError("The file must hold an array of entries");

export interface WordingEntry extends InferType<typeof entrySchema> {
  fileName: string;
}

/**
 * Point-in-time addresses of Justice Laws and LégisQuébec. New Brunswick's have the same `history` parameter,
 * but serve text amended after that date.
 */
const DATED_URL_PATTERNS = [
  /justice\.gc\.ca\/.*-(\d{4})(\d{2})(\d{2})\.html$/,
  /legisquebec\.gouv\.qc\.ca\/.*[?&](?:history|historique|pointInTime)=(\d{4})(\d{2})(\d{2})/,
];

const REPEAL_NOTICE = /^[[(]?(repealed|revoked|abrogé)/i;

/** A line break between two lower-case words is a PDF's line wrap; "a)" and "ii." open a paragraph. */
const LINE_WRAP = /(?<=\p{Ll})\n(?=\p{Ll}+ )/gu;

/** Throws an error that names the first invalid entry. */
export function parseWordingFile(fileName: string, json: string): WordingEntry[] {
  return fileSchema.validateSync(JSON.parse(json), { strict: true }).map((entry) => ({
    ...entry,
    fileName,
    text: normalizeParagraphs(entry.text).replace(LINE_WRAP, " "),
  }));
}

/** Returns the date in a point-in-time address, or the year of a note that opens "2012 version". */
function findCopyDate({ url, note }: WordingEntry): string | null {
  const urlDate = DATED_URL_PATTERNS.map((pattern) => url.match(pattern)?.slice(1).join("-") ?? "").find(
    isIsoDate,
  );
  return urlDate ?? note?.match(/^\d{4}(?= version)/)?.[0] ?? null;
}

/** Reduces "s. 133(1)(b)", "art. 133(1)b)" and "133 (1) (b)" to the same text. */
function normalizePinpoint(pinpoint: string): string {
  return pinpoint
    .replace(/^(s|art)\./, "")
    .replace(/[^\p{L}\d.]+/gu, " ")
    .trim();
}

/** The rule code fixes the jurisdiction, which a title such as "Business Corporations Act" does not. */
function isCandidate(entry: WordingEntry, { citation, source, ruleCodes, language }: Target): boolean {
  const hasRule = ruleCodes.includes(entry.rule) || entry.rule === citation.carriedRuleCode;
  const isCurrent = entry.text.includes(citation.passage?.[language]?.amendment ?? "");
  return hasRule && isCurrent && entry.lang === language && entry.kind === source.kind;
}

/** Returns all of an entry that has the target's title and pinpoint, or else the located part of it. */
function extractText(entry: WordingEntry, { citation, source, language }: Target): string | undefined {
  const hasTitle = isSameText(entry.instrument, source.instrument[language]);
  const hasPinpoint =
    normalizePinpoint(entry.pinpoint) === normalizePinpoint(source.pinpoint?.[language] ?? "");
  if (hasTitle && hasPinpoint) return entry.text;
  // An agency's page has no fixed title, whereas different acts share their opening words.
  const locator = hasTitle || source.kind === "agency" ? citation.passage?.[language] : undefined;
  return locator && findPassage(entry.text, locator);
}

export function findWordingEntry(entries: WordingEntry[], target: Target): Finding | undefined {
  for (const entry of entries) {
    const text = isCandidate(entry, target) && extractText(entry, target);
    if (!text) continue;
    if (REPEAL_NOTICE.test(text)) return { status: "repealed" };
    const wording = {
      text,
      copyUrl: entry.note?.includes("no address") ? null : entry.url,
      copyDate: findCopyDate(entry),
      currentTo: entry.currentTo ?? null,
    };
    return { status: "found", wording, wordingFile: entry.fileName };
  }
  return undefined;
}
