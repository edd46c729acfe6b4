import type { NodemailerError } from "nodemailer";

const AUTHENTICATION_REQUIRED = 530;
const RELAY_DENIED = /relay(ing)? (access )?(denied|not permitted)|unable to relay/i;

/**
 * Tells whether the mail server refused the recipient or the message for good. A failure of the connection,
 * the login or the sender is temporary whatever its code, because the operator can correct it.
 */
export function isPermanentRejection(error: unknown): boolean {
  const { permanent = false, command, responseCode, response = "" } = error as NodemailerError;
  // Many servers report a missing login only in reply to RCPT TO.
  if (responseCode === AUTHENTICATION_REQUIRED || RELAY_DENIED.test(response)) return false;
  return permanent && (command === "RCPT TO" || command === "DATA");
}

/** Describes `error` for the log. A server's reply can quote an address or a link, so only its code is kept. */
export function describeMailError(error: unknown): string {
  const { code, command, responseCode, message } = error as NodemailerError;
  if (responseCode !== undefined) return `SMTP reply ${responseCode} to ${command}`;
  // The message of a connection error names the cause, such as ECONNREFUSED or an invalid certificate.
  return code === undefined || command === "CONN" ? message : code;
}
