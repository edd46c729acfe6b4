import type { ImportResponse } from "@jalon/contract";
import { createCorporations, lockAccount } from "../corporations/create.ts";
import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { iterateChunks } from "../chunks.ts";
import type { Sheet } from "./files/sheet.ts";
import type { ReadOptions } from "./rows/date-orders.ts";
import { parseRows } from "./rows/parse-rows.ts";
import { type ImportPlan, planImport } from "./rows/plan-import.ts";
import { findTable } from "./rows/table.ts";

interface ImportOptions extends ReadOptions {
  userId: string;
  isPreview: boolean;
}

/** Reports on each row of the client list in `sheets` and, unless `isPreview`, saves the new ones atomically. */
export async function importCorporations(
  { db, clock }: Dependencies,
  sheets: Sheet[],
  options: ImportOptions,
): Promise<ImportResponse> {
  const { userId, isPreview, language } = options;
  const table = findTable(sheets);
  const { rows: parsedRows, dateQuestions } = await parseRows(table, options);

  async function createPlan(connection: Database): Promise<ImportPlan> {
    const storedRows = await connection
      .selectFrom("corporations")
      .select("profile")
      .where("userId", "=", userId)
      .execute();
    const storedProfiles = storedRows.map(({ profile }) => profile);
    return planImport(table, parsedRows, storedProfiles, language);
  }

  async function saveRows(transaction: Database): Promise<ImportPlan> {
    await lockAccount(transaction, userId);
    const plan = await createPlan(transaction);
    const now = clock.now();
    for await (const chunk of iterateChunks(plan.newCorporations)) {
      await createCorporations(transaction, userId, chunk, now);
    }
    return plan;
  }

  const { rows, ignoredColumns } = isPreview
    ? await createPlan(db)
    : await db.transaction().execute(saveRows);
  return {
    rows,
    dateQuestions,
    ignoredColumns,
    ignoredSheets: table.ignoredSheets,
  };
}
