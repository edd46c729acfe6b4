import { CALENDAR_TIME_ZONE, getTorontoDate, type IsoDate, shiftDate } from "@jalon/contract";
import { type RawBuilder, sql } from "kysely";

const SEND_TIME = "08:00";

const torontoTimeFormat = new Intl.DateTimeFormat("en-CA", {
  timeZone: CALENDAR_TIME_ZONE,
  hourCycle: "h23",
  hour: "2-digit",
  minute: "2-digit",
});

export function isBeforeSendTime(now: Date): boolean {
  return torontoTimeFormat.format(now) < SEND_TIME;
}

/** Returns the first date whose send time is after `now`. */
export function getNextSendDate(now: Date): IsoDate {
  return shiftDate(getTorontoDate(now), isBeforeSendTime(now) ? 0 : 1);
}

/** Converts an SQL `date` to the instant at which that date's reminders are sent. */
export function toSendInstant(date: RawBuilder<unknown>): RawBuilder<Date> {
  return sql`(${date} + time ${sql.lit(SEND_TIME)}) at time zone ${sql.lit(CALENDAR_TIME_ZONE)}`;
}
