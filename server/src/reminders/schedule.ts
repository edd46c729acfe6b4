import { isPending, type TrackedObligation } from "@jalon/calendar";
import { type RawBuilder, sql } from "kysely";
import { selectCorporationsForUpdate } from "../calendars/queries.ts";
import type { Recalculation } from "../calendars/recalculate.ts";
import { matchAnyId } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import { getNextSendDate, toSendInstant } from "./send-time.ts";

/**
 * Selects the send dates of one row of `pending`: its lead days, the day before its `earlierDate` and, when
 * no lead day is left, one follow-up. The follow-up is the next email if none was sent since the last lead
 * day, and otherwise the report that it was missed, unless an email has already shown it as overdue.
 */
function selectSendDates(nextSendDate: RawBuilder<unknown>): RawBuilder<unknown> {
  // `reminderLeadDays` is stored in descending order.
  const lastLeadDate = sql`pending."dueDate" - "reminderLeadDays"[cardinality("reminderLeadDays")]`;
  return sql`
    select pending."dueDate" - unnest("reminderLeadDays")
    union
    select pending."earlierDate" - 1
    union
    select case
      when count(*) = 0 then ${nextSendDate}
      when max(coalesce("sentAt", "sendAt")) < ${toSendInstant(sql`pending."dueDate" + 1`)}
        then greatest(pending."dueDate" + 1, ${nextSendDate})
    end
    from reminders
    where "obligationId" = pending.id and reminders."dueDate" = pending."dueDate"
      and channel = 'email' and state in ('sent', 'failed')
      and coalesce("sentAt", "sendAt") >= ${toSendInstant(lastLeadDate)}
    having pending."dueDate" - ${nextSendDate} < all("reminderLeadDays")`;
}

/**
 * Brings the future reminders of the pending obligations that match `condition` in line with their dates and
 * their user's settings. A reminder that is late but still applies is kept. The caller holds the corporations' locks.
 */
async function scheduleReminders(
  transaction: Database,
  condition: RawBuilder<unknown>,
  now: Date,
): Promise<void> {
  const nextSendDate = sql`${getNextSendDate(now)}::date`;
  // `offset 0` keeps each subquery a lookup by key. During a large import the statistics can show empty
  // tables, and a join is then planned as nested scans whose cost is cubic in the row count.
  await sql`
    with expected as materialized (
      select id, "dueDate", "userId", channels,
        array(
          select ${toSendInstant(sql`"sendDate"`)} from (${selectSendDates(nextSendDate)}) as dates ("sendDate")
          where "sendDate" >= ${nextSendDate}
        ) as "sendInstants"
      from obligations as pending,
        lateral (select "userId" from corporations where id = "corporationId" offset 0) as owner,
        lateral (
          select "reminderLeadDays",
            case when "pushEnabled" and exists (select from devices where devices."userId" = users.id)
              then array['email', 'push'] else array['email'] end as channels
          from users where id = owner."userId" offset 0
        ) as settings
      where ${condition} and not "isDone" and not "isUnconfirmed" and "suspendedOn" is null
    ), obsolete as (
      delete from reminders where ctid = any(array(
        select "rowId" from expected, lateral (
          select ctid as "rowId" from reminders
          where "obligationId" = expected.id and state in ('queued', 'cancelled')
            and ("sendAt" > ${now} or "dueDate" <> expected."dueDate")
            and not (channel = any(channels) and "sendAt" = any("sendInstants"))
          offset 0
        ) as unexpected
      ))
    )
    insert into reminders ("obligationId", channel, "sendAt", "userId", "dueDate")
    select id, channel, unnest("sendInstants"), "userId", "dueDate" from expected, unnest(channels) as channel
    on conflict ("obligationId", channel, "sendAt") do update set state = 'queued', "dueDate" = excluded."dueDate"
    where reminders.state = 'cancelled' or reminders."dueDate" <> excluded."dueDate"`.execute(transaction);
}

/** Reschedules `obligationIds`. The caller holds the locks of their corporations. */
export async function scheduleObligationReminders(
  transaction: Database,
  obligationIds: string[],
  now: Date,
): Promise<void> {
  if (obligationIds.length === 0) return;
  await scheduleReminders(transaction, sql`id = ${matchAnyId(obligationIds)}`, now);
}

/** Reschedules a whole account after a change of lead days or channels. The caller holds the user's lock. */
export async function scheduleUserReminders(transaction: Database, userId: string, now: Date): Promise<void> {
  const corporations = await selectCorporationsForUpdate(transaction).where("userId", "=", userId).execute();
  const corporationIds = corporations.map(({ id }) => id);
  await scheduleReminders(transaction, sql`"corporationId" = ${matchAnyId(corporationIds)}`, now);
}

async function cancelReminders(transaction: Database, obligationIds: string[]): Promise<void> {
  if (obligationIds.length === 0) return;
  await transaction
    .updateTable("reminders")
    .set({ state: "cancelled" })
    .where("obligationId", "=", matchAnyId(obligationIds))
    .where("state", "=", "queued")
    .execute();
}

function hasSameDates(first: TrackedObligation, second: TrackedObligation): boolean {
  return first.dueDate === second.dueDate && first.earlierDate === second.earlierDate;
}

/** Updates the reminders of saved calendars, in at most two statements. Deletions cascade in the database. */
export async function updateReminders(
  transaction: Database,
  recalculations: readonly Pick<Recalculation, "before" | "after">[],
  now: Date,
): Promise<void> {
  const idsToSchedule: string[] = [];
  const idsToCancel: string[] = [];
  for (const { before, after } of recalculations) {
    const previouslyPending = new Map(before?.obligations.filter(isPending).map((row) => [row.id, row]));
    for (const row of after.obligations) {
      const previous = previouslyPending.get(row.id);
      if (isPending(row) && !(previous && hasSameDates(previous, row))) idsToSchedule.push(row.id);
      if (!isPending(row) && previous) idsToCancel.push(row.id);
    }
  }
  await cancelReminders(transaction, idsToCancel);
  await scheduleObligationReminders(transaction, idsToSchedule, now);
}
