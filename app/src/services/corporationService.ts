import type {
  CorporationCalendar,
  ProfileInput,
  ProfilePreviewResponse,
  SavedCorporationResponse,
} from "@jalon/contract";
import { httpClient } from "./httpClient";

export function getCorporationPath(id: string): string {
  return `/corporations/${encodeURIComponent(id)}`;
}

export const corporationService = {
  async fetchCalendar(id: string): Promise<CorporationCalendar> {
    return (await httpClient.get<CorporationCalendar>(getCorporationPath(id))).data;
  },

  async createCorporation(profile: ProfileInput): Promise<SavedCorporationResponse> {
    return (await httpClient.post<SavedCorporationResponse>("/corporations", profile)).data;
  },

  async updateCorporation(id: string, profile: ProfileInput): Promise<SavedCorporationResponse> {
    return (await httpClient.put<SavedCorporationResponse>(getCorporationPath(id), profile)).data;
  },

  async deleteCorporation(id: string): Promise<void> {
    await httpClient.delete(getCorporationPath(id));
  },

  async previewProfile(profile: ProfileInput): Promise<ProfilePreviewResponse> {
    return (await httpClient.post<ProfilePreviewResponse>("/corporations/preview", profile)).data;
  },

  async setArchived(id: string, archived: boolean): Promise<SavedCorporationResponse> {
    const path = `${getCorporationPath(id)}/archive`;
    return (await httpClient.put<SavedCorporationResponse>(path, { archived })).data;
  },

  async setRuleDelegated(
    id: string,
    ruleCode: string,
    delegated: boolean,
  ): Promise<SavedCorporationResponse> {
    const path = `${getCorporationPath(id)}/rules/${encodeURIComponent(ruleCode)}`;
    return (await httpClient.put<SavedCorporationResponse>(path, { delegated })).data;
  },

  async regenerateFeedToken(id: string): Promise<void> {
    await httpClient.post(`${getCorporationPath(id)}/feed-token`, {});
  },
};
