import { type Grade, type Language, LANGUAGES, type Localized, type Source } from "@jalon/contract";

/** An act, a regulation or an agency's page. */
export interface Instrument {
  id: string;
  kind: Source["kind"];
  title: Localized;
  reference: Localized;
  url: Localized;
  officialLanguages: Language[];
  /** The attribution that the publisher requires beside a quotation. */
  credit?: Localized;
  /** The file name of a federal instrument in the Justice Laws XML collection. */
  justiceLawsId?: Localized;
  /** Returns what follows `url` in the address of one section, where the publisher has such addresses. */
  formatSectionSuffix?: (sectionNumber: string) => string;
  /** `url` does not serve the cited text as HTML (a PDF, a superseded edition), so only a wording file can. */
  requiresWordingFile?: boolean;
}

/** Identifies a passage on its publisher's page without reproducing it, as a URL text fragment does. */
export interface Locator {
  /** The text just before the passage, where another provision opens with the same words. */
  prefix?: string;
  /** The first words, from one paragraph, as few as occur only once on the page. */
  start: string;
  /** The last words, from one paragraph, which must not occur earlier in the passage. */
  end: string;
  /** Words that the latest amendment added. A saved copy without them is superseded, and is not quoted. */
  amendment?: string;
}

export interface CitationDetails {
  grade: Grade;
  summary: Localized;
  /** Narrows a definitions section to one paragraph of one defined term. */
  definition?: { term: Localized; paragraph: string };
  /** Replaces the pinpoint derived from the section, for a publisher with another citation style. */
  pinpoint?: Localized;
  passage?: Partial<Localized<Locator>>;
  /** The code of a duty that the citing rule carries. Wording files may list the passage under it. */
  carriedRuleCode?: string;
}

export interface Citation extends CitationDetails {
  id: string;
  instrument: Instrument;
  /** As written in English, without "s.": "133(1)(b)". */
  section: string | null;
}

export const BILINGUAL: Language[] = [...LANGUAGES];

/** For a name or an address that does not change with the language. */
export function repeatInBothLanguages(text: string): Localized {
  return { en: text, fr: text };
}

/** For an instrument that has no official French version. */
export function defineEnglishInstrument(
  instrument: Pick<Instrument, "id" | "kind" | "requiresWordingFile"> &
    Record<"title" | "reference" | "url", string>,
): Instrument {
  return {
    ...instrument,
    title: repeatInBothLanguages(instrument.title),
    reference: repeatInBothLanguages(instrument.reference),
    url: repeatInBothLanguages(instrument.url),
    officialLanguages: ["en"],
  };
}

export function citeSection(instrument: Instrument, section: string, details: CitationDetails): Citation {
  return { id: `${instrument.id}:${section}`, instrument, section, ...details };
}

/** Cites an agency's statement, or a provision whose number is unconfirmed. `topic` names the passage. */
export function citeTopic(instrument: Instrument, topic: string, details: CitationDetails): Citation {
  return { id: `${instrument.id}:${topic}`, instrument, section: null, ...details };
}
