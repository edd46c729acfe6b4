import { type InferType, object, string } from "yup";
import { type ChallengeResponse, newPasswordSchema, passwordSchema } from "./auth.ts";
import { createTextSchema } from "./field-schemas.ts";
import { MFA_METHODS, type MfaMethod, type UserResponse } from "./user.ts";

/** Returns the 10 digits of a North American phone number, however `text` is punctuated. */
export function parsePhoneNumber(text: string): string | undefined {
  return /^(?:\+?1)?([2-9]\d{9})$/.exec(text.replace(/[\s().\u2010-\u2015-]/g, ""))?.[1];
}

/** The body of `DELETE /me`, `DELETE /me/mfa` and `POST /me/mfa/recovery-codes`. */
export const passwordConfirmationSchema = object({ password: passwordSchema }).required();

/** The body of `PUT /me/password`; `password` is the current one. */
export const passwordChangeSchema = object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
}).required();

export type PasswordChange = InferType<typeof passwordChangeSchema>;

/** The response of `GET /me/mfa`. */
export interface MfaStatusResponse {
  availableMethods: MfaMethod[];
  phone: string | null;
  recoveryCodeCount: number;
}

/** The body of `POST /me/mfa`. `phone` is required when `method` is "sms". */
export const enrolmentSchema = object({
  method: string().oneOf(MFA_METHODS).required(),
  phone: createTextSchema(30).test(
    "phone",
    "invalid_phone",
    (phone = "", { parent }) => parent.method !== "sms" || parsePhoneNumber(phone) !== undefined,
  ),
  password: passwordSchema,
}).required();

export type EnrolmentInput = InferType<typeof enrolmentSchema>;

export interface AuthenticatorSetup {
  /** Base 32. */
  key: string;
  /** The otpauth:// URI that the QR code holds. */
  uri: string;
  qrCodeSvg: string;
}

/** The response of `POST /me/mfa`. Nothing changes until `POST /me/mfa/confirm` answers the challenge. */
export interface EnrolmentResponse extends ChallengeResponse {
  authenticator: AuthenticatorSetup | null;
}

/** The response of `POST /me/mfa/confirm` and `POST /me/mfa/recovery-codes`; the codes cannot be read again. */
export interface RecoveryCodesResponse extends UserResponse {
  recoveryCodes: string[];
}
