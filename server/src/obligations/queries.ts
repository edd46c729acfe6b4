import { type IsoDate, type Obligation, shiftDate } from "@jalon/contract";
import { type SelectQueryBuilder, sql } from "kysely";
import { OBLIGATION_COLUMNS, toObligation } from "../calendars/responses.ts";
import { matchAnyId } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import type { ObligationRow, Tables } from "../db/tables.ts";
import { NotFoundError } from "../http/errors.ts";

type ObligationQuery = SelectQueryBuilder<Tables, "obligations", object>;

/** Suspended rows are omitted: they belong to an archived corporation or to a rule that someone else handles. */
function selectUserObligations(db: Database, userId: string): ObligationQuery {
  return db
    .selectFrom("obligations")
    .where(
      "corporationId",
      "=",
      sql<string>`any(array(select id from corporations where "userId" = ${userId}))`,
    )
    .where("suspendedOn", "is", null);
}

async function listOpenObligations(query: ObligationQuery, today: IsoDate): Promise<Obligation[]> {
  const rows = await query
    .select([...OBLIGATION_COLUMNS, "corporationId"])
    .where("isDone", "=", false)
    .orderBy("dueDate")
    .orderBy("corporationId")
    .orderBy("id")
    .execute();
  return rows.map((row) => toObligation(row, row.corporationId, today));
}

/** Returns what is overdue or due within `dayCount` days. */
export function listUpcomingObligations(
  db: Database,
  userId: string,
  today: IsoDate,
  dayCount: number,
): Promise<Obligation[]> {
  const query = selectUserObligations(db, userId)
    .where("isUnconfirmed", "=", false)
    .where("dueDate", "<=", shiftDate(today, dayCount));
  return listOpenObligations(query, today);
}

export function listUnconfirmedObligations(
  db: Database,
  userId: string,
  today: IsoDate,
): Promise<Obligation[]> {
  return listOpenObligations(selectUserObligations(db, userId).where("isUnconfirmed", "=", true), today);
}

export function readUserObligation(
  db: Database,
  userId: string,
  obligationId: string,
): Promise<ObligationRow> {
  return db
    .selectFrom("obligations")
    .innerJoin("corporations", "corporations.id", "obligations.corporationId")
    .selectAll("obligations")
    .where((where) => where.and({ "obligations.id": obligationId, userId, suspendedOn: null }))
    .executeTakeFirstOrThrow(() => new NotFoundError("Obligation"));
}

export async function listOwningCorporationIds(
  db: Database,
  userId: string,
  obligationIds: string[],
): Promise<string[]> {
  const rows = await selectUserObligations(db, userId)
    .select("corporationId")
    .distinct()
    .where("id", "=", matchAnyId(obligationIds))
    .execute();
  return rows.map((row) => row.corporationId);
}
