import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId: string;
  receivedAt: Date;
}

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: ReceivedMail[];
  stop: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps what it receives in memory. */
export async function startMailbox(options: SMTPServerOptions = {}, port = 0): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    closeTimeout: 1,
    onData: (stream, { envelope }, done) => {
      const to = envelope.rcptTo.map((recipient) => recipient.address).join(", ");
      simpleParser(stream).then(({ subject = "", text = "", html, messageId = "" }) => {
        messages.push({ to, subject, text, html: html || "", messageId, receivedAt: new Date() });
        done();
      }, done);
    },
    ...options,
  });
  // A client that disconnects in mid-session is not a failure of the mailbox.
  server.on("error", () => undefined);
  const listener = server.listen(port, "127.0.0.1");
  await once(listener, "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
