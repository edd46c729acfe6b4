import type { CorporationEvent, EventInput, EventResponse } from "@jalon/contract";
import { eventService } from "../services/eventService";
import { writeAndReload } from "./syncThunks";
import type { AppThunk } from "./thunk";

type EventReference = Pick<CorporationEvent, "id" | "corporationId">;

export function createEvent(corporationId: string, input: EventInput): AppThunk<EventResponse> {
  return writeAndReload(corporationId, () => eventService.createEvent(corporationId, input));
}

export function updateEvent(event: EventReference, input: EventInput): AppThunk<EventResponse> {
  return writeAndReload(event.corporationId, () => eventService.updateEvent(event.id, input));
}

export function deleteEvent(event: EventReference): AppThunk<EventResponse> {
  return writeAndReload(event.corporationId, () => eventService.deleteEvent(event.id));
}
