import type { SmsSender } from "../server/src/sms/sms-sender.ts";
import type { Mailbox } from "./mailbox.ts";

/** Adds each text message to `mailbox`, so that the mailbox page shows it. */
export function createLocalSmsSender(mailbox: Mailbox): SmsSender {
  return {
    send: async ({ to, text }) => {
      mailbox.messages.push({
        to,
        subject: "Text message",
        text,
        html: "",
        messageId: "",
        receivedAt: new Date(),
      });
    },
  };
}
