import { normalizeEmail, passwordResetSchema, resetRequestSchema } from "@jalon/contract";
import { addMinutes } from "../clock.ts";
import { lockAccount } from "../corporations/create.ts";
import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { InvalidInputError } from "../http/errors.ts";
import { getRequestLanguage } from "../http/language.ts";
import type { Router } from "../http/validation.ts";
import { createToken, hashToken } from "../tokens.ts";
import { sendAccountMail } from "./delivery.ts";
import { ACCOUNT_MESSAGES } from "./messages.ts";
import { hashPassword, replacePassword } from "./passwords.ts";
import { createThrottle } from "./throttle.ts";
import { findUserRow } from "./users.ts";

const RESET_LIFETIME_MINUTES = 60;

/** The token is in the URL fragment, which a browser sends neither to a server nor in a Referer header. */
async function createResetUrl({ db, clock, settings }: Dependencies, userId: string): Promise<string> {
  const token = createToken();
  const expiresAt = addMinutes(clock.now(), RESET_LIFETIME_MINUTES);
  await db
    .insertInto("passwordResets")
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return `${settings.publicUrl}/reset-password#token=${token}`;
}

async function readResetUserId(db: Database, token: string, now: Date): Promise<string> {
  const { userId } = await db
    .selectFrom("passwordResets")
    .select("userId")
    .where("tokenHash", "=", hashToken(token))
    .where("expiresAt", ">", now)
    .executeTakeFirstOrThrow(() => new InvalidInputError({ token: "link_expired" }));
  return userId;
}

export function registerResetRoutes(router: Router, dependencies: Dependencies): void {
  const { db, clock, settings } = dependencies;

  // An unknown email is mailed too, so that neither timing nor a mail outage reveals which have an account.
  router.post("/auth/forgot-password", { schema: { body: resetRequestSchema } }, async (request) => {
    const email = normalizeEmail(request.body.email);
    await createThrottle(dependencies, request, "reset_request", email).countRequest();
    const row = await findUserRow(db, email);
    const mail = row
      ? ACCOUNT_MESSAGES[row.language].resetLink(await createResetUrl(dependencies, row.id))
      : ACCOUNT_MESSAGES[getRequestLanguage(request)].noAccount(settings.publicUrl);
    await sendAccountMail(dependencies, request, email, mail);
    return {};
  });

  // Issues no session, so that a reset does not bypass the second factor.
  router.post("/auth/reset-password", { schema: { body: passwordResetSchema } }, async (request) => {
    const { token, password } = request.body;
    const userId = await readResetUserId(db, token, clock.now());
    const passwordHash = await hashPassword(password);
    const { email } = await db.transaction().execute(async (transaction) => {
      await lockAccount(transaction, userId);
      // A concurrent request may have used `token` since the first read.
      await readResetUserId(transaction, token, clock.now());
      return replacePassword(transaction, userId, passwordHash);
    });
    await createThrottle(dependencies, request, "sign_in", email).clearEmailCounters();
    return {};
  });
}
