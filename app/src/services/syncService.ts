import type { SyncResponse } from "@jalon/contract";
import { httpClient } from "./httpClient";

const NOT_MODIFIED = 304;

export interface Snapshot extends SyncResponse {
  etag: string | null;
}

export const syncService = {
  /** Returns null when the account is unchanged since the snapshot identified by `etag`. */
  async fetchSnapshot(etag: string | null): Promise<Snapshot | null> {
    const response = await httpClient.get<SyncResponse>("/sync", {
      headers: etag === null ? {} : { "If-None-Match": etag },
      validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
    });
    return response.status === NOT_MODIFIED
      ? null
      : { ...response.data, etag: response.headers.etag ?? null };
  },

  async checkHealth(): Promise<void> {
    await httpClient.get("/health");
  },
};
