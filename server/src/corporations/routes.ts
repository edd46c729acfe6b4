import { randomUUID } from "node:crypto";
import { isRuleCode, listChanges } from "@jalon/calendar";
import {
  archiveSchema,
  type CorporationCalendar,
  type CorporationListResponse,
  delegationSchema,
  normalizeProfile,
  type ProfilePreviewResponse,
  profileSchema,
  type SavedCorporationResponse,
} from "@jalon/contract";
import { string } from "yup";
import { editCalendar } from "../calendars/edit.ts";
import { readUserCalendar } from "../calendars/queries.ts";
import type { CalendarEdit } from "../calendars/recalculate.ts";
import { toCorporationCalendar } from "../calendars/responses.ts";
import { getToday } from "../clock.ts";
import type { Dependencies } from "../dependencies.ts";
import { listUserEvents } from "../events/queries.ts";
import { idParamsSchema, type Router } from "../http/validation.ts";
import { createCorporations, lockAccount } from "./create.ts";
import { previewProfile } from "./preview.ts";
import { listCorporations } from "./queries.ts";

const ruleParamsSchema = idParamsSchema.shape({
  ruleCode: string()
    .required()
    .test("known", "unknown_choice", (code) => isRuleCode(code)),
});

export function registerCorporationRoutes(router: Router, dependencies: Dependencies): void {
  const { db, clock } = dependencies;

  async function saveEdit(
    userId: string,
    corporationId: string,
    edit: CalendarEdit,
  ): Promise<SavedCorporationResponse> {
    const { after, changes } = await editCalendar(dependencies, userId, corporationId, edit);
    return { ...toCorporationCalendar(after, after.reconciledOn), changes };
  }

  router.get("/corporations", async ({ user }): Promise<CorporationListResponse> => {
    return { corporations: await listCorporations(db, user.id, getToday(clock)) };
  });

  router.post(
    "/corporations",
    { schema: { body: profileSchema } },
    async ({ user, body }, reply): Promise<SavedCorporationResponse> => {
      const id = body.id?.toLowerCase() ?? randomUUID();
      const profile = normalizeProfile(body);
      const [created] = await db.transaction().execute(async (transaction) => {
        await lockAccount(transaction, user.id);
        const existing = await transaction
          .selectFrom("corporations")
          .select("id")
          .where("id", "=", id)
          .executeTakeFirst();
        return existing
          ? []
          : createCorporations(transaction, user.id, [{ id, profile, events: [] }], clock.now());
      });
      // A retry updates the corporation that the first attempt created.
      if (!created) return saveEdit(user.id, id, () => ({ profile }));
      reply.code(201);
      return {
        ...toCorporationCalendar(created, created.reconciledOn),
        changes: listChanges([], created.obligations),
      };
    },
  );

  router.post(
    "/corporations/preview",
    { schema: { body: profileSchema } },
    async ({ user, body }): Promise<ProfilePreviewResponse> => {
      const events = body.id ? await listUserEvents(db, user.id, body.id) : [];
      return previewProfile(normalizeProfile(body), events, getToday(clock));
    },
  );

  router.get(
    "/corporations/:id",
    { schema: { params: idParamsSchema } },
    async ({ user, params }): Promise<CorporationCalendar> => {
      return toCorporationCalendar(await readUserCalendar(db, user.id, params.id), getToday(clock));
    },
  );

  router.put(
    "/corporations/:id",
    { schema: { params: idParamsSchema, body: profileSchema } },
    ({ user, params, body }) => saveEdit(user.id, params.id, () => ({ profile: normalizeProfile(body) })),
  );

  router.delete(
    "/corporations/:id",
    { schema: { params: idParamsSchema } },
    async ({ user, params }): Promise<CorporationCalendar> => {
      const calendar = await readUserCalendar(db, user.id, params.id);
      await db.deleteFrom("corporations").where("id", "=", calendar.id).execute();
      return toCorporationCalendar(calendar, getToday(clock));
    },
  );

  router.put(
    "/corporations/:id/archive",
    { schema: { params: idParamsSchema, body: archiveSchema } },
    ({ user, params, body }) => saveEdit(user.id, params.id, () => ({ archived: body.archived })),
  );

  router.put(
    "/corporations/:id/rules/:ruleCode",
    { schema: { params: ruleParamsSchema, body: delegationSchema } },
    ({ user, params, body }) =>
      saveEdit(user.id, params.id, ({ delegatedRules }) => {
        const otherCodes = delegatedRules.filter((code) => code !== params.ruleCode);
        return { delegatedRules: body.delegated ? [...otherCodes, params.ruleCode] : otherCodes };
      }),
  );
}
