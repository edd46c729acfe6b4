import { DISCLAIMER } from "@jalon/contract";
import { describe, expect } from "vitest";
import { addAnnualReturn } from "../../../test/support/annual-return.ts";
import { addEmployers, listLinkedIds, sendMailOn, test } from "../../../test/support/reminders.ts";
import { sendDigests } from "./send-digests.ts";

describe("the morning's email", () => {
  test("states what, by when and where, links to the obligation and ends with the disclaimer", async ({
    server,
    account,
  }) => {
    const { id } = await addAnnualReturn(account);
    const [{ to, subject, text, html }] = await sendMailOn(server, "2027-04-14");
    expect(to).toBe(account.email);
    expect(subject).toBe("Due 14 May 2027, in 30 days · Annual return · Maple Works Inc.");
    expect(text).toContain("Annual return (2027)\nDue 14 May 2027, in 30 days\nCorporations Canada");
    expect(text.trim().split("\n").at(-1)).toBe(DISCLAIMER.short.en);
    expect(html).toContain(`href="${server.url}/obligations/${id}"`);
    expect(html).toContain(DISCLAIMER.short.en);
  });

  test("is in the user's language", async ({ server }) => {
    await addAnnualReturn(await server.createAccount({ language: "fr" }));
    const [{ subject, html }] = await sendMailOn(server, "2027-05-13");
    expect(subject).toBe("Échéance demain, le 14 mai 2027 · Rapport annuel · Maple Works Inc.");
    expect(html).toContain(DISCLAIMER.short.fr);
  });

  test("lists the most urgent deadline first", async ({ server, account }) => {
    const latest = await addAnnualReturn(account, { incorporationDate: "2019-03-20" });
    const overdue = await addAnnualReturn(account, { incorporationDate: "2019-03-01" });
    const next = await addAnnualReturn(account);
    const [{ subject, text }] = await sendMailOn(server, "2027-05-13");
    expect(subject).toBe("3 deadlines; the first was due 30 Apr 2027 and is overdue");
    expect(listLinkedIds(text)).toEqual([overdue.id, next.id, latest.id]);
  });

  test("states an earlier official date", async ({ server, account }) => {
    server.clock.setDate("2027-04-12");
    await account.addCorporation({ jurisdiction: "NB" });
    const [{ text }] = await sendMailOn(server, "2027-04-13");
    expect(text).toContain("Another official source gives an earlier date: 14 Apr 2027");
  });

  test("keeps a name with special characters as text", async ({ server, account }) => {
    await addAnnualReturn(account, {
      legalName: "Côté, Frères; <b>{{heading}}</b>\r\nBcc: other@example.com",
    });
    const [{ to, subject, html }] = await sendMailOn(server, "2027-04-14");
    expect(to).toBe(account.email);
    expect(subject).toContain("Côté, Frères; <b>{{heading}}</b> Bcc: other@example.com");
    expect(html).toContain("Côté, Frères; &lt;b&gt;{{heading}}&lt;");
  });

  test("is one message on the 8th for 150 remittances due on the 15th", async ({ server, account }) => {
    await addEmployers(server, account, 150);
    const messages = await sendMailOn(server, "2027-01-08");
    expect(messages.map(({ subject }) => subject)).toEqual(["150 deadlines; the first is due 15 Jan 2027"]);
    expect(new Set(listLinkedIds(messages[0].html)).size).toBe(150);
  });

  test("lists only its own user's obligations", async ({ server, account }) => {
    const { id } = await addAnnualReturn(account);
    await addAnnualReturn(await server.createAccount());
    const messages = await sendMailOn(server, "2027-04-14");
    expect(listLinkedIds(messages.find(({ to }) => to === account.email).text)).toEqual([id]);
  });
});

describe("no email is sent", () => {
  test("before 08:00 in Toronto, even for a late reminder", async ({ server, account }) => {
    await addAnnualReturn(account);
    server.clock.setInstant("2027-04-15T11:59:59Z");
    await sendDigests(server.dependencies);
    expect(server.mailbox.messages).toEqual([]);
  });

  test("a second time on one day, when an edit begun before 08:00 commits after the first", async ({
    server,
    account,
  }) => {
    await addAnnualReturn(account);
    await sendMailOn(server, "2027-04-14");
    server.clock.setInstant("2027-04-14T11:59:59Z");
    const { id } = await addAnnualReturn(account);
    expect(await sendMailOn(server, "2027-04-14")).toEqual([]);
    expect(listLinkedIds((await sendMailOn(server, "2027-04-15"))[0].text)).toEqual([id]);
  });

  test("about a deleted corporation", async ({ server, account }) => {
    const { corporationPath } = await addAnnualReturn(account);
    await account.callApi("DELETE", corporationPath);
    expect(await sendMailOn(server, "2027-04-14")).toEqual([]);
  });

  test("once shouldStop returns true", async ({ server, account }) => {
    await addAnnualReturn(account);
    server.clock.setDate("2027-04-14");
    await sendDigests(server.dependencies, () => true);
    expect(server.mailbox.messages).toEqual([]);
  });
});

describe("a missed deadline", () => {
  async function listSubjects(server, dates) {
    const subjects = [];
    for (const date of dates) {
      for (const { subject } of await sendMailOn(server, date))
        subjects.push(`${date} ${subject.split(" · ")[0]}`);
    }
    return subjects;
  }

  test("is reported once, the day after", async ({ server, account }) => {
    await addAnnualReturn(account);
    expect(await listSubjects(server, ["2027-05-13", "2027-05-14", "2027-05-15", "2027-05-16"])).toEqual([
      "2027-05-13 Due tomorrow, 14 May 2027",
      "2027-05-15 Overdue: was due 14 May 2027",
    ]);
  });

  test("is reported once when downtime covered every lead day", async ({ server, account }) => {
    await addAnnualReturn(account);
    expect(await listSubjects(server, ["2027-05-20", "2027-05-21"])).toEqual([
      "2027-05-20 Overdue: was due 14 May 2027",
    ]);
  });

  test("is still reported after done, undo and new lead days", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await sendMailOn(server, "2027-05-13");
    for (const done of [true, false]) await filing.setDone(done);
    await account.callApi("PATCH", "/me", { reminderLeadDays: [14] });
    expect(await listSubjects(server, ["2027-05-14", "2027-05-15"])).toEqual([
      "2027-05-15 Overdue: was due 14 May 2027",
    ]);
  });

  test("is not reported again after done and undo", async ({ server, account }) => {
    const filing = await addAnnualReturn(account);
    await sendMailOn(server, "2027-05-15");
    for (const done of [true, false]) await filing.setDone(done);
    expect(await sendMailOn(server, "2027-05-16")).toEqual([]);
  });
});
