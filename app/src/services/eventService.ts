import type { EventInput, EventResponse } from "@jalon/contract";
import { getCorporationPath } from "./corporationService";
import { httpClient } from "./httpClient";

function getEventPath(id: string): string {
  return `/events/${encodeURIComponent(id)}`;
}

export const eventService = {
  async createEvent(corporationId: string, event: EventInput): Promise<EventResponse> {
    return (await httpClient.post<EventResponse>(`${getCorporationPath(corporationId)}/events`, event)).data;
  },

  async updateEvent(id: string, event: EventInput): Promise<EventResponse> {
    return (await httpClient.put<EventResponse>(getEventPath(id), event)).data;
  },

  async deleteEvent(id: string): Promise<EventResponse> {
    return (await httpClient.delete<EventResponse>(getEventPath(id))).data;
  },
};
