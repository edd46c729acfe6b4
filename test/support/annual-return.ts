import { findRow } from "./obligations.ts";
import { buildProfile } from "./profiles.ts";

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
