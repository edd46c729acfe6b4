import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { SettingsError } from "../settings.ts";
import { describeFailure, getXmlFileName, JUSTICE_LAWS_LANGUAGES, searchDocuments } from "./documents.ts";
import type { ProgressListener, ReadFailure, ReadResult, Target } from "./targets.ts";
import { findWordingEntry, parseWordingFile, type WordingEntry } from "./wording-file.ts";

interface WordingDirectory {
  /** The names of the files that were read successfully. */
  wordingFiles: string[];
  entries: WordingEntry[];
  failures: ReadFailure[];
}

/** Unlike `readFile(path, "utf8")`, `TextDecoder` drops a byte order mark and can reject invalid UTF-8. */
async function readText(path: string): Promise<string> {
  return new TextDecoder("utf-8", { fatal: true }).decode(await readFile(path));
}

function findXmlPath(xmlDirectory: string, target: Target): string | undefined {
  const fileName = getXmlFileName(target);
  const path = fileName && join(xmlDirectory, JUSTICE_LAWS_LANGUAGES[target.language], fileName);
  return path && existsSync(path) ? path : undefined;
}

async function readWordingDirectory(
  directory: string,
  onProgress: ProgressListener,
): Promise<WordingDirectory> {
  const result: WordingDirectory = { wordingFiles: [], entries: [], failures: [] };
  if (!existsSync(directory)) return result;
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith(".json")).sort();
  for (const [index, fileName] of fileNames.entries()) {
    const path = join(directory, fileName);
    onProgress(`[${index + 1}/${fileNames.length}] ${path}`);
    try {
      result.entries.push(...parseWordingFile(fileName, await readText(path)));
      result.wordingFiles.push(fileName);
    } catch (error) {
      result.failures.push(describeFailure(path, error));
    }
  }
  return result;
}

/** Reads `targets` from `lawDirectory`: from Justice Laws XML where it is saved, otherwise from wording files. */
export async function readSavedWording(
  targets: Target[],
  lawDirectory: string,
  onProgress: ProgressListener,
): Promise<ReadResult> {
  const xmlDirectory = join(lawDirectory, "justice-xml");
  const wordingDirectory = join(lawDirectory, "wording");
  if (!existsSync(xmlDirectory) && !existsSync(wordingDirectory))
    throw new SettingsError(
      `LAW_DIR must contain justice-xml/ or wording/, and "${lawDirectory}" has neither`,
    );

  const { findings, failures: xmlFailures } = await searchDocuments(
    targets,
    { getLocation: (target) => findXmlPath(xmlDirectory, target), readText, copyDate: null },
    onProgress,
  );
  const { wordingFiles, entries, failures } = await readWordingDirectory(wordingDirectory, onProgress);
  for (const target of targets) {
    if (findings.has(target)) continue;
    findings.set(target, findWordingEntry(entries, target) ?? { status: "unlisted", wordingFiles });
  }
  return { findings, failures: [...xmlFailures, ...failures] };
}
