import { randomInt } from "node:crypto";
import { sql } from "kysely";
import type { Database } from "../db/database.ts";
import { hashToken } from "../tokens.ts";
import { normalizeCode } from "./challenges.ts";

const RECOVERY_CODE_COUNT = 10;
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;
/** Omits 0, 1, I and O, which are misread on paper. */
const ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}

export function generateRecoveryCodes(): string[] {
  return Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    Array.from({ length: GROUP_COUNT }, generateGroup).join("-"),
  );
}

/** A code has 80 random bits, so its hash needs no key and it still works after `SECRET_KEY` changes. */
export function hashRecoveryCode(code: string): Buffer {
  return hashToken(normalizeCode(code));
}

export async function redeemRecoveryCode(db: Database, userId: string, code: string): Promise<boolean> {
  const codeHash = hashRecoveryCode(code);
  const { numUpdatedRows } = await db
    .updateTable("users")
    .set({ recoveryCodeHashes: sql`array_remove("recoveryCodeHashes", ${codeHash})` })
    .where("id", "=", userId)
    .where(sql<boolean>`${codeHash} = any("recoveryCodeHashes")`)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}
