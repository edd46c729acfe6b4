import { type InferType, object, string } from "yup";
import type { IsoDate } from "./date.ts";
import { dateSchema, idSchema, noteSchema, pastDateSchema } from "./field-schemas.ts";

export const EVENT_TYPES = [
  "annual_meeting",
  "director_change",
  "office_change",
  "isc_register_change",
  "fye_change",
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const MAX_EVENTS = 1_000;

export interface CorporationEvent {
  id: string;
  corporationId: string;
  type: EventType;
  /** For `fye_change`, the first new year end. */
  date: IsoDate;
  note: string;
  /** For `annual_meeting`, the year end it dealt with; null means the last one before `date`. */
  forYearEnd: IsoDate | null;
}

/** The body of `POST /corporations/:id/events` and `PUT /events/:id`. */
export const eventSchema = object({
  /** Client-generated, so that a retried request saves once. */
  id: idSchema.nullable(),
  type: string().oneOf(EVENT_TYPES).required(),
  date: pastDateSchema.required(),
  note: noteSchema,
  forYearEnd: dateSchema.nullable(),
}).required();

export type EventInput = InferType<typeof eventSchema>;

/** One effect of a recalculation on an obligation. */
export interface DeadlineChange {
  kind: "added" | "moved" | "removed" | "completed" | "reopened";
  obligationId: string;
  ruleCode: string;
  dueDate: IsoDate;
  /** Set when `kind` is "moved". */
  previousDueDate: IsoDate | null;
}

/** The response to creating, updating or deleting an event. */
export interface EventResponse {
  event: CorporationEvent;
  changes: DeadlineChange[];
}
