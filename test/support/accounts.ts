import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { TOTP } from "otpauth";

export const NEW_PASSWORD = "a newly chosen password";
export const WRONG_PASSWORD = "not the right password";

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function getLatestMail(server, to) {
  return server.mailbox.messages.findLast((message) => message.to === to);
}

export function getMailedCode(server, to) {
  return /\b\d{6}\b/.exec(getLatestMail(server, to).text)[0];
}

export function getMailedResetUrl(server, to) {
  return /\S+\/reset-password\S+/.exec(getLatestMail(server, to).text)[0];
}

/** Returns a well-formed code that differs from `code`. */
export function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

export function generateAuthenticatorCode(server, key) {
  return new TOTP({ secret: key }).generate({ timestamp: server.clock.now().getTime() });
}

export function advanceClock({ clock }, minutes) {
  clock.setInstant(clock.now().getTime() + minutes * 60_000);
}

export function logIn(server, { email, password }, headers) {
  return server.request("POST", "/auth/login", { email, password }, headers);
}

/** Turns on the "email" or "authenticator" factor through the API. */
export async function enrolSecondFactor(server, account, method) {
  const { challengeId, authenticator } = await account.callApi("POST", "/me/mfa", {
    method,
    password: account.password,
  });
  const key = authenticator?.key;
  const code = key ? generateAuthenticatorCode(server, key) : getMailedCode(server, account.email);
  const { recoveryCodes } = await account.callApi("POST", "/me/mfa/confirm", { challengeId, code });
  return { key, recoveryCodes };
}

export async function requestResetToken(server, email) {
  await server.request("POST", "/auth/forgot-password", { email });
  return getMailedResetUrl(server, email).split("#token=")[1];
}

/** Calls `sendRequest(index)` `count` times at once and returns the number of responses with each status. */
export async function sendConcurrently(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
  const countsByStatus = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}

/** Returns the rows of every table but the throttle counters, as text, by table name. */
export async function dumpDatabase(db) {
  const rowsByTable = {};
  for (const { schema, name } of await db.introspection.getTables()) {
    if (schema !== "public" || name === "throttleCounters") continue;
    const { rows } = await sql`select t::text as "rowText" from ${sql.table(name)} t order by 1`.execute(db);
    rowsByTable[name] = rows.map(({ rowText }) => rowText);
  }
  return rowsByTable;
}
