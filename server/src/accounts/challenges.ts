import { randomInt, timingSafeEqual } from "node:crypto";
import { CODE_LENGTH } from "@jalon/contract";
import type { FastifyRequest } from "fastify";
import type { Selectable } from "kysely";
import { addMinutes } from "../clock.ts";
import type { Database } from "../db/database.ts";
import type { ChallengeTable } from "../db/tables.ts";
import type { Dependencies } from "../dependencies.ts";
import { HttpError } from "../http/errors.ts";
import { computeHmac } from "./secrets.ts";
import { createThrottle } from "./throttle.ts";
import type { UserRow } from "./users.ts";

export const CHALLENGE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

type Purpose = ChallengeTable["purpose"];
type ChallengeRow = Selectable<ChallengeTable>;

/** The user columns that a challenge holds until it is answered. */
interface DetailsByPurpose {
  sign_up: Pick<UserRow, "passwordHash" | "language">;
  sign_in: Pick<UserRow, "passwordHash">;
  enrolment: Pick<UserRow, "mfaMethod" | "mfaPhone" | "encryptedAuthenticatorKey">;
}

interface NewChallenge<Kind extends Purpose> {
  purpose: Kind;
  email: string;
  /** The code that was sent, if any. */
  code: string | null;
  details: DetailsByPurpose[Kind];
}

export class IncorrectCodeError extends HttpError {
  constructor() {
    super(401, "invalid_code", "Code incorrect or expired");
  }
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, "").toUpperCase();
}

export function isSentCode(secretKey: string, { codeHash }: ChallengeRow, code: string): boolean {
  const submittedHash = computeHmac(secretKey, normalizeCode(code));
  return codeHash !== null && timingSafeEqual(codeHash, submittedHash);
}

/** Returns the challenge's id. */
export async function createChallenge<Kind extends Purpose>(
  { db, clock, settings }: Dependencies,
  { purpose, email, code, details }: NewChallenge<Kind>,
): Promise<string> {
  const codeHash = code === null ? null : computeHmac(settings.secretKey, code);
  const expiresAt = addMinutes(clock.now(), CHALLENGE_LIFETIME_MINUTES);
  const { id } = await db
    .insertInto("challenges")
    .values({ purpose, email, codeHash, details, expiresAt })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export function findChallenge<Kind extends Purpose>(
  db: Database,
  purpose: Kind,
  id: string,
): Promise<(ChallengeRow & { details: DetailsByPurpose[Kind] }) | undefined> {
  return db
    .selectFrom("challenges")
    .selectAll()
    .where((eb) => eb.and({ id, purpose }))
    .$castTo<ChallengeRow & { details: DetailsByPurpose[Kind] }>()
    .executeTakeFirst();
}

/** Consumes one attempt of `challenge`, and deletes it if `verifyCode` passes. Returns true at most once. */
export async function redeemChallenge(
  dependencies: Dependencies,
  request: FastifyRequest,
  { id, purpose, email }: ChallengeRow,
  verifyCode: () => Promise<boolean> | boolean,
): Promise<boolean> {
  const { db, clock } = dependencies;
  const { numUpdatedRows } = await db
    .updateTable("challenges")
    .set((eb) => ({ attemptCount: eb("attemptCount", "+", 1) }))
    .where("id", "=", id)
    .where("attemptCount", "<", MAX_ATTEMPT_COUNT)
    .where("expiresAt", ">", clock.now())
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;
  if (!(await createThrottle(dependencies, request, `${purpose}_code`, email).runAttempt(verifyCode)))
    return false;
  const { numDeletedRows } = await db.deleteFrom("challenges").where("id", "=", id).executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}

export async function deleteChallenges(db: Database, email: string): Promise<void> {
  await db.deleteFrom("challenges").where("email", "=", email).execute();
}
