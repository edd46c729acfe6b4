import type { SettingsUpdate, User, UserResponse } from "@jalon/contract";
import { httpClient } from "./httpClient";

export const userService = {
  async updateSettings(settings: SettingsUpdate): Promise<User> {
    return (await httpClient.patch<UserResponse>("/me", settings)).data.user;
  },

  async regenerateFeedToken(): Promise<User> {
    return (await httpClient.post<UserResponse>("/me/feed-token", {})).data.user;
  },
};
