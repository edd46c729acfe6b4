import type { Corporation, CorporationCalendar } from "./corporation.ts";
import type { IsoDate } from "./date.ts";
import type { Obligation } from "./obligation.ts";
import type { Exclusion, Rule } from "./rule.ts";
import type { User } from "./user.ts";

/** The number of corporations whose calendars `GET /sync` returns in full. */
export const SYNC_CALENDAR_COUNT = 200;

/** The response of `GET /sync`: what the app keeps offline. */
export interface SyncResponse {
  today: IsoDate;
  user: User;
  corporations: Corporation[];
  /** As `GET /upcoming` with 30 days. */
  upcoming: Obligation[];
  /** The whole library. */
  rules: Rule[];
  exclusions: Exclusion[];
  /** The `SYNC_CALENDAR_COUNT` corporations with the nearest deadlines. */
  calendars: CorporationCalendar[];
}
