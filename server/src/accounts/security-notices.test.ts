import { Logger, runOnce } from "graphile-worker";
import { expect } from "vitest";
import { enrolSecondFactor, NEW_PASSWORD, requestResetToken } from "../../../test/support/accounts.ts";
import { test } from "../../../test/support/api-fixtures.ts";
import { createTaskList } from "../worker.ts";
import { sendSecurityNotice } from "./security-notices.ts";

/** Runs the queued jobs and returns the subjects of the emails that they sent to `account`. */
async function runQueuedJobs({ dependencies, mailbox, settings }, account) {
  const previousCount = mailbox.messages.length;
  await runOnce({
    connectionString: settings.databaseUrl,
    taskList: createTaskList(dependencies),
    logger: new Logger(() => () => {}),
    noHandleSignals: true,
  });
  return mailbox.messages
    .slice(previousCount)
    .filter(({ to }) => to === account.email)
    .map(({ subject }) => subject);
}

function sendWithMailError(server, account, error) {
  const mailer = { send: () => Promise.reject(error) };
  const payload = { userId: account.user.id, notice: "passwordChanged" };
  return sendSecurityNotice({ ...server.dependencies, mailer }, payload);
}

test.for([
  ["en", "Your Jalon password was changed"],
  ["fr", "Votre mot de passe Jalon a été modifié"],
])("a password change is notified in %s", async ([language, expected], { server }) => {
  const account = await server.createAccount({ language });
  await account.callApi("PUT", "/me/password", { password: account.password, newPassword: NEW_PASSWORD });
  expect(await runQueuedJobs(server, account)).toEqual([expected]);
});

test("a password reset is notified", async ({ server, account }) => {
  const token = await requestResetToken(server, account.email);
  await server.request("POST", "/auth/reset-password", { token, password: NEW_PASSWORD });
  expect(await runQueuedJobs(server, account)).toEqual(["Your Jalon password was changed"]);
});

test("a new second factor is notified", async ({ server, account }) => {
  await enrolSecondFactor(server, account, "authenticator");
  expect(await runQueuedJobs(server, account)).toEqual(["Two-step sign-in was set up for Jalon"]);
});

test.for([
  ["DELETE", "/me/mfa", "Two-step sign-in was turned off for Jalon"],
  ["POST", "/me/mfa/recovery-codes", "Your Jalon recovery codes were replaced"],
])("%s %s is notified", async ([method, path, expected], { server, account }) => {
  await enrolSecondFactor(server, account, "authenticator");
  await account.callApi(method, path, { password: account.password });
  expect(await runQueuedJobs(server, account)).toContain(expected);
});

test("disabling a second factor that is already off is not notified", async ({ server, account }) => {
  await account.callApi("DELETE", "/me/mfa", { password: account.password });
  expect(await runQueuedJobs(server, account)).toEqual([]);
});

test("a temporary mail error fails the job, so that it is retried", async ({ server, account }) => {
  const error = { command: "RCPT TO", responseCode: 451 };
  await expect(sendWithMailError(server, account, error)).rejects.toThrow("SMTP reply 451 to RCPT TO");
});

test("a permanent rejection is not retried", async ({ server, account }) => {
  const error = { command: "RCPT TO", responseCode: 550, permanent: true };
  await expect(sendWithMailError(server, account, error)).resolves.toBeUndefined();
});
