import type { Language, Localized, Source } from "@jalon/contract";
import type { Citation, Locator } from "./vocabulary/index.ts";

function formatPinpoint({ section, definition, instrument }: Citation): Localized | null {
  if (section === null) return null;
  // French statutes label a paragraph "b)" where English ones have "(b)".
  const frenchSection = instrument.officialLanguages.includes("fr")
    ? section.replace(/\(([a-z]\))/, "$1")
    : section;
  if (!definition) return { en: `s. ${section}`, fr: `art. ${frenchSection}` };
  const { term, paragraph } = definition;
  return {
    en: `s. ${section} “${term.en}” (${paragraph})`,
    fr: `art. ${frenchSection} « ${term.fr} » ${paragraph})`,
  };
}

/** A text fragment reserves the hyphen, which `encodeURIComponent` leaves as it is. */
function encodeFragmentTerm(text: string): string {
  return encodeURIComponent(text).replaceAll("-", "%2D");
}

function formatTextDirective({ prefix, start, end }: Locator): string {
  const context = prefix === undefined ? "" : `${encodeFragmentTerm(prefix)}-,`;
  return `:~:text=${context}${encodeFragmentTerm(start)},${encodeFragmentTerm(end)}`;
}

/** Returns the address of the section, opening at the passage where the page holds it. */
function buildOfficialUrl({ instrument, section, passage }: Citation, language: Language): string {
  const sectionNumber = section?.replace(/\(.*/, "");
  const suffix = sectionNumber && instrument.formatSectionSuffix?.(sectionNumber);
  const url = `${instrument.url[language]}${suffix ?? ""}`;
  const locator = passage?.[language];
  if (!locator || instrument.requiresWordingFile) return url;
  return `${url}${url.includes("#") ? "" : "#"}${formatTextDirective(locator)}`;
}

export function describeCitation(citation: Citation): Source {
  const { id, instrument, grade, summary } = citation;
  return {
    id,
    kind: instrument.kind,
    instrument: instrument.title,
    reference: instrument.reference,
    pinpoint: citation.pinpoint ?? formatPinpoint(citation),
    grade,
    url: { en: buildOfficialUrl(citation, "en"), fr: buildOfficialUrl(citation, "fr") },
    officialLanguages: instrument.officialLanguages,
    summary,
    credit: instrument.credit ?? null,
    wording: {},
  };
}
