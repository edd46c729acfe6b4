import { spawn } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { fileURLToPath } from "node:url";
import { simpleParser } from "mailparser";
import { describe, expect, onTestFinished, vi } from "vitest";
import { startMailbox } from "../../../dev/mailbox.ts";
import { addAnnualReturn } from "../../../test/support/annual-return.ts";
import { listLinkedIds, sendMailOn, test } from "../../../test/support/reminders.ts";
import { createSmtpMailer } from "../mail/mailer.ts";
import { sendDigests } from "./send-digests.ts";
import { createReminderTask } from "./task.ts";

const WORKER_PATH = fileURLToPath(new URL("../../../test/support/worker-process.ts", import.meta.url));
const SEND_INSTANT = "2027-04-14T12:00:00Z";
const WAIT_OPTIONS = { timeout: 80_000 };

/** Returns an smtp-server handler that replies with `responseCode`. */
function createRejection(responseCode, message = "Rejected") {
  return (...parameters) => parameters.at(-1)(Object.assign(new Error(message), { responseCode }));
}

function createDataRejection(responseCode) {
  return (stream, _session, done) => stream.on("end", () => createRejection(responseCode)(done)).resume();
}

/** Starts a second mail server with `options`; `sendAt` runs the mail job against it. */
async function startFaultyMailbox(server, options) {
  const mailbox = await startMailbox({ allowInsecureAuth: true, ...options });
  const smtpUrl = options.onAuth ? mailbox.smtpUrl.replace("//", "//jalon:password@") : mailbox.smtpUrl;
  const mailer = createSmtpMailer({ ...server.settings, smtpUrl });
  onTestFinished(async () => {
    mailer.close();
    await mailbox.stop();
  });
  function sendAt(instant) {
    server.clock.setInstant(instant);
    return sendDigests({ ...server.dependencies, mailer });
  }
  return { ...mailbox, sendAt };
}

/** Starts a mail server that receives each message and replies only when its `sendReply` is called. */
async function startStalledMailbox(server) {
  const stalledMessages = [];
  const onData = async (stream, _session, sendReply) =>
    stalledMessages.push({ ...(await simpleParser(stream)), sendReply });
  const waitForMessage = () => vi.waitUntil(() => stalledMessages[0], WAIT_OPTIONS);
  return { ...(await startFaultyMailbox(server, { onData })), waitForMessage };
}

