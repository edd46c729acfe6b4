import type { IsoDate } from "@jalon/contract";
import { getXmlFileName, JUSTICE_LAWS_LANGUAGES, searchDocuments } from "./documents.ts";
import type { ProgressListener, ReadResult, Target } from "./targets.ts";

interface DownloadOptions {
  today: IsoDate;
  onProgress: ProgressListener;
  /** For each document, its body included. */
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 120_000;

function getDownloadUrl(target: Target): string | undefined {
  const { citation, language } = target;
  const { url, requiresWordingFile } = citation.instrument;
  const xmlFileName = getXmlFileName(target);
  if (xmlFileName)
    return new URL(`/${JUSTICE_LAWS_LANGUAGES[language]}/XML/${xmlFileName}`, url[language]).href;
  return citation.passage?.[language] && !requiresWordingFile ? url[language] : undefined;
}

async function downloadText(url: string, timeoutMs: number): Promise<string> {
  const response = await fetch(url, {
    headers: { "user-agent": "Jalon law import" },
    signal: AbortSignal.timeout(timeoutMs),
  });
  const text = await response.text();
  if (response.status !== 200) throw new Error(`HTTP status ${response.status}`);
  const contentType = response.headers.get("content-type") ?? "";
  if (!/html|xml/i.test(contentType))
    throw new Error(`Expected HTML or XML, received content type "${contentType}"`);
  return text;
}

/** Reads `targets` from their publishers' sites. */
export function downloadWording(
  targets: Target[],
  { today, onProgress, timeoutMs = DEFAULT_TIMEOUT_MS }: DownloadOptions,
): Promise<ReadResult> {
  return searchDocuments(
    targets,
    { getLocation: getDownloadUrl, readText: (url) => downloadText(url, timeoutMs), copyDate: today },
    onProgress,
  );
}
