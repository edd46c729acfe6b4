import { describe, expect } from "vitest";
import { findRow } from "../../../test/support/obligations.ts";
import { addAnnualReturn, listReminders } from "../../../test/support/annual-return.ts";
import { sendMailOn, test } from "../../../test/support/reminders.ts";

const QUEUED = ["2027-04-14 queued", "2027-05-07 queued", "2027-05-13 queued"];
const CANCELLED = ["2027-04-14 cancelled", "2027-05-07 cancelled", "2027-05-13 cancelled"];

describe("a new obligation", () => {
  test("gets an email at 08:00 in Toronto on each lead day, in standard and daylight time", async ({
    account,
  }) => {
    const { id } = await addAnnualReturn(account, { incorporationDate: "2019-01-14" });
    const { reminders } = await account.callApi("GET", `/obligations/${id}`);
    expect(reminders).toEqual(
      ["2027-02-13T13:00:00.000Z", "2027-03-08T13:00:00.000Z", "2027-03-14T12:00:00.000Z"].map((sendAt) => ({
        id: expect.any(String),
        obligationId: id,
        channel: "email",
        sendAt,
        sentAt: null,
        state: "queued",
      })),
    );
  });

  test("gets an extra email the day before an earlier official date", async ({ account }) => {
    const { obligations } = await account.addCorporation({ jurisdiction: "NB" });
    expect(await listReminders(account, findRow(obligations, "nb.annual-return").id)).toEqual([
      "2027-03-31 queued",
      "2027-04-13 queued",
      "2027-04-23 queued",
      "2027-04-29 queued",
    ]);
  });

  test.for([
    ["2027-05-14T11:59:00Z", "2027-05-14 queued"],
    ["2027-05-14T12:00:00Z", "2027-05-15 queued"],
  ])(
    "added at %s, after its lead days, is in the next email",
    async ([instant, expected], { server, account }) => {
      server.clock.setInstant(instant);
      expect(await (await addAnnualReturn(account)).listReminders()).toEqual([expected]);
    },
  );

  test("gets none while it is unconfirmed", async ({ account }) => {
    const { unconfirmed } = await account.addCorporation();
    expect(await listReminders(account, unconfirmed[0].id)).toEqual([]);
  });

  test("is in the next email once it is confirmed as not filed", async ({ account }) => {
    const [{ id }] = (await account.addCorporation()).unconfirmed;
    await account.callApi("POST", "/obligations/batch", { action: "not_filed", ids: [id] });
    expect(await listReminders(account, id)).toEqual(["2027-01-08 queued"]);
  });
});

describe("done and undo", () => {
  test("marking done cancels the queued reminders", async ({ account }) => {
    const filing = await addAnnualReturn(account);
    await filing.setDone(true);
    expect(await filing.listReminders()).toEqual(CANCELLED);
  });

  test("repeated undo re-queues them without duplicates", async ({ account }) => {
    const filing = await addAnnualReturn(account);
    for (const done of [true, false, true, false]) await filing.setDone(done);
    expect(await filing.listReminders()).toEqual(QUEUED);
  });

  test("undo after the last lead day was cancelled is in the next email", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await sendMailOn(server, "2027-04-14");
    await filing.setDone(true);
    server.clock.setDate("2027-05-13");
    await filing.setDone(false);
    expect((await filing.listReminders()).at(-1)).toBe("2027-05-14 queued");
  });

  test("undo after the due date is reported in the next email", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await sendMailOn(server, "2027-05-13");
    await filing.setDone(true);
    server.clock.setDate("2027-05-20");
    await filing.setDone(false);
    expect((await filing.listReminders()).at(-1)).toBe("2027-05-21 queued");
  });

  test("undo leaves a past reminder cancelled", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await filing.setDone(true);
    server.clock.setDate("2027-05-01");
    await filing.setDone(false);
    expect(await filing.listReminders()).toEqual([CANCELLED[0], ...QUEUED.slice(1)]);
  });
});

describe("a profile edit", () => {
  test("moves the reminders with the due date", async ({ account }) => {
    const filing = await addAnnualReturn(account);
    await filing.editProfile({ incorporationDate: "2019-03-21" });
    expect(await filing.listReminders()).toEqual([
      "2027-04-20 queued",
      "2027-05-13 queued",
      "2027-05-19 queued",
    ]);
  });

  test("puts a date that moves past its lead days in the next email", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await sendMailOn(server, "2027-05-07");
    await filing.editProfile({ incorporationDate: "2019-03-09" });
    expect(await filing.listReminders()).toEqual(["2027-04-14 sent", "2027-05-07 sent", "2027-05-08 queued"]);
  });
});

describe.for([
  ["archiving", "archive", "archived"],
  ["delegating a rule", "rules/fed.annual-return", "delegated"],
])("%s", ([, path, field]) => {
  test("reversed after the last lead day puts the filing in the next email", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await sendMailOn(server, "2027-04-14");
    await account.callApi("PUT", `${filing.corporationPath}/${path}`, { [field]: true });
    server.clock.setDate("2027-05-13");
    await account.callApi("PUT", `${filing.corporationPath}/${path}`, { [field]: false });
    expect((await filing.listReminders()).at(-1)).toBe("2027-05-14 queued");
  });

  test("cancels the reminders until it is reversed", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await account.callApi("PUT", `${filing.corporationPath}/${path}`, { [field]: true });
    expect(await sendMailOn(server, "2027-04-14")).toEqual([]);
    await account.callApi("PUT", `${filing.corporationPath}/${path}`, { [field]: false });
    expect(await filing.listReminders()).toEqual([CANCELLED[0], ...QUEUED.slice(1)]);
  });
});

describe("new lead days", () => {
  test("replace the future reminders", async ({ account }) => {
    const filing = await addAnnualReturn(account);
    await account.callApi("PATCH", "/me", { reminderLeadDays: [0, 14, 7] });
    expect(await filing.listReminders()).toEqual([
      "2027-04-30 queued",
      "2027-05-07 queued",
      "2027-05-14 queued",
    ]);
  });

  test("put a filing in the next email if the last of them has passed", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await sendMailOn(server, "2027-04-14");
    server.clock.setDate("2027-05-04");
    await account.callApi("PATCH", "/me", { reminderLeadDays: [30, 14] });
    expect(await filing.listReminders()).toEqual(["2027-04-14 sent", "2027-05-05 queued"]);
  });

  test("keep a reminder that is due but not yet sent", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    server.clock.setDate("2027-04-14");
    await account.callApi("PATCH", "/me", { reminderLeadDays: [30, 1] });
    expect(await filing.listReminders()).toEqual(["2027-04-14 queued", "2027-05-13 queued"]);
  });

  test("apply to a filing that is undone at the same time", async ({ account }) => {
    const filing = await addAnnualReturn(account);
    await filing.setDone(true);
    await Promise.all([filing.setDone(false), account.callApi("PATCH", "/me", { reminderLeadDays: [3] })]);
    expect(await filing.listReminders()).toEqual(["2027-05-11 queued"]);
  });

  test("leave another user's reminders unchanged", async ({ server, account }) => {
    const filing = await addAnnualReturn(await server.createAccount());
    await account.callApi("PATCH", "/me", { reminderLeadDays: [3] });
    expect(await filing.listReminders()).toEqual(QUEUED);
  });
});
