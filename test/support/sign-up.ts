import { randomUUID } from "node:crypto";
import { vi } from "vitest";
import { createApiClient } from "./test-server.ts";

/** Registers and verifies an account through the API, and returns its bearer token. */
export async function signUp(url, mailbox) {
  const request = createApiClient(url);
  const email = `${randomUUID()}@example.com`;
  const { challengeId } = (await request("POST", "/auth/register", { email, password: randomUUID() })).body;
  const message = await vi.waitUntil(() => mailbox.messages.find(({ to }) => to === email), {
    timeout: 20_000,
  });
  const [code] = message.text.match(/\b\d{6}\b/);
  return (await request("POST", "/auth/verify", { challengeId, code })).body.token;
}
