import { randomUUID } from "node:crypto";
import { normalizeProfile } from "@jalon/contract";
import { createCorporations } from "../../server/src/corporations/create.ts";
import { sendDigests } from "../../server/src/reminders/send-digests.ts";
import { test as apiTest } from "./api-fixtures.ts";
import { findRow } from "./obligations.ts";
import { buildProfile } from "./profiles.ts";

/** The API `test`, with no user or mail left by a previous test: a mail run serves the whole database. */
export const test = apiTest.extend({
  emptyServer: [
    async ({ server }, provide) => {
      await provide();
      await server.db.deleteFrom("users").execute();
      server.mailbox.messages.length = 0;
    },
    { auto: true },
  ],
});

/**
 * Adds a federal corporation whose annual return is due on 2027-05-14 unless `overrides` move it. Nothing
 * else of it has a lead day before 2027-05-31.
 */
export async function addAnnualReturn(account, overrides = {}) {
  const profile = { fiscalYearEndMonth: 6, fiscalYearEndDay: 30, ...overrides };
  const { corporation, obligations } = await account.addCorporation(profile);
  const { id } = findRow(obligations, "fed.annual-return");
  const corporationPath = `/corporations/${corporation.id}`;
  return {
    id,
    corporation,
    corporationPath,
    setDone: (done) => account.callApi("PUT", `/obligations/${id}`, { done }),
    editProfile: (changes) =>
      account.callApi("PUT", corporationPath, buildProfile({ ...profile, ...changes })),
    listReminders: (channel) => listReminders(account, id, channel),
  };
}

/** Returns an obligation's reminders on `channel`, each as "2027-04-14 queued". */
export async function listReminders(account, obligationId, channel = "email") {
  const { reminders } = await account.callApi("GET", `/obligations/${obligationId}`);
  return reminders
    .filter((reminder) => reminder.channel === channel)
    .map(({ sendAt, state }) => `${sendAt.slice(0, 10)} ${state}`);
}

/** Adds `count` corporations that remit payroll deductions on the 15th of each month. */
export function addEmployers({ db, clock }, account, count) {
  const corporations = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    profile: normalizeProfile(
      buildProfile({ legalName: `Employer ${index} Inc.`, taxAccounts: ["PAYROLL"] }),
    ),
    events: [],
  }));
  return createCorporations(db, account.user.id, corporations, clock.now());
}

/** Runs the mail job at midday on `date` and returns the messages that it delivered. */
export async function sendMailOn({ clock, dependencies, mailbox }, date) {
  const previousCount = mailbox.messages.length;
  clock.setDate(date);
  await sendDigests(dependencies);
  return mailbox.messages.slice(previousCount);
}

export function listLinkedIds(body) {
  return [...body.matchAll(/\/obligations\/([0-9a-f-]{36})/g)].map(([, id]) => id);
}
