import { array, boolean, type InferType, object, string } from "yup";
import type { IsoDate, IsoInstant } from "./date.ts";
import type { Explanation } from "./explanation.ts";
import { dateSchema, isUuid, noteSchema, pastDateSchema } from "./field-schemas.ts";
import type { Rule } from "./rule.ts";

/** "unconfirmed" is a deadline that was already past when it appeared and awaits "Were these filed?". */
export type Status = "upcoming" | "open" | "due_soon" | "overdue" | "done" | "unconfirmed";

export type OpenKind = "stated" | "measured";

export interface Obligation {
  id: string;
  corporationId: string;
  ruleCode: string;
  ruleVersion: number;
  /** ISO 8601: "2027", "2027-03", "2027-03-15" or "2027-01-01/2027-03-31". See `formatPeriodLabel`. */
  periodLabel: string;
  anchorDate: IsoDate;
  openKind: OpenKind;
  openDate: IsoDate | null;
  statutoryDate: IsoDate;
  dueDate: IsoDate;
  /** As of the response; `computeStatus` gives it for any later day. */
  status: Status;
  filedDate: IsoDate | null;
  /** Closed without being filed: `status` is "done" and `filedDate` is null. */
  notRequired: boolean;
}

/** An obligation with everything that its detail screen shows. */
export interface DetailedObligation extends Obligation {
  note: string;
  /** An earlier date that a second official source gives. */
  earlierDate: IsoDate | null;
  /** Set when the profile no longer derives this row: "unanswered" until the user confirms it is "still_owed". */
  orphanState: "unanswered" | "still_owed" | null;
  explanation: Explanation;
}

export interface Reminder {
  id: string;
  obligationId: string;
  channel: "email" | "push";
  sendAt: IsoInstant;
  sentAt: IsoInstant | null;
  state: "queued" | "sent" | "failed" | "cancelled";
}

/** The response of `GET` and `PUT /obligations/:id`. */
export interface ObligationResponse {
  obligation: DetailedObligation;
  rule: Rule;
  reminders: Reminder[];
}

/**
 * The body of `PUT /obligations/:id`. `done: false` undoes a done row and does nothing else: "Not filed" is
 * the batch action "not_filed". For a meeting, `filedDate` is required and is the date of the meeting.
 */
export const obligationUpdateSchema = object({
  done: boolean().required(),
  filedDate: pastDateSchema.nullable(),
  note: noteSchema,
  notRequired: boolean().nullable(),
  forYearEnd: dateSchema.nullable(),
}).required();

export type ObligationUpdate = InferType<typeof obligationUpdateSchema>;

const MAX_BATCH_SIZE = 20_000;

/**
 * "done" files today or on `filedDate`. "filed" and "not_filed" answer unconfirmed rows. "undo" reopens done
 * rows only. "still_owed" and "remove" answer rows whose `orphanState` is "unanswered".
 */
const BATCH_ACTIONS = ["done", "filed", "not_filed", "not_required", "undo", "still_owed", "remove"] as const;
export type BatchAction = (typeof BATCH_ACTIONS)[number];

/** The body of `POST /obligations/batch`. Every action is idempotent. */
export const obligationBatchSchema = object({
  action: string().oneOf(BATCH_ACTIONS).required(),
  ids: array<object, string>()
    .required()
    .min(1, "required")
    .max(MAX_BATCH_SIZE, "too_many")
    .test("ids", "invalid_id", (ids) => ids.every((id) => typeof id === "string" && isUuid(id))),
  filedDate: pastDateSchema.nullable(),
}).required();

export type ObligationBatch = InferType<typeof obligationBatchSchema>;

export interface ObligationBatchResponse {
  updatedIds: string[];
  /** Rows that the action does not apply to, such as meetings for "done" and "filed". */
  skippedIds: string[];
}

export const UPCOMING_DAY_COUNTS = [30, 60, 90] as const;
export type UpcomingDayCount = (typeof UPCOMING_DAY_COUNTS)[number];

/** The response of `GET /upcoming?days=30`: overdue rows, then the window, by due date. */
export interface UpcomingResponse {
  obligations: Obligation[];
}
