import type { SettingsUpdate, User } from "@jalon/contract";
import type { Dependencies } from "../dependencies.ts";
import { scheduleUserReminders } from "../reminders/schedule.ts";
import { toUser, updateUser } from "./users.ts";

export async function updateUserSettings(
  { db, clock }: Dependencies,
  user: User,
  update: SettingsUpdate,
): Promise<User> {
  const { pushEnabled, citationLang, language } = update;
  const reminderLeadDays =
    update.reminderLeadDays && [...new Set(update.reminderLeadDays)].sort((first, second) => second - first);
  const changes = { pushEnabled, citationLang, language, reminderLeadDays };
  if (Object.values(changes).every((value) => value === undefined)) return user;
  return db.transaction().execute(async (transaction) => {
    const row = await updateUser(transaction, user.id, changes);
    if (pushEnabled !== undefined || reminderLeadDays !== undefined) {
      await scheduleUserReminders(transaction, user.id, clock.now());
    }
    return toUser(row);
  });
}
