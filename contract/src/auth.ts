import { type InferType, object, string } from "yup";
import { createTextSchema, idSchema } from "./field-schemas.ts";
import { LANGUAGES } from "./language.ts";
import type { MfaMethod, User } from "./user.ts";

export const CODE_LENGTH = 6;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

const addressSchema = string().email().required();

const emailSchema = createTextSchema(254)
  .required()
  .test("email", "invalid_email", (email) => addressSchema.isValidSync(email.trim()));

export const passwordSchema = createTextSchema(200).required();

export const newPasswordSchema = passwordSchema.min(10, "password_too_short");

/** The body of `POST /auth/register`. Without `language`, the `Accept-Language` header decides. */
export const signUpSchema = object({
  email: emailSchema,
  password: newPasswordSchema,
  language: string().oneOf(LANGUAGES),
}).required();

export type SignUpInput = InferType<typeof signUpSchema>;

export interface ChallengeResponse {
  challengeId: string;
}

/** The body of `POST /auth/forgot-password`. */
export const resetRequestSchema = object({ email: emailSchema }).required();

/** The body of `POST /auth/reset-password`. */
export const passwordResetSchema = object({
  token: createTextSchema(100).required(),
  password: newPasswordSchema,
}).required();

export type PasswordReset = InferType<typeof passwordResetSchema>;

/** The body of `POST /auth/login`. */
export const loginSchema = object({ email: emailSchema, password: passwordSchema }).required();

export type LoginInput = InferType<typeof loginSchema>;

/** The body of `POST /auth/verify`, `POST /me/mfa/confirm` and `POST /auth/mfa`; the last also takes a recovery code. */
export const challengeAnswerSchema = object({
  challengeId: idSchema.required(),
  code: createTextSchema(40).required(),
}).required();

export type ChallengeAnswer = InferType<typeof challengeAnswerSchema>;

export interface SessionResponse {
  token: string;
  user: User;
}

export interface MfaRequiredResponse extends ChallengeResponse {
  mfaRequired: true;
  method: MfaMethod;
}

export type LoginResponse = SessionResponse | MfaRequiredResponse;
