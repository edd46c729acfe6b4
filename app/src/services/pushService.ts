import type { DeviceInput, PushNotification, PushQueueResponse } from "@jalon/contract";
import { httpClient } from "./httpClient";

export const pushService = {
  async registerDevice(device: DeviceInput): Promise<void> {
    await httpClient.post("/devices", device);
  },

  async fetchQueue(): Promise<PushNotification[]> {
    return (await httpClient.get<PushQueueResponse>("/push-queue")).data.notifications;
  },
};
