import {
  challengeAnswerSchema,
  type ChallengeResponse,
  normalizeEmail,
  type SessionResponse,
  signUpSchema,
} from "@jalon/contract";
import pg from "pg";
import type { Dependencies } from "../dependencies.ts";
import { getRequestLanguage } from "../http/language.ts";
import type { Router } from "../http/validation.ts";
import {
  createChallenge,
  findChallenge,
  generateCode,
  IncorrectCodeError,
  isSentCode,
  redeemChallenge,
} from "./challenges.ts";
import { sendAccountMail } from "./delivery.ts";
import { ACCOUNT_MESSAGES } from "./messages.ts";
import { hashPassword } from "./passwords.ts";
import { createSession } from "./sessions.ts";
import { createThrottle } from "./throttle.ts";
import { createUser, findUserRow } from "./users.ts";

function isDuplicateEmailError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === "users_email_key";
}

export function registerSignUpRoutes(router: Router, dependencies: Dependencies): void {
  const { db, clock, settings } = dependencies;

  // An email that has an account takes the same steps, so neither the response nor its timing reveals it.
  router.post(
    "/auth/register",
    { schema: { body: signUpSchema } },
    async (request): Promise<ChallengeResponse> => {
      const email = normalizeEmail(request.body.email);
      const language = request.body.language ?? getRequestLanguage(request);
      await createThrottle(dependencies, request, "sign_up", email).countRequest();
      const passwordHash = await hashPassword(request.body.password);
      const existingRow = await findUserRow(db, email);
      const code = generateCode();
      const mail = existingRow
        ? ACCOUNT_MESSAGES[existingRow.language].accountExists(settings.publicUrl)
        : ACCOUNT_MESSAGES[language].signUpCode(code);
      await sendAccountMail(dependencies, request, email, mail);
      const challengeId = await createChallenge(dependencies, {
        purpose: "sign_up",
        email,
        code: existingRow ? null : code,
        details: { passwordHash, language },
      });
      return { challengeId };
    },
  );

  router.post(
    "/auth/verify",
    { schema: { body: challengeAnswerSchema } },
    async (request): Promise<SessionResponse> => {
      const challenge = await findChallenge(db, "sign_up", request.body.challengeId);
      if (!challenge) throw new IncorrectCodeError();
      const verifyCode = (): boolean => isSentCode(settings.secretKey, challenge, request.body.code);
      if (!(await redeemChallenge(dependencies, request, challenge, verifyCode)))
        throw new IncorrectCodeError();
      const user = await createUser(db, { email: challenge.email, ...challenge.details }, clock.now()).catch(
        (error: unknown) => {
          // Another sign-up for the same email was verified first.
          throw isDuplicateEmailError(error) ? new IncorrectCodeError() : error;
        },
      );
      return { token: await createSession(db, user.id, clock.now()), user };
    },
  );
}
