import { boolean, object } from "yup";
import type { IsoDate, IsoInstant } from "./date.ts";
import type { CorporationEvent, DeadlineChange } from "./event.ts";
import type { Province } from "./jurisdiction.ts";
import type { DetailedObligation, Obligation } from "./obligation.ts";
import type { Profile } from "./profile.ts";

export const MAX_CORPORATIONS = 2_000;

/** A missing fact that prevents a date from being computed. */
export type Prompt =
  { kind: "last_meeting" } | { kind: "head_office" } | { kind: "registration_date"; jurisdiction: Province };

export interface Corporation extends Profile {
  id: string;
  userId: string;
  feedToken: string;
  archived: boolean;
  /** Codes of the rules that someone else handles. */
  delegatedRules: string[];
  prompts: Prompt[];
  /** The pending obligation with the earliest due date, overdue or not; null when archived. */
  nextObligation: Obligation | null;
  /** Unanswered rows of "Were these filed?". */
  unconfirmedCount: number;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

/** The response of `GET /corporations`. */
export interface CorporationListResponse {
  corporations: Corporation[];
}

/** The response of `GET` and `DELETE /corporations/:id`. */
export interface CorporationCalendar {
  corporation: Corporation;
  /** Pending and done obligations, by due date. Pending rows of a delegated rule are omitted. */
  obligations: DetailedObligation[];
  /** The rows of "Were these filed?", by due date. */
  unconfirmed: DetailedObligation[];
  /** Latest first. */
  events: CorporationEvent[];
  /** The most recent fiscal year ends and the next one, ascending: the choices for a meeting's `forYearEnd`. */
  yearEnds: IsoDate[];
  /** Codes of the exclusions listed under "Not covered". */
  exclusionCodes: string[];
}

/** The response of `POST /corporations` and of each `PUT` under `/corporations/:id`. */
export interface SavedCorporationResponse extends CorporationCalendar {
  changes: DeadlineChange[];
}

/** The response of `POST /corporations/preview`, which saves nothing. With an `id`, its events count too. */
export interface ProfilePreviewResponse {
  nextDeadlines: Pick<Obligation, "ruleCode" | "periodLabel" | "dueDate">[];
  /** One or two lawful first year ends, ascending. */
  firstYearEndChoices: IsoDate[];
  prompts: Prompt[];
}

/** The body of `PUT /corporations/:id/archive`. */
export const archiveSchema = object({ archived: boolean().required() }).required();

/** The body of `PUT /corporations/:id/rules/:ruleCode`. */
export const delegationSchema = object({ delegated: boolean().required() }).required();
