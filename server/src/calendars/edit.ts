import { getTorontoDate } from "@jalon/contract";
import type { Dependencies } from "../dependencies.ts";
import { NotFoundError } from "../http/errors.ts";
import { lockCalendars } from "./queries.ts";
import { applyEdit, type CalendarEdit, type Recalculation } from "./recalculate.ts";
import { saveCalendars } from "./save.ts";

/** Applies `edit` to each of a user's corporations and recalculates them, in one transaction and under their locks. */
export function editCalendars(
  { db, clock }: Dependencies,
  userId: string,
  corporationIds: string[],
  edit: CalendarEdit,
): Promise<Recalculation[]> {
  return db.transaction().execute(async (transaction) => {
    const calendars = await lockCalendars(transaction, corporationIds, userId);
    const now = clock.now();
    const today = getTorontoDate(now);
    const recalculations = calendars.map((calendar) => applyEdit(calendar, edit, today, now));
    await saveCalendars(transaction, recalculations, now);
    return recalculations;
  });
}

export async function editCalendar(
  dependencies: Dependencies,
  userId: string,
  corporationId: string,
  edit: CalendarEdit,
): Promise<Recalculation> {
  const [recalculation] = await editCalendars(dependencies, userId, [corporationId], edit);
  if (!recalculation) throw new NotFoundError("Corporation");
  return recalculation;
}
