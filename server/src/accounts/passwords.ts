import { hash, verify } from "@node-rs/argon2";
import type { Database } from "../db/database.ts";
import { deleteChallenges } from "./challenges.ts";
import { enqueueSecurityNotice } from "./security-notices.ts";
import { updateUser, type UserRow } from "./users.ts";

/** Keyboards differ in whether they compose an accented letter, so `password` is normalized first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}

/** Stores `passwordHash`, revokes the user's sessions, reset links and challenges, and enqueues a notice. */
export async function replacePassword(
  transaction: Database,
  userId: string,
  passwordHash: string,
): Promise<UserRow> {
  const row = await updateUser(transaction, userId, { passwordHash });
  await transaction.deleteFrom("sessions").where("userId", "=", userId).execute();
  await transaction.deleteFrom("passwordResets").where("userId", "=", userId).execute();
  await deleteChallenges(transaction, row.email);
  await enqueueSecurityNotice(transaction, { userId, notice: "passwordChanged" });
  return row;
}
