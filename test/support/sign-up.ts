import { randomUUID } from "node:crypto";
import { generateEmail, getMailedCode } from "./accounts.ts";
import { createApiClient } from "./test-server.ts";

/** Registers and verifies an account through the API, and returns its bearer token. */
export async function signUp(url, mailbox) {
  const request = createApiClient(url);
  const email = generateEmail();
  const { challengeId } = (await request("POST", "/auth/register", { email, password: randomUUID() })).body;
  const code = getMailedCode({ mailbox }, email);
  return (await request("POST", "/auth/verify", { challengeId, code })).body.token;
}
