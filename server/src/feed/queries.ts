import { type IsoDate, type Language, shiftYears } from "@jalon/contract";
import { sql } from "kysely";
import { LEGAL_NAME } from "../corporations/queries.ts";
import type { Database } from "../db/database.ts";
import type { ObligationRow } from "../db/tables.ts";

/** `corporationId` and `legalName` are null for the feed of a whole account. */
export interface Feed {
  userId: string;
  language: Language;
  corporationId: string | null;
  legalName: string | null;
  /** The number of account changes that altered every event. */
  sequence: number;
}

const EVENT_COLUMNS = ["ruleCode", "periodLabel", "dueDate", "earlierDate", "isDone", "notRequired"] as const;

export interface FeedEvent extends Pick<ObligationRow, "id" | (typeof EVENT_COLUMNS)[number]> {
  legalName: string;
  /** The number of changes to the obligation or its corporation that altered this event. */
  sequence: number;
  /** The corporation's last edit, as an iCalendar UTC time. */
  timestamp: string;
}

export async function findFeed(db: Database, token: string): Promise<Feed | undefined> {
  const { rows } = await sql<Feed>`
    select users.id as "userId", language, users."feedSequence" as sequence,
      corporations.id as "corporationId", ${LEGAL_NAME}
    from corporations join users on users.id = corporations."userId"
    where corporations."feedToken" = ${token}
    union all
    select id, language, "feedSequence", null, null from users where "feedToken" = ${token}`.execute(db);
  return rows[0];
}

/** Returns the pending obligations, and the done ones that were due at most a year before `today`. */
export function listFeedEvents(db: Database, feed: Feed, today: IsoDate): Promise<FeedEvent[]> {
  const query = db
    .selectFrom("obligations")
    .innerJoin("corporations", "corporations.id", "obligations.corporationId")
    .select([
      "obligations.id",
      ...EVENT_COLUMNS,
      LEGAL_NAME,
      sql<number>`obligations."feedSequence" + corporations."feedSequence"`.as("sequence"),
      sql<string>`to_char("updatedAt" at time zone 'UTC', 'YYYYMMDD"T"HH24MISS"Z"')`.as("timestamp"),
    ])
    .where("archived", "=", false)
    .where("suspendedOn", "is", null)
    .where(
      sql<boolean>`case when "isDone" then "dueDate" >= ${shiftYears(today, -1)} else not "isUnconfirmed" end`,
    );
  return feed.corporationId === null
    ? query.where("userId", "=", feed.userId).execute()
    : query.where("corporationId", "=", feed.corporationId).execute();
}
