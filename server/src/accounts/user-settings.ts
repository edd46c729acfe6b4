import type { SettingsUpdate, User } from "@jalon/contract";
import type { Dependencies } from "../dependencies.ts";
import { toUser } from "./users.ts";

export async function updateUserSettings(
  { db }: Dependencies,
  user: User,
  update: SettingsUpdate,
): Promise<User> {
  const { pushEnabled, citationLang, language } = update;
  const reminderLeadDays =
    update.reminderLeadDays && [...new Set(update.reminderLeadDays)].sort((first, second) => second - first);
  const changes = { pushEnabled, citationLang, language, reminderLeadDays };
  if (Object.values(changes).every((value) => value === undefined)) return user;
  return toUser(
    await db
      .updateTable("users")
      .set(changes)
      .where("id", "=", user.id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
