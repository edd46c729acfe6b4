import type { User } from "@jalon/contract";
import { addMinutes } from "../clock.ts";
import type { Database } from "../db/database.ts";
import { createToken, hashToken } from "../tokens.ts";
import { toUser } from "./users.ts";

const SESSION_LIFETIME_MINUTES = 90 * 24 * 60;

/** Returns the bearer token; only its hash is stored. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = createToken();
  const expiresAt = addMinutes(now, SESSION_LIFETIME_MINUTES);
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return token;
}

export async function findSessionUser(db: Database, token: string, now: Date): Promise<User | undefined> {
  const row = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .selectAll("users")
    .where("tokenHash", "=", hashToken(token))
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return row && toUser(row);
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", hashToken(token)).execute();
}
