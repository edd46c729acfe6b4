import type { Database } from "../server/src/db/database.ts";
import { EXIT_CODES, formatReport, getExitCode } from "../server/src/law/report.ts";
import { readSavedWording } from "../server/src/law/saved-files.ts";
import { storeFindings } from "../server/src/law/store.ts";
import { listTargets } from "../server/src/law/targets.ts";

/** Loads the saved wording in `lawDirectory`, never from the network, and returns the message to print. */
export async function loadSavedWording(db: Database, lawDirectory: string | undefined): Promise<string> {
  if (!lawDirectory)
    return "Sources show summaries. To load official wording, set LAW_DIR as docs/sources.md describes.";
  const { findings, failures } = await readSavedWording(listTargets(), lawDirectory, () => undefined);
  const report = { outcomes: await storeFindings(db, findings), failures };
  if (getExitCode(report) !== EXIT_CODES.success) return formatReport(report);
  const passageCount = report.outcomes.filter(({ text }) => text !== undefined).length;
  return `Loaded ${passageCount} passages of official wording from ${lawDirectory}.`;
}
