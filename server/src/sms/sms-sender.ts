import type { Mailer } from "../mail/mailer.ts";
import type { Settings } from "../settings.ts";

export interface SmsSender {
  /** `to` is a 10-digit North American phone number. */
  send: (message: { to: string; text: string }) => Promise<void>;
}

/** Sends text messages by mailing `smsGateway`. Returns undefined when no gateway is set. */
export function createGatewaySmsSender(
  mailer: Mailer,
  { smsGateway }: Pick<Settings, "smsGateway">,
): SmsSender | undefined {
  if (!smsGateway) return undefined;
  return {
    send: ({ to, text }) => mailer.send({ to: smsGateway.replace("{number}", to), subject: "Jalon", text }),
  };
}
