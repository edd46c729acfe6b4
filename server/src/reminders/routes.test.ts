import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { addAnnualReturn } from "../../../test/support/annual-return.ts";
import { addEmployers, sendMailOn, test } from "../../../test/support/reminders.ts";
import { completeDuePushes } from "./push-queue.ts";

const DEVICE = { pushToken: "device-token", platform: "ios", endpointId: randomUUID() };
const QUEUED = ["2027-04-14 queued", "2027-05-07 queued", "2027-05-13 queued"];

const registerDevice = (account) => account.callApi("POST", "/devices", DEVICE);
const setPushEnabled = (account, pushEnabled = true) => account.callApi("PATCH", "/me", { pushEnabled });
const fetchQueue = async (account) => (await account.callApi("GET", "/push-queue")).notifications;
const listDevices = (server) => server.db.selectFrom("devices").select("pushToken").execute();

async function enablePush(account) {
  await registerDevice(account);
  await setPushEnabled(account);
}

describe("push reminders", () => {
  test.for([
    ["device", registerDevice, setPushEnabled],
    ["setting", setPushEnabled, registerDevice],
  ])(
    "need both the setting and a device, starting with the %s",
    async ([, firstStep, secondStep], { account }) => {
      const filing = await addAnnualReturn(account);
      await firstStep(account);
      expect(await filing.listReminders("push")).toEqual([]);
      await secondStep(account);
      expect(await filing.listReminders("push")).toEqual(QUEUED);
    },
  );

  test("are removed when push is turned off, and the emails stay", async ({ account }) => {
    await enablePush(account);
    const filing = await addAnnualReturn(account);
    await setPushEnabled(account, false);
    expect(await filing.listReminders("push")).toEqual([]);
    expect(await filing.listReminders("email")).toEqual(QUEUED);
  });

  test("are marked sent once their time has passed", async ({ server, account }) => {
    await enablePush(account);
    const filing = await addAnnualReturn(account);
    server.clock.setDate("2027-04-14");
    await completeDuePushes(server.dependencies);
    expect(await filing.listReminders("push")).toEqual(["2027-04-14 sent", ...QUEUED.slice(1)]);
  });

  test("never replace the email", async ({ server, account }) => {
    await enablePush(account);
    await addAnnualReturn(account);
    server.clock.setDate("2027-04-14");
    await completeDuePushes(server.dependencies);
    expect(await sendMailOn(server, "2027-04-14")).toHaveLength(1);
  });
});

describe("a device", () => {
  test("is stored once, with its latest token", async ({ server, account }) => {
    await registerDevice(account);
    await account.callApi("POST", "/devices", { ...DEVICE, pushToken: "rotated-token" });
    expect(await listDevices(server)).toEqual([{ pushToken: "rotated-token" }]);
  });

  test("is removed with its pushes at sign-out", async ({ server, account }) => {
    await enablePush(account);
    await addAnnualReturn(account);
    await account.callApi("POST", "/auth/logout");
    expect(await listDevices(server)).toEqual([]);
    expect(await server.db.selectFrom("reminders").select("channel").distinct().execute()).toEqual([
      { channel: "email" },
    ]);
  });
});

describe("GET /push-queue", () => {
  test("starts with the next future reminder, worded for its own day", async ({ server, account }) => {
    await enablePush(account);
    const { id } = await addAnnualReturn(account);
    server.clock.setDate("2027-04-20");
    expect((await fetchQueue(account))[0]).toEqual({
      sendAt: "2027-05-07T12:00:00.000Z",
      title: "Annual return (2027)",
      body: "Maple Works Inc.\nDue 14 May 2027, in 7 days",
      obligationId: id,
    });
  });

  test("omits a done filing", async ({ account }) => {
    await enablePush(account);
    const filing = await addAnnualReturn(account);
    await filing.setDone(true);
    expect((await fetchQueue(account)).map(({ obligationId }) => obligationId)).not.toContain(filing.id);
  });

  test("omits another user's reminders", async ({ server, account }) => {
    await enablePush(account);
    await addAnnualReturn(account);
    expect(await fetchQueue(await server.createAccount())).toEqual([]);
  });

  test("summarizes a morning with many reminders", async ({ server, account }) => {
    await enablePush(account);
    await addEmployers(server, account, 70);
    expect((await fetchQueue(account))[0]).toEqual({
      sendAt: "2027-01-08T13:00:00.000Z",
      title: "Jalon",
      body: "70 deadlines; the first is due 15 Jan 2027",
      obligationId: null,
    });
  });

  test("holds at most 64 notifications, soonest first", async ({ account }) => {
    await enablePush(account);
    await account.addCorporation({ taxAccounts: ["PAYROLL"], payrollRemitter: "threshold_2" });
    const instants = (await fetchQueue(account)).map(({ sendAt }) => sendAt);
    expect(instants).toHaveLength(64);
    expect(instants).toEqual(instants.toSorted());
  });
});
