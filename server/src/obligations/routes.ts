import { reopenObligation, type TrackedObligation } from "@jalon/calendar";
import {
  obligationBatchSchema,
  type ObligationResponse,
  obligationUpdateSchema,
  UPCOMING_DAY_COUNTS,
  type UpcomingResponse,
} from "@jalon/contract";
import { object, string } from "yup";
import { editCalendar } from "../calendars/edit.ts";
import { toDetailedObligation } from "../calendars/responses.ts";
import { getToday } from "../clock.ts";
import type { Dependencies } from "../dependencies.ts";
import { idParamsSchema, type Router } from "../http/validation.ts";
import { readRuleWithWording } from "../law/queries.ts";
import { listReminders } from "../reminders/queries.ts";
import { applyBatch } from "./batch.ts";
import { listUnconfirmedObligations, listUpcomingObligations, readUserObligation } from "./queries.ts";
import { updateObligation } from "./update.ts";

const upcomingQuerySchema = object({ days: string().oneOf(UPCOMING_DAY_COUNTS.map(String)) }).required();

export function registerObligationRoutes(router: Router, dependencies: Dependencies): void {
  const { db, clock } = dependencies;

  async function buildResponse(row: TrackedObligation, corporationId: string): Promise<ObligationResponse> {
    const [rule, reminders] = await Promise.all([
      readRuleWithWording(db, row.ruleCode),
      listReminders(db, row.id),
    ]);
    return { obligation: toDetailedObligation(row, corporationId, getToday(clock)), rule, reminders };
  }

  router.get(
    "/upcoming",
    { schema: { querystring: upcomingQuerySchema } },
    async ({ user, query }): Promise<UpcomingResponse> => {
      const dayCount = Number(query.days ?? UPCOMING_DAY_COUNTS[0]);
      return { obligations: await listUpcomingObligations(db, user.id, getToday(clock), dayCount) };
    },
  );

  router.get("/unconfirmed", async ({ user }): Promise<UpcomingResponse> => {
    return { obligations: await listUnconfirmedObligations(db, user.id, getToday(clock)) };
  });

  router.get("/obligations/:id", { schema: { params: idParamsSchema } }, async ({ user, params }) => {
    const row = await readUserObligation(db, user.id, params.id);
    return buildResponse(row, row.corporationId);
  });

  router.put(
    "/obligations/:id",
    { schema: { params: idParamsSchema, body: obligationUpdateSchema } },
    async ({ user, params, body }) => {
      const row = await readUserObligation(db, user.id, params.id);
      const { after } = await editCalendar(dependencies, user.id, row.corporationId, (calendar, today) =>
        updateObligation(calendar, row.id, body, today),
      );
      // Undoing a row that was done beyond the horizon removes it until it is listed again.
      return buildResponse(
        after.obligations.find(({ id }) => id === row.id) ?? reopenObligation(row),
        row.corporationId,
      );
    },
  );

  router.post("/obligations/batch", { schema: { body: obligationBatchSchema } }, ({ user, body }) =>
    applyBatch(dependencies, user.id, body),
  );
}
