import { randomUUID } from "node:crypto";
import { normalizeProfile } from "@jalon/contract";
import { createCorporations } from "../../server/src/corporations/create.ts";
import { sendDigests } from "../../server/src/reminders/send-digests.ts";
import { test as apiTest } from "./api-fixtures.ts";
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
