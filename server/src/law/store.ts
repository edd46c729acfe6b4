import { isDeepStrictEqual } from "node:util";
import { type Selectable, sql } from "kysely";
import type { Database } from "../db/database.ts";
import type { WordingTable } from "../db/tables.ts";
import { isSameText } from "./passage.ts";
import type { Finding, ReadResult, Target } from "./targets.ts";

/** "removed" is a change: the passage was stored, and the document that should hold it no longer does. */
export type Outcome =
  "loaded" | "unchanged" | "changed" | "removed" | "repealed" | "not_found" | "unreadable";

export interface TargetOutcome {
  target: Target;
  outcome: Outcome;
  previousText: string | undefined;
  text: string | undefined;
}

type StoredWording = Omit<Selectable<WordingTable>, "revision">;

/** Returns undefined for a citation that only ever had its summary. */
function classifyFinding(
  target: Target,
  finding: Finding,
  stored: StoredWording | undefined,
): Outcome | undefined {
  switch (finding.status) {
    case "found":
      if (!stored) return "loaded";
      return isSameText(stored.text, finding.wording.text) ? "unchanged" : "changed";
    case "absent":
      return stored ? "removed" : "not_found";
    case "unlisted":
      if (stored?.wordingFile && finding.wordingFiles.includes(stored.wordingFile)) return "removed";
      return target.citation.passage?.[target.language] ? "not_found" : undefined;
    default:
      return finding.status;
  }
}

async function upsertWording(db: Database, row: StoredWording): Promise<void> {
  await db
    .insertInto("wording")
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(["sourceId", "language"]).doUpdateSet({ ...row, revision: sql`excluded.revision` }),
    )
    .execute();
}

async function deleteWording(db: Database, { sourceId, language }: StoredWording): Promise<void> {
  await db.deleteFrom("wording").where("sourceId", "=", sourceId).where("language", "=", language).execute();
}

/** Applies `findings` in one transaction. Wording is deleted only for a "repealed" or "removed" outcome. */
export function storeFindings(db: Database, findings: ReadResult["findings"]): Promise<TargetOutcome[]> {
  return db.transaction().execute(async (transaction) => {
    // Serializes imports without blocking readers.
    await sql`lock table wording in exclusive mode`.execute(transaction);
    const storedRows = await transaction
      .selectFrom("wording")
      .select(["sourceId", "language", "text", "copyUrl", "copyDate", "currentTo", "wordingFile"])
      .execute();
    const outcomes: TargetOutcome[] = [];
    for (const [target, finding] of findings) {
      const key = { sourceId: target.source.id, language: target.language };
      const stored = storedRows.find((row) => row.sourceId === key.sourceId && row.language === key.language);
      const outcome = classifyFinding(target, finding, stored);
      const row =
        finding.status === "found"
          ? { ...key, ...finding.wording, wordingFile: finding.wordingFile }
          : undefined;
      // An identical row keeps its revision, so that phones keep their cache.
      if (row && !isDeepStrictEqual(row, stored)) await upsertWording(transaction, row);
      if (stored && (outcome === "removed" || outcome === "repealed"))
        await deleteWording(transaction, stored);
      if (outcome) outcomes.push({ target, outcome, previousText: stored?.text, text: row?.text });
    }
    return outcomes;
  });
}
