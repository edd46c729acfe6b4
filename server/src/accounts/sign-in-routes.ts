import {
  challengeAnswerSchema,
  type LoginResponse,
  loginSchema,
  normalizeEmail,
  type SessionResponse,
} from "@jalon/contract";
import type { Dependencies } from "../dependencies.ts";
import { HttpError } from "../http/errors.ts";
import type { Router } from "../http/validation.ts";
import { redeemAuthenticatorCode } from "./authenticator.ts";
import {
  createChallenge,
  findChallenge,
  IncorrectCodeError,
  isSentCode,
  redeemChallenge,
} from "./challenges.ts";
import { sendSecondFactorCode } from "./delivery.ts";
import { verifyPassword } from "./passwords.ts";
import { redeemRecoveryCode } from "./recovery-codes.ts";
import { createSession } from "./sessions.ts";
import { createThrottle } from "./throttle.ts";
import { findUserRow, toUser, type UserRow } from "./users.ts";

class IncorrectCredentialsError extends HttpError {
  constructor() {
    super(401, "invalid_credentials", "Email or password incorrect");
  }
}

/**
 * Creates a session if `verifiedHash` is still the user's password hash. The row lock makes a concurrent
 * password change either reject the sign-in or revoke its session.
 */
function completeSignIn(
  { db, clock }: Dependencies,
  row: UserRow,
  verifiedHash: string,
): Promise<SessionResponse> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom("users")
      .select("id")
      .where("id", "=", row.id)
      .where("passwordHash", "=", verifiedHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new IncorrectCredentialsError());
    return { token: await createSession(transaction, row.id, clock.now()), user: toUser(row) };
  });
}

export function registerSignInRoutes(router: Router, dependencies: Dependencies): void {
  const { db, settings } = dependencies;

  router.post("/auth/login", { schema: { body: loginSchema } }, async (request): Promise<LoginResponse> => {
    const email = normalizeEmail(request.body.email);
    const row = await findUserRow(db, email);
    const throttle = createThrottle(dependencies, request, "sign_in", email);
    const isCorrect = await throttle.runAttempt(() =>
      verifyPassword(row?.passwordHash, request.body.password),
    );
    if (!row || !isCorrect) throw new IncorrectCredentialsError();
    if (row.mfaMethod === null) return completeSignIn(dependencies, row, row.passwordHash);

    const code = await sendSecondFactorCode(dependencies, request, row, "signInCode");
    const challengeId = await createChallenge(dependencies, {
      purpose: "sign_in",
      email,
      code,
      details: { passwordHash: row.passwordHash },
    });
    return { mfaRequired: true, challengeId, method: row.mfaMethod };
  });

  router.post(
    "/auth/mfa",
    { schema: { body: challengeAnswerSchema } },
    async (request): Promise<SessionResponse> => {
      const { challengeId, code } = request.body;
      const challenge = await findChallenge(db, "sign_in", challengeId);
      const row = challenge && (await findUserRow(db, challenge.email));
      if (!challenge || !row) throw new IncorrectCodeError();
      const verifyCode = async (): Promise<boolean> =>
        isSentCode(settings.secretKey, challenge, code) ||
        (await redeemRecoveryCode(db, row.id, code)) ||
        (await redeemAuthenticatorCode(dependencies, row, code));
      if (!(await redeemChallenge(dependencies, request, challenge, verifyCode)))
        throw new IncorrectCodeError();
      return completeSignIn(dependencies, row, challenge.details.passwordHash);
    },
  );
}
