import { type Grade, type Language, LANGUAGES, type Localized, type Source } from "@jalon/contract";

/** An act, a regulation or an agency's page. */
export interface Instrument {
  id: string;
  kind: Source["kind"];
  title: Localized;
  reference: Localized;
  url: Localized;
  officialLanguages: Language[];
  /** The file name of a federal instrument in the Justice Laws XML collection. */
  justiceLawsId?: Localized;
}

export interface CitationDetails {
  grade: Grade;
  summary: Localized;
  /** Narrows a definitions section to one paragraph of one defined term. */
  definition?: { term: Localized; paragraph: string };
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
  instrument: Pick<Instrument, "id" | "kind"> & Record<"title" | "reference" | "url", string>,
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
