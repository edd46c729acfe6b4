import type { User } from "@jalon/contract";
import type { Database } from "../db/database.ts";
import { deleteChallenges } from "./challenges.ts";
import type { SecurityNotice } from "./notice-messages.ts";
import { hashRecoveryCode } from "./recovery-codes.ts";
import { enqueueSecurityNotice } from "./security-notices.ts";
import { toUser, updateUser, type UserRow } from "./users.ts";

type SecondFactor = Pick<
  UserRow,
  "mfaMethod" | "mfaPhone" | "encryptedAuthenticatorKey" | "lastAuthenticatorStep"
>;

const NO_SECOND_FACTOR: SecondFactor = {
  mfaMethod: null,
  mfaPhone: null,
  encryptedAuthenticatorKey: null,
  lastAuthenticatorStep: null,
};

/** Atomically stores `changes`, revokes the user's pending challenges and enqueues `notice`. */
function saveChanges(
  db: Database,
  userId: string,
  changes: Partial<UserRow>,
  notice: SecurityNotice,
): Promise<User> {
  return db.transaction().execute(async (transaction) => {
    const row = await updateUser(transaction, userId, changes);
    await deleteChallenges(transaction, row.email);
    await enqueueSecurityNotice(transaction, { userId, notice });
    return toUser(row);
  });
}

export function enableSecondFactor(
  db: Database,
  userId: string,
  secondFactor: SecondFactor,
  recoveryCodes: string[],
): Promise<User> {
  const changes = { ...secondFactor, recoveryCodeHashes: recoveryCodes.map(hashRecoveryCode) };
  return saveChanges(db, userId, changes, "secondFactorEnabled");
}

export function disableSecondFactor(db: Database, userId: string): Promise<User> {
  return saveChanges(db, userId, { ...NO_SECOND_FACTOR, recoveryCodeHashes: [] }, "secondFactorDisabled");
}

export function replaceRecoveryCodes(db: Database, userId: string, recoveryCodes: string[]): Promise<User> {
  const changes = { recoveryCodeHashes: recoveryCodes.map(hashRecoveryCode) };
  return saveChanges(db, userId, changes, "recoveryCodesReplaced");
}
