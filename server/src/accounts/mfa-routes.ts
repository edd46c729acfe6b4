import {
  challengeAnswerSchema,
  type EnrolmentResponse,
  enrolmentSchema,
  MFA_METHODS,
  type MfaStatusResponse,
  parsePhoneNumber,
  passwordConfirmationSchema,
  type RecoveryCodesResponse,
  type UserResponse,
} from "@jalon/contract";
import type { Dependencies } from "../dependencies.ts";
import { HttpError, InvalidInputError, NotFoundError } from "../http/errors.ts";
import type { Router } from "../http/validation.ts";
import { confirmPassword, readSignedInRow } from "./authentication.ts";
import { createAuthenticatorSetup, findAuthenticatorStep } from "./authenticator.ts";
import { createChallenge, findChallenge, isSentCode, redeemChallenge } from "./challenges.ts";
import { sendSecondFactorCode } from "./delivery.ts";
import { generateRecoveryCodes } from "./recovery-codes.ts";
import { disableSecondFactor, enableSecondFactor, replaceRecoveryCodes } from "./second-factor.ts";
import { encryptText } from "./secrets.ts";

export function registerMfaRoutes(router: Router, dependencies: Dependencies): void {
  const { db, settings, sms } = dependencies;
  const availableMethods = MFA_METHODS.filter((method) => method !== "sms" || sms !== undefined);
  const passwordOptions = { schema: { body: passwordConfirmationSchema } };

  router.get("/me/mfa", async (request): Promise<MfaStatusResponse> => {
    const { mfaPhone, recoveryCodeHashes } = await readSignedInRow(db, request);
    return { availableMethods, phone: mfaPhone, recoveryCodeCount: recoveryCodeHashes.length };
  });

  router.post(
    "/me/mfa",
    { schema: { body: enrolmentSchema } },
    async (request): Promise<EnrolmentResponse> => {
      const { email, language } = request.user;
      const { method, phone = "", password } = request.body;
      if (!availableMethods.includes(method)) throw new InvalidInputError({ method: "unknown_choice" });
      await confirmPassword(dependencies, request, password);
      const authenticator = method === "authenticator" ? await createAuthenticatorSetup(email) : null;
      const details = {
        mfaMethod: method,
        mfaPhone: method === "sms" ? (parsePhoneNumber(phone) ?? null) : null,
        encryptedAuthenticatorKey: authenticator && encryptText(settings.secretKey, authenticator.key),
      };
      const code = await sendSecondFactorCode(
        dependencies,
        request,
        { email, language, ...details },
        "enrolmentCode",
      );
      const challengeId = await createChallenge(dependencies, { purpose: "enrolment", email, code, details });
      return { challengeId, authenticator };
    },
  );

  router.post(
    "/me/mfa/confirm",
    { schema: { body: challengeAnswerSchema } },
    async (request): Promise<RecoveryCodesResponse> => {
      const { challengeId, code } = request.body;
      const challenge = await findChallenge(db, "enrolment", challengeId);
      if (challenge?.email !== request.user.email) throw new NotFoundError("Challenge");
      const { encryptedAuthenticatorKey } = challenge.details;
      const step = encryptedAuthenticatorKey
        ? findAuthenticatorStep(dependencies, encryptedAuthenticatorKey, code)
        : null;
      const verifyCode = (): boolean => step !== null || isSentCode(settings.secretKey, challenge, code);
      if (!(await redeemChallenge(dependencies, request, challenge, verifyCode))) {
        throw new InvalidInputError({ code: "code_incorrect" });
      }
      const recoveryCodes = generateRecoveryCodes();
      const secondFactor = { ...challenge.details, lastAuthenticatorStep: step };
      return {
        user: await enableSecondFactor(db, request.user.id, secondFactor, recoveryCodes),
        recoveryCodes,
      };
    },
  );

  router.post("/me/mfa/recovery-codes", passwordOptions, async (request): Promise<RecoveryCodesResponse> => {
    await confirmPassword(dependencies, request, request.body.password);
    if (!request.user.mfaEnabled)
      throw new HttpError(409, "mfa_disabled", "The second factor is not enabled");
    const recoveryCodes = generateRecoveryCodes();
    return { user: await replaceRecoveryCodes(db, request.user.id, recoveryCodes), recoveryCodes };
  });

  router.delete("/me/mfa", passwordOptions, async (request): Promise<UserResponse> => {
    await confirmPassword(dependencies, request, request.body.password);
    const { user } = request;
    return { user: user.mfaEnabled ? await disableSecondFactor(db, user.id) : user };
  });
}
