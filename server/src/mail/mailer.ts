import { createTransport } from "nodemailer";
import type { Settings } from "../settings.ts";

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  messageId?: string;
}

export interface Mailer {
  send: (message: MailMessage) => Promise<void>;
  close: () => void;
}

/** By default nodemailer waits ten minutes for a silent server, which would stall the queue and a shutdown. */
const TIMEOUTS_MS = { connectionTimeout: 30_000, socketTimeout: 120_000 };

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Settings, "smtpUrl" | "mailFrom">): Mailer {
  const transport = createTransport(
    { url: smtpUrl, pool: true, ...TIMEOUTS_MS },
    // RFC 3834: the header suppresses out-of-office replies.
    { from: mailFrom, headers: { "Auto-Submitted": "auto-generated" } },
  );
  return {
    send: async (message) => {
      await transport.sendMail(message);
    },
    close: () => transport.close(),
  };
}
