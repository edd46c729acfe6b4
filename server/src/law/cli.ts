import { getToday, SYSTEM_CLOCK } from "../clock.ts";
import { createDatabase, createPool } from "../db/database.ts";
import { migrateDatabase } from "../db/migrate.ts";
import { readDatabaseUrl, SettingsError } from "../settings.ts";
import { downloadWording } from "./download.ts";
import { EXIT_CODES, formatReport, getExitCode } from "./report.ts";
import { readSavedWording } from "./saved-files.ts";
import { storeFindings } from "./store.ts";
import { listTargets } from "./targets.ts";

async function runImport(): Promise<number> {
  const databaseUrl = readDatabaseUrl(process.env);
  const lawDirectory = process.env.LAW_DIR;
  await migrateDatabase(databaseUrl);
  // An empty LAW_DIR is an error, not a request to use the network.
  const { findings, failures } =
    lawDirectory === undefined
      ? await downloadWording(listTargets(), { today: getToday(SYSTEM_CLOCK), onProgress: console.log })
      : await readSavedWording(listTargets(), lawDirectory, console.log);
  const db = createDatabase(createPool(databaseUrl));
  const outcomes = await storeFindings(db, findings).finally(() => db.destroy());
  console.log(`\n${formatReport({ outcomes, failures })}`);
  return getExitCode({ outcomes, failures });
}

try {
  process.exitCode = await runImport();
} catch (error) {
  console.error("The wording was not imported:", error instanceof SettingsError ? error.message : error);
  process.exitCode = EXIT_CODES.incomplete;
}
