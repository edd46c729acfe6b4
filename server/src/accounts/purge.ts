import type { Dependencies } from "../dependencies.ts";

const EXPIRING_TABLES = ["sessions", "passwordResets", "challenges", "throttleCounters"] as const;

export async function purgeExpiredRows({ db, clock }: Dependencies): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where("expiresAt", "<=", clock.now()).execute();
  }
}
