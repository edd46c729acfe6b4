import { createHash } from "node:crypto";
import { EXCLUSIONS } from "@jalon/calendar";
import {
  type IsoDate,
  SYNC_CALENDAR_COUNT,
  type SyncResponse,
  UPCOMING_DAY_COUNTS,
  type User,
} from "@jalon/contract";
import { sql } from "kysely";
import { readCalendars } from "../calendars/queries.ts";
import { LIBRARY_VERSION } from "../calendars/recalculate.ts";
import { toCorporationCalendar } from "../calendars/responses.ts";
import { getToday } from "../clock.ts";
import { listCorporations } from "../corporations/queries.ts";
import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import type { Router } from "../http/validation.ts";
import { listRulesWithWording, WORDING_VERSION } from "../law/queries.ts";
import { listUpcomingObligations } from "../obligations/queries.ts";

/** Hashes every input of the response, without reading any calendar. */
async function computeEntityTag(db: Database, user: User, today: IsoDate): Promise<string> {
  const { revisions, wordingVersion } = await db
    .selectFrom("corporations")
    .select(sql<string | null>`md5(string_agg(uuid_send(revision), '' order by revision))`.as("revisions"))
    .select(WORDING_VERSION.as("wordingVersion"))
    .where("userId", "=", user.id)
    .executeTakeFirstOrThrow();
  return `"${createHash("sha256")
    .update(JSON.stringify([today, user, revisions, LIBRARY_VERSION, wordingVersion]))
    .digest("base64url")}"`;
}

async function buildSyncResponse(db: Database, user: User, today: IsoDate): Promise<SyncResponse> {
  const [rules, corporations, upcoming] = await Promise.all([
    listRulesWithWording(db),
    listCorporations(db, user.id, today),
    listUpcomingObligations(db, user.id, today, UPCOMING_DAY_COUNTS[0]),
  ]);
  const storedCalendars = await readCalendars(
    db,
    corporations.slice(0, SYNC_CALENDAR_COUNT).map(({ id }) => id),
  );
  const calendars = storedCalendars.map((calendar) => toCorporationCalendar(calendar, today));
  return { today, user, corporations, upcoming, rules, exclusions: [...EXCLUSIONS], calendars };
}

export function registerSyncRoute(router: Router, { db, clock }: Dependencies): void {
  router.get("/sync", async ({ user, headers }, reply) => {
    const today = getToday(clock);
    // The tag is computed first: a write between the two reads then costs one extra download, never a stale cache.
    const entityTag = await computeEntityTag(db, user, today);
    reply.header("etag", `W/${entityTag}`);
    return headers["if-none-match"]?.includes(entityTag)
      ? reply.code(304).send()
      : buildSyncResponse(db, user, today);
  });
}
