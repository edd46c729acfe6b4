import type { FastifyRequest } from "fastify";
import type { Dependencies } from "../dependencies.ts";
import { HttpError } from "../http/errors.ts";
import { describeMailError } from "../mail/errors.ts";
import { generateCode } from "./challenges.ts";
import { ACCOUNT_MESSAGES, type MailContent, toMailMessage } from "./messages.ts";
import { createThrottle } from "./throttle.ts";
import type { UserRow } from "./users.ts";

/** Shorter than the app's 15-second request timeout, so that the user sees the cause. */
const DELIVERY_TIMEOUT_MS = 10_000;

/** Converts a failed or slow `delivery` to a 503. */
async function awaitDelivery(request: FastifyRequest, delivery: Promise<void>): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(reject, DELIVERY_TIMEOUT_MS, new Error(`Timeout after ${DELIVERY_TIMEOUT_MS} ms`));
  });
  try {
    await Promise.race([delivery, timeout]);
  } catch (error) {
    request.log.warn(`Message delivery failed: ${describeMailError(error)}`);
    throw new HttpError(
      503,
      "mail_unavailable",
      "The mail server did not accept the message; try again later",
    );
  } finally {
    clearTimeout(timer);
  }
}

export function sendAccountMail(
  { mailer }: Dependencies,
  request: FastifyRequest,
  to: string,
  content: MailContent,
): Promise<void> {
  return awaitDelivery(request, mailer.send(toMailMessage(to, content)));
}

/**
 * Sends a new code by `mfaMethod` and returns it; returns null for an authenticator. If the operator has
 * removed the SMS gateway since enrolment, nothing is sent and only a recovery code works.
 */
export async function sendSecondFactorCode(
  dependencies: Dependencies,
  request: FastifyRequest,
  { email, language, mfaMethod, mfaPhone }: Pick<UserRow, "email" | "language" | "mfaMethod" | "mfaPhone">,
  mailName: "signInCode" | "enrolmentCode",
): Promise<string | null> {
  if (mfaMethod === "authenticator") return null;
  await createThrottle(dependencies, request, "code_delivery", email).countRequest();
  const code = generateCode();
  const messages = ACCOUNT_MESSAGES[language];
  if (mfaPhone === null) await sendAccountMail(dependencies, request, email, messages[mailName](code));
  else if (dependencies.sms)
    await awaitDelivery(request, dependencies.sms.send({ to: mfaPhone, text: messages.smsCode(code) }));
  return code;
}
