import { randomUUID } from "node:crypto";
import { type CorporationEvent, type EventResponse, eventSchema } from "@jalon/contract";
import { editCalendar } from "../calendars/edit.ts";
import type { CalendarEdit } from "../calendars/recalculate.ts";
import type { Dependencies } from "../dependencies.ts";
import { NotFoundError } from "../http/errors.ts";
import { idParamsSchema, type Router } from "../http/validation.ts";
import { buildEvent, recordEvent, removeEvent } from "./edits.ts";
import { isEventIdTaken, readUserEvent } from "./queries.ts";

export function registerEventRoutes(router: Router, dependencies: Dependencies): void {
  const { db } = dependencies;
  const schema = { params: idParamsSchema, body: eventSchema };

  async function applyEventEdit(
    userId: string,
    event: CorporationEvent,
    edit: CalendarEdit,
  ): Promise<EventResponse> {
    const { changes } = await editCalendar(dependencies, userId, event.corporationId, edit);
    return { event, changes };
  }

  router.post("/corporations/:id/events", { schema }, async ({ user, params, body }, reply) => {
    const event = buildEvent(body.id ?? randomUUID(), params.id, body);
    if (body.id && (await isEventIdTaken(db, event))) throw new NotFoundError("Event");
    reply.code(201);
    return applyEventEdit(user.id, event, (calendar) => recordEvent(calendar, event));
  });

  router.put("/events/:id", { schema }, async ({ user, params, body }) => {
    const { id, corporationId } = await readUserEvent(db, user.id, params.id);
    const event = buildEvent(id, corporationId, body);
    return applyEventEdit(user.id, event, (calendar) => {
      // A concurrent request can have deleted the event before this one took the lock.
      if (!calendar.events.some((stored) => stored.id === id)) throw new NotFoundError("Event");
      return recordEvent(calendar, event);
    });
  });

  router.delete(
    "/events/:id",
    { schema: { params: idParamsSchema } },
    async ({ user, params }): Promise<EventResponse> => {
      const event = await readUserEvent(db, user.id, params.id);
      return applyEventEdit(user.id, event, (calendar) => removeEvent(calendar, event.id));
    },
  );
}
