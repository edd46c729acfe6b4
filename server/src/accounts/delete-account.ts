import type { User } from "@jalon/contract";
import { selectCorporationsForUpdate } from "../calendars/queries.ts";
import type { Database } from "../db/database.ts";
import { deleteChallenges } from "./challenges.ts";

export function deleteAccount(db: Database, { id, email }: User): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.selectFrom("users").select("id").where("id", "=", id).forUpdate().execute();
    // The cascade would lock corporations in storage order, and deadlock with a batch that locks them by id.
    await selectCorporationsForUpdate(transaction).where("userId", "=", id).execute();
    await deleteChallenges(transaction, email);
    // Every other table cascades from this row.
    await transaction.deleteFrom("users").where("id", "=", id).execute();
  });
}
