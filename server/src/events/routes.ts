import { randomUUID } from "node:crypto";
import { type CorporationEvent, type EventResponse, eventSchema } from "@jalon/contract";
import { editCalendar } from "../calendars/edit.ts";
import type { Dependencies } from "../dependencies.ts";
import { NotFoundError } from "../http/errors.ts";
import { idParamsSchema, type Router } from "../http/validation.ts";
import { buildEvent, recordEvent, removeEvent } from "./edits.ts";
import { isEventIdTaken, readUserEvent } from "./queries.ts";

export function registerEventRoutes(router: Router, dependencies: Dependencies): void {
  const { db } = dependencies;
  const schema = { params: idParamsSchema, body: eventSchema };

  async function saveEvent(userId: string, event: CorporationEvent): Promise<EventResponse> {
    const { changes } = await editCalendar(dependencies, userId, event.corporationId, (calendar) =>
      recordEvent(calendar, event),
    );
    return { event, changes };
  }

  router.post("/corporations/:id/events", { schema }, async ({ user, params, body }, reply) => {
    const event = buildEvent(body.id ?? randomUUID(), params.id, body);
    if (body.id && (await isEventIdTaken(db, event))) throw new NotFoundError("Event");
    reply.code(201);
    return saveEvent(user.id, event);
  });

  router.put("/events/:id", { schema }, async ({ user, params, body }) => {
    const { id, corporationId } = await readUserEvent(db, user.id, params.id);
    return saveEvent(user.id, buildEvent(id, corporationId, body));
  });

  router.delete(
    "/events/:id",
    { schema: { params: idParamsSchema } },
    async ({ user, params }): Promise<EventResponse> => {
      const event = await readUserEvent(db, user.id, params.id);
      const { changes } = await editCalendar(dependencies, user.id, event.corporationId, (calendar) =>
        removeEvent(calendar, event.id),
      );
      return { event, changes };
    },
  );
}
