import type {
  Obligation,
  ObligationBatch,
  ObligationBatchResponse,
  ObligationResponse,
  ObligationUpdate,
  UpcomingDayCount,
  UpcomingResponse,
} from "@jalon/contract";
import { httpClient } from "./httpClient";

function getObligationPath(id: string): string {
  return `/obligations/${encodeURIComponent(id)}`;
}

export const obligationService = {
  async fetchObligation(id: string): Promise<ObligationResponse> {
    return (await httpClient.get<ObligationResponse>(getObligationPath(id))).data;
  },

  async updateObligation(id: string, update: ObligationUpdate): Promise<ObligationResponse> {
    return (await httpClient.put<ObligationResponse>(getObligationPath(id), update)).data;
  },

  async applyBatch(batch: ObligationBatch): Promise<ObligationBatchResponse> {
    return (await httpClient.post<ObligationBatchResponse>("/obligations/batch", batch)).data;
  },

  async fetchUpcoming(days: UpcomingDayCount): Promise<Obligation[]> {
    return (await httpClient.get<UpcomingResponse>("/upcoming", { params: { days } })).data.obligations;
  },

  async fetchUnconfirmed(): Promise<Obligation[]> {
    return (await httpClient.get<UpcomingResponse>("/unconfirmed")).data.obligations;
  },
};