/** Returns a function that kills the process and waits for its exit. */
function startWorkerProcess(settings) {
  const child = spawn(process.execPath, ["--import", "tsx", WORKER_PATH], {
    env: { ...process.env, WORKER_OPTIONS: JSON.stringify({ settings, instant: SEND_INSTANT }) },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exit = once(child, "exit");
  async function killWorker() {
    child.kill("SIGKILL");
    await exit;
  }
  onTestFinished(killWorker);
  return killWorker;
}

async function addRecipients(server, count) {
  const accounts = await Promise.all(Array.from({ length: count }, () => server.createAccount()));
  await Promise.all(accounts.map((account) => addAnnualReturn(account)));
  return accounts.map(({ email }) => email).sort();
}

function listRecipients(mailbox) {
  return mailbox.messages.map(({ to }) => to).sort();
}

describe("a temporary failure", () => {
  test("is retried when the mail server is back", async ({ server, account }) => {
    await addAnnualReturn(account);
    const mailbox = await startFaultyMailbox(server, {});
    await mailbox.stop();
    expect((await mailbox.sendAt(SEND_INSTANT)).errors).toEqual([expect.stringContaining("ECONNREFUSED")]);
    const restartedMailbox = await startMailbox({}, Number(new URL(mailbox.smtpUrl).port));
    onTestFinished(restartedMailbox.stop);
    await mailbox.sendAt("2027-04-14T12:01:00Z");
    expect(listRecipients(restartedMailbox)).toEqual([account.email]);
  });

  test.for([
    ["451 to the recipient", { onRcptTo: createRejection(451) }],
    ["452 to the message", { onData: createDataRejection(452) }],
    ["554 to the connection", { onConnect: createRejection(554) }],
    ["535 to the login", { onAuth: createRejection(535) }],
    ["550 to the sender", { onMailFrom: createRejection(550) }],
    ["530 for a missing login", { onRcptTo: createRejection(530) }],
    ["554 for relaying", { onRcptTo: createRejection(554, "5.7.1 Relay access denied") }],
  ])("loses nothing after a reply of %s", async ([, options], { server, account }) => {
    await addAnnualReturn(account);
    await (await startFaultyMailbox(server, options)).sendAt(SEND_INSTANT);
    expect(await sendMailOn(server, "2027-04-14")).toHaveLength(1);
  });

  test("doubles the delay between attempts", async ({ server, account }) => {
    await addAnnualReturn(account);
    const mailbox = await startFaultyMailbox(server, { onRcptTo: createRejection(451) });
    const attemptMinutes = [];
    for (let minute = 0; minute < 10; minute++) {
      const { errors } = await mailbox.sendAt(`2027-04-14T12:0${minute}:00Z`);
      if (errors.length > 0) attemptMinutes.push(minute);
    }
    expect(attemptMinutes).toEqual([0, 1, 3, 7]);
  });

  test("is not retried for a filing done in the meantime", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await (await startFaultyMailbox(server, { onRcptTo: createRejection(451) })).sendAt(SEND_INSTANT);
    await filing.setDone(true);
    expect(await sendMailOn(server, "2027-04-14")).toEqual([]);
  });
});

describe("a permanent rejection", () => {
  test.for([
    ["recipient", { onRcptTo: createRejection(550) }],
    ["message", { onData: createDataRejection(554) }],
  ])("of the %s is recorded on the reminder and the user", async ([, options], { server, account }) => {
    const filing = await addAnnualReturn(account);
    await (await startFaultyMailbox(server, options)).sendAt(SEND_INSTANT);
    expect(await filing.listReminders()).toEqual([
      "2027-04-14 failed",
      "2027-05-07 queued",
      "2027-05-13 queued",
    ]);
    expect((await account.callApi("GET", "/me")).user.emailFailedOn).toBe("2027-04-14");
  });

  test("is cleared by the next accepted email", async ({ server, account }) => {
    await addAnnualReturn(account);
    await (await startFaultyMailbox(server, { onRcptTo: createRejection(550) })).sendAt(SEND_INSTANT);
    await sendMailOn(server, "2027-05-07");
    expect((await account.callApi("GET", "/me")).user.emailFailedOn).toBeNull();
  });

  test("of one address does not affect the others", async ({ server }) => {
    const [invalidEmail, ...validEmails] = await addRecipients(server, 12);
    const mailbox = await startFaultyMailbox(server, {
      onRcptTo: ({ address }, _session, done) =>
        address === invalidEmail ? createRejection(550)(done) : done(),
    });
    await mailbox.sendAt(SEND_INSTANT);
    expect(listRecipients(mailbox)).toEqual(validEmails);
  });
});

describe("the worker", () => {
  test("sends three days of missed reminders in one email", async ({ server, account }) => {
    const ids = [];
    for (const day of [15, 16, 17, 18]) {
      ids.push((await addAnnualReturn(account, { incorporationDate: `2019-03-${day}` })).id);
    }
    const messages = await sendMailOn(server, "2027-04-17");
    expect(messages.map(({ text }) => listLinkedIds(text))).toEqual([ids]);
  });

  test("sends each email once when two run at once", async ({ server }) => {
    const emails = await addRecipients(server, 24);
    await Promise.all([sendMailOn(server, "2027-04-14"), sendMailOn(server, "2027-04-14")]);
    expect(listRecipients(server.mailbox)).toEqual(emails);
  });

  test("does not block an edit while it waits for the mail server", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    const mailbox = await startStalledMailbox(server);
    const report = mailbox.sendAt(SEND_INSTANT);
    const { sendReply } = await mailbox.waitForMessage();
    expect((await filing.setDone(true)).obligation.status).toBe("done");
    sendReply();
    await report;
  });

  test("keeps the Message-ID when a listed filing is done before the retry", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await addAnnualReturn(account);
    const mailbox = await startStalledMailbox(server);
    const report = mailbox.sendAt(SEND_INSTANT);
    const { messageId, sendReply } = await mailbox.waitForMessage();
    createRejection(451)(sendReply);
    await report;
    await filing.setDone(true);
    expect(await sendMailOn(server, "2027-04-14")).toMatchObject([{ messageId }]);
  });

  test("has at most 20 uncommitted emails when its jobs overlap", async ({ server }) => {
    await addRecipients(server, 21);
    server.clock.setInstant(SEND_INSTANT);
    const replies = new EventEmitter().setMaxListeners(20);
    const send = vi.fn();
    for (let index = 0; index < 20; index++) send.mockImplementationOnce(() => once(replies, "accepted"));
    const runTask = createReminderTask({ ...server.dependencies, mailer: { send } });
    const helpers = { abortSignal: new AbortController().signal, logger: { info: vi.fn() } };
    const firstRun = runTask({}, helpers);
    await vi.waitUntil(() => send.mock.calls.length === 20, WAIT_OPTIONS);
    await runTask({}, helpers);
    const sendCount = send.mock.calls.length;
    replies.emit("accepted");
    await firstRun;
    expect(sendCount).toBe(20);
  });

  test(
    "resends with the same Message-ID after being killed in mid-send",
    { timeout: 180_000 },
    async ({ server, account }) => {
      const filing = await addAnnualReturn(account);
      const mailbox = await startStalledMailbox(server);
      const killWorker = startWorkerProcess({ ...server.settings, smtpUrl: mailbox.smtpUrl });
      const { messageId } = await mailbox.waitForMessage();
      await killWorker();
      startWorkerProcess(server.settings);
      await expect.poll(() => filing.listReminders(), WAIT_OPTIONS).toContain("2027-04-14 sent");
      expect(server.mailbox.messages).toMatchObject([{ messageId }]);
    },
  );
});
