import { type Language, normalizeEmail, type User } from "@jalon/contract";
import type { Selectable } from "kysely";
import type { Database } from "../db/database.ts";
import type { UserTable } from "../db/tables.ts";
import { createToken } from "../tokens.ts";

export type UserRow = Selectable<UserTable>;

export function toUser(row: UserRow): User {
  const { id, email, mfaMethod, pushEnabled, reminderLeadDays, citationLang, language, feedToken } = row;
  return {
    id,
    email,
    mfaEnabled: mfaMethod !== null,
    mfaMethod,
    pushEnabled,
    reminderLeadDays,
    citationLang,
    language,
    feedToken,
    emailFailedOn: row.emailFailedOn,
  };
}

/** `email` must be normalized. */
export function findUserRow(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

interface NewUser {
  email: string;
  passwordHash: string;
  language: Language;
}

export async function createUser(
  db: Database,
  { email, passwordHash, language }: NewUser,
  now: Date,
): Promise<User> {
  const row = await db
    .insertInto("users")
    .values({
      email: normalizeEmail(email),
      passwordHash,
      language,
      citationLang: language,
      feedToken: createToken(),
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export function updateUser(db: Database, userId: string, changes: Partial<UserRow>): Promise<UserRow> {
  return db
    .updateTable("users")
    .set(changes)
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
