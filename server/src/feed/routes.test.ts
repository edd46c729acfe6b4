import { DISCLAIMER } from "@jalon/contract";
import ICAL from "ical.js";
import { afterEach, describe, expect, vi } from "vitest";
import { test } from "../../../test/support/api-fixtures.ts";
import { findRow } from "../../../test/support/obligations.ts";
import { buildProfile } from "../../../test/support/profiles.ts";

const SPECIAL_NAME = 'Côté, Frères; <b>"&"</b> \\ 🍁\nEND:VEVENT';

async function fetchText(server, path) {
  return (await fetch(`${server.url}/feeds/${path}`)).text();
}

async function fetchEvents(server, { feedToken }) {
  const calendar = new ICAL.Component(ICAL.parse(await fetchText(server, `${feedToken}.ics`)));
  return calendar.getAllSubcomponents("vevent").map((component) => new ICAL.Event(component));
}

/** Adds a federal corporation; `fetchEvent` reads its annual return from the feed. */
async function addAnnualReturn(server, account, overrides) {
  const { corporation, obligations } = await account.addCorporation(overrides);
  const { id } = findRow(obligations, "fed.annual-return");
  const fetchEvent = async () => (await fetchEvents(server, corporation)).find(({ uid }) => uid === id);
  return { id, corporationPath: `/corporations/${corporation.id}`, fetchEvent };
}

afterEach(() => vi.unstubAllEnvs());

describe("GET /feeds/:token.ics", () => {
  test.for(["Etc/GMT+12", "America/Toronto", "UTC", "Pacific/Kiritimati"])(
    "lists each confirmed obligation on its due date under TZ=%s",
    async (timeZone, { server, account }) => {
      vi.stubEnv("TZ", timeZone);
      const { corporation, obligations } = await account.addCorporation();
      const events = await fetchEvents(server, corporation);
      expect(events.map(({ uid, startDate }) => `${uid} ${startDate}`).sort()).toEqual(
        obligations.map(({ id, dueDate }) => `${id} ${dueDate}`).sort(),
      );
    },
  );

  test("writes an all-day event as dates, ending the next day", async ({ server, account }) => {
    const { corporation } = await account.addCorporation({ incorporationDate: "2019-10-30" });
    expect(await fetchText(server, `${corporation.feedToken}.ics`)).toContain(
      "DTSTART;VALUE=DATE:20271229\r\nDTEND;VALUE=DATE:20271230\r\n",
    );
  });

  test("describes the link, authority, citation and disclaimer", async ({ server, account }) => {
    const { id, fetchEvent } = await addAnnualReturn(server, account);
    const { description } = await fetchEvent();
    expect(description).toContain(`${server.url}/obligations/${id}\nCorporations Canada`);
    expect(description).toContain("Source: Canada Business Corporations Act, s. 263");
    expect(description).toContain(DISCLAIMER.short.en);
  });

  test("uses the account's language", async ({ server }) => {
    const { fetchEvent } = await addAnnualReturn(server, await server.createAccount({ language: "fr" }));
    expect((await fetchEvent()).description).toContain(
      "Loi canadienne sur les sociétés par actions, art. 263",
    );
  });

  test("keeps a name with special characters as text", async ({ server, account }) => {
    const { fetchEvent } = await addAnnualReturn(server, account, { legalName: SPECIAL_NAME });
    expect((await fetchEvent()).summary).toContain(SPECIAL_NAME);
  });

  test.for([
    [{ done: true }, /^✓ Done: /],
    [{ done: true, notRequired: true }, /^✓ Not required: /],
  ])("labels a filing closed with %o", async ([update, expected], { server, account }) => {
    const { id, fetchEvent } = await addAnnualReturn(server, account);
    await account.callApi("PUT", `/obligations/${id}`, update);
    expect((await fetchEvent()).summary).toMatch(expected);
  });

  test("drops a done filing a year after its due date", async ({ server, account }) => {
    const { id, fetchEvent } = await addAnnualReturn(server, account);
    await account.callApi("PUT", `/obligations/${id}`, { done: true });
    server.clock.setDate("2028-05-15");
    expect(await fetchEvent()).toBeUndefined();
  });

  test("omits a rule that someone else handles", async ({ server, account }) => {
    const { corporationPath, fetchEvent } = await addAnnualReturn(server, account);
    await account.callApi("PUT", `${corporationPath}/rules/fed.annual-return`, { delegated: true });
    expect(await fetchEvent()).toBeUndefined();
  });

  test("is empty for an archived corporation", async ({ server, account }) => {
    const { corporation, obligations } = await account.addCorporation();
    await account.callApi("PUT", `/obligations/${obligations[0].id}`, { done: true });
    await account.callApi("PUT", `/corporations/${corporation.id}/archive`, { archived: true });
    expect(await fetchEvents(server, corporation)).toEqual([]);
  });

  test("covers exactly the user's corporations for the account's token", async ({ server, account }) => {
    await account.addCorporation({ legalName: "Alder Inc." });
    await account.addCorporation({ legalName: "Birch Inc." });
    await (await server.createAccount()).addCorporation({ legalName: "Cedar Inc." });
    const names = (await fetchEvents(server, account.user)).map(({ summary }) => summary.split(" · ").at(-1));
    expect(new Set(names)).toEqual(new Set(["Alder Inc.", "Birch Inc."]));
  });
});

