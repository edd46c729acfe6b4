import type { CorporationEvent } from "@jalon/contract";
import type { SelectQueryBuilder } from "kysely";
import type { Database } from "../db/database.ts";
import type { Tables } from "../db/tables.ts";
import { NotFoundError } from "../http/errors.ts";

function selectUserEvents(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, "events" | "corporations", CorporationEvent> {
  return db
    .selectFrom("events")
    .innerJoin("corporations", "corporations.id", "events.corporationId")
    .selectAll("events")
    .where("userId", "=", userId);
}

export function listUserEvents(
  db: Database,
  userId: string,
  corporationId: string,
): Promise<CorporationEvent[]> {
  return selectUserEvents(db, userId).where("corporationId", "=", corporationId).execute();
}

export function readUserEvent(db: Database, userId: string, eventId: string): Promise<CorporationEvent> {
  return selectUserEvents(db, userId)
    .where("events.id", "=", eventId)
    .executeTakeFirstOrThrow(() => new NotFoundError("Event"));
}

export async function isEventIdTaken(
  db: Database,
  { id, corporationId }: CorporationEvent,
): Promise<boolean> {
  const row = await db
    .selectFrom("events")
    .select("id")
    .where("id", "=", id)
    .where("corporationId", "<>", corporationId)
    .executeTakeFirst();
  return row !== undefined;
}
