import type { PushGateway, PushPermission } from "@jalon/app/src/services/pushGateway";
import { pushService } from "@jalon/app/src/services/pushService";
import type { PushNotification } from "@jalon/contract";

const ENDPOINT_ID = "00000000-0000-4000-8000-000000000001";

/** A stand-in that records what it is given and shows no notification. */
export class LocalPushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  notifications: PushNotification[] = [];
  /** Starts true, so that push stays on across a reload. */
  private isGranted = true;

  /** `answerPrompt` stands in for the system's permission prompt. */
  constructor(private readonly answerPrompt: () => boolean) {}

  async hasPermission(): Promise<boolean> {
    return this.isGranted;
  }

  async requestPermission(): Promise<PushPermission> {
    this.isGranted = this.answerPrompt();
    return this.isGranted ? "granted" : "denied";
  }

  async getToken(): Promise<string> {
    return "local-push-token";
  }

  async registerDevice(pushToken: string): Promise<void> {
    await pushService.registerDevice({ pushToken, platform: "ios", endpointId: ENDPOINT_ID });
    this.registeredTokens.push(pushToken);
  }

  async replaceNotifications(notifications: PushNotification[]): Promise<void> {
    this.notifications = notifications;
  }

  subscribeToTaps(): () => void {
    return () => undefined;
  }
}