describe("an event's SEQUENCE", () => {
  test.for([
    ["due date", { incorporationDate: "2019-03-20" }],
    ["corporation's name", { legalName: "Renamed Inc." }],
  ])("rises under the same UID when the %s changes", async ([, overrides], { server, account }) => {
    const { corporationPath, fetchEvent } = await addAnnualReturn(server, account);
    await account.callApi("PUT", corporationPath, buildProfile(overrides));
    expect((await fetchEvent()).sequence).toBe(1);
  });

  test("rises at done and again at undo", async ({ server, account }) => {
    const { id, fetchEvent } = await addAnnualReturn(server, account);
    await account.callApi("PUT", `/obligations/${id}`, { done: true });
    await account.callApi("PUT", `/obligations/${id}`, { done: false });
    expect((await fetchEvent()).sequence).toBe(2);
  });

  test("rises when the language changes", async ({ server, account }) => {
    const { fetchEvent } = await addAnnualReturn(server, account);
    await account.callApi("PATCH", "/me", { language: "fr" });
    expect((await fetchEvent()).sequence).toBe(1);
  });

  test("is unchanged by an unrelated edit", async ({ server, account }) => {
    const { corporationPath, fetchEvent } = await addAnnualReturn(server, account);
    await account.callApi("PUT", corporationPath, buildProfile({ balanceDueMonths: 3 }));
    expect((await fetchEvent()).sequence).toBe(0);
  });
});

describe("regenerating a token", () => {
  test("replaces a corporation's feed URL", async ({ server, account }) => {
    const { corporation } = await account.addCorporation();
    const { feedUrl } = await account.callApi("POST", `/corporations/${corporation.id}/feed-token`);
    expect((await fetch(feedUrl)).headers.get("content-type")).toBe("text/calendar; charset=utf-8");
    expect((await fetch(`${server.url}/feeds/${corporation.feedToken}.ics`)).status).toBe(404);
  });

  test("replaces the account's feed URL", async ({ server, account }) => {
    const { feedUrl } = await account.callApi("POST", "/me/feed-token");
    expect((await fetch(feedUrl)).status).toBe(200);
    expect((await fetch(`${server.url}/feeds/${account.user.feedToken}.ics`)).status).toBe(404);
  });

  test("answers 404 for another user's corporation", async ({ server, account }) => {
    const { corporation } = await (await server.createAccount()).addCorporation();
    expect((await account.request("POST", `/corporations/${corporation.id}/feed-token`)).status).toBe(404);
  });
});

describe("GET /feeds/:token", () => {
  test("links to the webcal URL", async ({ server, account }) => {
    const { feedToken } = account.user;
    expect(await fetchText(server, feedToken)).toContain(
      `href="webcal://${new URL(server.url).host}/feeds/${feedToken}.ics"`,
    );
  });

  test("escapes the corporation's name", async ({ server, account }) => {
    const { corporation } = await account.addCorporation({ legalName: SPECIAL_NAME });
    expect(await fetchText(server, corporation.feedToken)).toContain("Côté, Frères; &lt;b&gt;&quot;&amp;");
  });

  test("explains an unknown token in the browser's language", async ({ server }) => {
    const response = await fetch(`${server.url}/feeds/unknown`, { headers: { "accept-language": "fr-CA" } });
    expect(response.status).toBe(404);
    expect(await response.text()).toContain("Cette adresse de calendrier ne fonctionne plus");
  });
});
