import type { DeviceInput } from "@jalon/contract";
import { lockAccount } from "../corporations/create.ts";
import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { hashToken } from "../tokens.ts";
import { scheduleUserReminders } from "./schedule.ts";

async function hasPushChannel(db: Database, userId: string): Promise<boolean> {
  const device = await db
    .selectFrom("devices")
    .innerJoin("users", "users.id", "devices.userId")
    .select("devices.id")
    .where("userId", "=", userId)
    .where("pushEnabled", "=", true)
    .executeTakeFirst();
  return device !== undefined;
}

/** Runs `edit` in a transaction, and reschedules the user's reminders if it opened or closed the push channel. */
function editDevices(
  { db, clock }: Dependencies,
  userId: string,
  edit: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, userId);
    const hadPushChannel = await hasPushChannel(transaction, userId);
    await edit(transaction);
    if ((await hasPushChannel(transaction, userId)) !== hadPushChannel) {
      await scheduleUserReminders(transaction, userId, clock.now());
    }
  });
}

/** Replaces any previous registration of the same session or installation. */
export function registerDevice(
  dependencies: Dependencies,
  userId: string,
  sessionToken: string,
  { pushToken, platform, endpointId }: DeviceInput,
): Promise<void> {
  const sessionTokenHash = hashToken(sessionToken);
  return editDevices(dependencies, userId, async (transaction) => {
    await transaction
      .deleteFrom("devices")
      .where("userId", "=", userId)
      .where((where) => where.or({ sessionTokenHash, endpointId }))
      .execute();
    await transaction
      .insertInto("devices")
      .values({ userId, sessionTokenHash, pushToken, platform, endpointId })
      .execute();
  });
}

export function removeDevice(
  dependencies: Dependencies,
  userId: string,
  sessionToken: string,
): Promise<void> {
  return editDevices(dependencies, userId, (transaction) =>
    transaction.deleteFrom("devices").where("sessionTokenHash", "=", hashToken(sessionToken)).execute(),
  );
}
