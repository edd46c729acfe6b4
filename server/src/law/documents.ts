import { groupBy, type IsoDate, type Language } from "@jalon/contract";
import { extractPageText } from "./html-page.ts";
import { findProvision, parseConsolidation } from "./justice-xml.ts";
import { findPassage } from "./passage.ts";
import type { Finding, ProgressListener, ReadFailure, ReadResult, Target } from "./targets.ts";

/** Where whole acts and pages come from. */
interface DocumentStore {
  /** Returns the URL or path of the document that holds `target`; undefined if the store has none. */
  getLocation: (target: Target) => string | undefined;
  readText: (location: string) => Promise<string>;
  /** The day on which the store's pages were copied from their publishers, if known. */
  copyDate: IsoDate | null;
}

type Search = (target: Target) => Finding;

export const JUSTICE_LAWS_LANGUAGES: Record<Language, string> = { en: "eng", fr: "fra" };

/** Returns the name of the Justice Laws XML file that holds `target`, if it is a federal provision. */
export function getXmlFileName({ citation, language }: Target): string | undefined {
  const id = citation.instrument.justiceLawsId?.[language];
  return id && `${id}.xml`;
}

function createXmlSearch(xml: string): Search {
  const consolidation = parseConsolidation(xml);
  const { currentTo } = consolidation;
  return ({ citation, language }) => {
    const provision = findProvision(consolidation, citation, language);
    if (provision.status !== "found") return provision;
    const copyUrl = citation.instrument.url[language];
    const wording = { text: provision.text, copyUrl, copyDate: null, currentTo };
    return { status: "found", wording, wordingFile: null };
  };
}

function createPageSearch(html: string, copyDate: IsoDate | null): Search {
  const pageText = extractPageText(html);
  return ({ citation, language }) => {
    const locator = citation.passage?.[language];
    const text = locator && findPassage(pageText, locator);
    if (!text) return { status: "absent" };
    const wording = { text, copyUrl: citation.instrument.url[language], copyDate, currentTo: null };
    return { status: "found", wording, wordingFile: null };
  };
}

export function describeFailure(location: string, error: unknown): ReadFailure {
  // fetch reports every network error as "fetch failed", with the reason as its cause.
  const cause =
    error instanceof Error && error.cause instanceof Error && error.cause.message ? error.cause : error;
  const message = cause instanceof Error ? cause.message : String(cause);
  return { location, reason: message.replace(/\n.*/s, "") };
}

/** Reads each document once, and one at a time, so that memory holds a single parsed act. */
export async function searchDocuments(
  targets: Target[],
  store: DocumentStore,
  onProgress: ProgressListener,
): Promise<ReadResult> {
  const result: ReadResult = { findings: new Map(), failures: [] };
  const documents = [...groupBy(targets, store.getLocation)].flatMap(([location, documentTargets]) =>
    location === undefined ? [] : [{ location, documentTargets }],
  );
  for (const [index, { location, documentTargets }] of documents.entries()) {
    onProgress(`[${index + 1}/${documents.length}] ${location}`);
    try {
      const text = await store.readText(location);
      const search = location.endsWith(".xml")
        ? createXmlSearch(text)
        : createPageSearch(text, store.copyDate);
      for (const target of documentTargets) result.findings.set(target, search(target));
    } catch (error) {
      result.failures.push(describeFailure(location, error));
      for (const target of documentTargets) result.findings.set(target, { status: "unreadable" });
    }
  }
  return result;
}
