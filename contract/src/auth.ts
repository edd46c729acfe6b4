import { type InferType, object, string } from "yup";
import { createTextSchema, idSchema } from "./field-schemas.ts";
import type { MfaMethod, User } from "./user.ts";

export const CODE_LENGTH = 6;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

const addressSchema = string().email().required();

export const emailSchema = createTextSchema(254)
  .required()
  .test("email", "invalid_email", (email) => addressSchema.isValidSync(email.trim()));

export const passwordSchema = createTextSchema(200).required();

/** The body of `POST /auth/login`. */
export const loginSchema = object({ email: emailSchema, password: passwordSchema }).required();

export type LoginInput = InferType<typeof loginSchema>;

/** The body of `POST /auth/verify` and `POST /auth/mfa`. */
export const challengeAnswerSchema = object({
  challengeId: idSchema.required(),
  code: createTextSchema(40).required(),
}).required();

export type ChallengeAnswer = InferType<typeof challengeAnswerSchema>;

export interface SessionResponse {
  token: string;
  user: User;
}

export interface MfaRequiredResponse {
  mfaRequired: true;
  challengeId: string;
  method: MfaMethod;
}

export type LoginResponse = SessionResponse | MfaRequiredResponse;
