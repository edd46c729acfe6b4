import { array, boolean, type InferType, object, string } from "yup";
import type { IsoDate } from "./date.ts";
import { type Language, LANGUAGES } from "./language.ts";

export const MFA_METHODS = ["authenticator", "email", "sms"] as const;
export type MfaMethod = (typeof MFA_METHODS)[number];

const MAX_LEAD_DAY = 365;
const MAX_LEAD_DAY_COUNT = 8;

export interface User {
  id: string;
  email: string;
  mfaEnabled: boolean;
  mfaMethod: MfaMethod | null;
  pushEnabled: boolean;
  /** Descending. */
  reminderLeadDays: number[];
  citationLang: Language;
  /** The language of mail and feeds; the app keeps it equal to its interface language. */
  language: Language;
  /** Token of the whole account's calendar feed. */
  feedToken: string;
  /** The date on which the latest reminder email was permanently rejected; null if it was accepted. */
  emailFailedOn: IsoDate | null;
}

/** The response of `GET` and `PATCH /me`. */
export interface UserResponse {
  user: User;
}

function isLeadDay(day: number): boolean {
  return Number.isInteger(day) && day >= 0 && day <= MAX_LEAD_DAY;
}

/** The body of `PATCH /me`. */
export const settingsSchema = object({
  pushEnabled: boolean(),
  reminderLeadDays: array<object, number>()
    .min(1, "required")
    .max(MAX_LEAD_DAY_COUNT, "too_many")
    .test("range", "out_of_range", (days) => days === undefined || days.every(isLeadDay)),
  citationLang: string().oneOf(LANGUAGES),
  language: string().oneOf(LANGUAGES),
}).required();

export type SettingsUpdate = InferType<typeof settingsSchema>;
