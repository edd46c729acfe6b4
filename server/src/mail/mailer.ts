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

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Settings, "smtpUrl" | "mailFrom">): Mailer {
  const url = new URL(smtpUrl);
  url.searchParams.set("pool", "true");
  const transport = createTransport(url.href, { from: mailFrom });
  return {
    send: async (message) => {
      await transport.sendMail(message);
    },
    close: () => transport.close(),
  };
}
