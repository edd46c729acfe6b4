export interface ThrottleLimit {
  scope: "network" | "email";
  maxCount: number;
  windowMinutes: number;
}

const NETWORK_FAILURE_LIMIT: ThrottleLimit = { scope: "network", maxCount: 300, windowMinutes: 15 };
const EMAIL_FAILURE_LIMIT: ThrottleLimit = { scope: "email", maxCount: 10, windowMinutes: 15 };

/** A code has only a million values, so guesses also have a daily limit. */
const CODE_FAILURE_LIMITS: ThrottleLimit[] = [
  NETWORK_FAILURE_LIMIT,
  EMAIL_FAILURE_LIMIT,
  { scope: "email", maxCount: 30, windowMinutes: 24 * 60 },
];

const ANONYMOUS_MAIL_LIMITS: ThrottleLimit[] = [
  { scope: "network", maxCount: 120, windowMinutes: 60 },
  { scope: "email", maxCount: 10, windowMinutes: 60 },
];

/**
 * Each action has its own counters, so that anonymous requests cannot block a user's second factor or
 * settings. A network limit comes first, so that a blocked network stops counting against emails.
 */
export const THROTTLE_LIMITS = {
  sign_in: [NETWORK_FAILURE_LIMIT, EMAIL_FAILURE_LIMIT],
  password_confirmation: [EMAIL_FAILURE_LIMIT],
  sign_up_code: CODE_FAILURE_LIMITS,
  sign_in_code: CODE_FAILURE_LIMITS,
  enrolment_code: CODE_FAILURE_LIMITS,
  sign_up: ANONYMOUS_MAIL_LIMITS,
  reset_request: ANONYMOUS_MAIL_LIMITS,
  code_delivery: [{ scope: "email", maxCount: 20, windowMinutes: 60 }],
  data_download: [{ scope: "email", maxCount: 10, windowMinutes: 60 }],
} satisfies Record<string, ThrottleLimit[]>;

export type ThrottledAction = keyof typeof THROTTLE_LIMITS;
