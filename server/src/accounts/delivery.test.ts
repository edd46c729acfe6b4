import { afterEach, describe, expect, vi } from "vitest";
import { generateEmail, NEW_PASSWORD } from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { sendAccountMail } from "./delivery.ts";

afterEach(() => vi.useRealTimers());

describe("with the mail server stopped", () => {
  test.for(["/auth/register", "/auth/forgot-password"])(
    "%s is a 503 whether or not the email has an account",
    async (path, { server, account }) => {
      await server.mailbox.stop();
      for (const email of [account.email, generateEmail()]) {
        const response = await server.request("POST", path, { email, password: NEW_PASSWORD });
        expect(response).toMatchObject({ status: 503, body: { code: "mail_unavailable" } });
      }
    },
  );
});

test("a mail server that does not answer within ten seconds is a 503", async () => {
  vi.useFakeTimers();
  const mailer = { send: () => new Promise(() => {}) };
  const request = { log: { warn: () => {} } };
  const failure = sendAccountMail({ mailer }, request, generateEmail(), {
    subject: "",
    paragraphs: [],
  }).catch((error) => error);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(await failure).toMatchObject({ statusCode: 503 });
});
